import {createWordSet, isCapitalized} from '../../words';
import {isInVocabulary} from './tagger';

// The vocabulary also lists abbreviations, which noise often resembles.
const SHORT_WORDS = createWordSet(`
  a i o ah am an as at ax ay be by co de do dr eh em er go ha he hi hm ho if in is
  it la lo ma me mr ms my no of oh ok on or ox pa re so st to tv uh um up us we ye
`);
const ARTICLES = createWordSet('a an the');
const NON_NOMINAL_WORDS = createWordSet(`
  a an the and of to in with for is was it he she they his her
`);
const SENTENCE_OPENERS = createWordSet(
  'The It He She They We This There But And In',
);

// Irregular and archaic words that the tagger's vocabulary lacks.
const ADDITIONAL_WORDS = createWordSet(`
  amidst aye bade beheld clung doth drank dwelt everything flung forgave
  forsook fro hath holly inasmuch knelt leant learnt ma'am marsh martin
  overheard overtook reed shalt shone slung smote spilt swam swum thee
  thereupon thine thy trod whereof whereupon wherewith whilst whither wove
`);
const AFFIX_RULES = [
  [/s$/, ''],
  [/i(?:es|ed|er|est|ly|ness)$/, 'y'],
  [/(?:es|ed|er|est|ing|ly|ness|less|like)$/, ''],
  [/(?:ed|er|est|ing)$/, 'e'],
  [/(.)\1(?:ed|er|est|ing)$/, '$1'],
  [/men$/, 'man'],
  [/^(?:un|re)(.{4,})/, '$1'],
];
const MIN_ROOT_LENGTH = 3;
const MIN_REPEATED_WORD_LENGTH = 4;

const isListedWord = word => ADDITIONAL_WORDS.has(word) || isInVocabulary(word);

/** True if the lowercase `word` is in the vocabulary, or derives from it. */
export const isKnownWord = word => {
  if (word.length < MIN_ROOT_LENGTH) {
    return SHORT_WORDS.has(word);
  }
  return (
    isListedWord(word) ||
    AFFIX_RULES.map(rule => word.replace(...rule)).some(
      root => root.length >= MIN_ROOT_LENGTH && isListedWord(root),
    )
  );
};

// A recognizer seldom misreads a long word in the same way twice.
const isRepeatedWord = (word, wordCounts) =>
  word.length >= MIN_REPEATED_WORD_LENGTH && wordCounts.get(word) > 1;

const isInitial = ({text, next}) =>
  text.length === 1 && isCapitalized(text) && next.text === '.';

const isPossibleName = ({text}) => text.length > 2 && isCapitalized(text);

// An article without its noun shows that a word is missing.
const isDanglingArticle = ({text, next}) =>
  ARTICLES.has(text) &&
  (NON_NOMINAL_WORDS.has(next.text) || /^[,.;:!?]/.test(next.text));

const followsMisreadFullStop = ({text, previous}) =>
  SENTENCE_OPENERS.has(text) && (previous.isWord || previous.text === ',');

export const isMisreadWord = (token, wordCounts) => {
  if (
    token.text === 'i' ||
    isDanglingArticle(token) ||
    followsMisreadFullStop(token)
  ) {
    return true;
  }
  if (isInitial(token) || isPossibleName(token)) {
    return false;
  }
  const parts = token.normalized.replace(/'(?:s|d|ll|ve|re|m)$/, '').split('-');
  return !parts.every(
    part => isKnownWord(part) || isRepeatedWord(part, wordCounts),
  );
};
