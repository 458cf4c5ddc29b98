const MAX_PARAMETER_COUNT = 999;

export const createPlaceholders = values => values.map(() => '?').join(', ');

/** Inserts `rows`, arrays in `columns` order, in as few statements as SQLite allows. */
export const insertRows = async (transaction, table, columns, rows) => {
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  const tuple = `(${createPlaceholders(columns)})`;
  for (let index = 0; index < rows.length; index += batchSize) {
    const batch = rows.slice(index, index + batchSize);
    await transaction.execute(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => tuple).join(', ')}`,
      batch.flat(),
    );
  }
};
