import { updateObject } from '../../src/diagram/model/draft';
import { createFolder } from '../../src/diagram/model/entities';
import {
  selectModel,
  selectSaveStatus,
} from '../../src/features/editor/editorSelectors';
import { applyEdit, openDiagram } from '../../src/features/editor/editorThunks';
import { runWithReader } from '../../src/features/storage/storageThunks';
import { createStepChain, createTestBundle } from '../helpers/bundles';
import { createTestStore } from '../helpers/createTestServices';

export const DIAGRAM_ITEM = { table: 'diagrams', id: 'diagram' };
export const LINKED_DIAGRAM_ITEM = { table: 'diagrams', id: 'details' };
export const PROJECT_ITEM = { table: 'projects', id: 'project' };
export const FOLDER_ITEM = { table: 'folders', id: 'folder' };

/** Resolves once every write that has been dispatched so far has settled. */
export const waitForWrites = () => runWithReader(() => null);

/** 'diagram' has the steps Check and Ship. Check has an 'owner' and links to 'details', whose step is Weigh. */
export function createSeed() {
  const { objects, edges } = createStepChain(['Check', 'Ship']);
  Object.assign(objects[0], {
    label: { en: 'Check', de: 'Prüfen' },
    attributes: { owner: 'Ada' },
    linkedDiagramId: 'details',
  });
  const bundle = createTestBundle({
    folderId: 'folder',
    languages: ['en', 'de'],
    attributeDefinitions: ['owner', 'system'].map(id => ({
      id,
      objectType: 'flowStep',
      name: { en: id },
      dataType: 'text',
    })),
    diagrams: [
      { objects, edges },
      { id: 'details', name: 'Details', ...createStepChain(['Weigh']) },
    ],
  });
  const folder = createFolder({ id: 'folder', name: 'Clients' });
  return { folders: [folder], bundles: [bundle] };
}

/** Resolves the real store, on `seed`, with 'diagram' open. */
export async function openStore(seed = createSeed()) {
  const { store, ...context } = await createTestStore(seed);
  const { dispatch, getState } = store;
  await dispatch(openDiagram('diagram'));
  const editDiagram = (operation, ...parameters) =>
    dispatch(applyEdit('diagram', draft => operation(draft, ...parameters)));
  return {
    ...context,
    dispatch,
    getState,
    editDiagram,
    renameStep: (id, en) => editDiagram(updateObject, id, { label: { en } }),
    getModel: () => selectModel(getState(), 'diagram'),
    async readSaveStatus() {
      await dispatch(waitForWrites());
      return selectSaveStatus(getState());
    },
    async readStoredModel(diagramId = 'diagram') {
      await dispatch(waitForWrites());
      return context.database.readModel(diagramId);
    },
  };
}

/** Holds back every batch until the returned function is called. */
export function blockWrites(connection) {
  const { executeBatch } = connection;
  let unblockWrites;
  const unblocked = new Promise(resolve => {
    unblockWrites = resolve;
  });
  connection.executeBatch = statements =>
    unblocked.then(() => executeBatch(statements));
  return unblockWrites;
}
