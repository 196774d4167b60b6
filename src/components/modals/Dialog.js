import { ScrollView, View } from 'react-native';
import { MAX_FORM_WIDTH, RADII, SHADOWS } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useWindowClass } from '../../hooks/useWindowClass';
import { ButtonRow } from '../common/ButtonRow';
import { FittedText } from '../common/FittedText';
import { Icon } from '../common/Icon';
import { ModalLayer } from './ModalLayer';

const MAX_WIDTH = 380;

/** A centered card, shown through showOverlay. `buttons` is an array of keyed Button elements. */
export function Dialog({
  icon,
  isDestructive,
  title,
  message,
  buttons,
  onClose,
  children,
}) {
  const styles = useStyles();
  const insets = useContentInsets();
  const { fontScale, isNarrowForText } = useWindowClass();
  const maxWidth = Math.min(MAX_WIDTH * fontScale, MAX_FORM_WIDTH);
  const hasIcon = Boolean(icon) && !isNarrowForText;
  const align = hasIcon ? 'center' : 'left';
  useAnnouncement(title);
  return (
    <ModalLayer
      onClose={onClose}
      style={[
        styles.layer,
        { paddingTop: insets.top + 8, paddingBottom: insets.bottom + 8 },
      ]}
    >
      <View role="dialog" style={[styles.surface, { maxWidth }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {hasIcon && (
            <View
              style={[styles.iconDisc, isDestructive && styles.destructiveDisc]}
            >
              <Icon
                name={icon}
                size={28}
                color={isDestructive ? 'errorForeground' : 'iconForeground'}
              />
            </View>
          )}
          <FittedText role="heading" variant="title" align={align}>
            {title}
          </FittedText>
          {message ? (
            <FittedText color="textMuted" align={align}>
              {message}
            </FittedText>
          ) : null}
          {children}
        </ScrollView>
        <View style={styles.footer}>
          <ButtonRow>{buttons}</ButtonRow>
        </View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
  },
  surface: {
    width: '100%',
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.dividerStroke,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.floating,
  },
  scroller: { flexGrow: 0 },
  content: { gap: 12, padding: 20, paddingBottom: 8 },
  footer: { padding: 20, paddingTop: 12 },
  iconDisc: {
    alignSelf: 'center',
    padding: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlTint,
  },
  destructiveDisc: { backgroundColor: colors.errorTint },
}));
