import { updateSettings } from '../settings/settingsThunks';

/** Resolves the stored link. A token goes to the keychain only. */
export const connectCloudService =
  account =>
  async (dispatch, getState, { cloudFileService, keychain }) => {
    const { provider, accountLabel, token } =
      await cloudFileService.connect(account);
    // A keychain entry can outlive the installation that wrote it.
    await (token ? keychain.setToken(token) : keychain.deleteToken());
    const cloudLink = { provider, connected: true, accountLabel };
    try {
      await dispatch(updateSettings({ cloudLink }));
    } catch (error) {
      await keychain.deleteToken();
      throw error;
    }
    return cloudLink;
  };

export const disconnectCloudService =
  () =>
  async (dispatch, getState, { cloudFileService, keychain }) => {
    await cloudFileService.disconnect();
    await keychain.deleteToken();
    await dispatch(updateSettings({ cloudLink: null }));
  };
