import { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { TextPrimitive } from './TextPrimitive';

/** On iOS an element keeps its dash pattern and transform after the prop is removed, so it is replaced. */
function getKey({ dash, transform }, index) {
  return `${index} ${Boolean(dash)} ${Boolean(transform)}`;
}

/** Draws scene primitives inside an Svg, in the current theme. */
export function Primitives({ primitives }) {
  const { paints } = useTheme();
  return primitives.map((primitive, index) =>
    primitive.kind === 'text' ? (
      <TextPrimitive
        key={getKey(primitive, index)}
        primitive={primitive}
        fill={paints[primitive.fill]}
      />
    ) : (
      <Path
        key={getKey(primitive, index)}
        d={primitive.d}
        fill={paints[primitive.fill]}
        stroke={paints[primitive.stroke]}
        strokeWidth={primitive.strokeWidth}
        strokeDasharray={primitive.dash ?? undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={primitive.transform ?? undefined}
      />
    ),
  );
}
