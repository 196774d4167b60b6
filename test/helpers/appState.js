import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { flushPromises } from './renderApp';

const listeners = new Set();

AppState.addEventListener.mockImplementation((eventName, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** `appState` is 'active', 'inactive' or 'background'. */
export async function setAppState(appState) {
  act(() => listeners.forEach(listener => listener(appState)));
  await flushPromises();
}
