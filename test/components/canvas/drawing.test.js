import { screen } from '@testing-library/react-native';
import { createTestModel } from '../../helpers/bundles';
import {
  getHighlightedLabel,
  getSelectedLabel,
  hasWarningBadge,
  isElementDimmed,
  listCanvasLabels,
  listMountedLines,
} from '../../helpers/canvas';
import { pressControl } from '../../helpers/renderApp';
import { createChainModel, renderCanvas } from './renderCanvas';

test('draws the label of each object', async () => {
  await renderCanvas(createChainModel(2));
  expect(listMountedLines()).toEqual(['Step 1', 'Step 2']);
});

test('draws a label from another language in the italic font', async () => {
  const objects = [
    { id: 'a', objectType: 'flowStep', label: { de: 'Prüfen' } },
  ];
  await renderCanvas(createTestModel({ objects }));
  expect(
    screen.UNSAFE_getByProps({ children: 'Prüfen' }).props.fontFamily,
  ).toBe('NunitoSans-SemiBoldItalic');
});

test('draws a ring around the selected object', async () => {
  await renderCanvas(createChainModel(3), { selectedId: 'Step 2' });
  expect(getSelectedLabel()).toBe('Step 2');
});

test('draws a ring along the selected edge', async () => {
  await renderCanvas(createChainModel(3), { selectedId: 'Step 1>Step 2' });
  expect(screen.getByTestId('canvas-selection')).toBeOnTheScreen();
});

test('draws a glow around the highlighted object', async () => {
  await renderCanvas(createChainModel(3), { highlightedId: 'Step 3' });
  expect(getHighlightedLabel()).toBe('Step 3');
});

test('dims the objects outside activeIds', async () => {
  await renderCanvas(createChainModel(3), { activeIds: new Set(['Step 2']) });
  expect(listCanvasLabels().filter(isElementDimmed)).toEqual([
    'Step 1',
    'Step 3',
  ]);
});

test('draws a badge on the objects in warningIds', async () => {
  await renderCanvas(createChainModel(3), { warningIds: new Set(['Step 3']) });
  expect(listCanvasLabels().filter(hasWarningBadge)).toEqual(['Step 3']);
});

test('offers the add handle as a button', async () => {
  const { onAddHandlePress } = await renderCanvas(createChainModel(1), {
    selectedId: 'Step 1',
    hasAddHandle: true,
  });
  await pressControl('Add after selection');
  expect(onAddHandlePress).toHaveBeenCalledTimes(1);
});

test('shows no add handle for a selection that is not in the scene', async () => {
  await renderCanvas(createChainModel(1), {
    selectedId: 'Step 2',
    hasAddHandle: true,
  });
  expect(screen.queryByLabelText('Add after selection')).toBeNull();
});

test('hides the zoom pill during a presentation', async () => {
  await renderCanvas(createChainModel(1), { isPresenting: true });
  expect(screen.queryByLabelText('Fit to screen')).toBeNull();
});
