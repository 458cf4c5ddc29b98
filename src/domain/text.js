import {countGraphemes} from 'unicode-segmenter/grapheme';

/** Composes accents, and collapses whitespace and control characters to one space. */
export const normalizeText = text =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();

/** Counts the grapheme clusters of the normalized text, so an emoji counts once. */
export const countCharacters = text => countGraphemes(normalizeText(text));

/** Compares a typed confirmation, ignoring case, extra spaces and a final full stop. */
export const matchesPhrase = (text, phrase) =>
  normalizeText(text).replace(/ ?\.$/, '').toLowerCase() ===
  phrase.toLowerCase();
