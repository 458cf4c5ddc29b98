import {getLocalDay} from 'domain/day';
import {DUPLICATE_WINDOW_MS} from 'domain/scan';
import {getEstimatedTime} from 'domain/trustedClock';
import {
  deleteFingerprint,
  findMatchingScanIds,
  insertFingerprint,
} from './fingerprintRepository';
import {createPlaceholders} from './sql';

const TIME_COLUMNS = 'scanned_at, day, match_expires_at, is_provisional';

const getTimeValues = clock => [
  getEstimatedTime(clock),
  getLocalDay(getEstimatedTime(clock)),
  clock.provenTimeMs + DUPLICATE_WINDOW_MS,
  Number(!clock.isVerified),
];

export const insertPendingScan = async (transaction, scan, clock) => {
  await transaction.execute(
    `INSERT INTO page_scans (id, book_id, text_hash, character_count, status, ${TIME_COLUMNS})
     VALUES (?, ?, ?, ?, 'pending', ?, ?, ?, ?)`,
    [
      scan.id,
      scan.bookId,
      scan.textHash,
      scan.characterCount,
      ...getTimeValues(clock),
    ],
  );
  await insertFingerprint(transaction, scan.id, scan.fingerprint);
};

/** Resets the scan's times, because a scan can stay pending for days. */
export const markScanCredited = (transaction, scanId, clock) =>
  transaction.execute(
    `UPDATE page_scans SET status = 'credited', (${TIME_COLUMNS}) = (?, ?, ?, ?)
     WHERE id = ?`,
    [...getTimeValues(clock), scanId],
  );

export const updateScanStatus = (transaction, scanId, status) =>
  transaction.execute('UPDATE page_scans SET status = ? WHERE id = ?', [
    status,
    scanId,
  ]);

export const updateScanBook = (transaction, scanId, bookId) =>
  transaction.execute('UPDATE page_scans SET book_id = ? WHERE id = ?', [
    bookId,
    scanId,
  ]);

export const findScan = async (transaction, scanId) => {
  const [scan] = await transaction.execute(
    'SELECT id, book_id AS bookId, day, status FROM page_scans WHERE id = ?',
    [scanId],
  );
  return scan ?? null;
};

/** Returns the scans of the same page within the duplicate window. */
export const findScansOfPage = async (transaction, page, clock) => {
  const scanIds = await findMatchingScanIds(transaction, page.fingerprint);
  const scans = await transaction.execute(
    `SELECT id, status, match_expires_at AS matchExpiresAt FROM page_scans
     WHERE text_hash = ? OR id IN (${createPlaceholders(scanIds)})`,
    [page.textHash, ...scanIds],
  );
  return scans.filter(scan => scan.matchExpiresAt > clock.provenTimeMs);
};

export const deleteExpiredFingerprints = async (transaction, clock) => {
  const scans = await transaction.execute(
    'SELECT id FROM page_scans WHERE match_expires_at <= ?',
    [clock.provenTimeMs],
  );
  for (const {id} of scans) {
    await deleteFingerprint(transaction, id);
  }
  await transaction.execute(
    'UPDATE page_scans SET match_expires_at = NULL WHERE match_expires_at <= ?',
    [clock.provenTimeMs],
  );
};

export const correctProvisionalScans = (transaction, correctionMs) =>
  transaction.execute(
    `UPDATE page_scans SET match_expires_at = match_expires_at + ?, is_provisional = 0
     WHERE match_expires_at IS NOT NULL AND is_provisional = 1`,
    [correctionMs],
  );

const FIRST_PAGE_CURSOR = {day: '9999-12-31', scannedAt: 0, id: ''};

/** Returns up to `limit` credited scans, newest first, after the scan `cursor`. */
export const listCreditedScans = (
  transaction,
  {cursor = FIRST_PAGE_CURSOR, limit},
) =>
  transaction.execute(
    `SELECT scan.id, scan.day, scan.scanned_at AS scannedAt,
       book.title AS bookTitle, book.cover_url AS coverUrl,
       (SELECT seconds FROM credit_entries
        WHERE type = 'earn' AND source_id = scan.id) AS earnedSeconds
     FROM page_scans AS scan JOIN books AS book ON book.id = scan.book_id
     WHERE scan.status = 'credited' AND (scan.day, scan.scanned_at, scan.id) < (?, ?, ?)
     ORDER BY scan.day DESC, scan.scanned_at DESC, scan.id DESC
     LIMIT ?`,
    [cursor.day, cursor.scannedAt, cursor.id, limit],
  );
