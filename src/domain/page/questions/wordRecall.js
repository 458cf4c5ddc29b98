import {shuffleItems, sortBy} from '../collections';
import {DISTRACTOR_COUNT} from '../constants';
import {getStem} from '../words';
import {arrangeChoices} from './choices';

// Each occurrence of a word on the page lowers its cost by one.
const COSTS = {abstractAnswer: 3, uncategorizedAnswer: 1, misreadSentence: 2};

// A misreading can be another rare word, but is seldom a categorized one.
const isReliablyRead = ({
  sentence,
  occurrenceCount,
  isInVocabulary,
  category,
}) =>
  !sentence.hasError ||
  occurrenceCount > 1 ||
  (isInVocabulary && category !== 'unknown');

// A name would stand out among the common nouns that serve as distractors.
const canBeAnswer = noun => noun.category !== 'name' && isReliablyRead(noun);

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
    ({category, occurrenceCount, sentence}) =>
      COSTS.abstractAnswer * (category === 'abstract') +
      COSTS.uncategorizedAnswer * (category === 'unknown') +
      COSTS.misreadSentence * sentence.hasError -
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
