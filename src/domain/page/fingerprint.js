import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

import {splitWords} from './words';

const MIN_OVERLAP = 0.25;

export const createTextHash = pageText =>
  bytesToHex(sha256(utf8ToBytes(splitWords(pageText).join(' '))));

export const createFingerprint = pageText => {
  const words = splitWords(pageText);
  const hashes = words
    .slice(2)
    .map((word, index) => words.slice(index, index + 3).join(' '))
    .map(shingle => parseInt(createTextHash(shingle).slice(0, 6), 16));
  return [...new Set(hashes)].sort((left, right) => left - right);
};

export const hasSufficientOverlap = (sharedCount, hashCount, otherHashCount) =>
  sharedCount > 0 &&
  sharedCount >= MIN_OVERLAP * Math.min(hashCount, otherHashCount);

export const isSamePage = (fingerprint, otherFingerprint) => {
  const hashes = new Set(fingerprint);
  return hasSufficientOverlap(
    otherFingerprint.filter(hash => hashes.has(hash)).length,
    fingerprint.length,
    otherFingerprint.length,
  );
};
