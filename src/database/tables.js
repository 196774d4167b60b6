// A column has the name of the entity's field. JSON columns hold JSON text, or NULL when
// that text is in valueChunks.

const TIMESTAMPS = ['createdAt', 'updatedAt', 'deletedAt'];

function defineTable(plainColumns, jsonColumns) {
  return { columns: ['id', ...plainColumns, ...jsonColumns], jsonColumns };
}

export const TABLES = {
  settings: defineTable([], ['value']),
  folders: defineTable(['parentId', 'name', ...TIMESTAMPS], []),
  projects: defineTable(
    ['folderId', 'name', 'defaultLanguage', ...TIMESTAMPS],
    ['languages', 'sourceData'],
  ),
  attributeDefinitions: defineTable(
    ['projectId', 'objectType', 'dataType', 'order'],
    ['name', 'options', 'required'],
  ),
  diagrams: defineTable(
    ['projectId', 'type', 'layoutDirection', 'order', ...TIMESTAMPS],
    ['name', 'builtIn', 'sourceData'],
  ),
  objects: defineTable(
    [
      'diagramId',
      'objectType',
      'parentId',
      'shape',
      'color',
      'iconId',
      'linkedDiagramId',
      'order',
    ],
    ['label', 'description', 'builtIn', 'attributes', 'sourceData'],
  ),
  edges: defineTable(
    [
      'diagramId',
      'edgeType',
      'sourceId',
      'targetId',
      'arrowHead',
      'color',
      'order',
    ],
    ['label', 'description', 'builtIn', 'sourceData'],
  ),
};

export function formatColumnList(columns) {
  return `"${columns.join('", "')}"`;
}
