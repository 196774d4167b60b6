import { ScrollView, View } from 'react-native';
import { RADII, SHADOWS } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContentInsets } from '../../hooks/useContentInsets';
import { ButtonRow } from '../common/ButtonRow';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { ModalLayer } from './ModalLayer';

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
  const align = icon ? 'center' : 'left';
  useAnnouncement(title);
  return (
    <ModalLayer
      onClose={onClose}
      style={[
        styles.layer,
        { paddingTop: insets.top + 8, paddingBottom: insets.bottom + 8 },
      ]}
    >
      <View role="dialog" style={styles.surface}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {icon && (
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
          <Text role="heading" variant="title" align={align}>
            {title}
          </Text>
          {message ? (
            <Text color="textMuted" align={align}>
              {message}
            </Text>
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
    maxWidth: 380,
    flexShrink: 1,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.floating,
  },
  scroller: { flexGrow: 0 },
  content: { gap: 12, padding: 20 },
  footer: { paddingHorizontal: 20, paddingBottom: 20 },
  iconDisc: {
    alignSelf: 'center',
    padding: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlTint,
  },
  destructiveDisc: { backgroundColor: colors.errorTint },
}));
