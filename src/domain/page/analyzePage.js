import {MAX_CHARACTER_COUNT, MIN_CHARACTER_COUNT} from './constants';
import {extractPageText} from './extraction/extractPageText';
import {createFingerprint, createTextHash} from './fingerprint';

/** Returns the page's text and its identifiers, or the reason to reject it. */
export const analyzePage = recognitionResult => {
  if (recognitionResult.text.length > MAX_CHARACTER_COUNT) {
    return {rejection: 'tooMuchText'};
  }
  const pageText = extractPageText(recognitionResult);
  if (pageText.length < MIN_CHARACTER_COUNT) {
    return {rejection: 'tooLittleText'};
  }
  return {
    rejection: null,
    pageText,
    textHash: createTextHash(pageText),
    fingerprint: createFingerprint(pageText),
    characterCount: pageText.length,
  };
};
