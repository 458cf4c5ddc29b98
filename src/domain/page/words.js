// Babel expands \p{L} to a pattern that is several times slower on Hermes.
const LATIN_WORD_PATTERN = /[a-zß-öø-ɏḀ-ỿ]+/g;

/** Returns the lowercased words of `text`, without digits or punctuation. */
export const splitWords = text =>
  text.toLowerCase().match(LATIN_WORD_PATTERN) ?? [];

/** Parses a list of words separated by whitespace. */
export const createWordSet = text => new Set(text.trim().split(/\s+/));

/** Maps each word of the lists in `wordListsByKey` to the key of its list. */
export const createWordMap = wordListsByKey =>
  new Map(
    Object.entries(wordListsByKey).flatMap(([key, text]) =>
      [...createWordSet(text)].map(word => [word, key]),
    ),
  );

export const countOccurrences = words => {
  const counts = new Map();
  words.forEach(word => counts.set(word, (counts.get(word) ?? 0) + 1));
  return counts;
};

export const hasLowercase = text => text !== text.toUpperCase();

export const isCapitalized = word => word[0] !== word[0].toLowerCase();

export const removeAccents = text =>
  text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

const STEM_LENGTH = 4;

/** A prefix that the inflections of a word share, in any supported language. */
export const getStem = word =>
  removeAccents(word.toLowerCase()).slice(0, STEM_LENGTH);

export const hasSentenceEnding = text => /[.!?…][\s"'’”“»«)]*$/.test(text);

/** A capital marks a name only where no sentence or quotation starts. */
export const isCapitalizedMidSentence = token =>
  isCapitalized(token.text) &&
  (token.previous.isWord || token.previous.text === ',');
