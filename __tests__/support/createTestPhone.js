import {readFileSync} from 'node:fs';
import initSqlJs from 'sql.js/dist/sql-wasm.js';
import createSqlJsDatabase from '../../dev/database/createSqlJsDatabase';
import createPhone from '../../dev/phone/createPhone';
import createFakeServer from '../../dev/server/createFakeServer';
import createTestCamera from './createTestCamera';

// A Monday, 10:00 in the test environment's default time zone.
const DEFAULT_START_TIME = '2027-02-01T10:00:00-05:00';

const wasmBinary = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));

/** Creates a new phone whose time advances only when the test advances it. */
const createTestPhone = async ({
  platform = 'ios',
  startTime = DEFAULT_START_TIME,
} = {}) => {
  const SQL = await initSqlJs({wasmBinary});
  const handle = new SQL.Database();
  const phone = createPhone({
    platform,
    getHostTime: () => Date.parse(startTime),
    waitForTimeout: async () => {},
    database: createSqlJsDatabase(handle),
    server: createFakeServer(),
    ...createTestCamera(),
  });
  return {...phone, closeDatabase: () => handle.close()};
};

export default createTestPhone;
