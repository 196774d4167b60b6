import { ScrollView, View } from 'react-native';
import { RADII } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { useWindowClass } from '../../hooks/useWindowClass';
import { FittedText } from './FittedText';
import { Icon } from './Icon';

const MAX_COLUMN_WIDTH = 340;

/** Fills its parent with `picture` or `icon`, an explanation, and the buttons in `children`. */
export function EmptyState({ picture, icon, title, message, children }) {
  const styles = useStyles();
  const { fontScale, isLandscape, isNarrowForText, isTablet } =
    useWindowClass();
  const illustration = picture ?? (
    <View style={styles.iconDisc}>
      <Icon name={icon} size={44} />
    </View>
  );
  return (
    <ScrollView
      contentContainerStyle={[
        styles.page,
        isLandscape && !isTablet && styles.lowPage,
      ]}
      keyboardShouldPersistTaps="handled"
    >
      {!isNarrowForText && illustration}
      <View style={[styles.column, { maxWidth: MAX_COLUMN_WIDTH * fontScale }]}>
        <FittedText
          role="heading"
          variant={isNarrowForText ? 'title' : 'largeTitle'}
          align="center"
        >
          {title}
        </FittedText>
        <FittedText color="textMuted" align="center">
          {message}
        </FittedText>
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
  column: { width: '100%', flexShrink: 1, gap: 8 },
  actions: { gap: 12, paddingTop: 16 },
}));
