import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useContentInsets } from '../../../hooks/useContentInsets';

/** The bar below the diagram. `onHeightChange` receives the height of `children`, without the insets. */
export function Footer({ isOnKeyboard, isDark, onHeightChange, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardInset = useContentInsets().bottom;
  const insetPadding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isOnKeyboard ? keyboardInset : insets.bottom,
  };
  return (
    <View style={[styles.footer, isDark && styles.dark, insetPadding]}>
      <View onLayout={event => onHeightChange(event.nativeEvent.layout.height)}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.dividerStroke,
    backgroundColor: colors.surfaceBackground,
  },
  dark: { borderTopWidth: 0, backgroundColor: colors.headerBackground },
}));
