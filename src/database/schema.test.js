import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import createTestApp from '../../__tests__/support/createTestApp';
import createTestPhone from '../../__tests__/support/createTestPhone';
import createDatabase from './createDatabase';

const INSERT_ENTRY =
  'INSERT INTO credit_entries (id, type, seconds, source_id, created_at)';

test.each([
  [
    'a changed ledger entry',
    'UPDATE credit_entries SET seconds = 999',
    'append-only',
  ],
  ['a deleted ledger entry', 'DELETE FROM credit_entries', 'append-only'],
  [
    'a negative balance',
    `${INSERT_ENTRY} VALUES ('x', 'spend', 121, NULL, 0)`,
    'CHECK',
  ],
  [
    'a second credit for a scan',
    `${INSERT_ENTRY} SELECT 'x', 'earn', 120, id, 0 FROM page_scans`,
    'UNIQUE',
  ],
  ['an unknown scan status', "UPDATE page_scans SET status = 'lost'", 'CHECK'],
  [
    'a scan without a book',
    "UPDATE page_scans SET book_id = 'none'",
    'FOREIGN KEY',
  ],
  [
    'an empty Blocked Set',
    'UPDATE block_settings SET application_count = 0',
    'CHECK',
  ],
])('refuses %s', async (name, sql, expectedMessage) => {
  const {phone} = await createTestApp({dailyPageCounts: [1]});

  expect(() => phone.database.queryRows(sql)).toThrow(expectedMessage);
});

test('leaves the database unchanged when a migration fails', async () => {
  const {database} = await createTestPhone();
  database.queryRows('CREATE TABLE companion (name TEXT)');

  await expect(
    createDatabase(database.service).runTransaction(() => {}),
  ).rejects.toHaveProperty('code', 'storageFailed');

  expect(database.queryRows('SELECT name FROM sqlite_master')).toEqual([
    {name: 'companion'},
  ]);
});

test('uses no syntax that SQLite 3.22 lacks', () => {
  const unsupportedSyntax =
    /ON CONFLICT|RETURNING|\bOVER ?\(|\bjson_\w+\(|\b(TRUE|FALSE|STRICT|IIF)\b|(RENAME|DROP) COLUMN|NULLS (FIRST|LAST)/;

  const offendingFiles = readdirSync(__dirname, {recursive: true})
    .filter(fileName => /(?<!\.test)\.js$/.test(fileName))
    .filter(fileName =>
      unsupportedSyntax.test(
        readFileSync(path.join(__dirname, fileName), 'utf8'),
      ),
    );

  expect(offendingFiles).toEqual([]);
});
