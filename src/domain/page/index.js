// Metro inlines named imports at their first use, so importing this module
// loads no library. A default import here would load at launch.
import {loadTagger} from './languages/english/tagger';
import {detectLanguage} from './languages/detectLanguage';

export {analyzePage} from './analyzePage';
export {extractPageText} from './extraction/extractPageText';
export {createFingerprint, isSamePage} from './fingerprint';
export {generateQuestions} from './questions/generateQuestions';

/** Loads the tagger and the word lists, which the first scan otherwise does. */
export const preloadPageAnalysis = () => {
  loadTagger();
  detectLanguage(new Map());
};
