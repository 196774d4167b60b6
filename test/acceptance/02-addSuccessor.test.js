import { createTestBundle } from '../helpers/bundles';
import { getElementFrame, listConnections, panCanvas } from '../helpers/canvas';
import {
  openScreen,
  pressControl,
  renderApp,
  typeText,
} from '../helpers/renderApp';

function getOffset() {
  const [first, second] = ['Check order', 'Ship order'].map(getElementFrame);
  return {
    x: Math.round(second.x - first.x - first.width),
    y: Math.round(second.y - first.y),
  };
}

beforeEach(async () => {
  await renderApp({ bundles: [createTestBundle()] });
  await openScreen('DiagramTypePicker', { projectId: 'project' });
  await pressControl(/BPMN collaboration/, 'radio');
  await pressControl('Create');
  await pressControl('Add Task');
  await typeText('Label', 'Check order');
  await pressControl('Next');
  await typeText('Label', 'Ship order');
  await pressControl('Done');
});

test('a task and its successor in a new BPMN collaboration are connected', () => {
  expect(listConnections()).toEqual([['Check order', 'Ship order']]);
});

test('the layout puts the successor to the right of the task', () => {
  expect(getOffset().x).toBeGreaterThan(0);
  expect(getOffset().y).toBe(0);
});

test('dragging pans the canvas and moves no object', async () => {
  const expectedOffset = getOffset();
  await panCanvas({ x: 30, y: 40 });
  expect(getOffset()).toEqual(expectedOffset);
});
