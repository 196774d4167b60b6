import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../context/KeyboardContext';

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
