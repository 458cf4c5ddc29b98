import {
  hasSufficientOverlap,
  MIN_SHARED_HASH_COUNT,
} from 'domain/page/fingerprint';
import {createPlaceholders, insertRows} from './sql';

export const insertFingerprint = async (transaction, scanId, fingerprint) => {
  await transaction.execute(
    'INSERT INTO page_fingerprints (scan_id, hash_count) VALUES (?, ?)',
    [scanId, fingerprint.length],
  );
  const [{id}] = await transaction.execute(
    'SELECT id FROM page_fingerprints WHERE scan_id = ?',
    [scanId],
  );
  await insertRows(
    transaction,
    'page_fingerprint_hashes',
    ['hash', 'fingerprint_id'],
    fingerprint.map(hash => [hash, id]),
  );
};

/** Returns the ids of the scans that show the same page as `fingerprint`. */
export const findMatchingScanIds = async (transaction, fingerprint) => {
  const candidates = await transaction.execute(
    `SELECT scan_id AS scanId, hash_count AS hashCount, sharedCount
     FROM (
       SELECT fingerprint_id, COUNT(*) AS sharedCount
       FROM page_fingerprint_hashes
       WHERE hash IN (${createPlaceholders(fingerprint)})
       GROUP BY fingerprint_id
       HAVING sharedCount >= ${MIN_SHARED_HASH_COUNT}
     )
     JOIN page_fingerprints ON id = fingerprint_id`,
    fingerprint,
  );
  return candidates
    .filter(({sharedCount, hashCount}) =>
      hasSufficientOverlap(sharedCount, hashCount, fingerprint.length),
    )
    .map(({scanId}) => scanId);
};

export const deleteFingerprint = (transaction, scanId) =>
  transaction.execute('DELETE FROM page_fingerprints WHERE scan_id = ?', [
    scanId,
  ]);
