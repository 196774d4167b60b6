import { mapValues } from '../diagram/collections';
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

function formatInsertion(command, table, columns) {
  const placeholders = columns.map(() => '?').join(', ');
  return `${command} INTO ${table} (${formatColumnList(columns)}) VALUES (${placeholders})`;
}

// An import or a copy inserts thousands of whole rows, which share one SQL text.
const WHOLE_ROW_INSERTIONS = mapValues(TABLES, ({ columns }, table) =>
  formatInsertion('INSERT', table, columns),
);

function buildRowStatement({ type, table, id }, columns, parameters) {
  if (type === 'update') {
    const assignments = columns.map(column => `"${column}" = ?`).join(', ');
    return [
      `UPDATE ${table} SET ${assignments} WHERE id = ?`,
      [...parameters, id],
    ];
  }
  if (type === 'insert' && columns.length === TABLES[table].columns.length) {
    return [WHOLE_ROW_INSERTIONS[table], parameters];
  }
  const command = type === 'replace' ? 'INSERT OR REPLACE' : 'INSERT';
  return [formatInsertion(command, table, columns), parameters];
}

/** Returns the [sql, parameters] pairs of one change. Values are always bound, never part of the SQL. */
export function buildStatements(change) {
  const { type, table, id, values } = change;
  if (type === 'delete') {
    return [[`DELETE FROM ${table} WHERE id = ?`, [id]]];
  }
  const { columns: allColumns, jsonColumns } = TABLES[table];
  const columns = allColumns.filter(column => values[column] !== undefined);
  const chunkStatements = [];
  const parameters = columns.map(column => {
    if (!jsonColumns.includes(column)) {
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
