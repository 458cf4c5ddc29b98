import stopWordLists from 'stopwords-iso';
import {createWordSet} from '../words';

const LATIN_SCRIPT_CODES = createWordSet(`
  en es de fr af ca cs da eo et eu fi ga gl hr hu id it la lt lv nl no pl pt ro
  sk sl sv sw tl tr vi
`);

/** Maps each ISO 639-1 code to a set of stop words. */
export const STOP_WORDS = new Map(
  [...LATIN_SCRIPT_CODES].map(code => [code, new Set(stopWordLists[code])]),
);
