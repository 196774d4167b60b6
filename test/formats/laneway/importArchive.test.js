import { unzipSync, zipSync } from 'fflate';
import { createFolder } from '../../../src/diagram/model/entities';
import { listEdges, listObjects } from '../../../src/diagram/model/queries';
import { runStepsAtOnce } from '../../../src/diagram/runSteps';
import { importFile } from '../../../src/formats/importFile';
import { buildLanewayFile } from '../../../src/formats/laneway/buildLanewayFile';
import { MAX_FILE_BYTES } from '../../../src/formats/limits';
import { createStepChain, createTestBundle } from '../../helpers/bundles';

const readBytes = bytes =>
  importFile(bytes, { fileName: 'Backup.zip', language: 'en' });

const buildBackup = content =>
  runStepsAtOnce(buildLanewayFile(content, 'Backup'));

function restoreDiagram(diagram) {
  const { bytes } = buildBackup({
    bundles: [createTestBundle({ diagrams: [diagram] })],
  });
  return readBytes(bytes).bundles[0].models;
}

function createLargeDiagram(id, linkedDiagramId) {
  const objects = Array.from({ length: 10001 }, (_, index) => ({
    id: `${id}${index}`,
    objectType: 'flowStep',
    linkedDiagramId,
  }));
  return { id, name: id, objects };
}

describe('a backup of one project beyond the object limit', () => {
  let result;

  beforeAll(() => {
    const diagrams = [
      createLargeDiagram('First', 'Second'),
      createLargeDiagram('Second', null),
    ];
    const archive = buildBackup({
      folders: [createFolder({ id: 'clients', name: 'Clients' })],
      bundles: [createTestBundle({ folderId: 'clients', diagrams })],
    });
    result = readBytes(archive.bytes);
  });

  test('comes back as one project', () => {
    const diagramNames = result.bundles.map(({ models }) =>
      models.map(({ diagram }) => diagram.name.en),
    );

    expect(diagramNames).toEqual([['First', 'Second']]);
  });

  test('keeps the links between its parts', () => {
    const [first, second] = result.bundles[0].models;

    expect(listObjects(first)[0].linkedDiagramId).toBe(second.diagram.id);
  });

  test('has its folder once', () => {
    expect(result.folders).toMatchObject([
      { name: 'Clients', id: result.bundles[0].project.folderId },
    ]);
  });
});

test('splits a backup between projects into files that import alone', () => {
  const bundles = ['First', 'Second'].map(name =>
    createTestBundle({ name, diagrams: [createLargeDiagram(name, null)] }),
  );

  const parts = Object.values(unzipSync(buildBackup({ bundles }).bytes));

  expect(parts.map(bytes => readBytes(bytes).bundles[0].project.name)).toEqual([
    'First',
    'Second',
  ]);
});

describe('a backup of one diagram beyond the object limit', () => {
  const labels = Array.from({ length: 20001 }, (_, index) => `Step ${index}`);
  let models;

  beforeAll(() => {
    models = restoreDiagram(createStepChain(labels));
  });

  test('comes back as one diagram with its objects in order', () => {
    const labelLists = models.map(model =>
      listObjects(model).map(({ label }) => label.en),
    );

    expect(labelLists).toEqual([labels]);
  });

  test('keeps the edges between objects of different parts', () => {
    const [model] = models;
    const objectIds = listObjects(model).map(({ id }) => id);

    expect(
      listEdges(model).map(edge => [edge.sourceId, edge.targetId]),
    ).toEqual(objectIds.slice(1).map((id, index) => [objectIds[index], id]));
  });
});

test('restores a single object that exceeds the size of a file', () => {
  const sourceData = { text: 'x'.repeat(MAX_FILE_BYTES) };

  const [model] = restoreDiagram({
    objects: [{ id: 'step', objectType: 'flowStep', sourceData }],
  });

  expect(listObjects(model)[0].sourceData.text).toHaveLength(MAX_FILE_BYTES);
});

describe('a hierarchy of 1,003 levels', () => {
  const createChain = fields =>
    Array.from({ length: 1003 }, (_, index) => ({
      ...fields,
      id: `level${index}`,
      parentId: index ? `level${index - 1}` : null,
    }));
  const countParents = entities =>
    new Set(entities.map(({ parentId }) => parentId)).size;

  test('is restored whole in a mind map', () => {
    const [model] = restoreDiagram({
      type: 'mindMap',
      objects: createChain({ objectType: 'mindNode' }),
    });

    expect(countParents(listObjects(model))).toBe(1003);
  });

  test('keeps every container, within 1,000 levels', () => {
    const [model] = restoreDiagram({
      type: 'umlClass',
      objects: createChain({ objectType: 'umlPackage' }),
    });

    expect(listObjects(model)).toHaveLength(1003);
    expect(countParents(listObjects(model))).toBe(1000);
  });

  test('keeps every folder, within 1,000 levels, and reports the change', () => {
    const { bytes } = buildBackup({
      folders: createChain({ name: 'Clients' }).map(createFolder),
      bundles: [createTestBundle({})],
    });

    const { folders, skipped } = readBytes(bytes);

    expect(folders).toHaveLength(1003);
    expect(countParents(folders)).toBe(1000);
    expect(skipped).toMatchObject([{ reasonKey: 'exchange.skipped.tooDeep' }]);
  });
});

describe('refusals', () => {
  const createArchive = name => zipSync({ [name]: new Uint8Array(100) });
  const matchRefusal = messageKey => expect.objectContaining({ messageKey });

  test('refuses a zip of other files', () => {
    expect(() => readBytes(createArchive('notes.txt'))).toThrow(
      matchRefusal('exchange.errors.notXml'),
    );
  });

  test('refuses a truncated zip', () => {
    const bytes = createArchive('1.laneway').subarray(0, 40);

    expect(() => readBytes(bytes)).toThrow(
      matchRefusal('exchange.errors.truncated'),
    );
  });

  test('refuses a zip that inflates to more than 100 MB', () => {
    const bytes = zipSync({ '1.laneway': new Uint8Array(101 * 1024 * 1024) });

    expect(() => readBytes(bytes)).toThrow(
      matchRefusal('exchange.errors.tooLarge'),
    );
  });
});
