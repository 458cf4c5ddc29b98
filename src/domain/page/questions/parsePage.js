import {getShare, sumBy} from '../collections';
import {detectLanguage} from '../languages/detectLanguage';
import {countOccurrences, getStem, isCapitalized, splitWords} from '../words';
import {countRecognitionErrors, isPossiblyMisread} from './recognitionErrors';
import {MAX_SENTENCE_WORD_COUNT, splitSentences} from './sentences';

const MIN_DISTINCT_WORD_COUNT = 30;
const MIN_PROSE_SHARE = 0.25;
const MIN_LOWERCASE_WORD_SHARE = 0.5;
const MAX_NUMBER_SHARE = 0.15;
const CHOICE_PATTERN = /^\p{L}\p{Ll}{4,}$/u;

const getWordShare = (sentences, predicate) =>
  sumBy(sentences.filter(predicate), sentence => sentence.wordCount) /
  sumBy(sentences, sentence => sentence.wordCount);

const isProse = ({isComplete, wordCount, tokens, words}) =>
  (isComplete || wordCount > MAX_SENTENCE_WORD_COUNT / 2) &&
  getShare(words, word => !isCapitalized(word.text)) >=
    MIN_LOWERCASE_WORD_SHARE &&
  getShare(tokens, token => /\d/.test(token.text)) <= MAX_NUMBER_SHARE;

/**
 * Returns `{language, wordCounts, nouns, errorRate}`, or null if `pageText` is
 * not prose. `errorRate` is the number of recognition errors per word.
 */
export const parsePage = pageText => {
  const words = splitWords(pageText);
  const wordCounts = countOccurrences(words);
  const uncheckedSentences = splitSentences(pageText);
  if (
    wordCounts.size < MIN_DISTINCT_WORD_COUNT ||
    getWordShare(uncheckedSentences, isProse) < MIN_PROSE_SHARE
  ) {
    return null;
  }
  const language = detectLanguage(wordCounts);
  const errorCounts = uncheckedSentences.map(sentence =>
    countRecognitionErrors(sentence, language, wordCounts),
  );
  const sentences = uncheckedSentences.map((sentence, index) => ({
    ...sentence,
    hasError: errorCounts[index] > 0 || isPossiblyMisread(sentence),
  }));
  const nouns = language
    .findNouns(sentences)
    .filter(({token}) => CHOICE_PATTERN.test(token.text))
    .map(noun => ({
      ...noun,
      stem: getStem(noun.token.text),
      occurrenceCount: wordCounts.get(noun.token.normalized),
    }));
  const errorRate = sumBy(errorCounts, count => count) / words.length;
  return {language, wordCounts, nouns, errorRate};
};
