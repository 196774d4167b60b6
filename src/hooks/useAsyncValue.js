import { useCallback, useEffect, useState } from 'react';

const LOADING_STATE = { value: null, error: null, isLoading: true };

/**
 * Calls `loadValue`, which must be memoized, whenever it changes. Returns
 * { value, error, isLoading, reloadValue }; the previous value stays until the next one arrives.
 */
export function useAsyncValue(loadValue) {
  const [state, setState] = useState(LOADING_STATE);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      value => isCurrent && setState({ value, error: null, isLoading: false }),
      error => isCurrent && setState({ value: null, error, isLoading: false }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, attemptCount]);

  const reloadValue = useCallback(
    () => setAttemptCount(count => count + 1),
    [],
  );
  return { ...state, reloadValue };
}
