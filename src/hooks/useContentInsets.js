import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function useKeyboardHeight() {
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );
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
  return height;
}

/**
 * Returns the safe area insets, with `bottom` covering the keyboard while it is open.
 * KeyboardAvoidingView would miss a keyboard that was open before it mounted.
 */
export function useContentInsets() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  // Android reports the keyboard without the navigation bar below it; iOS includes the home indicator.
  const bottom =
    Platform.OS === 'android'
      ? keyboardHeight + insets.bottom
      : Math.max(keyboardHeight, insets.bottom);
  return { ...insets, bottom, isKeyboardOpen: keyboardHeight > 0 };
}
