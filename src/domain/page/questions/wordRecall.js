import {shuffleItems, sortBy} from '../collections';
import {DISTRACTOR_COUNT} from '../constants';
import {getStem} from '../words';
import {arrangeChoices} from './choices';

const ABSTRACT_ANSWER_COST = 3;

// A name would stand out among the common nouns that serve as distractors.
const canBeAnswer = noun =>
  noun.category !== 'name' &&
  (!noun.sentence.hasError ||
    (noun.isInVocabulary && noun.occurrenceCount > 1));

const findAbsentWords = ({language, wordCounts, nouns}, getRandomNumber) => {
  const pageStems = new Set([...wordCounts.keys()].map(getStem));
  return shuffleItems([...language.recallWords], getRandomNumber).filter(
    word =>
      !pageStems.has(getStem(word)) &&
      !nouns.some(({token}) => language.areSynonyms(word, token.normalized)),
  );
};

/** Asks which of four words is on the page. Returns null if `page` has none. */
export const createWordRecall = (page, getRandomNumber) => {
  const [answer] = sortBy(
    page.answers.filter(canBeAnswer),
    ({category, occurrenceCount}) =>
      ABSTRACT_ANSWER_COST * (category === 'abstract') -
      occurrenceCount +
      getRandomNumber(),
  );
  const absentWords = findAbsentWords(page, getRandomNumber);
  if (!answer || absentWords.length < DISTRACTOR_COUNT) {
    return null;
  }
  return {
    kind: 'wordRecall',
    sentence: null,
    ...arrangeChoices(
      answer.token.text,
      absentWords.slice(0, DISTRACTOR_COUNT),
      getRandomNumber,
    ),
  };
};
