import {sortBy} from '../collections';
import {DISTRACTOR_COUNT} from '../constants';
import {isCapitalized} from '../words';

const COSTS = {
  otherAnimacy: 3,
  otherCategory: 3,
  unknownCategory: 2,
  otherPreviousWord: 4,
  otherDeterminer: 4,
  infrequentWord: 2,
  singleOccurrence: 2,
  misreadSentence: 1,
  unverifiedSpelling: 1,
};

const isPerson = noun => noun.category === 'person';

const getCategoryCost = (category, otherCategory) => {
  if (category === 'unknown' || otherCategory === 'unknown') {
    return COSTS.unknownCategory;
  }
  return category === otherCategory ? 0 : COSTS.otherCategory;
};

/** How easily `noun` is ruled out for the blank of `answer` without the page. */
export const getDistractorCost = (noun, answer) =>
  COSTS.otherAnimacy * (isPerson(noun) !== isPerson(answer)) +
  getCategoryCost(noun.category, answer.category) +
  COSTS.otherPreviousWord *
    (noun.token.previous.normalized !== answer.token.previous.normalized) +
  COSTS.otherDeterminer * (noun.determiner !== answer.determiner) +
  COSTS.infrequentWord * !noun.isFrequent +
  COSTS.singleOccurrence * (noun.occurrenceCount === 1) +
  COSTS.misreadSentence * noun.sentence.hasError +
  COSTS.unverifiedSpelling *
    (!noun.isInVocabulary && noun.occurrenceCount === 1);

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
