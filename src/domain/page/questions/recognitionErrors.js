import {hasLowercase, isCapitalized} from '../words';
import {isAbbreviation} from './sentences';

const MALFORMED_TEXT_PATTERNS = [
  // A digit in a word, other than an ordinal or a decade.
  /[a-z]\d|\d(?!(?:st|nd|rd|th|s)\b)[a-z]/gi,
  // A capital in a word, other than in names such as McCoy.
  /[a-z](?<!\b(?:Mc|Mac|De|Le))[A-Z]|[A-Z]{2}[a-z]{2}/g,
  // The full stop of a title, read as a comma.
  /\b(?:Mrs?|Dr|St),/g,
  // A stray, doubled or unspaced punctuation mark.
  / [.,]|[,;:][.,;:!?]|[.!?]\.|[,;:!?][a-zA-Z]|[a-z]{2}\.[a-zA-Z]/g,
  /[a-z]- |[,.;]-(?!-)|[a-z]["“”‘][a-z]| ['‘’"] /g,
];
const PROSE_SYMBOL_PATTERN = /[\d,.;:!?…'‘’"“”„«»()¿¡—–$£€%-]/;

const isUnexpectedSymbol = ({text, isWord}) =>
  !isWord && !PROSE_SYMBOL_PATTERN.test(text);

const hasMisplacedFullStop = ({text, previous, next}) =>
  text === '.' &&
  next.isWord &&
  !isCapitalized(next.text) &&
  !isAbbreviation(previous.text);

/** Counts the signs that the recognizer misread `sentence`. */
export const countRecognitionErrors = (sentence, language, wordCounts) =>
  MALFORMED_TEXT_PATTERNS.flatMap(pattern => sentence.text.match(pattern) ?? [])
    .length +
  sentence.tokens.filter(
    token => isUnexpectedSymbol(token) || hasMisplacedFullStop(token),
  ).length +
  sentence.words.filter(word => language.isMisreadWord(word, wordCounts))
    .length;

// Small capitals follow a drop capital, which recognizers often miss.
const startsWithSmallCapitals = ({words}) =>
  words.slice(0, 2).some(({text}) => text.length > 1 && !hasLowercase(text));

// A lone digit is often a misread "I", "O" or footnote mark.
const hasLoneDigit = ({tokens}) => tokens.some(({text}) => /^\d$/.test(text));

const hasUnmatchedParenthesis = ({text}) =>
  text.split('(').length !== text.split(')').length;

/** True for what is unsafe to show, although it may be printed that way. */
export const isPossiblyMisread = sentence =>
  startsWithSmallCapitals(sentence) ||
  hasLoneDigit(sentence) ||
  hasUnmatchedParenthesis(sentence);
