import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/AppNavigator';
import { runInAsyncAct } from '../../helpers/actScope';
import { createTestBundle } from '../../helpers/bundles';
import { openScreen, pressControl, renderApp } from '../../helpers/renderApp';
import { THREE_STEPS } from './editorTestKit';
import { isPresenting } from './presentationTestKit';

const isOffered = () =>
  screen.queryByText('External display connected') !== null;
const openDiagram = () => openScreen('Editor', { diagramId: 'diagram' });

/** Connects a display, opens the editor, and returns a function that changes the connection. */
async function openOnDisplay({ presentationMode }) {
  const { services } = await renderApp({
    bundles: [createTestBundle({ diagrams: [THREE_STEPS] })],
    settings: { presentationMode },
  });
  const setConnected = value =>
    act(async () => services.display.setExternal(value));
  await setConnected(true);
  await openDiagram();
  return setConnected;
}

describe('with the setting off', () => {
  const settings = { presentationMode: false };

  test('presents only once the offer is accepted', async () => {
    await openOnDisplay(settings);
    expect(isPresenting()).toBe(false);
    await pressControl('Present');
    expect(isPresenting()).toBe(true);
  });

  test('does not offer again after the presentation', async () => {
    await openOnDisplay(settings);
    await pressControl('Present');
    await pressControl('Exit presentation');
    expect(isOffered()).toBe(false);
  });

  test('does not offer again in the next editor', async () => {
    await openOnDisplay(settings);
    await pressControl('Not now');
    await runInAsyncAct(() => navigationRef.goBack());
    await openDiagram();
    expect(isOffered()).toBe(false);
  });

  test('offers again at the next connection', async () => {
    const setConnected = await openOnDisplay(settings);
    await pressControl('Not now');
    await setConnected(false);
    await setConnected(true);
    expect(isOffered()).toBe(true);
  });

  test('withdraws the offer when the display disconnects', async () => {
    const setConnected = await openOnDisplay(settings);
    await setConnected(false);
    expect(isOffered()).toBe(false);
  });
});

describe('with the setting on', () => {
  const settings = { presentationMode: true };

  test('presents while the display is connected', async () => {
    const setConnected = await openOnDisplay(settings);
    expect(isPresenting()).toBe(true);
    await setConnected(false);
    expect(isPresenting()).toBe(false);
    await setConnected(true);
    expect(isPresenting()).toBe(true);
  });

  test('stays out of the mode after a connection and Exit in a linked diagram', async () => {
    const setConnected = await openOnDisplay(settings);
    await setConnected(false);
    await runInAsyncAct(() =>
      navigationRef.dispatch(
        StackActions.push('Editor', { diagramId: 'diagram' }),
      ),
    );
    await setConnected(true);
    await pressControl('Exit presentation');
    await pressControl('Back');
    expect(isPresenting()).toBe(false);
  });

  test('stays out of the mode after Exit, also on returning from another screen', async () => {
    await openOnDisplay(settings);
    await pressControl('Exit presentation');
    await openScreen('Settings');
    await pressControl('Back');
    expect(isPresenting()).toBe(false);
  });
});
