import { deleteElement } from '../../src/diagram/operations/deleteElement';
import {
  deleteDefinition,
  saveAttributeValue,
  updateDefinition,
} from '../../src/features/attributes/attributesThunks';
import { undoEdit } from '../../src/features/editor/editorThunks';
import { removeLanguage } from '../../src/features/languages/languagesThunks';
import { deleteItem } from '../../src/features/library/deletionThunks';
import { LINKED_DIAGRAM_ITEM, openStore } from './storeTestKit';

const OWNER_DEFINITION = { id: 'owner', projectId: 'project' };

let context;

async function undoAfter(thunk) {
  await context.dispatch(thunk);
  context.dispatch(undoEdit('diagram'));
  return (await context.readStoredModel()).objects;
}

function fillInOwner(objectId, value) {
  const { diagram, objects } = context.getModel();
  return saveAttributeValue('owner', {
    diagram,
    object: objects[objectId],
    value,
  });
}

beforeEach(async () => {
  context = await openStore();
});

test.each([
  ['a value of a deleted attribute', deleteDefinition(OWNER_DEFINITION, [])],
  [
    'text in an attribute that became a number',
    updateDefinition(OWNER_DEFINITION, { dataType: 'number' }, []),
  ],
  ['a link to a deleted diagram', deleteItem(LINKED_DIAGRAM_ITEM)],
  ['text in a removed language', removeLanguage({ id: 'project' }, 'de')],
])('undo does not bring back %s', async (title, thunk) => {
  context.editDiagram(deleteElement, 'Check');

  expect(Object.keys(await undoAfter(thunk))).toEqual(['Ship']);
});

test('undo keeps a value that another screen gave the edited object', async () => {
  context.renameStep('Ship', 'Send');

  const objects = await undoAfter(fillInOwner('Ship', 'Bo'));

  expect(objects.Ship.attributes).toEqual({ owner: 'Bo' });
});

test('undo still restores a deleted object after another screen changed a different one', async () => {
  context.editDiagram(deleteElement, 'Check');

  const objects = await undoAfter(fillInOwner('Ship', 'Bo'));

  expect(objects).toMatchObject({
    Check: { attributes: { owner: 'Ada' } },
    Ship: { attributes: { owner: 'Bo' } },
  });
});
