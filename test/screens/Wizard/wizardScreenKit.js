import { fireEvent, screen } from '@testing-library/react-native';
import { formatFlows } from '../../diagram/wizard/wizardTestKit';
import { flushPromises, pressControl } from '../../helpers/renderApp';
import { openEditor } from '../Editor/editorTestKit';

/** Takes the arguments of openEditor. `finishAndReadFlows()` taps Finish and resolves the stored edges. */
export async function openWizard(diagram, options) {
  const context = await openEditor(diagram, options);
  await pressCaptureButton();
  async function finishAndReadFlows() {
    await pressControl('Finish');
    return formatFlows(await context.readModel());
  }
  return { ...context, finishAndReadFlows };
}

export async function pressCaptureButton() {
  const name = /^(Capture steps|Paste an outline)$/;
  const [button] = await screen.findAllByRole('button', { name });
  fireEvent.press(button);
  await flushPromises();
}

export function getInput() {
  return screen.getByLabelText(/^(Step|Branch label|Who .*\?)$/);
}

/** Types each text and presses Return after it. */
export async function enterSteps(...texts) {
  for (const text of texts) {
    fireEvent.changeText(getInput(), text);
    fireEvent(getInput(), 'submitEditing');
    await flushPromises();
  }
}
