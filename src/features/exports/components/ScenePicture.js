import { memo } from 'react';
import Svg, { G } from 'react-native-svg';
import { Primitives } from '../../../components/canvas/Primitives';
import { ThemeProvider } from '../../../context/ThemeContext';
import { drawItem } from '../../../diagram/scene/drawItem';
import { getPictureFrame } from '../../../formats/svg/serializeSvg';

/** The whole of `scene` as exports show it: in the light theme, scaled to `width` and `height`. */
export const ScenePicture = memo(function ScenePicture({
  scene,
  width,
  height,
}) {
  return (
    <ThemeProvider appearance="light">
      <Svg
        width={width}
        height={height}
        viewBox={getPictureFrame(scene).viewBox}
      >
        {scene.items.map(item => {
          const { x, y, primitives } = drawItem(item);
          return (
            <G key={item.id} transform={`translate(${x} ${y})`}>
              <Primitives primitives={primitives} />
            </G>
          );
        })}
      </Svg>
    </ThemeProvider>
  );
});
