import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const TYPED_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE)\s/i;

/** The native side of react-native-sqlite-storage, as patched, over sql.js. */
export function createSqliteModule(platform) {
  let database;

  function convertParameters({ sql, params }) {
    return platform === 'android' && !TYPED_STATEMENT_PATTERN.test(sql)
      ? params.map(value => String(value ?? ''))
      : params.map(value => value ?? null);
  }

  function executeStatement(request) {
    let statement;
    try {
      statement = database.prepare(request.sql, convertParameters(request));
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      const omitsRows = platform === 'android' && rows.length === 0;
      return { type: 'success', result: omitsRows ? {} : { rows } };
    } catch ({ message }) {
      return { type: 'error', result: { message } };
    } finally {
      statement?.free();
    }
  }

  return {
    open: jest.fn(async (options, onSuccess) => {
      const { Database } = await initSqlJs();
      database ??= new Database();
      onSuccess('Database opened');
    }),
    close: jest.fn((options, onSuccess) => onSuccess('DB closed')),
    backgroundExecuteSqlBatch({ executes }, onSuccess) {
      const results = [];
      for (const request of executes) {
        const previous = results.at(-1);
        results.push(
          previous?.type === 'error' ? previous : executeStatement(request),
        );
      }
      Promise.resolve(results).then(onSuccess);
    },
  };
}
