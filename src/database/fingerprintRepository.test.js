import Database from 'better-sqlite3';
import fc from 'fast-check';
import {createFingerprint, isSamePage} from 'domain/page/fingerprint';
import {SAMPLE_PAGES} from '../../dev/camera/samplePages';
import {
  deleteFingerprint,
  findMatchingScanIds,
  insertFingerprint,
} from './fingerprintRepository';
import migration from './migrations/002_pageFingerprints';

const createRange = (start, length) =>
  Array.from({length}, (_, index) => start + index);

// Android's driver binds the parameters of a query as strings.
const createTransaction = database => ({
  execute: jest.fn(async (sql, parameters) => {
    const statement = database.prepare(sql);
    return statement.reader
      ? statement.all(parameters.map(String))
      : statement.run(parameters);
  }),
});

const storeFingerprints = async fingerprintsByScanId => {
  const database = new Database(':memory:');
  database.exec('CREATE TABLE page_scans (id TEXT PRIMARY KEY)');
  migration.forEach(sql => database.exec(sql));
  const transaction = createTransaction(database);
  for (const [scanId, fingerprint] of Object.entries(fingerprintsByScanId)) {
    await transaction.execute('INSERT INTO page_scans VALUES (?)', [scanId]);
    await insertFingerprint(transaction, scanId, fingerprint);
  }
  return transaction;
};

test('finds every scan of the page and no other', async () => {
  const transaction = await storeFingerprints({
    whole: createRange(0, 80),
    cropped: createRange(50, 30),
    other: createRange(70, 80),
  });

  const scanIds = await findMatchingScanIds(transaction, createRange(0, 80));

  expect(scanIds.sort()).toEqual(['cropped', 'whole']);
});

test('makes the same decision as isSamePage', async () => {
  const fingerprints = fc
    .tuple(fc.nat(40), fc.nat(60))
    .map(([start, length]) => createRange(start, length));

  await fc.assert(
    fc.asyncProperty(fingerprints, fingerprints, async (stored, scanned) => {
      const transaction = await storeFingerprints({stored});

      expect(await findMatchingScanIds(transaction, scanned)).toEqual(
        isSamePage(stored, scanned) ? ['stored'] : [],
      );
    }),
    {seed: 1},
  );
});

test('looks hashes up through an index', async () => {
  const transaction = await storeFingerprints({});
  await findMatchingScanIds(transaction, createRange(0, 80));
  const [sql, parameters] = transaction.execute.mock.lastCall;

  const plan = await transaction.execute(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters,
  );

  expect(plan.map(({detail}) => detail).join()).not.toMatch(/SCAN page_/);
});

test('binds at most 999 parameters for the longest text', async () => {
  const words = SAMPLE_PAGES.flatMap(page => page.paragraphs)
    .join(' ')
    .split(' ');
  const fingerprint = createFingerprint(
    [...words, ...words.reverse()].join(' '),
  );
  const transaction = await storeFingerprints({longest: fingerprint});

  await findMatchingScanIds(transaction, fingerprint);

  const parameterCounts = transaction.execute.mock.calls.map(
    ([, parameters]) => parameters.length,
  );
  expect(Math.max(...parameterCounts)).toBeLessThanOrEqual(999);
});

test('deletes the hashes of one scan only', async () => {
  const transaction = await storeFingerprints({expired: [1, 2], recent: [3]});

  await deleteFingerprint(transaction, 'expired');

  expect(
    await transaction.execute('SELECT hash FROM page_fingerprint_hashes', []),
  ).toEqual([{hash: 3}]);
});
