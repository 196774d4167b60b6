import { fireEvent, screen } from '@testing-library/react-native';
import { listCanvasLabels, listConnections } from '../../helpers/canvas';
import {
  flushPromises,
  pressControl,
  queryButton,
} from '../../helpers/renderApp';
import { openEditor, THREE_STEPS } from './editorTestKit';

async function deleteObject(diagram, objectId) {
  await openEditor(diagram, { focusObjectId: objectId });
  await pressControl('Delete');
}

async function pressToastAction(text) {
  fireEvent.press(screen.getByText(text));
  await flushPromises();
}

describe('the toast after deleting a step', () => {
  test('restores it with Undo', async () => {
    await deleteObject(THREE_STEPS, 'Inspect');
    await pressToastAction('Undo');
    expect(listConnections()).toEqual([
      ['Receive', 'Inspect'],
      ['Inspect', 'Refund'],
    ]);
  });

  test('closes the gap with Reconnect', async () => {
    await deleteObject(THREE_STEPS, 'Inspect');
    await pressToastAction('Reconnect');
    expect(listConnections()).toEqual([['Receive', 'Refund']]);
  });

  test('has no Reconnect for a last step', async () => {
    await deleteObject(THREE_STEPS, 'Refund');
    expect(screen.getByRole('alert')).toHaveTextContent('Deleted “Refund”');
    expect(queryButton('Reconnect')).toBeNull();
  });

  test.each(['Add Step', 'Back'])(
    'disappears after "%s"',
    async controlName => {
      await deleteObject(THREE_STEPS, 'Inspect');
      await pressControl(controlName);
      expect(queryButton('Reconnect')).toBeNull();
    },
  );
});

describe('deleting an object with children', () => {
  beforeEach(() =>
    deleteObject(
      {
        objects: [
          { id: 'lane', objectType: 'flowLane', label: 'Sales' },
          ...THREE_STEPS.objects.map(step => ({ ...step, parentId: 'lane' })),
        ],
      },
      'lane',
    ),
  );

  test('names it and counts them first', () => {
    expect(screen.getByText('Delete “Sales”?')).toBeOnTheScreen();
    expect(screen.getByText(/^3 objects/)).toBeOnTheScreen();
  });

  test('deletes all once confirmed', async () => {
    await pressControl('Delete');
    expect(listCanvasLabels()).toEqual([]);
  });

  test('deletes nothing when cancelled', async () => {
    await pressControl('Cancel');
    expect(listCanvasLabels()).toHaveLength(4);
  });
});

test('the root of a mind map has no Delete', async () => {
  await openEditor({
    type: 'mindMap',
    objects: [{ id: 'root', objectType: 'mindNode', label: 'Plan' }],
  });
  expect(queryButton('Rename')).toBeOnTheScreen();
  expect(queryButton('Delete')).toBeNull();
});
