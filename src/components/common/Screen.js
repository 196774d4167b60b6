import { View } from 'react-native';
import { MAX_FORM_WIDTH, PAGE_MARGIN } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { useContentInsets } from '../../hooks/useContentInsets';

/** A page whose content and `footer` stay inside the safe area and above the keyboard. */
export function Screen({ header, footer, children }) {
  const styles = useStyles();
  const insets = useContentInsets();
  const sideInsets = { marginLeft: insets.left, marginRight: insets.right };
  return (
    <View style={styles.page}>
      {header}
      <View
        style={[
          styles.content,
          sideInsets,
          !footer && { marginBottom: insets.bottom },
        ]}
      >
        {children}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.pageBackground },
  content: { flex: 1 },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.dividerStroke,
    backgroundColor: colors.surfaceBackground,
  },
  footerContent: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 12,
  },
}));
