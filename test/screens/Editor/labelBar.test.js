import { act, screen, waitFor } from '@testing-library/react-native';
import {
  areConnected,
  getEdgeLabel,
  getSelectedLabel,
  listCanvasLabels,
  listConnections,
  tapEdge,
  tapElement,
} from '../../helpers/canvas';
import {
  flushPromises,
  pressControl,
  resizeWindow,
} from '../../helpers/renderApp';
import {
  enterLines,
  enterText,
  openEditor,
  pressReturn,
  queryButton,
  queryInput,
  THREE_STEPS,
} from './editorTestKit';

async function startTyping(options) {
  const context = await openEditor({}, options);
  await pressControl('Begin with “Start”');
  return context;
}

describe('typing', () => {
  test('shows the label on the canvas at once', async () => {
    await startTyping();
    await enterText('Parcel arr');
    expect(listCanvasLabels()).toEqual(['Parcel arr']);
  });

  test('saves the label before the bar closes', async () => {
    const { readObjects } = await startTyping();
    await enterText('Parcel arr');
    expect(await readObjects()).toMatchObject([
      { label: { en: 'Parcel arr' } },
    ]);
  });

  test('costs one Return for each linear step', async () => {
    await startTyping();
    await enterLines('Arrives', 'Inspect', 'Refund');
    await pressControl('Done');
    expect(listConnections()).toEqual([
      ['Arrives', 'Inspect'],
      ['Inspect', 'Refund'],
    ]);
  });

  test('keeps one input mounted through steps, branches and a rotation', async () => {
    await startTyping();
    const input = queryInput();
    await enterLines('Arrives', 'Unused?', 'Yes');
    resizeWindow({ width: 844, height: 390 });
    expect(queryInput() === input).toBe(true);
  });

  test('misplaces no character that is typed before the input is cleared', async () => {
    await startTyping();
    const { onChangeText, onSubmitEditing } = queryInput().props;
    act(() => {
      ['G', 'Go'].forEach(onChangeText);
      onSubmitEditing();
      ['GoP', 'GoPa', 'GoPay'].forEach(onChangeText);
      onSubmitEditing();
      ['GoPayE', 'En', 'End'].forEach(onChangeText);
    });
    await flushPromises();
    expect(listCanvasLabels()).toEqual(['Go', 'Pay', 'End']);
  });

  test('keeps a pasted label that starts with the previous one', async () => {
    await startTyping();
    await enterLines('Ship', 'Ship again');
    expect(listCanvasLabels()).toEqual(['Ship', 'Ship again']);
  });

  test('undoes adding and labeling in one step', async () => {
    const { readObjects } = await startTyping();
    await enterLines('Arrives', 'Inspect');
    await pressControl('Done');
    await pressControl('Undo');
    expect(await readObjects()).toMatchObject([{ label: { en: 'Arrives' } }]);
  });
});

describe('an object that Return added', () => {
  test.each([
    ['Done', () => pressControl('Done')],
    ['a second Return', pressReturn],
    ['Undo', () => pressControl('Undo')],
    ['leaving the screen', () => pressControl('Back')],
  ])('is discarded by %s while untouched', async (title, leaveLabelBar) => {
    const { readObjects } = await startTyping();
    await enterLines('Arrives');
    await leaveLabelBar();
    expect(await readObjects()).toHaveLength(1);
  });

  test('leaves the selection on its predecessor when discarded', async () => {
    await startTyping();
    await enterLines('Arrives');
    await pressControl('Done');
    expect(getSelectedLabel()).toBe('Arrives');
  });

  test('stays without a label once a chip has changed its type', async () => {
    const { readObjects } = await startTyping();
    await enterLines('Arrives');
    await pressControl('End');
    await pressControl('Done');
    expect((await readObjects())[1].objectType).toBe('flowEnd');
  });

  test('becomes a decision when its label is a question', async () => {
    const { readObject } = await startTyping();
    await enterLines('Arrives', 'Unused?');
    expect((await readObject('Unused?')).objectType).toBe('flowDecision');
  });
});

describe('a new branch', () => {
  beforeEach(async () => {
    await startTyping();
    await enterLines('Arrives', 'Unused?');
  });

  test('takes Yes from a bare Return', async () => {
    await pressReturn();
    await enterText('Restock');
    expect(getEdgeLabel('Unused?', 'Restock')).toBe('Yes');
  });

  test('takes a typed label instead', async () => {
    await enterLines('Mostly', 'Restock');
    expect(getEdgeLabel('Unused?', 'Restock')).toBe('Mostly');
  });

  test('leaves its decision selected when it is discarded', async () => {
    await pressReturn();
    await pressControl('End');
    await enterLines('Closed');
    await pressControl('Done');
    expect(getSelectedLabel()).toBe('Unused?');
  });

  test('opens with No after the first branch has ended', async () => {
    await pressReturn();
    await pressControl('End');
    await enterLines('Closed');
    expect(screen.getByLabelText('Branch label')).toHaveProp(
      'placeholder',
      'No',
    );
  });
});

describe('the Who chip', () => {
  const diagram = {
    objects: [
      { id: 'sales', objectType: 'flowLane', label: 'Sales' },
      { id: 'finance', objectType: 'flowLane', label: 'Finance' },
      { id: 'pay', objectType: 'flowStep', label: 'Pay', parentId: 'sales' },
    ],
  };

  async function openWhoChoices() {
    const context = await openEditor(diagram, { focusObjectId: 'pay' });
    await pressControl('Rename');
    await pressControl('Who: Sales');
    return context;
  }

  test('moves the step to a chosen lane', async () => {
    const { readObject } = await openWhoChoices();
    await pressControl('Finance');
    expect((await readObject('Pay')).parentId).toBe('finance');
  });

  test('creates a lane for a new name', async () => {
    const { readObject } = await openWhoChoices();
    await enterLines('Legal');
    expect((await readObject('Pay')).parentId).toBe(
      (await readObject('Legal')).id,
    );
  });

  test('returns to the label afterwards', async () => {
    await openWhoChoices();
    await enterLines('Legal');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Pay');
  });
});

describe('in a tree', () => {
  beforeEach(async () => {
    await openEditor({
      type: 'mindMap',
      objects: [{ id: 'root', objectType: 'mindNode', label: 'Plan' }],
    });
    await pressControl('Add next');
    await enterLines('Budget');
    await pressControl('Indent');
    await enterLines('Travel');
  });

  test('Indent makes the node a child of its previous sibling', async () => {
    await waitFor(() => expect(areConnected('Budget', 'Travel')).toBe(true));
  });

  test('Outdent makes the node a sibling of its parent', async () => {
    await pressControl('Outdent');
    await enterText('Team');
    await waitFor(() => expect(areConnected('Plan', 'Team')).toBe(true));
  });

  test('Outdent is disabled where it would make a second root', async () => {
    await pressControl('Outdent');
    expect(queryButton('Outdent')).toBeDisabled();
  });
});

describe('renaming', () => {
  test('starts with a second tap on the object', async () => {
    await openEditor(THREE_STEPS);
    await tapElement('Inspect');
    await tapElement('Inspect');
    expect(queryInput()).toHaveDisplayValue('Inspect');
  });

  test('labels an edge', async () => {
    await openEditor(THREE_STEPS);
    await tapEdge('Receive', 'Inspect');
    await pressControl('Rename');
    await enterLines('Daily');
    expect(getEdgeLabel('Receive', 'Inspect')).toBe('Daily');
  });

  test('never writes fallback text into the active language', async () => {
    const { readObject } = await openEditor(THREE_STEPS, {
      languages: ['de', 'en'],
      focusObjectId: 'Inspect',
    });
    await pressControl('Rename');
    expect(queryInput()).toHaveDisplayValue('');
    await pressReturn();
    expect((await readObject('Inspect')).label).toEqual({ en: 'Inspect' });
  });
});

test('a phone in landscape gives the room of the header and dock to the canvas', async () => {
  await startTyping({ windowSize: { width: 844, height: 390 } });
  expect([queryButton('Undo'), queryButton('Add Step')]).toEqual([null, null]);
});
