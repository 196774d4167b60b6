import { View } from 'react-native';
import { RADII, SHADOWS } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';

export function Card({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.surface, style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  surface: {
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.card,
    overflow: 'hidden',
  },
}));
