import {hasLowercase, isCapitalized} from '../words';
import {isAbbreviation} from './sentences';

const MALFORMED_TEXT_PATTERNS = [
  // A symbol that prose does not use.
  /[^\p{L}\d ,.;:!?…'‘’"“”„«»()¿¡—–$£€%-]/u,
  // A digit in a word, other than an ordinal or a decade.
  /[a-z]\d|\d(?!(?:st|nd|rd|th|s)\b)[a-z]/i,
  // A capital in a word, other than in names such as McCoy.
  /(?<!\b(?:M|Ma|D|L))[a-z][A-Z]|[A-Z]{2}[a-z]{2}/,
  // A stray, doubled or unspaced punctuation mark.
  / [.,]|[,;:][.,;:!?]|[.!?]\.|[,;:!?][a-zA-Z]|[a-z]{2}\.[a-zA-Z]/,
  /[a-z]- | -[a-z]|[,.;]-(?!-)|[a-z]["“”‘][a-z]| ['‘’"] /,
];

const hasMisplacedFullStop = ({text, previous, next}) =>
  text === '.' &&
  next.isWord &&
  !isCapitalized(next.text) &&
  !isAbbreviation(previous.text);

// A lone digit is usually a misread "I", "O" or footnote mark.
const isLoneDigit = ({text, next}) => /^\d$/.test(text) && next.text !== ',';

// Small capitals follow a drop capital, which recognizers often miss.
const startsWithSmallCapitals = ({words}) =>
  words.slice(0, 2).some(({text}) => text.length > 1 && !hasLowercase(text));

const hasUnmatchedParenthesis = text =>
  text.split('(').length !== text.split(')').length;

export const hasRecognitionError = (sentence, language) =>
  MALFORMED_TEXT_PATTERNS.some(pattern => pattern.test(sentence.text)) ||
  hasUnmatchedParenthesis(sentence.text) ||
  startsWithSmallCapitals(sentence) ||
  sentence.tokens.some(
    token => hasMisplacedFullStop(token) || isLoneDigit(token),
  ) ||
  sentence.words.some(language.isMisreadWord);
