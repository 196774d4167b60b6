import { View } from 'react-native';
import { FORM_COLUMN_STYLE } from '../../constants/dimensions';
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
    ...FORM_COLUMN_STYLE,
    paddingVertical: 12,
  },
}));
