import { fireEvent, screen } from '@testing-library/react-native';
import { findButton, flushPromises, pressControl } from './renderApp';

export const DISK_FULL_MESSAGE =
  'Your device is out of storage. Free some space and try again.';

/** Returns the names of the folders, projects or diagrams on the screen. */
export function listItemNames() {
  return screen
    .queryAllByLabelText(/^Actions for /)
    .map(({ props }) => props.accessibilityLabel.replace('Actions for ', ''));
}

export async function chooseItemAction(itemName, actionName) {
  await pressControl(`Actions for ${itemName}`);
  await pressControl(actionName);
}

/** The first tap's write finishes before the second tap, as it does on a fast device. */
export async function doubleTapButton(name) {
  const button = await findButton(name);
  fireEvent.press(button);
  await flushPromises();
  fireEvent.press(button);
  await flushPromises();
}
