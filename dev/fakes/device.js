import { createObservableValue } from '../../src/services/createObservableValue';

export function createFakeKeychain() {
  let storedToken = null;

  return {
    getToken: async () => storedToken,
    async setToken(token) {
      if (!token) {
        throw new Error('token must be a non-empty string');
      }
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

export function createFakeNetwork() {
  let isOnline = true;

  return {
    isOnline: async () => isOnline,

    setOnline(value) {
      isOnline = value;
    },
  };
}

export function createFakeDisplay() {
  const { subscribe, setValue } = createObservableValue(false);
  let isKeptAwake = false;
  let appearance = 'system';

  return {
    subscribe,
    setKeepAwake(value) {
      isKeptAwake = value;
    },
    setAppearance(value) {
      appearance = value;
    },

    getAppearance: () => appearance,
    isKeptAwake: () => isKeptAwake,
    setExternal: setValue,
  };
}

export function createFakeScreenReader() {
  const { subscribe, setValue } = createObservableValue(false);
  let focusedView = null;

  return {
    subscribe,
    moveFocus(view) {
      focusedView = view;
    },

    getFocusedView: () => focusedView,
    setEnabled: setValue,
  };
}

export function createFakeHaptics() {
  const playedFeedback = [];

  return {
    playFeedback(kind) {
      playedFeedback.push(kind);
    },

    playedFeedback,
  };
}

export function createFakeClipboard() {
  let text = '';

  return {
    readText: async () => text,

    setText(value) {
      text = value;
    },
  };
}

export function createFakeLocale() {
  let languageTags = ['en-US'];
  let decimalSeparator = '.';

  return {
    getLanguageTags: () => languageTags,
    getDecimalSeparator: () => decimalSeparator,

    setLanguageTags(value) {
      languageTags = value;
    },
    setDecimalSeparator(value) {
      decimalSeparator = value;
    },
  };
}

export function createFakeSplashScreen() {
  let isHidden = false;

  return {
    hide() {
      isHidden = true;
    },

    isHidden: () => isHidden,
  };
}
