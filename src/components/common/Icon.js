import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import { useTheme } from '../../context/ThemeContext';

/** A decorative Material icon. `color` is a key of the theme's colors. */
export function Icon({ name, size = 24, color = 'iconForeground', style }) {
  const { colors } = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
