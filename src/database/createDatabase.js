import {Mutex} from 'async-mutex';
import AppError from 'domain/AppError';
import {migrateSchema} from './schema';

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
  await connection.execute('PRAGMA foreign_keys = ON');
  await connection.execute('PRAGMA secure_delete = ON');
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

  return {
    runTransaction: callback =>
      mutex.runExclusive(async () => {
        connection ??= await openMigratedConnection(driver);
        return runInTransaction(connection, callback);
      }),
  };
};

export default createDatabase;
