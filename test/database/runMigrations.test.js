import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createSqlConnection } from '../../dev/fakes/sqlConnection';
import { MIGRATIONS } from '../../src/database/migrations';
import { runMigrations } from '../../src/database/runMigrations';
import {
  dumpReopenedDatabase,
  failStatement,
  INJECTED_MESSAGE,
  listStatementIndices,
} from './failureInjection';

const VERSION_1_PATH = path.join(
  __dirname,
  '../fixtures/version1/library.sqlite',
);
const SAMPLE_MIGRATION = [
  'ALTER TABLE projects ADD COLUMN title TEXT',
  'UPDATE projects SET title = name',
  'CREATE INDEX projectsByTitle ON projects (title)',
];

describe.each([
  {
    title: 'the first launch',
    openConnection: () => createSqlConnection(),
    migrations: [MIGRATIONS[0]],
  },
  {
    title: 'an upgrade of version 1',
    openConnection: () => createSqlConnection(readFileSync(VERSION_1_PATH)),
    migrations: [MIGRATIONS[0], SAMPLE_MIGRATION],
  },
])(
  'a failure at each statement of $title',
  ({ openConnection, migrations }) => {
    let initialDump;
    let migratedDump;
    let statementIndices;

    async function failMigration(index) {
      const connection = await openConnection();
      failStatement(connection, index);
      await expect(runMigrations(connection, migrations)).rejects.toThrow(
        INJECTED_MESSAGE,
      );
      return connection;
    }

    beforeAll(async () => {
      const connection = await openConnection();
      initialDump = await dumpReopenedDatabase(connection);
      statementIndices = await listStatementIndices(connection, () =>
        runMigrations(connection, migrations),
      );
      migratedDump = await dumpReopenedDatabase(connection);
    });

    test('leaves the database as it was', async () => {
      expect.hasAssertions();
      for (const index of statementIndices) {
        const connection = await failMigration(index);

        expect(await dumpReopenedDatabase(connection)).toEqual(initialDump);
      }
    });

    test('is made good by the next launch', async () => {
      expect.hasAssertions();
      for (const index of statementIndices) {
        const connection = await failMigration(index);

        await runMigrations(connection, migrations);

        expect(await dumpReopenedDatabase(connection)).toEqual(migratedDump);
      }
    });
  },
);
