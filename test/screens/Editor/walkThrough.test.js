import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  getHighlightedLabel,
  isElementCentered,
  isElementDimmed,
  listCanvasLabels,
  resizeCanvas,
  tapElement,
} from '../../helpers/canvas';
import { pressControl } from '../../helpers/renderApp';
import { enterText, THREE_STEPS } from './editorTestKit';
import { DECISION_FLOW, openPresentation } from './presentationTestKit';

const getCaption = () => screen.getByTestId('walk-caption');
const getTitle = () => within(getCaption()).getByRole('heading');
const listLitLabels = () =>
  listCanvasLabels().filter(label => !isElementDimmed(label));

async function walkDiagram(diagram, ...controlNames) {
  await openPresentation(diagram);
  for (const name of ['Walk through', ...controlNames]) {
    await pressControl(name);
  }
}

test('centers and lights the current object, and dims the rest', async () => {
  await walkDiagram(DECISION_FLOW, 'Next');
  expect(getHighlightedLabel()).toBe('Inspect');
  expect(isElementCentered('Inspect')).toBe(true);
  expect(listLitLabels()).toEqual(['Inspect']);
});

test('keeps the object centered when the caption resizes the canvas', async () => {
  await walkDiagram(DECISION_FLOW);
  await resizeCanvas({ width: 390, height: 700 });
  await resizeCanvas({ width: 390, height: 620 });
  expect(isElementCentered('Parcel arrives')).toBe(true);
});

test('shows and announces the description', async () => {
  await walkDiagram(DECISION_FLOW, 'Next');
  expect(getCaption()).toHaveTextContent(/Look for signs of use\./);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Inspect. Step 2. Look for signs of use.',
  );
});

test('follows the branch that is chosen at a decision', async () => {
  await walkDiagram(DECISION_FLOW, 'Next', 'Next', 'No');
  expect(getTitle()).toHaveTextContent('Repair');
});

test('steps back to a decision for another choice', async () => {
  await walkDiagram(
    DECISION_FLOW,
    'Next',
    'Next',
    'No',
    'Previous step',
    'Yes',
  );
  expect(getTitle()).toHaveTextContent('Restock');
});

test('says when the flow has ended, and starts over', async () => {
  await walkDiagram(THREE_STEPS, 'Next', 'Next', 'Next');
  expect(getTitle()).toHaveTextContent('End of the flow');
  await pressControl('Start over');
  expect(getTitle()).toHaveTextContent('Receive');
});

test('lights the whole diagram again when it is ended', async () => {
  await walkDiagram(THREE_STEPS, 'End walk-through');
  expect(listLitLabels()).toEqual(['Receive', 'Inspect', 'Refund']);
});

test('starts at a selected object', async () => {
  await openPresentation(DECISION_FLOW);
  await tapElement('Repair');
  await pressControl('Walk from here');
  expect(getTitle()).toHaveTextContent('Repair');
});

test('goes on with a step that was added on the way', async () => {
  await walkDiagram(THREE_STEPS);
  await tapElement('Receive');
  await pressControl('Add next');
  await enterText('Unpack');
  await pressControl('Done');
  await pressControl('Next');
  expect(getTitle()).toHaveTextContent('Unpack');
});

test('counts the objects of a diagram that is no flow', async () => {
  const objects = [
    { id: 'root', objectType: 'mindNode', label: 'Launch' },
    { objectType: 'mindNode', label: 'Budget', parentId: 'root' },
  ];
  await walkDiagram({ type: 'mindMap', objects }, 'Next');
  expect(getCaption()).toHaveTextContent(/^2 of 2 · Launch/);
});
