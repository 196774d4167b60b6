import { View } from 'react-native';
import { RADII } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { Icon } from './Icon';

/** A tinted square for the start of a list row, holding `icon` or `children`. */
export function IconTile({ icon, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, icon && styles.tinted]}>
      {children ?? <Icon name={icon} size={22} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.previewBackground,
  },
  tinted: { backgroundColor: colors.controlTint },
}));
