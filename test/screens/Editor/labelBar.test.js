import { act, screen } from '@testing-library/react-native';
import {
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
  queryButton,
  resizeWindow,
} from '../../helpers/renderApp';
import {
  enterLines,
  enterText,
  openEditor,
  pressReturn,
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
