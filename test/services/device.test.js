import { loadServices } from './mocks/mockDevice';

describe('display', () => {
  test('reports the current state on subscription', () => {
    const { display, emitDisplayState } = loadServices('ios');
    const listener = jest.fn();
    emitDisplayState(true);
    display.subscribe(listener);
    expect(listener.mock.calls).toEqual([[true]]);
  });

  test('reports each change once', () => {
    const { display, emitDisplayState } = loadServices('android');
    const listener = jest.fn();
    display.subscribe(listener);
    [false, true, true, false].forEach(emitDisplayState);
    expect(listener.mock.calls).toEqual([[false], [true], [false]]);
  });

  test('reports nothing after unsubscribing', () => {
    const { display, emitDisplayState } = loadServices('ios');
    const listener = jest.fn();
    const unsubscribe = display.subscribe(listener);
    unsubscribe();
    emitDisplayState(true);
    expect(listener).not.toHaveBeenCalledWith(true);
  });

  test.each([
    [true, 'activateKeepAwakeAsync'],
    [false, 'deactivateKeepAwake'],
  ])('setKeepAwake(%s) calls %s', (isEnabled, method) => {
    const { display, expo } = loadServices('android');
    display.setKeepAwake(isEnabled);
    expect(expo[method]).toHaveBeenCalledWith('presentation');
  });

  test.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('setAppearance(%s) sets the color scheme %s', (appearance, expected) => {
    const { display } = loadServices('android');
    const { Appearance } = require('react-native');
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    display.setAppearance(appearance);
    expect(setColorScheme).toHaveBeenCalledWith(expected);
  });
});

describe('haptics', () => {
  test.each([
    ['ios', 'add', 'impactAsync', 'light'],
    ['ios', 'connect', 'impactAsync', 'medium'],
    ['ios', 'refusal', 'notificationAsync', 'warning'],
    ['android', 'add', 'performAndroidHapticsAsync', 'context-click'],
    ['android', 'connect', 'performAndroidHapticsAsync', 'virtual-key'],
    ['android', 'refusal', 'performAndroidHapticsAsync', 'long-press'],
  ])('on %s plays %s with %s', (platform, kind, method, expectedType) => {
    const { expo, haptics } = loadServices(platform);
    haptics.playFeedback(kind);
    expect(expo[method]).toHaveBeenCalledWith(expectedType);
  });
});

describe('locale', () => {
  function loadLocale(locales) {
    const { expo, locale } = loadServices('ios');
    expo.getLocales.mockReturnValue(locales);
    return locale;
  }

  test('lists language tags in order of preference', () => {
    const locale = loadLocale([
      { languageTag: 'de-CH' },
      { languageTag: 'fr' },
    ]);
    expect(locale.getLanguageTags()).toEqual(['de-CH', 'fr']);
  });

  test.each([
    [',', ','],
    [null, '.'],
  ])('maps the decimal separator %j to %j', (decimalSeparator, expected) => {
    expect(loadLocale([{ decimalSeparator }]).getDecimalSeparator()).toBe(
      expected,
    );
  });
});

describe('clipboard', () => {
  test('reads the text', async () => {
    const { clipboard, expo } = loadServices('ios');
    expo.getStringAsync.mockResolvedValue('Check\nShip');
    expect(await clipboard.readText()).toBe('Check\nShip');
  });
});

describe('splashScreen', () => {
  test('stays visible after the services are created', () => {
    const { expo } = loadServices('ios');
    expect(expo.preventAutoHideAsync).toHaveBeenCalled();
    expect(expo.hide).not.toHaveBeenCalled();
  });
});
