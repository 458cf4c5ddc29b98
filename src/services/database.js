import SQLite from 'react-native-sqlite-storage';

// On iOS, 'default' is a directory that backups exclude.
const OPEN_OPTIONS = {name: 'foxleaf.db', location: 'default'};

const createConnection = handle => ({
  execute: (sql, parameters) =>
    new Promise((resolve, reject) => {
      handle.executeSql(
        sql,
        parameters,
        ({rows}) => resolve(rows.raw()),
        reject,
      );
    }),
});

// The library's promise mode resolves openDatabase even when opening fails.
export default {
  openConnection: () =>
    new Promise((resolve, reject) => {
      SQLite.openDatabase(OPEN_OPTIONS, resolve, reject);
    }).then(createConnection),
};
