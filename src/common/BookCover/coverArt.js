import {coverColors} from 'theme/palette';

const LEADING_ARTICLE = /^(the|an?) /i;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]\p{M}*/u;
// A flag, or a symbol with its modifiers and zero-width-joined symbols.
const EMOJI = /[\u{1F1E6}-\u{1F1FF}]{2}|\p{So}(?:\p{M}|\p{Sk}|\u200D\p{So})*/u;

/** Returns the first letter or digit after any article, else the first emoji, else ''. */
export const getCoverInitial = title => {
  const text = title.replace(LEADING_ARTICLE, '');
  const match = text.match(LETTER_OR_DIGIT) ?? text.match(EMOJI);
  return match ? match[0].toUpperCase() : '';
};

export const getCoverColor = title => {
  const checksum = Array.from(title.trim().toLowerCase()).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return coverColors[checksum % coverColors.length];
};
