import SQLite from 'react-native-sqlite-storage';
import { createServiceError } from './createServiceError';
import { DATABASE_NAME } from './databaseFile';

const OPEN_TIMEOUT_MS = 10000;

// The library fails with a string, a plain object, an Error or undefined.
function normalizeError(failure) {
  const message = failure?.message ?? `SQLite call failed: ${failure}`;
  return message.includes('disk is full')
    ? createServiceError('diskFull', message)
    : new Error(message);
}

// Only the callback API is used: the library's promise API resolves after a
// failed open, and commits a transaction at its first `await`.
function callLibrary(invoke) {
  return new Promise((resolve, reject) => {
    invoke(resolve, failure => reject(normalizeError(failure)));
  });
}

// iOS invokes neither callback when the file cannot be opened.
function openDatabase() {
  let timeoutId;
  return callLibrary((onSuccess, onError) => {
    timeoutId = setTimeout(
      () => onError(`open timed out after ${OPEN_TIMEOUT_MS} ms`),
      OPEN_TIMEOUT_MS,
    );
    const options = { name: DATABASE_NAME, location: 'Documents' };
    SQLite.openDatabase(options, onSuccess, onError);
  }).finally(() => clearTimeout(timeoutId));
}

function createConnection(database) {
  return {
    async query(sql, parameters = []) {
      const { rows } = await callLibrary((onSuccess, onError) =>
        database.executeSql(sql, parameters, onSuccess, onError),
      );
      return rows.raw();
    },
    executeBatch: statements =>
      callLibrary((onSuccess, onError) =>
        database.sqlBatch(statements, onSuccess, onError),
      ),
    close: () =>
      callLibrary((onSuccess, onError) => database.close(onSuccess, onError)),
  };
}

export async function openSqlConnection() {
  const connection = createConnection(await openDatabase());
  await connection.query('PRAGMA foreign_keys = ON');
  // iOS opens in WAL mode, where a copy of the database file would lack the
  // latest commits.
  await connection.query('PRAGMA journal_mode = TRUNCATE');
  return connection;
}
