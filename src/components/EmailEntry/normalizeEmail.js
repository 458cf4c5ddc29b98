/** Folds letter case and full-width characters, and drops whitespace and invisible characters. */
const normalizeEmail = text =>
  text
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .toLowerCase();

export default normalizeEmail;
