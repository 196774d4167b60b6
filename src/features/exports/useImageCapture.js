import { useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { PAINTS } from '../../diagram/shapes/paints';
import { getCaptureViewSize } from './bitmapSize';
import { ScenePicture } from './components/ScenePicture';

function CaptureView({ viewRef, scene, onDrawn }) {
  const size = getCaptureViewSize(scene, PixelRatio.get());
  useEffect(() => {
    // The first frame mounts the native views, and the second draws them.
    requestAnimationFrame(() => requestAnimationFrame(onDrawn));
  }, [onDrawn]);
  return (
    <View aria-hidden style={styles.clip}>
      <View
        ref={viewRef}
        collapsable={false}
        testID="capture-view"
        style={[styles.paper, size]}
      >
        <ScenePicture scene={scene} {...size} />
      </View>
    </View>
  );
}

/**
 * Returns { captureImage, captureElement }. `captureImage(scene, format)` resolves the path of a
 * temporary image. Render `captureElement` behind an opaque view.
 */
export function useImageCapture() {
  const { viewCapture } = useServices();
  const viewRef = useRef(null);
  const [capture, setCapture] = useState(null);

  async function captureImage(scene, format) {
    await new Promise(onDrawn => setCapture({ scene, onDrawn }));
    try {
      return await viewCapture.captureView(viewRef, { format });
    } finally {
      setCapture(current => (current?.scene === scene ? null : current));
    }
  }

  return {
    captureImage,
    captureElement: capture && <CaptureView viewRef={viewRef} {...capture} />,
  };
}

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  paper: { position: 'absolute', backgroundColor: PAINTS.light.surface },
});
