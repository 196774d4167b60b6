import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { pressControl, renderApp } from '../helpers/renderApp';

const KEYBOARD_HEIGHT = 336;
const DIALOG_MARGIN = 8;

function emitKeyboardEvents(...eventNames) {
  for (const eventName of eventNames) {
    act(() =>
      DeviceEventEmitter.emit(eventName, {
        endCoordinates: { height: KEYBOARD_HEIGHT },
      }),
    );
  }
}

/** Opens a dialog, and returns the layer in which it is centered. */
async function openDialogLayer() {
  await pressControl('New Project');
  return screen.root.find(
    ({ type, props }) => type === 'View' && props.onAccessibilityEscape,
  );
}

afterEach(() => {
  Platform.OS = 'ios';
});

test('a dialog that mounts while the iOS keyboard closes leaves no gap for it', async () => {
  await renderApp();
  emitKeyboardEvents('keyboardWillShow', 'keyboardDidShow', 'keyboardWillHide');

  expect(await openDialogLayer()).toHaveStyle({ paddingBottom: DIALOG_MARGIN });
});

test.each([
  ['ios', 'keyboardWillShow'],
  ['android', 'keyboardDidShow'],
])(
  'on %s a dialog that mounts after %s stays above the keyboard',
  async (platform, eventName) => {
    Platform.OS = platform;
    await renderApp();
    emitKeyboardEvents(eventName);

    expect(await openDialogLayer()).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT + DIALOG_MARGIN,
    });
  },
);

test('a name dialog opens with its suggestion selected', async () => {
  await renderApp();
  await pressControl('New Project');

  const { selection, value } = screen.getByLabelText('Name').props;

  expect(selection).toEqual({ start: 0, end: value.length });
});

test('a name dialog releases the selection on focus', async () => {
  await renderApp();
  await pressControl('New Project');

  fireEvent(screen.getByLabelText('Name'), 'focus');

  expect(screen.getByLabelText('Name').props.selection).toBeUndefined();
});
