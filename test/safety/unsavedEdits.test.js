import { addObject, updateObject } from '../../src/diagram/model/draft';
import { listObjects } from '../../src/diagram/model/queries';
import { setLabel } from '../../src/diagram/operations/setLabel';
import { diagramClosed } from '../../src/features/editor/editorSlice';
import {
  applyEdit,
  openDiagram,
  retrySave,
  undoEdit,
} from '../../src/features/editor/editorThunks';
import { copyProject } from '../../src/features/library/copyThunks';
import {
  deleteItem,
  purgeItem,
  restoreItem,
} from '../../src/features/library/deletionThunks';
import { renameItem } from '../../src/features/library/libraryThunks';
import { failWrites } from '../helpers/failWrites';
import {
  DIAGRAM_ITEM,
  LINKED_DIAGRAM_ITEM,
  openStore,
  PROJECT_ITEM,
  waitForWrites,
} from './storeTestKit';

let context;
let dispatch;

async function editLinkedDiagram(operation) {
  await dispatch(openDiagram('details'));
  dispatch(applyEdit('details', operation));
  dispatch(diagramClosed('details'));
}

beforeEach(async () => {
  context = await openStore();
  ({ dispatch } = context);
});

describe('an edit that failed, in a diagram that was then closed', () => {
  beforeEach(async () => {
    const allowWrites = failWrites(context.connection);
    for (const text of ['S', 'Se', 'Send']) {
      context.renameStep('Ship', text);
      await dispatch(waitForWrites());
    }
    dispatch(diagramClosed('diagram'));
    allowWrites();
  });

  test('is stored before the next write', async () => {
    await dispatch(renameItem(PROJECT_ITEM, 'Sales'));

    expect((await context.readStoredModel()).objects.Ship.label.en).toBe(
      'Send',
    );
  });

  test('is retried as one row, however often that row changed', async () => {
    const statements = [];
    context.connection.setStatementListener(sql => statements.push(sql));

    await dispatch(retrySave());

    expect(statements.filter(sql => sql.includes('INTO objects'))).toHaveLength(
      1,
    );
  });

  test('leaves memory once it is stored', async () => {
    await dispatch(retrySave());

    expect(context.getModel()).toBeUndefined();
  });

  test('is part of a copy', async () => {
    const { id } = await dispatch(copyProject('project', ' (copy)'));

    const [model] = (await context.database.readBundle(id)).models;
    expect(listObjects(model).map(({ label }) => label.en)).toEqual([
      'Check',
      'Send',
    ]);
  });

  test('comes back with the diagram from Recently deleted', async () => {
    await dispatch(deleteItem(DIAGRAM_ITEM));
    await dispatch(restoreItem(DIAGRAM_ITEM));

    expect((await context.readStoredModel()).objects.Ship.label.en).toBe(
      'Send',
    );
  });
});

describe('an edit that the database never accepts', () => {
  beforeEach(() => context.editDiagram(updateObject, 'Ship', { order: null }));

  test('blocks no edit to another diagram', async () => {
    await editLinkedDiagram(draft => setLabel(draft, 'Weigh', 'en', 'Measure'));

    const { objects } = await context.readStoredModel('details');
    expect(objects.Weigh.label.en).toBe('Measure');
  });

  test('stays reported after another write succeeds', async () => {
    await dispatch(renameItem(PROJECT_ITEM, 'Sales'));

    expect(await context.readSaveStatus()).toBe('failed');
  });

  test('is cleared by undo', async () => {
    await dispatch(waitForWrites());

    dispatch(undoEdit('diagram'));

    expect(await context.readSaveStatus()).toBe('saved');
  });
});

test('an edit to a purged diagram is dropped', async () => {
  await dispatch(deleteItem(PROJECT_ITEM));
  await dispatch(purgeItem(PROJECT_ITEM));

  context.renameStep('Ship', 'Send');

  expect(await context.readSaveStatus()).toBe('saved');
});

test('on a full disk, a purge makes room for the edit that failed', async () => {
  const changes = { description: { en: 'x'.repeat(90000) } };
  await editLinkedDiagram(draft => updateObject(draft, 'Weigh', changes));
  await dispatch(deleteItem(LINKED_DIAGRAM_ITEM));
  // SQLite raises this limit to the current size of the file.
  await context.connection.query('PRAGMA max_page_count = 1');
  context.editDiagram(updateObject, 'Ship', changes);
  expect(await context.readSaveStatus()).toBe('failed');

  await dispatch(purgeItem(LINKED_DIAGRAM_ITEM));

  expect((await context.readStoredModel()).objects.Ship).toMatchObject(changes);
});

test('one edit can add 20,000 objects', async () => {
  context.editDiagram(draft => {
    for (let index = 0; index < 20000; index++) {
      addObject(draft, { objectType: 'flowStep' });
    }
  });
  await dispatch(waitForWrites());

  expect(
    await context.connection.query('SELECT COUNT(*) AS count FROM objects'),
  ).toEqual([{ count: 20003 }]);
});
