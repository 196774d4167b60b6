import { createSqlConnection } from '../../dev/fakes/sqlConnection';

export const INJECTED_MESSAGE = 'disk I/O error';

/** Fails the one statement, read or write, at `failingIndex`. Returns a function that counts the statements so far. */
export function failStatement(connection, failingIndex) {
  let statementCount = 0;
  connection.setStatementListener(() => {
    if (statementCount++ === failingIndex) {
      throw new Error(INJECTED_MESSAGE);
    }
  });
  return () => statementCount;
}

/** Resolves the index of each statement that `action()` runs. */
export async function listStatementIndices(connection, action) {
  const countStatements = failStatement(connection, -1);
  await action();
  return [...Array(countStatements()).keys()];
}

/** Opens the database file anew, as a restart does, and resolves its schema and the rows of each table. */
export async function dumpReopenedDatabase(connection) {
  const reopened = await createSqlConnection(connection.exportBytes());
  const schema = await reopened.query(
    'SELECT name, type, sql FROM sqlite_master ORDER BY name',
  );
  const dump = { schema };
  for (const { name } of schema.filter(({ type }) => type === 'table')) {
    dump[name] = await reopened.query(`SELECT * FROM ${name} ORDER BY 1`);
  }
  return dump;
}
