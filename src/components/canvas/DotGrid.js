import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const SPACING = 14;
const DOT_SIZE = 1.6;
// A dash this short with round caps is a dot.
const DASH_PATTERN = [0.01, SPACING - 0.01];
const MAGNIFICATION_AT_FULL_SIZE = 1.5;

/**
 * The dotted background. It is drawn once, and follows the camera on the UI thread: it repeats
 * every cell, and every doubling of the scale.
 */
export const DotGrid = memo(function DotGrid({ liveCamera }) {
  const { paints } = useTheme();
  const windowSize = useWindowDimensions();
  const width = Math.ceil(windowSize.width) + 2 * SPACING;
  const rowCount = Math.ceil(windowSize.height / SPACING) + 2;
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `M0 ${index * SPACING}H${width}`,
  );

  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveCamera.get();
    const exponent = Math.log2(scale * MAGNIFICATION_AT_FULL_SIZE);
    const magnification = Math.pow(2, exponent - Math.floor(exponent));
    const cellSize = SPACING * magnification;
    return {
      transform: [
        { translateX: x - Math.ceil(x / cellSize) * cellSize },
        { translateY: y - Math.ceil(y / cellSize) * cellSize },
        { scale: magnification },
      ],
    };
  });

  return (
    <Animated.View style={[styles.grid, cameraStyle]}>
      <Svg width={width} height={rowCount * SPACING}>
        <Path
          d={rows.join('')}
          fill="none"
          stroke={paints.shade}
          strokeWidth={DOT_SIZE}
          strokeDasharray={DASH_PATTERN}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  grid: {
    position: 'absolute',
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
