import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { memoizeButton } from '../../../components/common/memoizeButton';
import { Pill } from '../../../components/common/Pill';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { SHADOWS } from '../../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../../constants/fonts';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useWindowClass } from '../../../hooks/useWindowClass';

// The width at font scale 1. Captions grow only as far as the bar can.
const BAR_WIDTH = 380;
const MIN_FULL_CAPTION_WIDTH = 360;

const ActionButton = memoizeButton(function ActionButton({
  icon,
  label,
  isPrimary,
  hasSmallCaption,
  maxFontScale,
  onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon
        name={icon}
        size={22}
        color={isPrimary ? 'accentBright' : 'headerForeground'}
      />
      <Text
        variant="caption"
        color="headerForeground"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScale}
        style={hasSmallCaption && styles.smallCaption}
      >
        {label}
      </Text>
    </Touchable>
  );
});

/** Shows the result of listActions. Contextual actions are pills, so that the bar fits a phone. */
export function ActionBar({ name, actions }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowClass();
  const barWidth = Math.min(
    width,
    BAR_WIDTH * Math.min(fontScale, MAX_FONT_SCALE.bar),
  );
  // A second row of pills would cover the selection.
  const hasPillIcons = width / fontScale >= MIN_FULL_CAPTION_WIDTH;
  const barActions = actions.filter(({ isContextual }) => !isContextual);
  const pillActions = actions.filter(({ isContextual }) => isContextual);
  return (
    <View
      role="toolbar"
      aria-label={t('editor.actions.bar', { name })}
      style={styles.rows}
    >
      <View style={[styles.bar, { maxWidth: barWidth }]}>
        {barActions.map(({ icon, label, isPrimary, onPress }) => (
          <ActionButton
            key={label}
            icon={icon}
            label={label}
            isPrimary={isPrimary}
            hasSmallCaption={width < MIN_FULL_CAPTION_WIDTH}
            maxFontScale={Math.max(1, barWidth / BAR_WIDTH)}
            onPress={onPress}
          />
        ))}
      </View>
      {pillActions.length > 0 && (
        <View style={styles.rows}>
          {pillActions.map(({ icon, label, onPress }) => (
            <Pill
              key={label}
              icon={hasPillIcons && icon}
              label={label}
              onPress={onPress}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  rows: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: 16,
    backgroundColor: colors.toolbarBackground,
    boxShadow: SHADOWS.floating,
  },
  smallCaption: { fontSize: 11 },
  action: {
    minWidth: 44,
    minHeight: 54,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
  },
}));
