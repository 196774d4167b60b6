import { ActivityIndicator } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { memoizeButton } from './memoizeButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FOREGROUND_COLORS = {
  filled: 'controlForeground',
  tonal: 'controlFill',
  outlined: 'controlFill',
  plain: 'iconForeground',
  accent: 'accentForeground',
  destructive: 'controlForeground',
};

/** `variant` is a key of FOREGROUND_COLORS. */
export const Button = memoizeButton(function Button({
  label,
  variant = 'filled',
  icon,
  trailingIcon,
  isCompact,
  isBusy = false,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = FOREGROUND_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.base, isCompact && styles.compact, styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={22} color={color} />}
      <Text
        variant="bodyBold"
        color={color}
        align="center"
        maxFontSizeMultiplier={
          isCompact ? MAX_FONT_SCALE.bar : MAX_FONT_SCALE.control
        }
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  base: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  compact: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.controlFill },
  tonal: { backgroundColor: colors.neutralFill },
  outlined: {
    backgroundColor: colors.surfaceBackground,
    borderWidth: 1,
    borderColor: colors.controlFill,
  },
  accent: { backgroundColor: colors.selectionStroke },
  destructive: { backgroundColor: colors.errorForeground },
}));
