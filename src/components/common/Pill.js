import { Icon } from './Icon';
import { memoizeButton } from './memoizeButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADII, SHADOWS, TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { createThemedStyles } from '../../context/ThemeContext';

/** A button that floats above the canvas. */
export const Pill = memoizeButton(function Pill({
  icon,
  label,
  trailingIcon,
  isWarning,
  ...props
}) {
  const styles = usePillStyles();
  const color = isWarning ? 'accentText' : 'controlFill';
  return (
    <Touchable
      aria-label={label}
      style={[styles.pill, isWarning && styles.warning]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant="labelBold"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} color={color} style={styles.trailingIcon} />
      )}
    </Touchable>
  );
});

export const usePillStyles = createThemedStyles(colors => ({
  pill: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: colors.dividerStroke,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.card,
  },
  warning: { backgroundColor: colors.accentTint },
  trailingIcon: { marginLeft: -4, marginRight: -6 },
}));
