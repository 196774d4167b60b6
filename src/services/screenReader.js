import { AccessibilityInfo } from 'react-native';
import { createObservableValue } from './createObservableValue';

export function createScreenReader() {
  const { subscribe, setValue } = createObservableValue(false);
  AccessibilityInfo.isScreenReaderEnabled().then(setValue);
  AccessibilityInfo.addEventListener('screenReaderChanged', setValue);
  return {
    subscribe,
    moveFocus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
