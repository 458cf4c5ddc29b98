export const CODE_LENGTH = 6;

const CODE_PATTERN = /(?:^|\D)\d{3}[\s-]?\d{3}(?!\d)/;

const extractDigits = text => text.normalize('NFKC').replace(/\D/g, '');

const findCode = text => {
  const match = text.match(CODE_PATTERN);
  return match && extractDigits(match[0]);
};

/**
 * Returns the digits to show when an input that held `previousCode` changes to
 * `text`. A pasted code replaces earlier digits, and so does typing past the end.
 */
const parseCodeInput = (text, previousCode) => {
  const addedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;
  const digits = extractDigits(text);
  if (digits.length <= CODE_LENGTH) {
    return digits;
  }
  return findCode(addedText) ?? extractDigits(addedText).slice(0, CODE_LENGTH);
};

export default parseCodeInput;
