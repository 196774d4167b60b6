import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/AppNavigator';
import { runInAsyncAct } from './actScope';
import { createTestServices } from './createTestServices';

export const PHONE_SIZE = { width: 390, height: 844 };

/** Lets pending promises, and the renders that they cause, finish. */
export function flushPromises() {
  return runInAsyncAct(
    () =>
      new Promise(resolve =>
        jest.requireActual('node:timers').setImmediate(resolve),
      ),
  );
}

export function resizeWindow(size) {
  const metrics = { scale: 2, fontScale: 1, ...size };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

export async function openScreen(name, parameters) {
  act(() => navigationRef.navigate(name, parameters));
  await flushPromises();
}

/** Starts the app on `services`. Call it again after `screen.unmount()` for a restart. */
export async function startApp(services, windowSize = PHONE_SIZE) {
  resizeWindow(windowSize);
  render(<App services={services} />);
  await flushPromises();
}

/** Renders the whole app on real SQLite and fakes. Takes and returns what createTestServices does. */
export async function renderApp({ windowSize, ...seed } = {}) {
  const context = await createTestServices(seed);
  await startApp(context.services, windowSize);
  return context;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

export const findButton = name => screen.findByRole('button', { name });

export const queryButton = name => screen.queryByRole('button', { name });

export const findHeading = name => screen.findByRole('heading', { name });

/** The app logs each unexpected error that it reports. */
export function silenceNextWarning() {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
}
