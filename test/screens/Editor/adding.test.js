import { fireEvent, screen } from '@testing-library/react-native';
import { runInAsyncAct } from '../../helpers/actScope';
import {
  areConnected,
  listConnections,
  tapEdge,
  tapElement,
} from '../../helpers/canvas';
import { pressControl, queryButton, typeText } from '../../helpers/renderApp';
import { enterText, openEditor, THREE_STEPS } from './editorTestKit';

const INSERTED_CONNECTIONS = [
  ['Receive', 'Weigh'],
  ['Inspect', 'Refund'],
  ['Weigh', 'Inspect'],
];

test.each(['Add after selection', 'Add next', 'Add Document'])(
  '"%s" inserts after the selected step',
  async controlName => {
    await openEditor(THREE_STEPS);
    await tapElement('Receive');
    await pressControl(controlName);
    await enterText('Weigh');
    expect(listConnections()).toEqual(INSERTED_CONNECTIONS);
  },
);

test.each(['Add after selection', 'Add next', 'Add Document'])(
  'a double tap on "%s" adds one object',
  async controlName => {
    const { readObjects } = await openEditor(THREE_STEPS);
    await tapElement('Receive');
    const button = queryButton(controlName);
    await runInAsyncAct(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(await readObjects()).toHaveLength(4);
  },
);

test.each([
  ['timeout', 'Timer boundary event'],
  ['decision', 'Exclusive gateway'],
])('searching all elements for "%s" offers "%s"', async (query, itemName) => {
  await openEditor({ type: 'bpmnCollaboration' });
  await pressControl('All elements');
  await typeText('Search elements', query);
  expect(queryButton(itemName)).toBeOnTheScreen();
});

test.each(['bpmnCollaboration', 'bpmnChoreography'])(
  'all elements of %s name the exclusive gateway once',
  async type => {
    await openEditor({ type });
    expect(queryButton('Add Gateway')).toBeOnTheScreen();
    await pressControl('All elements');
    expect(queryButton('Exclusive gateway')).toBeOnTheScreen();
    expect(queryButton('Gateway')).toBeNull();
  },
);

test('Add next splits the selected edge', async () => {
  await openEditor(THREE_STEPS);
  await tapEdge('Receive', 'Inspect');
  await pressControl('Add next');
  await enterText('Weigh');
  expect(listConnections()).toEqual(INSERTED_CONNECTIONS);
});

test('a palette item stands alone when nothing is selected', async () => {
  await openEditor(THREE_STEPS);
  await pressControl('Add Step');
  await enterText('Weigh');
  expect(listConnections().flat()).not.toContain('Weigh');
});

test('adding gives haptic feedback', async () => {
  const { services } = await openEditor();
  await pressControl('Add Step');
  expect(services.haptics.playedFeedback).toEqual(['add']);
});

test('a refused item can be added unconnected', async () => {
  const { readObjects } = await openEditor(THREE_STEPS);
  await tapEdge('Receive', 'Inspect');
  await pressControl('Add End');
  await pressControl('Add unconnected');
  expect((await readObjects())[3].objectType).toBe('flowEnd');
});

test('Add after continues behind an expanded subprocess', async () => {
  await openEditor(
    {
      type: 'bpmnCollaboration',
      objects: [{ id: 'claim', objectType: 'bpmnSubprocess', label: 'Claim' }],
    },
    { focusObjectId: 'claim' },
  );
  await pressControl('Add after');
  await enterText('Archive');
  expect(areConnected('Claim', 'Archive')).toBe(true);
});

describe('the sheet of all elements', () => {
  async function searchElements(query) {
    const context = await openEditor({ type: 'bpmnCollaboration' });
    await pressControl('All elements');
    await typeText('Search elements', query);
    return context;
  }

  test('adds the item that a search finds', async () => {
    const { readObjects } = await searchElements(' TASK úser');
    await pressControl('User task');
    expect(await readObjects()).toMatchObject([
      { builtIn: { taskType: 'user' } },
    ]);
  });

  test('hides the items that do not match', async () => {
    await searchElements('timer');
    expect(queryButton('User task')).toBeNull();
  });

  test('says when nothing matches', async () => {
    await searchElements('xyz');
    expect(screen.getByText('No such element')).toBeOnTheScreen();
  });
});
