import { captureRef } from 'react-native-view-shot';
import { detectDiskFull } from './detectDiskFull';
import { decodeFileUri } from './fileUri';

const JPG_QUALITY = 0.95;

export const viewCapture = {
  async captureView(viewRef, { format }) {
    const uri = await detectDiskFull(
      captureRef(viewRef, {
        format,
        quality: JPG_QUALITY,
        result: 'tmpfile',
        // Without this, iOS returns a blank image for a large view.
        useRenderInContext: true,
      }),
    );
    return decodeFileUri(uri);
  },
};
