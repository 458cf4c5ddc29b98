import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import createSqlJsDatabase from './createSqlJsDatabase';

const DATABASE_CACHE_NAME = 'databases';

/** Keeps the database file of each simulated platform in the Cache Storage API. */
const openBrowserDatabase = async platform => {
  const SQL = await initSqlJs({locateFile: () => wasmUrl});
  const cache = await caches.open(DATABASE_CACHE_NAME);
  const path = `/${platform}.db`;
  const storedFile = await cache.match(path);
  const handle = new SQL.Database(
    storedFile && new Uint8Array(await storedFile.arrayBuffer()),
  );

  return createSqlJsDatabase(handle, () => {
    const bytes = handle.export();
    // export() reopens the connection, which resets its pragmas.
    handle.run('PRAGMA foreign_keys = ON');
    return cache.put(path, new Response(bytes));
  });
};

export default openBrowserDatabase;
