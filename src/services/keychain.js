import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const OPTIONS = { service: 'app.laneway.modeler.cloud' };
// Android rejects an empty username.
const USERNAME = 'cloudFileService';

export const keychain = {
  async getToken() {
    const credentials = await getGenericPassword(OPTIONS);
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    await setGenericPassword(USERNAME, token, OPTIONS);
  },
  async deleteToken() {
    await resetGenericPassword(OPTIONS);
  },
};
