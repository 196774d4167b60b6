import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { detectDiskFull } from './detectDiskFull';
import { decodeFileUri } from './fileUri';

/** Android takes the margin from the document's `@page` rule, and iOS from an option. */
function getPlatformOptions(html, margin) {
  if (Platform.OS === 'android') {
    // The WebView would otherwise apply the system's text size to the document.
    return { html, textZoom: 100 };
  }
  return margin > 0
    ? {
        // A WebKit that also honors `@page` would apply the margin twice.
        html: `${html}<style>@page { margin: 0; }</style>`,
        margins: { top: margin, right: margin, bottom: margin, left: margin },
      }
    : { html };
}

export const printer = {
  async printToPdf({ html, width, height, margin = 0 }) {
    // Android truncates the page size to integers, which could add a page.
    const { uri, numberOfPages } = await detectDiskFull(
      printToFileAsync({
        ...getPlatformOptions(html, margin),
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
