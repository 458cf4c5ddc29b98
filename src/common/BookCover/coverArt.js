import {coverColors} from 'theme/palette';

const LETTER_OR_DIGIT = /[\p{L}\p{N}]\p{M}*/u;
// A flag, or a symbol with its modifiers and zero-width-joined symbols.
const EMOJI = /[\u{1F1E6}-\u{1F1FF}]{2}|\p{So}(?:\p{M}|\p{Sk}|\u200D\p{So})*/u;

/** Returns the first letter or digit of `title`, else its first emoji, else ''. */
export const getCoverInitial = title => {
  const match = title.match(LETTER_OR_DIGIT) ?? title.match(EMOJI);
  return match ? match[0].toUpperCase() : '';
};

export const getCoverColor = title => {
  const checksum = Array.from(title.trim().toLowerCase()).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return coverColors[checksum % coverColors.length];
};
