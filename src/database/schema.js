import AppError from 'domain/AppError';
import migrations from './migrations';

const applyMigrations = async (transaction, currentVersion) => {
  for (const statement of migrations.slice(currentVersion).flat()) {
    await transaction.execute(statement);
  }
  await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
};

export const migrateSchema = async transaction => {
  const [{user_version: version}] = await transaction.execute(
    'PRAGMA user_version',
  );
  if (version > migrations.length) {
    throw new AppError(
      'databaseTooNew',
      `user_version must be at most ${migrations.length}, got ${version}`,
    );
  }
  if (version < migrations.length) {
    await applyMigrations(transaction, version);
  }
};

/** Deletes all data by dropping and recreating every table. */
export const resetSchema = async transaction => {
  // Reverse creation order drops each table before the tables it references.
  const tables = await transaction.execute(
    `SELECT name FROM sqlite_master
     WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name <> 'android_metadata'
     ORDER BY rowid DESC`,
  );
  for (const {name} of tables) {
    await transaction.execute(`DROP TABLE ${name}`);
  }
  await applyMigrations(transaction, 0);
};
