import { Platform } from 'react-native';
import Share from 'react-native-share';
import { copyOutgoingFile } from './transferFiles';

const GMAIL_PACKAGE = 'com.google.android.gm';

// On Android the library targets Gmail only. Without Gmail it starts a generic
// intent, and reports success for whichever app takes it.
async function assertGmailInstalled() {
  const { isInstalled } = await Share.isPackageInstalled(GMAIL_PACKAGE);
  if (!isInstalled) {
    throw new Error(`Package ${GMAIL_PACKAGE} is not installed`);
  }
}

/** Opens the save sheet of the iOS Files app. Resolves false when cancelled. */
export async function saveToFilesApp(file) {
  try {
    await Share.open({ url: await copyOutgoingFile(file), saveToFiles: true });
    return true;
  } catch (error) {
    if (error.code === 'CANCELLED') {
      return false;
    }
    throw error;
  }
}

export const share = {
  async shareFile(file) {
    const { success } = await Share.open({
      url: await copyOutgoingFile(file),
      type: file.mimeType,
      title: file.name,
      failOnCancel: false,
    });
    return success;
  },
  async mailFile({ subject, message, ...file }) {
    if (Platform.OS === 'android') {
      await assertGmailInstalled();
    }
    // The result is ignored: iOS reports `success: false` for an open composer.
    await Share.shareSingle({
      social: Share.Social.EMAIL,
      url: await copyOutgoingFile(file),
      type: file.mimeType,
      // iOS appends the extension of `url`.
      filename: file.name.replace(/\.[^.]*$/, ''),
      subject,
      // iOS never settles the promise without a message.
      message: message ?? '',
    });
  },
};
