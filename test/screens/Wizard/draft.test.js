import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { failWrites } from '../../helpers/failWrites';
import {
  flushPromises,
  openScreen,
  pressControl,
  queryButton,
  startApp,
  typeText,
} from '../../helpers/renderApp';
import { THREE_STEPS } from '../Editor/editorTestKit';
import {
  enterSteps,
  getInput,
  openWizard,
  pressCaptureButton,
} from './wizardScreenKit';

jest.useFakeTimers();

beforeEach(() => AppState.addEventListener.mockClear());

async function enterBackground() {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('background'),
    ),
  );
  await flushPromises();
}

/** A killed process writes nothing more, so writes fail while the app unmounts. */
async function killAndReopenWizard({ services, connection }) {
  const restoreWrites = failWrites(connection);
  screen.unmount();
  await flushPromises();
  restoreWrites();
  await startApp(services);
  await openScreen('Editor', { diagramId: 'diagram' });
  await pressCaptureButton();
}

test('steps, typed text and the position survive a kill in the background', async () => {
  const context = await openWizard(THREE_STEPS, { focusObjectId: 'Inspect' });
  await enterSteps('Paid?', 'Pack');
  await typeText('Step', 'Shi');
  await enterBackground();
  await killAndReopenWizard(context);
  expect(screen.getByText('After “Inspect”')).toBeOnTheScreen();
  expect(queryButton('Pack, Task')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('Shi');
});

test('a restored step can be deleted', async () => {
  const context = await openWizard();
  await enterSteps('Pack', 'Ship');
  await enterBackground();
  await killAndReopenWizard(context);
  await pressControl('Ship, Task');
  await pressControl('Delete');
  expect(await context.finishAndReadFlows()).toEqual([
    'Start > Pack',
    'Pack > End',
  ]);
});

test.each([[['Finish']], [['Close', 'Discard']]])(
  '%j clears the draft',
  async buttonNames => {
    const context = await openWizard();
    await enterSteps('Pack');
    await enterBackground();
    for (const name of buttonNames) {
      await pressControl(name);
    }
    await killAndReopenWizard(context);
    expect(screen.getByText('Type it as you hear it')).toBeOnTheScreen();
  },
);

test('closing asks first, and Keep editing keeps the text', async () => {
  await openWizard();
  await typeText('Step', 'Pack');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(getInput()).toHaveDisplayValue('Pack');
});

test('an empty wizard closes without asking', async () => {
  await openWizard();
  await pressControl('Close');
  expect(queryButton('Finish')).toBeNull();
  expect(queryButton('Undo')).toBeDisabled();
});

test('a draft that cannot be stored is reported', async () => {
  const { connection } = await openWizard();
  failWrites(connection);
  await enterSteps('Pack');
  await enterBackground();
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved yet/);
});
