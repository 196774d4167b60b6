import Svg from 'react-native-svg';
import { Primitives } from './Primitives';

// Room for the half of a stroke that lies outside the drawing.
const STROKE_MARGIN = 2;

/** Scales `drawing`, which is { width, height, primitives }, to fit `width` and `height`. */
export function Drawing({ drawing, width = '100%', height = '100%' }) {
  const viewBox = [
    -STROKE_MARGIN,
    -STROKE_MARGIN,
    drawing.width + 2 * STROKE_MARGIN,
    drawing.height + 2 * STROKE_MARGIN,
  ];
  return (
    <Svg
      width={width}
      height={height}
      viewBox={viewBox.join(' ')}
      pointerEvents="none"
    >
      <Primitives primitives={drawing.primitives} />
    </Svg>
  );
}
