import { createContext, useContext, useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

const KeyboardContext = createContext(0);

/**
 * Listens for the whole app. A screen that mounts while the iOS keyboard moves has missed its
 * event, and Keyboard.metrics() describes the previous state until the movement ends.
 */
export function KeyboardProvider({ children }) {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return <KeyboardContext value={height}>{children}</KeyboardContext>;
}

/** Returns 0 while the keyboard is closed. */
export function useKeyboardHeight() {
  return useContext(KeyboardContext);
}
