import { requireNativeModule } from 'expo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance } from 'react-native';
import { createObservableValue } from './createObservableValue';

const KEEP_AWAKE_TAG = 'presentation';

export function createDisplay() {
  const { subscribe, setValue } = createObservableValue(false);

  // modules/external-display sends the current state as its first event.
  requireNativeModule('ExternalDisplay').addListener('onChange', event =>
    setValue(event.isExternal),
  );

  return {
    subscribe,
    setKeepAwake(isEnabled) {
      const updateLock = isEnabled
        ? activateKeepAwakeAsync
        : deactivateKeepAwake;
      // Android rejects once the activity, which owns the lock, is destroyed.
      updateLock(KEEP_AWAKE_TAG).catch(() => {});
    },
    setAppearance(appearance) {
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      );
    },
  };
}
