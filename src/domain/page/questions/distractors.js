import {sortBy} from '../collections';
import {DISTRACTOR_COUNT} from '../constants';
import {isCapitalized} from '../words';

const COSTS = {
  otherCategory: 3,
  otherPreviousWord: 1,
  otherNextWord: 0.5,
  misreadSentence: 1.5,
  unverifiedSpelling: 1,
};

const haveSameNextWord = ({next}, {next: otherNext}) =>
  next.normalized === otherNext.normalized ||
  (!next.isWord && !otherNext.isWord);

/** How easily `noun` is ruled out for the blank of `answer` without the page. */
export const getDistractorCost = (noun, answer) =>
  COSTS.otherCategory * (noun.category !== answer.category) +
  COSTS.otherPreviousWord *
    (noun.token.previous.normalized !== answer.token.previous.normalized) +
  COSTS.otherNextWord * !haveSameNextWord(noun.token, answer.token) +
  COSTS.misreadSentence * noun.sentence.hasError +
  COSTS.unverifiedSpelling * (!noun.isInVocabulary && noun.occurrenceCount < 2);

const fitsBlank = (noun, answer) =>
  noun.forms.includes(answer.blankForm) &&
  isCapitalized(noun.token.text) === isCapitalized(answer.token.text);

/** Returns up to three of `nouns` that fit the blank and differ in meaning. */
export const selectDistractors = (answer, nouns, language) => {
  const candidates = sortBy(
    nouns.filter(noun => fitsBlank(noun, answer)),
    noun => getDistractorCost(noun, answer),
  );
  const distractors = [];
  for (const noun of candidates) {
    const isDistinct = [answer, ...distractors].every(
      choice =>
        choice.stem !== noun.stem &&
        !language.areSynonyms(choice.token.normalized, noun.token.normalized),
    );
    if (isDistinct) {
      distractors.push(noun);
    }
    if (distractors.length === DISTRACTOR_COUNT) {
      break;
    }
  }
  return distractors;
};
