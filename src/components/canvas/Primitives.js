import { Path, Text } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { DIAGRAM_FONTS } from '../../diagram/text/fonts';

/** Draws scene primitives inside an Svg, in the current theme. */
export function Primitives({ primitives }) {
  const { paints } = useTheme();
  return primitives.map((primitive, index) =>
    primitive.kind === 'text' ? (
      <Text
        key={index}
        x={primitive.x}
        y={primitive.y}
        fontFamily={DIAGRAM_FONTS[primitive.font]}
        fontSize={primitive.fontSize}
        textAnchor={primitive.anchor}
        fill={paints[primitive.fill]}
        transform={primitive.transform ?? undefined}
      >
        {primitive.text}
      </Text>
    ) : (
      <Path
        key={index}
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
