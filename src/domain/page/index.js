// Metro inlines named imports at their first use, so importing this module
// loads no library. A default import here would load at launch.
import {loadTagger} from './languages/english/tagger';

export {analyzePage} from './analyzePage';
export {extractPageText} from './extraction/extractPageText';
export {createFingerprint, isSamePage} from './fingerprint';
export {generateQuestions} from './questions/generateQuestions';

/** Loads the tagger, which would otherwise delay the first scan. */
export const preloadPageAnalysis = () => {
  loadTagger();
};
