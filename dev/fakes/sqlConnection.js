import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const MAX_PARAMETER_COUNT = 999;
const MAX_ROW_BYTE_COUNT = 2 * 1024 * 1024;
const UNSUPPORTED_SQL_PATTERNS = [
  /\bON CONFLICT\b.*\bDO\b/is,
  /\b(RETURNING|TRUE|FALSE|STRICT|GENERATED ALWAYS|NULLS (FIRST|LAST))\b/i,
  /\b(jsonb?(_\w+)?|OVER|FILTER|IIF|CONCAT|UNIXEPOCH)\s*\(/i,
  /\b(DROP|RENAME) COLUMN\b/i,
  /->/,
];

let sqlJsPromise = null;

function assertRowSize(values) {
  const byteCount = new TextEncoder().encode(values.join('')).length;
  if (byteCount > MAX_ROW_BYTE_COUNT) {
    throw new Error(`Row byteCount ${byteCount} exceeds ${MAX_ROW_BYTE_COUNT}`);
  }
}

/** sql.js is far newer than Android 7's SQLite 3.9, so this rejects what a phone would. */
function assertAndroidCompatible(sql, parameters) {
  if (UNSUPPORTED_SQL_PATTERNS.some(pattern => pattern.test(sql))) {
    throw new Error(`SQLite 3.9 does not support sql: ${sql}`);
  }
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(
      `parameters.length ${parameters.length} exceeds ${MAX_PARAMETER_COUNT}`,
    );
  }
  assertRowSize(parameters);
}

/**
 * Opens real SQLite in memory, from `fileBytes` when given. Beside the connection interface it has
 * exportBytes(), and setStatementListener(listener), whose listener may throw to fail a statement.
 */
export async function createSqlConnection(fileBytes) {
  sqlJsPromise ??= initSqlJs();
  const database = new (await sqlJsPromise).Database(fileBytes);
  const enableForeignKeys = () => database.run('PRAGMA foreign_keys = ON');
  let statementListener = null;

  function runStatement(sql, parameters = []) {
    assertAndroidCompatible(sql, parameters);
    statementListener?.(sql, parameters);
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      rows.forEach(row => assertRowSize(Object.values(row)));
      return rows;
    } finally {
      statement.free();
    }
  }

  enableForeignKeys();
  return {
    query: async (sql, parameters) => runStatement(sql, parameters),
    async executeBatch(statements) {
      database.run('BEGIN');
      try {
        statements.forEach(([sql, parameters]) =>
          runStatement(sql, parameters),
        );
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
    // The data must outlive the connection, as a file does.
    close: async () => {},
    exportBytes() {
      const bytes = database.export();
      // export() reopens the database, which resets its pragmas.
      enableForeignKeys();
      return bytes;
    },
    setStatementListener(listener) {
      statementListener = listener;
    },
  };
}
