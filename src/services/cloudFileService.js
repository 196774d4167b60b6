import { Platform } from 'react-native';
import { createServiceError } from './createServiceError';
import { documentPicker } from './documentPicker';
import { network } from './network';
import { saveToFilesApp } from './share';

// react-native-share has a save sheet on iOS only.
const openSaveSheet =
  Platform.OS === 'ios' ? saveToFilesApp : documentPicker.saveFile;

/**
 * Reaches a provider through the system save sheet. The provider's own app
 * holds the credentials and transfers the file, so there is no token to return
 * and no session to end.
 */
export const cloudFileService = {
  connect: async ({ provider, accountLabel }) => ({ provider, accountLabel }),
  async disconnect() {},
  async upload(path, name, { mimeType, signal, onSheetOpen } = {}) {
    if (!(await network.isOnline())) {
      throw createServiceError('network', `No connection to upload "${name}"`);
    }
    if (signal?.aborted) {
      return false;
    }
    onSheetOpen?.();
    return openSaveSheet({ path, name, mimeType });
  },
};
