import { act } from '@testing-library/react-native';

let openScopeCount = 0;

/** Runs `callback`, and lets the promises and renders that it causes finish. */
export async function runInAsyncAct(callback) {
  openScopeCount++;
  try {
    await act(async () => callback());
  } finally {
    openScopeCount--;
  }
}

/**
 * Runs `callback` inside `act`. It joins a pending runInAsyncAct, because an `act` of its own would
 * end that one early, with work still to come.
 */
export function runInAct(callback) {
  if (openScopeCount > 0) {
    callback();
  } else {
    act(() => {
      callback();
    });
  }
}
