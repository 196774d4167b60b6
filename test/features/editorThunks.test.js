import { updateRow } from '../../src/database/changes';
import { addObject, updateObject } from '../../src/diagram/model/draft';
import {
  selectCanRedo,
  selectCanUndo,
  selectModel,
  selectSaveStatus,
} from '../../src/features/editor/editorSelectors';
import { diagramClosed } from '../../src/features/editor/editorSlice';
import {
  applyEdit,
  discardEdit,
  openDiagram,
  redoEdit,
  retrySave,
  undoEdit,
} from '../../src/features/editor/editorThunks';
import { commitChanges } from '../../src/features/storage/storageThunks';
import { createStepChain, createTestBundle } from '../helpers/bundles';
import { createTestStore } from '../helpers/createTestServices';
import { failWrites } from '../helpers/failWrites';

let store;
let connection;
let database;

const renameStep = (text, options) =>
  store.dispatch(
    applyEdit(
      'diagram',
      draft => updateObject(draft, 'A', { label: { en: text } }),
      options,
    ),
  );
const getModel = () => selectModel(store.getState(), 'diagram');
const getLabel = () => getModel().objects.A.label.en;
const readStoredLabel = async () =>
  (await database.readModel('diagram')).objects.A.label.en;

beforeEach(async () => {
  const bundles = [
    createTestBundle({ diagrams: [createStepChain(['A', 'B', 'C'])] }),
  ];
  ({ store, connection, database } = await createTestStore({ bundles }));
  await store.dispatch(openDiagram('diagram'));
});

describe('undo history', () => {
  test('redoes an undone edit', () => {
    renameStep('Pack');
    store.dispatch(undoEdit('diagram'));
    store.dispatch(redoEdit('diagram'));

    expect(getLabel()).toBe('Pack');
  });

  test('keeps the last 100 steps', () => {
    for (let index = 1; index <= 105; index++) {
      renameStep(`Edit ${index}`);
    }
    while (selectCanUndo(store.getState(), 'diagram')) {
      store.dispatch(undoEdit('diagram'));
    }

    expect(getLabel()).toBe('Edit 5');
  });

  test('clears redo on a new edit', () => {
    renameStep('Pack');
    store.dispatch(undoEdit('diagram'));
    renameStep('Ship');

    expect(selectCanRedo(store.getState(), 'diagram')).toBe(false);
  });

  test('is cleared when the diagram closes', async () => {
    renameStep('Pack');
    store.dispatch(diagramClosed('diagram'));
    await store.dispatch(openDiagram('diagram'));

    expect(selectCanUndo(store.getState(), 'diagram')).toBe(false);
  });

  test('undoes edits with one mergeKey together', () => {
    renameStep('P', { mergeKey: 'typing' });
    renameStep('Pack', { mergeKey: 'typing' });
    store.dispatch(undoEdit('diagram'));

    expect(getLabel()).toBe('A');
  });

  test('removes the object of a discarded edit', () => {
    store.dispatch(
      applyEdit(
        'diagram',
        draft => addObject(draft, { objectType: 'flowStep' }),
        { mergeKey: 'new' },
      ),
    );
    store.dispatch(discardEdit('diagram', 'new'));

    expect(Object.keys(getModel().objects)).toEqual(['A', 'B', 'C']);
  });
});

describe('saving', () => {
  test('writes one object row for a rename', async () => {
    const statements = [];
    connection.setStatementListener(sql => statements.push(sql));

    renameStep('Pack');
    await readStoredLabel();

    expect(
      statements.filter(sql => /INTO (objects|edges)/.test(sql)),
    ).toHaveLength(1);
  });

  test('reports a failed write', async () => {
    failWrites(connection);

    renameStep('Pack');
    await readStoredLabel();

    expect(selectSaveStatus(store.getState())).toBe('failed');
  });

  test('stores a failed edit on retry', async () => {
    const allowWrites = failWrites(connection);
    renameStep('Pack');
    await readStoredLabel();
    allowWrites();

    await store.dispatch(retrySave());

    expect(await readStoredLabel()).toBe('Pack');
  });

  test('keeps an unsaved edit when the diagram is closed and reopened', async () => {
    failWrites(connection);
    renameStep('Pack');
    store.dispatch(diagramClosed('diagram'));
    await readStoredLabel();

    await store.dispatch(openDiagram('diagram'));

    expect(getLabel()).toBe('Pack');
  });

  test('shows a change from another screen in the open diagram', async () => {
    await store.dispatch(
      commitChanges([updateRow('objects', 'A', { label: { en: 'Pack' } })]),
    );

    expect(getLabel()).toBe('Pack');
  });
});
