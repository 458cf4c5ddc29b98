import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import MurmurHash3 from 'imurmurhash';
import {removeAccents, splitWords} from './words';

// Stored fingerprints stop matching if one of these five values changes.
const SHINGLE_WORD_COUNT = 3;
const MIN_SHINGLE_LENGTH = 12;
const WORD_PREFIX_LENGTH = 4;
const SAMPLING_INTERVAL = 2;
const HASH_RANGE = 2 ** 24;

// A lookup binds one parameter per hash, and SQLite 3.22 allows 999.
const MAX_HASH_COUNT = 900;
const MIN_OVERLAP = 0.3;
export const MIN_SHARED_HASH_COUNT = 6;

export const createTextHash = pageText =>
  bytesToHex(sha256(utf8ToBytes(splitWords(pageText).join(' '))));

/**
 * Returns sorted hashes of a sample of the page's word trigrams. Truncating
 * words, sampling and sorting discard what is needed to rebuild the text.
 */
export const createFingerprint = pageText => {
  const prefixes = splitWords(removeAccents(pageText)).map(word =>
    word.slice(0, WORD_PREFIX_LENGTH),
  );
  const hashes = prefixes
    .slice(SHINGLE_WORD_COUNT - 1)
    .map((_, index) =>
      prefixes.slice(index, index + SHINGLE_WORD_COUNT).join(' '),
    )
    // Short shingles, such as "one of the", occur on unrelated pages.
    .filter(shingle => shingle.length >= MIN_SHINGLE_LENGTH)
    .map(shingle => MurmurHash3(shingle).result() % HASH_RANGE)
    .filter(hash => hash % SAMPLING_INTERVAL === 0);
  return [...new Set(hashes)]
    .sort((left, right) => left - right)
    .slice(0, MAX_HASH_COUNT);
};

/** Compares with the smaller fingerprint, so that a cropped photo matches. */
export const hasSufficientOverlap = (sharedCount, hashCount, otherHashCount) =>
  sharedCount >= MIN_SHARED_HASH_COUNT &&
  sharedCount >= MIN_OVERLAP * Math.min(hashCount, otherHashCount);

export const isSamePage = (fingerprint, otherFingerprint) => {
  const hashes = new Set(fingerprint);
  return hasSufficientOverlap(
    otherFingerprint.filter(hash => hashes.has(hash)).length,
    fingerprint.length,
    otherFingerprint.length,
  );
};
