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
  const listeners = new Set();
  let isExternal = false;
  let isKeptAwake = false;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isExternal);
      return () => {
        listeners.delete(listener);
      };
    },
    setKeepAwake(value) {
      isKeptAwake = value;
    },

    isKeptAwake: () => isKeptAwake,
    setExternal(value) {
      isExternal = value;
      listeners.forEach(listener => listener(value));
    },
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
