import { formatColumnList, TABLES } from './tables';

// Android cannot read a row over 2 MB. Five JSON columns of this length, at 3 bytes a character, stay below that.
const MAX_CHUNK_LENGTH = 100000;

function splitIntoChunks(text) {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = text.codePointAt(limit - 1) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function buildChunkStatements(ownerId, columnName, text) {
  return [
    [
      'DELETE FROM valueChunks WHERE ownerId = ? AND columnName = ?',
      [ownerId, columnName],
    ],
    ...splitIntoChunks(text).map((content, chunkIndex) => [
      'INSERT INTO valueChunks (ownerId, columnName, chunkIndex, content) VALUES (?, ?, ?, ?)',
      [ownerId, columnName, chunkIndex, content],
    ]),
  ];
}

function buildRowStatement({ type, table, id }, columns, parameters) {
  if (type === 'update') {
    const assignments = columns.map(column => `"${column}" = ?`).join(', ');
    return [
      `UPDATE ${table} SET ${assignments} WHERE id = ?`,
      [...parameters, id],
    ];
  }
  const command = type === 'replace' ? 'INSERT OR REPLACE' : 'INSERT';
  const placeholders = columns.map(() => '?').join(', ');
  return [
    `${command} INTO ${table} (${formatColumnList(columns)}) VALUES (${placeholders})`,
    parameters,
  ];
}

/** Returns the [sql, parameters] pairs of one change. Values are always bound, never part of the SQL. */
export function buildStatements(change) {
  const { type, table, id, values } = change;
  if (type === 'delete') {
    return [[`DELETE FROM ${table} WHERE id = ?`, [id]]];
  }
  const columns = TABLES[table].columns.filter(
    column => values[column] !== undefined,
  );
  const chunkStatements = [];
  const parameters = columns.map(column => {
    if (!TABLES[table].jsonColumns.includes(column)) {
      return values[column];
    }
    const json = JSON.stringify(values[column]);
    if (json.length <= MAX_CHUNK_LENGTH) {
      return json;
    }
    chunkStatements.push(...buildChunkStatements(id, column, json));
    return null;
  });
  return [buildRowStatement(change, columns, parameters), ...chunkStatements];
}
