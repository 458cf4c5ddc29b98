import {hasSufficientOverlap} from 'domain/page/fingerprint';

// Hashes are written as integer literals, because a long page has more of
// them than the 999 parameters that SQLite 3.22 allows in one statement.
const formatHash = hash => {
  if (!Number.isInteger(hash)) {
    throw new TypeError(`fingerprint must contain integers, got ${hash}`);
  }
  return String(hash);
};

export const insertFingerprint = async (transaction, scanId, fingerprint) => {
  const rows = fingerprint.map(hash => `(${formatHash(hash)})`);
  await transaction.execute(
    'INSERT INTO page_fingerprints (scan_id, hash_count) VALUES (?, ?)',
    [scanId, fingerprint.length],
  );
  if (rows.length > 0) {
    await transaction.execute(
      `WITH new_hashes (hash) AS (VALUES ${rows.join()})
       INSERT INTO page_fingerprint_hashes (hash, fingerprint_id)
       SELECT hash, id FROM new_hashes, page_fingerprints WHERE scan_id = ?`,
      [scanId],
    );
  }
};

/** Returns the ids of the scans that show the same page as `fingerprint`. */
export const findMatchingScanIds = async (transaction, fingerprint) => {
  const rows = await transaction.execute(
    `SELECT scan_id, hash_count, shared_count
     FROM (
       SELECT fingerprint_id, COUNT(*) AS shared_count
       FROM page_fingerprint_hashes
       WHERE hash IN (${fingerprint.map(formatHash).join()})
       GROUP BY fingerprint_id
     )
     JOIN page_fingerprints ON id = fingerprint_id`,
    [],
  );
  return rows
    .filter(row =>
      hasSufficientOverlap(
        row.shared_count,
        row.hash_count,
        fingerprint.length,
      ),
    )
    .map(row => row.scan_id);
};

export const deleteFingerprint = async (transaction, scanId) => {
  await transaction.execute(
    `DELETE FROM page_fingerprint_hashes
     WHERE fingerprint_id = (SELECT id FROM page_fingerprints WHERE scan_id = ?)`,
    [scanId],
  );
  await transaction.execute('DELETE FROM page_fingerprints WHERE scan_id = ?', [
    scanId,
  ]);
};
