import Svg, { Circle, Path } from 'react-native-svg';
import { COLORS } from '../../constants/colors';

const { headerForeground, selectionStroke } = COLORS.light;

/** The logo, for a dark background. */
export function BrandMark({ size = 32 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32">
      <Path
        d="M7 9h4a4 4 0 0 1 4 4v5a4 4 0 0 0 4 4h3"
        fill="none"
        stroke={headerForeground}
        strokeWidth={2.4}
      />
      <Circle cx={6.5} cy={9} r={4.2} fill={headerForeground} />
      <Path d="M23.5 15.5l6.5 6.5l-6.5 6.5l-6.5 -6.5Z" fill={selectionStroke} />
    </Svg>
  );
}
