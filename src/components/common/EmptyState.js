import { ScrollView, View } from 'react-native';
import { RADII } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { useWindowClass } from '../../hooks/useWindowClass';
import { Icon } from './Icon';
import { Text } from './Text';

/** Fills its parent with `picture` or `icon`, an explanation, and the buttons in `children`. */
export function EmptyState({ picture, icon, title, message, children }) {
  const styles = useStyles();
  const { isLandscape, isTablet } = useWindowClass();
  return (
    <ScrollView
      contentContainerStyle={[
        styles.page,
        isLandscape && !isTablet && styles.lowPage,
      ]}
      keyboardShouldPersistTaps="handled"
    >
      {picture ?? (
        <View style={styles.iconDisc}>
          <Icon name={icon} size={44} />
        </View>
      )}
      <View style={styles.column}>
        <Text role="heading" variant="largeTitle" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: 24,
  },
  lowPage: { flexDirection: 'row', gap: 40 },
  iconDisc: {
    padding: 26,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlTint,
  },
  column: { width: '100%', maxWidth: 340, flexShrink: 1, gap: 8 },
  actions: { gap: 12, paddingTop: 16 },
}));
