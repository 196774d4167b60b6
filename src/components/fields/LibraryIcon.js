import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { getIconPath } from '../../diagram/icons/iconLibrary';

export function LibraryIcon({ iconId, size }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" pointerEvents="none">
      <Path d={getIconPath(iconId)} fill={colors.iconForeground} />
    </Svg>
  );
}
