import {
  errorCodes,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { detectDiskFull } from './detectDiskFull';
import { copyIncomingFile, copyOutgoingFile } from './transferFiles';

const GENERIC_MIME_TYPE = 'application/octet-stream';
const UNREGISTERED_EXTENSION_PATTERN = /\.(bpmn|db|laneway)$/;

/** Resolves the only document of `sheetPromise`, or null when cancelled. */
async function awaitDocument(sheetPromise) {
  try {
    const [result] = await sheetPromise;
    return result;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

// Given an extension that it does not know, Android appends the one of
// `mimeType`, as in "Order.bpmn.xml". The generic type has none.
function getSaveMimeType({ name, mimeType = GENERIC_MIME_TYPE }) {
  return UNREGISTERED_EXTENSION_PATTERN.test(name)
    ? GENERIC_MIME_TYPE
    : mimeType;
}

export const documentPicker = {
  async pickFile() {
    // File providers disagree on the type of .bpmn and .laneway files.
    const result = await awaitDocument(pick({ type: [types.allFiles] }));
    return (
      result && copyIncomingFile({ uri: result.uri, name: result.name ?? '' })
    );
  },
  async saveFile(file) {
    const options = {
      sourceUris: [await copyOutgoingFile(file)],
      fileName: file.name,
      mimeType: getSaveMimeType(file),
      copy: true,
    };
    const result = await detectDiskFull(awaitDocument(saveDocuments(options)));
    if (result?.error) {
      throw new Error(`Saving "${file.name}" failed: ${result.error}`);
    }
    return result !== null;
  },
};
