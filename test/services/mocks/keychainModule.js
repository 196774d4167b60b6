import { createNativeError } from './disk';

/** The native side of react-native-keychain. */
export function createKeychainModule(platform) {
  const credentialsByService = new Map();

  return {
    getConstants: () => ({}),
    getGenericPasswordForOptions: async ({ service }) =>
      credentialsByService.get(service) ?? false,
    async setGenericPasswordForOptions({ service }, username, password) {
      if (platform === 'android' && !(username && password)) {
        throw createNativeError('E_EMPTY_PARAMETERS');
      }
      credentialsByService.set(service, { username, password });
      return { service };
    },
    async resetGenericPasswordForOptions({ service }) {
      credentialsByService.delete(service);
      return true;
    },
  };
}
