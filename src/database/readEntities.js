import { groupItems } from '../diagram/collections';
import { createModel } from '../diagram/model/entities';
import { formatColumnList, TABLES } from './tables';

async function readChunkedText(connection, ownerId, columnName) {
  const chunks = await connection.query(
    'SELECT content FROM valueChunks WHERE ownerId = ? AND columnName = ? ORDER BY chunkIndex',
    [ownerId, columnName],
  );
  return chunks.map(chunk => chunk.content).join('');
}

async function readTable(
  connection,
  table,
  { columns = TABLES[table].columns, clause = '', parameters = [] },
) {
  const rows = await connection.query(
    `SELECT ${formatColumnList(columns)} FROM ${table} ${clause}`,
    parameters,
  );
  const jsonColumns = TABLES[table].jsonColumns.filter(column =>
    columns.includes(column),
  );
  for (const row of rows) {
    for (const column of jsonColumns) {
      row[column] = JSON.parse(
        row[column] ?? (await readChunkedText(connection, row.id, column)),
      );
    }
  }
  return rows;
}

/** Reads all that the store keeps in memory: everything but diagram content and `sourceData`. */
export async function readLibrary(connection) {
  const library = {};
  for (const table of [
    'settings',
    'folders',
    'projects',
    'diagrams',
    'attributeDefinitions',
  ]) {
    const columns = TABLES[table].columns.filter(
      column => column !== 'sourceData',
    );
    library[table] = await readTable(connection, table, { columns });
  }
  return library;
}

/** Resolves null when `table` has no row with `id`. */
export async function readEntity(connection, table, id) {
  const [entity = null] = await readTable(connection, table, {
    clause: 'WHERE id = ?',
    parameters: [id],
  });
  return entity;
}

async function readModels(connection, diagramCondition, parameters) {
  const diagrams = await readTable(connection, 'diagrams', {
    clause: `WHERE ${diagramCondition} ORDER BY "order"`,
    parameters,
  });
  const readElements = async table => {
    const clause = `WHERE diagramId IN (SELECT id FROM diagrams WHERE ${diagramCondition})`;
    const elements = await readTable(connection, table, { clause, parameters });
    return groupItems(elements, element => element.diagramId);
  };
  const objects = await readElements('objects');
  const edges = await readElements('edges');
  return diagrams.map(diagram =>
    createModel(diagram, objects.get(diagram.id), edges.get(diagram.id)),
  );
}

export async function readModel(connection, diagramId) {
  const [model] = await readModels(connection, 'id = ?', [diagramId]);
  if (!model) {
    throw new Error(`No diagram has diagramId ${diagramId}`);
  }
  return model;
}

/** Reads a project without its deleted diagrams, unless `includesDeleted` is set. */
export async function readBundle(
  connection,
  projectId,
  { includesDeleted = false } = {},
) {
  const parameters = [projectId];
  const project = await readEntity(connection, 'projects', projectId);
  if (!project) {
    throw new Error(`No project has projectId ${projectId}`);
  }
  const attributeDefinitions = await readTable(
    connection,
    'attributeDefinitions',
    {
      clause: 'WHERE projectId = ? ORDER BY "order"',
      parameters,
    },
  );
  const condition = includesDeleted
    ? 'projectId = ?'
    : 'projectId = ? AND deletedAt IS NULL';
  return {
    project,
    attributeDefinitions,
    models: await readModels(connection, condition, parameters),
  };
}
