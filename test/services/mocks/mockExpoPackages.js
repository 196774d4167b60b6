const resolveWith = value => jest.fn(async () => value);

/** Mocks the Expo packages, and returns all of their exports in one object. */
export function mockExpoPackages(displayModule) {
  const exportsByPackage = {
    expo: {
      registerRootComponent: jest.fn(),
      requireNativeModule: name => ({ ExternalDisplay: displayModule })[name],
    },
    'expo-clipboard': { getStringAsync: resolveWith('') },
    'expo-crypto': { getRandomValues: require('node:crypto').randomFillSync },
    'expo-haptics': {
      AndroidHaptics: {
        Context_Click: 'context-click',
        Long_Press: 'long-press',
        Virtual_Key: 'virtual-key',
      },
      ImpactFeedbackStyle: { Light: 'light', Medium: 'medium' },
      NotificationFeedbackType: { Warning: 'warning' },
      impactAsync: resolveWith(),
      notificationAsync: resolveWith(),
      performAndroidHapticsAsync: resolveWith(),
    },
    'expo-keep-awake': {
      activateKeepAwakeAsync: resolveWith(),
      deactivateKeepAwake: resolveWith(),
    },
    'expo-localization': {
      getLocales: jest.fn(() => [
        { languageTag: 'en-US', decimalSeparator: '.' },
      ]),
    },
    'expo-network': {
      getNetworkStateAsync: resolveWith({ isInternetReachable: true }),
    },
    'expo-print': { printToFileAsync: jest.fn() },
    'expo-splash-screen': {
      hide: jest.fn(),
      preventAutoHideAsync: resolveWith(true),
    },
  };

  for (const [name, packageExports] of Object.entries(exportsByPackage)) {
    jest.doMock(name, () => packageExports);
  }
  return Object.assign({}, ...Object.values(exportsByPackage));
}
