import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { EXAMPLES } from '../../../src/diagram/examples';
import { createEdgeChain } from '../../../src/diagram/examples/createEdgeChain';
import { runInAsyncAct } from '../../helpers/actScope';
import { getSelectedLabel, tapElement } from '../../helpers/canvas';
import { flushPromises, pressControl } from '../../helpers/renderApp';
import { enterText, openEditor, THREE_STEPS } from './editorTestKit';
import {
  chooseFromMenu,
  DECISION_FLOW,
  TABLET_SIZE,
} from './presentationTestKit';

function listRowLabels() {
  return screen
    .getAllByTestId('outline-row')
    .map(({ props }) => props.accessibilityLabel);
}

async function openWithScreenReader(diagram, options) {
  const context = await openEditor(diagram, options);
  await runInAsyncAct(() => context.services.screenReader.setEnabled(true));
  await flushPromises();
  return context;
}

async function performAction(rowName, actionName) {
  fireEvent(
    screen.getByRole('button', { name: rowName }),
    'accessibilityAction',
    {
      nativeEvent: { actionName },
    },
  );
  await flushPromises();
}

describe('on a phone', () => {
  test('replaces the canvas until Diagram is pressed', async () => {
    await openEditor(THREE_STEPS);
    await chooseFromMenu('Outline');
    expect(screen.queryByTestId('canvas')).toBeNull();
    await pressControl('Diagram');
    expect(screen.getByTestId('canvas')).toBeOnTheScreen();
  });
});

describe('on a tablet', () => {
  beforeEach(async () => {
    await openEditor(THREE_STEPS, { windowSize: TABLET_SIZE });
    await pressControl('Outline');
  });

  test('selects a pressed row on the canvas', async () => {
    await pressControl(/^Step, Inspect/);
    expect(getSelectedLabel()).toBe('Inspect');
  });

  test('selects the row of an object tapped on the canvas', async () => {
    await tapElement('Refund');
    expect(
      screen.getByRole('button', { name: /^Step, Refund/ }),
    ).toBeSelected();
  });
});

describe('with a screen reader', () => {
  test('opens by itself, and says the type, label and context of each row', async () => {
    await openWithScreenReader(DECISION_FLOW);
    expect(listRowLabels()).toEqual([
      'Start, Parcel arrives',
      'Step, Inspect, after “Parcel arrives”',
      'Decision, Unused?, after “Inspect”',
      'Yes, Branch of “Unused?”',
      'Step, Restock, after “Unused?”',
      'Restock, Continues at “Closed”',
      'No, Branch of “Unused?”',
      'Step, Repair, after “Unused?”',
      'Repair, Continues at “Closed”',
      'End, Closed, after “Restock”, after “Repair”',
    ]);
  });

  test.each(EXAMPLES)('lists a diagram of type $type', async example => {
    await openWithScreenReader({ ...example, id: 'diagram' });
    const { label } = example.objects.find(object => object.label);
    expect(listRowLabels()).toContainEqual(expect.stringContaining(label));
  });

  test('reads out a warning', async () => {
    await openWithScreenReader(DECISION_FLOW, {
      attributeDefinitions: [
        {
          objectType: 'flowStep',
          name: { en: 'Owner' },
          dataType: 'text',
          required: true,
        },
      ],
    });
    expect(listRowLabels()[1]).toMatch(/Warning: “Owner” is required/);
  });

  test('adds a step', async () => {
    await openWithScreenReader(THREE_STEPS);
    await performAction(/^Step, Receive/, 'Add next');
    await enterText('Unpack');
    await pressControl('Done');
    expect(listRowLabels()).toContain('Step, Unpack, after “Receive”');
  });

  test('returns the focus to the row when the label bar closes', async () => {
    const { services } = await openWithScreenReader(THREE_STEPS);
    await performAction(/^Step, Receive/, 'Rename');
    await pressControl('Done');
    expect(
      services.screenReader.getFocusedView().props.accessibilityLabel,
    ).toMatch(/^Step, Receive/);
  });

  test('renames a branch', async () => {
    await openWithScreenReader(DECISION_FLOW);
    await performAction(/^No, Branch/, 'Rename');
    await enterText('Worn');
    await pressControl('Done');
    expect(listRowLabels()).toContain('Worn, Branch of “Unused?”');
  });

  test('connects two steps, and announces it', async () => {
    await openWithScreenReader(THREE_STEPS);
    await performAction(/^Step, Refund/, 'Connect');
    await pressControl(/^Step, Inspect/);
    expect(listRowLabels()).toContain('Refund, Goes back to “Inspect”');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Connected “Refund” to “Inspect”',
    );
  });

  test('opens the details', async () => {
    await openWithScreenReader(DECISION_FLOW);
    await performAction(/^Step, Inspect/, 'Details');
    expect(
      screen.getByDisplayValue('Look for signs of use.'),
    ).toBeOnTheScreen();
  });

  test('deletes a step', async () => {
    const { readObject } = await openWithScreenReader(THREE_STEPS);
    await performAction(/^Step, Refund/, 'Delete');
    expect(await readObject('Refund')).toBeUndefined();
  });

  test('deletes the line between two consecutive steps', async () => {
    const { readModel } = await openWithScreenReader(THREE_STEPS);
    await performAction(/^Step, Receive/, 'Select the line to the next step');
    await performAction(/^Receive, .* to “Inspect”/, 'Delete');
    expect(Object.keys((await readModel()).edges)).toEqual(['Inspect>Refund']);
  });
});

test('names the step after an unlabeled merge as the target of a loop', async () => {
  await openWithScreenReader({
    objects: [
      ...THREE_STEPS.objects,
      { id: 'merge', objectType: 'flowDecision' },
    ],
    edges: createEdgeChain('flow', [
      'Receive',
      'merge',
      'Inspect',
      'Refund',
      'merge',
    ]),
  });
  expect(listRowLabels()).toContain('Refund, Goes back to “Inspect”');
});
