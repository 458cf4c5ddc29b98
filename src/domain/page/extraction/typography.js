import {isCapitalized} from '../words';

const REPLACEMENTS = [
  [/[ﬀ-ﬆſ]/g, ligature => ligature.normalize('NFKC')],
  [/[\u00ad\u2010\u2011¬]$/, '-'],
  [/\u00ad/g, ''],
  [/\s+/g, ' '],
  // Recognizers often read a double quotation mark as two marks.
  [/‘‘|‘“|“‘|““/g, '“'],
  [/’’|”’|’”|””/g, '”'],
  // Older books set a space inside quotation marks.
  [/(^| )([“‘„]) /g, '$1$2'],
  [/ ”/g, '”'],
  [/\. ?\. ?\./g, '…'],
  // The dash that introduces dialogue is often read as a hyphen.
  [/(^| )-(?!-)/g, '$1—'],
];

export const normalizeTypography = text =>
  REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFC'),
  );

/** "A" and "I" are also words, so they attach only to a single letter. */
export const attachDropCapital = (capital, text) =>
  /[AI]/.test(capital) && !/^\S /.test(text)
    ? `${capital} ${text}`
    : `${capital}${text}`;

/**
 * Joins `lineTexts` and their hyphenated words. A compound keeps its hyphen if
 * it continues with a capital or also occurs unbroken in `columnText`.
 */
export const joinLines = (lineTexts, columnText) =>
  lineTexts.reduce((text, lineText) => {
    const lastWord = text.slice(text.lastIndexOf(' ') + 1);
    if (!/[^-]-$/.test(lastWord)) {
      return `${text} ${lineText}`;
    }
    const [continuation] = lineText.split(/[ ,.;:!?]/, 1);
    const isCompound =
      isCapitalized(lineText) || columnText.includes(lastWord + continuation);
    return (isCompound ? text : text.slice(0, -1)) + lineText;
  });
