import {getShare, sortBy} from '../collections';
import {english} from './english/english';
import {french} from './french';
import {german} from './german';
import {createNeutralLanguage} from './neutral';
import {spanish} from './spanish';
import {STOP_WORDS} from './stopWords';

const LANGUAGES = {en: english, es: spanish, de: german, fr: french};

// Shorter words are shared by many languages.
const MIN_WORD_LENGTH = 3;
const MIN_STOP_WORD_SHARE = 0.12;

/** Returns the rules of the language whose stop words the page uses most. */
export const detectLanguage = wordCounts => {
  const words = [...wordCounts.keys()].filter(
    word => word.length >= MIN_WORD_LENGTH,
  );
  const scores = [...STOP_WORDS].map(([code, stopWords]) => ({
    code,
    share: getShare(words, word => stopWords.has(word)),
  }));
  const [{code, share}] = sortBy(scores, score => -score.share);
  if (share < MIN_STOP_WORD_SHARE) {
    return createNeutralLanguage(new Set());
  }
  return LANGUAGES[code] ?? createNeutralLanguage(STOP_WORDS.get(code));
};
