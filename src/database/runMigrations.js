export class NewerSchemaError extends Error {
  constructor(schemaVersion, supportedVersion) {
    super(
      `schemaVersion ${schemaVersion} exceeds supportedVersion ${supportedVersion}`,
    );
    this.name = 'NewerSchemaError';
  }
}

async function readSchemaVersion(connection) {
  const tables = await connection.query(
    "SELECT name FROM sqlite_master WHERE name = 'schemaVersions'",
    [],
  );
  if (tables.length === 0) {
    return 0;
  }
  const [{ version }] = await connection.query(
    'SELECT MAX(version) AS version FROM schemaVersions',
    [],
  );
  return version;
}

/** Applies each missing migration, together with its version number, as one atomic batch. */
export async function runMigrations(connection, migrations) {
  const schemaVersion = await readSchemaVersion(connection);
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(schemaVersion, migrations.length);
  }
  for (let version = schemaVersion; version < migrations.length; version++) {
    await connection.executeBatch([
      ...migrations[version].map(sql => [sql, []]),
      ['INSERT INTO schemaVersions (version) VALUES (?)', [version + 1]],
    ]);
  }
}
