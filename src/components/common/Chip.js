import { View } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { createThemedStyles } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { memoizeButton } from './memoizeButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The touch target is 4 points taller than the outline on each side, so rows of chips need no row gap. */
export const Chip = memoizeButton(function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = isSelected ? 'controlForeground' : 'textDefault';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.outline, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  outline: {
    minHeight: 36,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.inputStroke,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceBackground,
  },
  selected: {
    borderColor: colors.controlFill,
    backgroundColor: colors.controlFill,
  },
  label: { flexShrink: 1 },
}));
