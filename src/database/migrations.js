// MIGRATIONS[n] takes the schema from version n to n + 1. Never change a released entry; append one.
// The SQL must run on SQLite 3.9 (Android 7).

const VERSION_1 = [
  'CREATE TABLE schemaVersions (version INTEGER PRIMARY KEY NOT NULL)',
  'CREATE TABLE settings (id TEXT PRIMARY KEY NOT NULL, value TEXT)',
  `CREATE TABLE folders (
    id TEXT PRIMARY KEY NOT NULL,
    parentId TEXT REFERENCES folders (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  )`,
  `CREATE TABLE projects (
    id TEXT PRIMARY KEY NOT NULL,
    folderId TEXT REFERENCES folders (id) ON DELETE SET NULL,
    name TEXT NOT NULL,
    languages TEXT,
    defaultLanguage TEXT NOT NULL,
    sourceData TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  )`,
  `CREATE TABLE attributeDefinitions (
    id TEXT PRIMARY KEY NOT NULL,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    objectType TEXT NOT NULL,
    name TEXT,
    dataType TEXT NOT NULL,
    options TEXT,
    required TEXT,
    "order" INTEGER NOT NULL
  )`,
  `CREATE TABLE diagrams (
    id TEXT PRIMARY KEY NOT NULL,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    name TEXT,
    layoutDirection TEXT NOT NULL,
    builtIn TEXT,
    sourceData TEXT,
    "order" INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  )`,
  `CREATE TABLE objects (
    id TEXT PRIMARY KEY NOT NULL,
    diagramId TEXT NOT NULL REFERENCES diagrams (id) ON DELETE CASCADE,
    objectType TEXT NOT NULL,
    parentId TEXT,
    label TEXT,
    description TEXT,
    shape TEXT,
    color TEXT,
    iconId TEXT,
    linkedDiagramId TEXT,
    builtIn TEXT,
    attributes TEXT,
    sourceData TEXT,
    "order" INTEGER NOT NULL
  )`,
  `CREATE TABLE edges (
    id TEXT PRIMARY KEY NOT NULL,
    diagramId TEXT NOT NULL REFERENCES diagrams (id) ON DELETE CASCADE,
    edgeType TEXT NOT NULL,
    sourceId TEXT NOT NULL,
    targetId TEXT NOT NULL,
    label TEXT,
    description TEXT,
    arrowHead TEXT NOT NULL,
    color TEXT,
    builtIn TEXT,
    sourceData TEXT,
    "order" INTEGER NOT NULL
  )`,
  `CREATE TABLE valueChunks (
    ownerId TEXT NOT NULL,
    columnName TEXT NOT NULL,
    chunkIndex INTEGER NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (ownerId, columnName, chunkIndex)
  )`,
  'CREATE INDEX attributeDefinitionsByProject ON attributeDefinitions (projectId)',
  'CREATE INDEX diagramsByProject ON diagrams (projectId)',
  'CREATE INDEX objectsByDiagram ON objects (diagramId)',
  'CREATE INDEX edgesByDiagram ON edges (diagramId)',
  ...['projects', 'attributeDefinitions', 'diagrams', 'objects', 'edges'].map(
    table => `CREATE TRIGGER ${table}DeleteChunks AFTER DELETE ON ${table}
      BEGIN DELETE FROM valueChunks WHERE ownerId = OLD.id; END`,
  ),
];

export const MIGRATIONS = [VERSION_1];
