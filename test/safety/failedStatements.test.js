import { updateObject } from '../../src/diagram/model/draft';
import { addNext } from '../../src/diagram/operations/adding/addNext';
import { deleteElement } from '../../src/diagram/operations/deleteElement';
import { retrySave } from '../../src/features/editor/editorThunks';
import { storeFile } from '../../src/features/imports/importThunks';
import { removeLanguage } from '../../src/features/languages/languagesThunks';
import {
  copyDiagram,
  copyProject,
} from '../../src/features/library/copyThunks';
import {
  deleteItem,
  purgeItem,
  restoreItem,
} from '../../src/features/library/deletionThunks';
import { exportLaneway } from '../../src/formats/laneway/exportLaneway';
import {
  dumpReopenedDatabase,
  failStatement,
  INJECTED_MESSAGE,
  listStatementIndices,
} from '../database/failureInjection';
import { SAMPLE_IMPORT_FILE } from '../helpers/sampleImportFile';
import {
  createSeed,
  FOLDER_ITEM,
  LINKED_DIAGRAM_ITEM,
  openStore,
} from './storeTestKit';

const importContent =
  (content, destination) =>
  (dispatch, getState, { fileSystem }) => {
    const file = { path: '/cache/file', name: 'file', size: content.length };
    fileSystem.addFile(file.path, content);
    return dispatch(storeFile(file, { language: 'en', ...destination }));
  };

/** Fails each statement of `runAction` in turn. `expectReport(outcome, context)` receives its promise. */
async function expectAtomicAction({ openContext, runAction, expectReport }) {
  const trial = await openContext();
  const indices = await listStatementIndices(trial.connection, () =>
    runAction(trial),
  );
  const context = await openContext();
  const initialDump = await dumpReopenedDatabase(context.connection);
  for (const index of indices) {
    failStatement(context.connection, index);

    await expectReport(runAction(context), context);

    expect(await dumpReopenedDatabase(context.connection)).toEqual(initialDump);
  }
  await runAction(context);
  expect(await dumpReopenedDatabase(context.connection)).not.toEqual(
    initialDump,
  );
}

test.each([
  { title: 'copying a project', thunk: copyProject('project', ' (copy)') },
  { title: 'copying a diagram', thunk: copyDiagram('diagram', 'project') },
  { title: 'importing BPMN', thunk: importContent(SAMPLE_IMPORT_FILE.content) },
  {
    title: 'importing into a project',
    thunk: importContent(SAMPLE_IMPORT_FILE.content, { projectId: 'project' }),
  },
  {
    title: 'importing a backup',
    thunk: importContent(exportLaneway(createSeed())),
  },
  { title: 'deleting a folder', thunk: deleteItem(FOLDER_ITEM) },
  {
    title: 'deleting a linked diagram',
    thunk: deleteItem(LINKED_DIAGRAM_ITEM),
  },
  {
    title: 'restoring a folder',
    thunk: restoreItem(FOLDER_ITEM),
    deletedItem: FOLDER_ITEM,
  },
  {
    title: 'restoring a linked diagram',
    thunk: restoreItem(LINKED_DIAGRAM_ITEM),
    deletedItem: LINKED_DIAGRAM_ITEM,
  },
  {
    title: 'purging a folder',
    thunk: purgeItem(FOLDER_ITEM),
    deletedItem: FOLDER_ITEM,
  },
  {
    title: 'removing a language',
    thunk: removeLanguage({ id: 'project' }, 'de'),
  },
])(
  'a failure at each statement of $title rejects and changes nothing',
  ({ thunk, deletedItem }) =>
    expectAtomicAction({
      async openContext() {
        const context = await openStore();
        if (deletedItem) {
          await context.dispatch(deleteItem(deletedItem));
        }
        return context;
      },
      runAction: ({ dispatch }) => dispatch(thunk),
      async expectReport(outcome, { getState }) {
        const initialState = getState();
        await expect(outcome).rejects.toThrow(INJECTED_MESSAGE);
        expect(getState()).toBe(initialState);
      },
    }),
);

test('a failure at each statement of a save is reported and stores no part of the edit', () => {
  function rebuildFlow(draft) {
    const { id } = addNext(draft, 'Check', { objectType: 'flowStep' });
    updateObject(draft, id, { description: { en: 'x'.repeat(150000) } });
    deleteElement(draft, 'Ship');
  }

  return expectAtomicAction({
    openContext: openStore,
    runAction({ dispatch, editDiagram, getModel, readSaveStatus }) {
      if (getModel().objects.Ship) {
        editDiagram(rebuildFlow);
      } else {
        dispatch(retrySave());
      }
      return readSaveStatus();
    },
    expectReport: outcome => expect(outcome).resolves.toBe('failed'),
  });
});
