import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { detectDiskFull } from './detectDiskFull';
import { decodeFileUri } from './fileUri';

export const printer = {
  async printToPdf({ html, width, height }) {
    // Android truncates the page size to integers, which could add a page.
    const { uri, numberOfPages } = await detectDiskFull(
      printToFileAsync({
        html,
        width: Math.ceil(width),
        height: Math.ceil(height),
      }),
    );
    return {
      path: decodeFileUri(uri),
      // Android estimates `numberOfPages` from the height of the content.
      pageCount: Platform.OS === 'ios' ? numberOfPages : null,
    };
  },
};
