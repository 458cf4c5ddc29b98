// Text pasted from a shop's page contains invisible direction marks (Cf).
const IGNORED_CHARACTERS = /[\s\p{Pd}\p{Cf}\u2212:.#]/gu;
const TYPED_ISBN = /^(ISBN(?:1[03](?=.{10}$|.{13}$))?)?(\d*X?)$/;
const ISBN_10 = /^\d{9}[\dX]$/;
const ISBN_13 = /^97[89]\d{10}$/;
const PARTIAL_ISBN_13 = /^97[89]\d{2,9}$/;
const MAX_NUMERIC_TITLE_LENGTH = 8;

// Text recognition can report 0 as O, and 1 as I or l.
const PRINTED_ISBN_13 = /9[ \p{Pd}]*7[89](?:[ \p{Pd}]*[\dOIl]){10}/gu;
// One in eleven numbers passes the ISBN-10 check, so the label is required.
const PRINTED_ISBN_10 =
  /SBN(?:[ \p{Pd}]?10[:\s])?[:\s]*(?!97[89])((?:[\dOIl][ \p{Pd}]*){9}[\dOIlXx])(?!\p{Pd}?\d)/gu;

const sumWeightedDigits = (digits, getWeight) =>
  [...digits].reduce(
    (sum, digit, index) =>
      sum + (digit === 'X' ? 10 : Number(digit)) * getWeight(index),
    0,
  );

const appendCheckDigit = digits => {
  const sum = sumWeightedDigits(digits, index => (index % 2 === 0 ? 1 : 3));
  return `${digits}${(10 - (sum % 10)) % 10}`;
};

const isValidIsbn10 = digits =>
  ISBN_10.test(digits) &&
  sumWeightedDigits(digits, index => 10 - index) % 11 === 0;

const isValidIsbn13 = digits =>
  ISBN_13.test(digits) && appendCheckDigit(digits.slice(0, 12)) === digits;

/**
 * Returns `{isbn}` with 13 digits, `{errorCode}` with 'wrongCheckDigit' or
 * 'wrongFormat', or null if `text` is not an attempt at an ISBN.
 */
export const parseIsbn = text => {
  const match = text
    .normalize('NFKC')
    .replace(IGNORED_CHARACTERS, '')
    .toUpperCase()
    .match(TYPED_ISBN);
  if (!match) {
    return null;
  }
  const [, label, digits] = match;

  if (isValidIsbn13(digits)) {
    return {isbn: digits};
  }
  if (isValidIsbn10(digits)) {
    return {isbn: appendCheckDigit(`978${digits.slice(0, 9)}`)};
  }
  if (PARTIAL_ISBN_13.test(digits)) {
    return {errorCode: 'wrongFormat'};
  }
  if (ISBN_13.test(digits) || ISBN_10.test(digits)) {
    return {errorCode: 'wrongCheckDigit'};
  }
  return label || digits.length > MAX_NUMERIC_TITLE_LENGTH
    ? {errorCode: 'wrongFormat'}
    : null;
};

/** Returns a valid ISBN from the recognized `text` as 13 digits, or null. */
export const findIsbn = text => {
  const candidates = [
    ...(text.match(PRINTED_ISBN_13) ?? []),
    ...Array.from(text.matchAll(PRINTED_ISBN_10), match => match[1]),
  ];
  const isbns = candidates
    .map(candidate => candidate.replace(/O/g, '0').replace(/[Il]/g, '1'))
    .map(candidate => parseIsbn(candidate).isbn);
  return isbns.find(Boolean) ?? null;
};
