import {sortBy, sumBy} from '../collections';
import {BLANK, DISTRACTOR_COUNT} from '../constants';
import {arrangeChoices} from './choices';
import {getDistractorCost, selectDistractors} from './distractors';
import {balanceQuotes} from './quotes';
import {MAX_SENTENCE_WORD_COUNT} from './sentences';

const MIN_SENTENCE_WORD_COUNT = 8;
const MAX_PREFERRED_WORD_COUNT = 32;
// Bounds the search, which compares each answer with every noun.
const MAX_ANSWER_COUNT = 30;
// Above this rate, a sentence that looks correct is likely to be misread too.
const MAX_ERROR_RATE = 0.05;

const COSTS = {
  abstractAnswer: 10,
  uncategorizedAnswer: 3,
  frequentAnswer: 7,
  revealingContext: 5,
  longSentence: 3,
  partialSentence: 4,
  uncertainStart: 8,
  interrogativeSentence: 3,
  noOtherNoun: 3,
  maxRandom: 2,
};

const canBeAnswer = ({sentence, blankForm}) =>
  blankForm !== null &&
  sentence.isComplete &&
  !sentence.hasError &&
  sentence.words.length >= MIN_SENTENCE_WORD_COUNT &&
  sentence.wordCount >= MIN_SENTENCE_WORD_COUNT &&
  sentence.wordCount <= MAX_SENTENCE_WORD_COUNT;

/** Low for an answer that a reader remembers and its sentence does not imply. */
const getAnswerCost = ({
  sentence,
  category,
  contextHintCount,
  isFrequent = false,
}) =>
  COSTS.abstractAnswer * (category === 'abstract') +
  COSTS.uncategorizedAnswer * (category === 'unknown') +
  COSTS.frequentAnswer * isFrequent +
  COSTS.revealingContext * contextHintCount +
  COSTS.longSentence * (sentence.wordCount > MAX_PREFERRED_WORD_COUNT) +
  COSTS.partialSentence *
    (sentence.hasPreviousClause + sentence.hasNextClause) +
  COSTS.uncertainStart * sentence.followsGap +
  COSTS.interrogativeSentence * sentence.text.includes('?');

const createCandidate = (answer, {nouns, language}) => {
  const sentenceStems = answer.sentence.stems;
  if (sentenceStems.filter(stem => stem === answer.stem).length > 1) {
    return null;
  }
  const distractors = selectDistractors(
    answer,
    nouns.filter(noun => !sentenceStems.includes(noun.stem)),
    language,
  );
  if (distractors.length < DISTRACTOR_COUNT) {
    return null;
  }
  // Other nouns tell the reader which moment of the page is meant.
  const hasOtherNoun = nouns.some(
    noun => noun !== answer && noun.sentence === answer.sentence,
  );
  const cost =
    getAnswerCost(answer) +
    COSTS.noOtherNoun * !hasOtherNoun +
    sumBy(distractors, noun => getDistractorCost(noun, answer));
  return {answer, distractors, cost};
};

const formatSentence = ({sentence, token}) => {
  const {text, hasPreviousClause} = sentence;
  const before = text.slice(0, token.offset);
  const after = text
    .slice(token.offset + token.text.length)
    .replace(/ ?[;:,]$/, '…');
  return balanceQuotes(
    `${hasPreviousClause ? '…' : ''}${before}${BLANK}${after}`,
  );
};

/** Returns the cloze question of lowest cost, or null if `page` has none. */
export const createCloze = (page, getRandomNumber) => {
  if (page.errorRate > MAX_ERROR_RATE) {
    return null;
  }
  const candidates = sortBy(page.answers.filter(canBeAnswer), getAnswerCost)
    .slice(0, MAX_ANSWER_COUNT)
    .map(answer => createCandidate(answer, page))
    .filter(candidate => candidate !== null);
  if (candidates.length === 0) {
    return null;
  }
  const [{answer, distractors}] = sortBy(
    candidates,
    ({cost}) => cost + COSTS.maxRandom * getRandomNumber(),
  );
  return {
    kind: 'cloze',
    sentence: formatSentence(answer),
    ...arrangeChoices(
      answer.token.text,
      distractors.map(noun => noun.token.text),
      getRandomNumber,
    ),
  };
};
