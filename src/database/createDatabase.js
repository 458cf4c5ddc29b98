import {Mutex} from 'async-mutex';
import AppError from 'domain/AppError';
import {migrateSchema, resetSchema} from './schema';

const PRAGMAS = [
  'foreign_keys = ON',
  'secure_delete = ON',
  // Together these make a commit durable with a single fsync.
  'journal_mode = WAL',
  'synchronous = FULL',
];

const throwStorageError = error => {
  throw new AppError('storageFailed', `SQLite failed: ${error.message}`);
};

// The driver's own transaction() commits at the first await, so transactions
// are issued as plain statements.
const runInTransaction = async (connection, callback) => {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await callback(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back, as on a full disk.
    await connection.execute('ROLLBACK').catch(() => {});
    throw error;
  }
};

const openMigratedConnection = async driver => {
  const {execute} = await driver.openConnection().catch(throwStorageError);
  const connection = {
    execute: (sql, parameters = []) =>
      execute(sql, parameters).catch(throwStorageError),
  };
  for (const pragma of PRAGMAS) {
    await connection.execute(`PRAGMA ${pragma}`);
  }
  await runInTransaction(connection, migrateSchema);
  return connection;
};

/**
 * Serializes all access to the connection of `driver`, which the first
 * transaction opens and migrates. After a failure the next one tries again.
 */
const createDatabase = driver => {
  const mutex = new Mutex();
  let connection;

  const runExclusively = callback =>
    mutex.runExclusive(async () => {
      connection ??= await openMigratedConnection(driver);
      return callback();
    });

  return {
    runTransaction: callback =>
      runExclusively(() => runInTransaction(connection, callback)),
    deleteAllData: () =>
      runExclusively(async () => {
        await runInTransaction(connection, resetSchema);
        // The write-ahead log would otherwise keep copies of the deleted rows.
        await connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
      }),
  };
};

export default createDatabase;
