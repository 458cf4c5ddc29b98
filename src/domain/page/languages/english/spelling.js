import {createWordSet, isCapitalized} from '../../words';
import {isInVocabulary} from './tagger';

// The vocabulary also lists abbreviations, which noise often resembles.
const SHORT_WORDS = createWordSet(`
  a i o ah am an as at ax ay be by de do dr eh em er go ha he hi hm ho if in is
  it la lo ma me mr ms my no of oh ok on or ox pa so st to tv uh um up us we ye
`);
const ARTICLES = createWordSet('a an the');
const NON_NOMINAL_WORDS = createWordSet(`
  a an the and of to in with for is was it he she they his her
`);
const AFFIX_PATTERNS = [/e?s$/, /e?d$/, /ing$/, /ly$/, /^un/];
const MIN_ROOT_LENGTH = 4;

const hasKnownRoot = word =>
  AFFIX_PATTERNS.map(pattern => word.replace(pattern, '')).some(
    root => root.length >= MIN_ROOT_LENGTH && isInVocabulary(root),
  );

const isKnownWord = word =>
  word.length <= 2
    ? SHORT_WORDS.has(word)
    : isInVocabulary(word) || hasKnownRoot(word);

const isInitial = ({text, next}) =>
  text.length === 1 && isCapitalized(text) && next.text === '.';

const isPossibleName = ({text}) => text.length > 2 && isCapitalized(text);

// An article without its noun shows that a word is missing.
const isDanglingArticle = ({text, next}) =>
  ARTICLES.has(text) &&
  (NON_NOMINAL_WORDS.has(next.text) || /^[,.;:!?]/.test(next.text));

export const isMisreadWord = token => {
  if (isInitial(token) || isPossibleName(token)) {
    return false;
  }
  const parts = token.normalized.replace(/'(?:s|d|ll|ve|re|m)$/, '').split('-');
  return (
    token.text === 'i' || isDanglingArticle(token) || !parts.every(isKnownWord)
  );
};
