import { screen } from '@testing-library/react-native';
import { Touchable } from '../../../src/components/common/Touchable';
import { buildOutline } from '../../../src/diagram/reading/buildOutline';
import { tapEdge, tapElement } from '../../helpers/canvas';
import { pressControl, typeText } from '../../helpers/renderApp';
import { enterText, openEditor, THREE_STEPS } from './editorTestKit';
import { chooseFromMenu } from './presentationTestKit';

jest.mock('../../../src/components/common/Touchable', () => ({
  Touchable: jest.fn(
    jest.requireActual('../../../src/components/common/Touchable').Touchable,
  ),
}));
jest.mock('../../../src/diagram/reading/buildOutline', () => ({
  buildOutline: jest.fn(
    jest.requireActual('../../../src/diagram/reading/buildOutline')
      .buildOutline,
  ),
}));

/** Returns the labels of the buttons that render during `action`. */
async function listRenderedButtons(action) {
  Touchable.mockClear();
  await action();
  return Touchable.mock.calls.map(([props]) => props['aria-label']);
}

async function startRenaming({ isInOutline }) {
  if (isInOutline) {
    await chooseFromMenu('Outline');
  }
  await pressControl('Rename');
  await enterText('Re');
}

beforeEach(() => openEditor(THREE_STEPS, { focusObjectId: 'Refund' }));

test('selecting another step renders only the add handle', async () => {
  expect(await listRenderedButtons(() => tapElement('Inspect'))).toEqual([
    'Add after selection',
  ]);
});

test('a keystroke in the label bar renders no button', async () => {
  await startRenaming({ isInOutline: false });

  expect(await listRenderedButtons(() => enterText('Rep'))).toEqual([]);
});

test('a keystroke renders only the outline row that it changes', async () => {
  await startRenaming({ isInOutline: true });

  expect(await listRenderedButtons(() => enterText('Rep'))).toEqual([
    'Step, Rep, after “Inspect”',
  ]);
});

test('a keystroke does not rebuild the outline', async () => {
  await startRenaming({ isInOutline: true });
  buildOutline.mockClear();

  await enterText('Rep');

  expect(screen.getByText('Rep')).toBeOnTheScreen();
  expect(buildOutline).not.toHaveBeenCalled();
});

test("a keystroke in a line's label does not rebuild the outline", async () => {
  await tapEdge('Inspect', 'Refund');
  await startRenaming({ isInOutline: true });
  buildOutline.mockClear();

  await enterText('Rep');

  expect(screen.getByText('Rep')).toBeOnTheScreen();
  expect(buildOutline).not.toHaveBeenCalled();
});

test("a keystroke in the inspector's label renders no color swatch or structure action", async () => {
  await pressControl('Details');
  await typeText('Label', 'Re');

  const labels = await listRenderedButtons(() => typeText('Label', 'Rep'));

  expect(labels).not.toContain('Green');
  expect(labels).not.toContain('Duplicate');
});
