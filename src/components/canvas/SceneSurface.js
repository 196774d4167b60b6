import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { addOrigin, convertToScene } from '../../diagram/scene/camera';
import { ItemLayer } from './ItemLayer';
import { MarkLayer } from './MarkLayer';
import { useDrawnItems } from './useDrawnItems';

// Android discards a transform whose determinant is below 1e-5, as that of a fit at 0.3% is.
// The outer scale is multiplied by this factor and the inner one divided, which keeps both above it.
const SCALE_BIAS = 32;

/**
 * Draws the scene as `drawnCamera` sees it, plus `overscan` on each side.
 *
 * The UI thread gives the outer view the transform of `liveCamera`. React gives the inner view the
 * inverse of `drawnCamera`, in the same commit as the drawing. Neither needs the other's value, so
 * the picture is in the right place whichever updates first.
 */
export const SceneSurface = memo(function SceneSurface({
  placement,
  liveCamera,
  drawnCamera,
  size,
  overscan,
  activeIds,
  ...markIds
}) {
  const { scale } = drawnCamera;
  // Svg truncates a fractional size, which would then disagree with the viewBox.
  const width = Math.ceil(size.width) + 2 * overscan;
  const height = Math.ceil(size.height) + 2 * overscan;
  const area = useMemo(
    () =>
      convertToScene(
        { x: -overscan, y: -overscan, width, height },
        addOrigin(drawnCamera, placement.origin),
      ),
    [overscan, width, height, drawnCamera, placement.origin],
  );
  const items = useDrawnItems(placement, area);

  const cameraStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    return {
      transform: [
        { translateX: camera.x },
        { translateY: camera.y },
        { scale: camera.scale * SCALE_BIAS },
      ],
    };
  });
  const inverseStyle = {
    transform: [
      { scale: 1 / (scale * SCALE_BIAS) },
      { translateX: -drawnCamera.x },
      { translateY: -drawnCamera.y },
    ],
  };

  return (
    <Animated.View style={[styles.layer, cameraStyle]}>
      <View style={[styles.layer, inverseStyle]}>
        <View style={[styles.drawing, { left: -overscan, top: -overscan }]}>
          <Svg
            testID="canvas-drawing"
            width={width}
            height={height}
            viewBox={`${area.x} ${area.y} ${area.width} ${area.height}`}
          >
            <ItemLayer
              items={items}
              area={area}
              scale={scale}
              activeIds={activeIds}
            />
            <MarkLayer items={items} scale={scale} {...markIds} />
          </Svg>
        </View>
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  drawing: { position: 'absolute' },
});
