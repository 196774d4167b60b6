import { createFolder } from '../../../src/diagram/model/entities';
import { storeFile } from '../../../src/features/imports/importThunks';
import {
  copyDiagram,
  copyProject,
} from '../../../src/features/library/copyThunks';
import {
  deleteItem,
  purgeItem,
  restoreItem,
} from '../../../src/features/library/deletionThunks';
import {
  listDeletedItems,
  listDeletionRoots,
} from '../../../src/features/library/libraryItems';
import { moveItem } from '../../../src/features/library/libraryThunks';
import { createStore } from '../../../src/store/createStore';
import { createTestBundle } from '../../helpers/bundles';
import { createTestStore } from '../../helpers/createTestServices';
import { getPastTimestamp } from '../../helpers/getPastTimestamp';
import { SAMPLE_IMPORT_FILE } from '../../helpers/sampleImportFile';

const FOLDER = { table: 'folders', id: 'clients' };
const PROJECT = { table: 'projects', id: 'project' };
const DIAGRAM = { table: 'diagrams', id: 'diagram' };
const DRAFT = { table: 'projects', id: 'draft' };

/** Clients › Hospital holds a project of two linked diagrams, and a draft that was deleted earlier. */
function createLibraryStore() {
  const link = {
    id: 'link',
    objectType: 'flowStep',
    linkedDiagramId: 'diagram',
  };
  return createTestStore({
    folders: [
      createFolder({ id: 'clients', name: 'Clients' }),
      createFolder({ id: 'hospital', name: 'Hospital', parentId: 'clients' }),
    ],
    bundles: [
      createTestBundle({
        folderId: 'hospital',
        diagrams: [{}, { id: 'overview', objects: [link] }],
      }),
      createTestBundle({
        id: 'draft',
        folderId: 'hospital',
        deletedAt: getPastTimestamp(1),
      }),
    ],
  });
}

/** Runs `thunks`, and returns the library as the next launch reads it. */
async function runThunks(...thunks) {
  const { store, services, database } = await createLibraryStore();
  for (const thunk of thunks) {
    await store.dispatch(thunk);
  }
  const { library } = (await createStore(services)).getState();
  return { library, database, store };
}

const listIds = items => items.map(({ id }) => id);

test('deleting a folder deletes its contents as one entry', async () => {
  const { library } = await runThunks(deleteItem(FOLDER));

  expect(listIds(listDeletedItems(library))).toEqual([
    'clients',
    'hospital',
    'project',
    'draft',
  ]);
  expect(listIds(listDeletionRoots(library))).toEqual(['clients', 'draft']);
});

test('restoring a folder leaves out what was deleted before it', async () => {
  const { library } = await runThunks(deleteItem(FOLDER), restoreItem(FOLDER));

  expect(listIds(listDeletedItems(library))).toEqual(['draft']);
});

test('restoring a project restores its folders, but not their other contents', async () => {
  const { library } = await runThunks(deleteItem(FOLDER), restoreItem(DRAFT));

  expect(listIds(listDeletedItems(library))).toEqual(['project']);
});

test('restoring a diagram restores its project', async () => {
  const { library } = await runThunks(
    deleteItem(DIAGRAM),
    deleteItem(PROJECT),
    restoreItem(DIAGRAM),
  );

  expect(listIds(listDeletedItems(library))).toEqual(['draft']);
});

test('purging a folder keeps what was deleted before it restorable', async () => {
  const { library, store } = await runThunks(
    deleteItem(FOLDER),
    purgeItem(FOLDER),
  );

  expect(Object.values(library.projects)).toMatchObject([
    { id: 'draft', folderId: null },
  ]);
  expect(store.getState().library).toEqual(library);
});

test('purging a project deletes its thumbnails', async () => {
  const { store, services } = await createLibraryStore();
  services.fileSystem.addFile('/cache/thumbnails/diagram/thumbnail.json', '{}');

  await store.dispatch(purgeItem(PROJECT));

  expect(services.fileSystem.listPaths('/cache')).toEqual([]);
});

test('deleting a diagram clears the links to it', async () => {
  const { database } = await runThunks(deleteItem(DIAGRAM));

  const { objects } = await database.readModel('overview');
  expect(objects.link.linkedDiagramId).toBeNull();
});

test('restoring a diagram restores the links to it', async () => {
  const { database, library } = await runThunks(
    deleteItem(DIAGRAM),
    restoreItem(DIAGRAM),
  );

  const { objects } = await database.readModel('overview');
  expect(objects.link.linkedDiagramId).toBe('diagram');
  expect(library.diagrams.diagram.builtIn).toEqual({});
});

test('rejects moving a folder into its descendant', async () => {
  await expect(runThunks(moveItem(FOLDER, 'hospital'))).rejects.toThrow(
    'inside the moved folder',
  );
});

const importSample = (dispatch, getState, { fileSystem }) => {
  const file = fileSystem.addFile('/picked', SAMPLE_IMPORT_FILE.content);
  return dispatch(
    storeFile({ ...file, name: 'Claims.bpmn' }, { language: 'en' }),
  );
};

test.each([
  ['deleting a folder', deleteItem(FOLDER)],
  ['deleting a diagram', deleteItem(DIAGRAM)],
  ['restoring', restoreItem(DRAFT)],
  ['purging', purgeItem(FOLDER)],
  ['copying a project', copyProject('project', ' (copy)')],
  ['copying a diagram', copyDiagram('overview', 'project')],
  ['importing', importSample],
])('%s changes nothing when any one statement fails', async (_, thunk) => {
  const { store, connection, database } = await createLibraryStore();
  const readState = () =>
    Promise.all([
      store.getState().library,
      database.readLibrary(),
      connection.query('SELECT * FROM objects', []),
    ]);
  const failure = new Error('disk I/O error');
  const runUntilWrite = failingIndex => {
    let writeIndex = 0;
    connection.setStatementListener(sql => {
      if (!sql.startsWith('SELECT') && writeIndex++ === failingIndex) {
        throw failure;
      }
    });
    return store.dispatch(thunk).catch(error => error);
  };
  const initialState = await readState();

  for (let index = 0; (await runUntilWrite(index)) === failure; index++) {
    expect(await readState()).toEqual(initialState);
  }

  expect(await readState()).not.toEqual(initialState);
});
