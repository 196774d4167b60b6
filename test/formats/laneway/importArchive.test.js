import { zipSync } from 'fflate';
import { createFolder } from '../../../src/diagram/model/entities';
import { listObjects } from '../../../src/diagram/model/queries';
import { importFile } from '../../../src/formats/importFile';
import { exportLanewayParts } from '../../../src/formats/laneway/exportLanewayParts';
import { packFiles } from '../../../src/formats/packFiles';
import { createTestBundle } from '../../helpers/bundles';

const readBytes = bytes =>
  importFile(bytes, { fileName: 'Backup.zip', language: 'en' });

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
    const parts = exportLanewayParts({
      folders: [createFolder({ id: 'clients', name: 'Clients' })],
      bundles: [createTestBundle({ folderId: 'clients', diagrams })],
    });
    const archive = packFiles(
      parts.map(bytes => ({ title: 'Backup', bytes })),
      { extension: 'laneway', archiveTitle: 'Backup' },
    );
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
