// The fixtures are what version 1 stored on users' devices. Never regenerate them.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createSqlConnection } from '../../../dev/fakes/sqlConnection';
import { openDatabase } from '../../../src/database/openDatabase';
import { listEdges, listObjects } from '../../../src/diagram/model/queries';
import { computeScene } from '../../../src/diagram/scene/computeScene';
import { exportBpmn } from '../../../src/formats/bpmn/exportBpmn';
import { importFile } from '../../../src/formats/importFile';
import { exportLaneway } from '../../../src/formats/laneway/exportLaneway';

function readFixture(fileName) {
  return new Uint8Array(
    readFileSync(path.join(__dirname, '../../fixtures/version1', fileName)),
  );
}

function readFrozenFile() {
  return importFile(readFixture('backup.laneway'), { language: 'en' });
}

async function readFrozenDatabase() {
  const database = await openDatabase(
    await createSqlConnection(readFixture('library.sqlite')),
  );
  const { folders, projects } = await database.readLibrary();
  const bundles = await Promise.all(
    projects.map(({ id }) => database.readBundle(id)),
  );
  return { folders, bundles };
}

describe.each([
  ['file', readFrozenFile],
  ['database', readFrozenDatabase],
])('the version 1 %s', (title, readContent) => {
  let content;
  beforeAll(async () => {
    content = await readContent();
  });

  test('has every project, diagram, object and edge', () => {
    const counts = content.bundles.map(({ project, models }) => [
      project.name,
      models.length,
      models.flatMap(listObjects).length,
      models.flatMap(listEdges).length,
    ]);

    expect(counts).toEqual([
      ['Purchasing', 2, 4, 1],
      ['Claims', 1, 3, 2],
      ['Example: Fernway online shop', 15, 221, 129],
    ]);
  });

  test('has its folder tree', () => {
    expect(content.folders).toMatchObject([
      { name: 'Clients', parentId: null },
      {
        name: 'Müller & Söhne',
        parentId: content.folders[0].id,
        id: content.bundles[0].project.folderId,
      },
    ]);
  });

  test('has every field of an object', () => {
    const { attributeDefinitions, models } = content.bundles[0];
    const [owner, cost, audited, review, risk] = attributeDefinitions.map(
      ({ id }) => id,
    );
    const [task, , group] = listObjects(models[0]);

    expect(task).toMatchObject({
      objectType: 'bpmnTask',
      label: { en: 'Check <order>', de: 'Bestellung prüfen' },
      description: { en: 'First line\n\tSecond line \u0007 _x0041_ 🚀' },
      color: '#FBF3D5',
      linkedDiagramId: models[1].diagram.id,
      builtIn: { taskType: 'user', groupId: group.id },
      attributes: {
        [owner]: 'Ana',
        [cost]: 12.5,
        [audited]: false,
        [review]: '2027-03-01',
        [risk]: 'High',
      },
    });
  });

  test('has the original ids of an imported BPMN file', async () => {
    expect(
      await exportBpmn(content.bundles[1], { languageOrder: ['en'] }),
    ).toContain('id="assess"');
  });

  test('draws a diagram of each of the 15 types', async () => {
    const scenes = await Promise.all(
      content.bundles[2].models.map(model => computeScene(model, ['en'])),
    );

    expect(scenes.filter(({ items }) => items.length > 0)).toHaveLength(15);
  });
});

test('the version 1 file and database give the same content', async () => {
  expect(exportLaneway(await readFrozenDatabase())).toBe(
    exportLaneway(readFrozenFile()),
  );
});
