import { createSqlConnection } from '../../dev/fakes/sqlConnection';
import {
  deleteRow,
  listBundleInsertions,
  updateRow,
} from '../../src/database/changes';
import { openDatabase } from '../../src/database/openDatabase';
import { createStepChain, createTestBundle } from '../helpers/bundles';

const LONG_TEXT = '注😀'.repeat(500000);

async function storeBundle(bundle) {
  const connection = await createSqlConnection();
  const database = await openDatabase(connection);
  await database.writeChanges(listBundleInsertions(bundle));
  return { connection, database };
}

function createBundleWithDescription(description) {
  return createTestBundle({
    diagrams: [
      { objects: [{ id: 'step', objectType: 'flowStep', description }] },
    ],
  });
}

test('reads back a project as it was written', async () => {
  const bundle = createTestBundle({
    name: `'); DROP TABLE projects; --`,
    diagrams: [createStepChain(['007', 'true'])],
    attributeDefinitions: [
      {
        objectType: 'flowStep',
        name: { en: 'Owner' },
        dataType: 'text',
        required: true,
      },
    ],
  });
  const { database } = await storeBundle(bundle);

  expect(await database.readBundle('project')).toEqual(bundle);
});

test("stores a value that exceeds Android's row limit", async () => {
  const { database } = await storeBundle(
    createBundleWithDescription(LONG_TEXT),
  );

  const model = await database.readModel('diagram');

  expect(model.objects.step.description.en === LONG_TEXT).toBe(true);
});

test('deletes the chunks of a long value with its project', async () => {
  const { connection, database } = await storeBundle(
    createBundleWithDescription(LONG_TEXT),
  );

  await database.writeChanges([deleteRow('projects', 'project')]);

  expect(await connection.query('SELECT ownerId FROM valueChunks')).toEqual([]);
});

test('applies none of the changes when one fails', async () => {
  const { database } = await storeBundle(createTestBundle());

  const write = database.writeChanges([
    updateRow('projects', 'project', { name: 'Renamed' }),
    updateRow('projects', 'project', { folderId: 'missing' }),
  ]);

  await expect(write).rejects.toThrow('FOREIGN KEY');
  expect((await database.readBundle('project')).project.name).toBe(
    'Order to cash',
  );
});

test('omits deleted diagrams from a bundle', async () => {
  const { database } = await storeBundle(
    createTestBundle({ diagrams: [{ deletedAt: '2027-01-01T00:00:00.000Z' }] }),
  );

  expect((await database.readBundle('project')).models).toEqual([]);
});
