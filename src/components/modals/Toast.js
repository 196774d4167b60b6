import { useEffect } from 'react';
import { View } from 'react-native';
import {
  PAGE_MARGIN,
  RADII,
  SHADOWS,
  TOUCH_TARGET_SIZE,
} from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContentInsets } from '../../hooks/useContentInsets';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
const TONE_ICONS = {
  success: { name: 'check-circle', color: 'successBright' },
  info: { name: 'info', color: 'headerMuted' },
  error: { name: 'error', color: 'errorBright' },
};

/** `actions` is [{ label, onPress }]. `offset` lifts the toast above the screen's own controls. */
export function Toast({
  message,
  tone = 'success',
  actions = [],
  offset,
  onClose,
}) {
  const styles = useStyles();
  const insets = useContentInsets();
  const durationMs =
    actions.length > 0 || tone === 'error'
      ? LONG_DURATION_MS
      : SHORT_DURATION_MS;
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(onClose, durationMs);
    return () => clearTimeout(timer);
  }, [onClose, durationMs]);
  return (
    <View style={[styles.position, { bottom: insets.bottom + offset + 12 }]}>
      <View style={styles.surface}>
        <View style={styles.summary}>
          <Icon size={22} {...TONE_ICONS[tone]} />
          <Text
            role="alert"
            variant="label"
            color="headerForeground"
            style={styles.message}
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {message}
          </Text>
        </View>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              style={styles.action}
              onPress={() => {
                onClose();
                onPress();
              }}
            >
              <Text
                variant="labelBold"
                color="accentBright"
                maxFontSizeMultiplier={MAX_FONT_SCALE.control}
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  position: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  surface: {
    width: '100%',
    maxWidth: 520,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.toastBackground,
    boxShadow: SHADOWS.floating,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 8,
    paddingVertical: 13,
  },
  message: { flex: 1 },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
}));
