import createStateStore from '../phone/createStateStore';

const runStatement = (handle, sql, parameters) => {
  const statement = handle.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
};

// Android's driver binds the parameters of a SELECT as strings.
const convertParameters = (sql, parameters) =>
  /^\s*SELECT/.test(sql)
    ? parameters.map(value => String(value ?? ''))
    : parameters;

/**
 * Creates the `database` stand-in over `handle`, a sql.js Database that outlives
 * app restarts. `onCommit` is awaited after each commit.
 */
const createSqlJsDatabase = (handle, onCommit) => {
  const store = createStateStore({isDiskFull: false, isUnreadable: false});
  let connectionCount = 0;
  let isInTransaction = false;

  const executeStatement = async (sql, parameters) => {
    if (sql === 'COMMIT' && store.getState().isDiskFull) {
      throw new Error('database or disk is full');
    }
    const rows = runStatement(handle, sql, convertParameters(sql, parameters));
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
      isInTransaction = sql.startsWith('BEGIN');
    }
    if (sql === 'COMMIT') {
      await onCommit?.();
    }
    return rows;
  };

  // A new connection means that the previous process has died.
  const openConnection = async () => {
    if (store.getState().isUnreadable) {
      throw new Error('unable to open database file');
    }
    const connectionNumber = ++connectionCount;
    if (isInTransaction) {
      await executeStatement('ROLLBACK');
    }
    return {
      execute: (sql, parameters) =>
        connectionNumber === connectionCount
          ? executeStatement(sql, parameters)
          : new Promise(() => {}),
    };
  };

  return {
    ...store,
    queryRows: (sql, parameters) => runStatement(handle, sql, parameters),
    service: {openConnection},
  };
};

export default createSqlJsDatabase;
