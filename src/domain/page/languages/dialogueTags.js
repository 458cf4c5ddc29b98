// A tag follows a quotation, and starts in lower case: “Three,” reckoned the
const TAG_START_PATTERN = /[,!?…—] ?["'’”“»«],? \p{Ll}+ (?:\p{L}+\.? ){0,2}$/u;

/** Detects a dialogue tag by its position, for verbs that no list holds. */
export const followsQuotation = (token, sentence) =>
  TAG_START_PATTERN.test(sentence.text.slice(0, token.offset));
