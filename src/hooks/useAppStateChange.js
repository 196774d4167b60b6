import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange(appState)` with 'active', 'inactive' or 'background'. Outside 'active', the app can be killed without notice. */
export function useAppStateChange(onChange) {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      handleChange(appState),
    );
    return () => subscription.remove();
  }, []);
}
