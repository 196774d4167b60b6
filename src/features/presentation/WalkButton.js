import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { RADII } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { createThemedStyles } from '../../context/ThemeContext';
import { useWindowClass } from '../../hooks/useWindowClass';

/** A button that a room can read on a tablet. With `isIconOnly`, `label` is only announced. */
export function WalkButton({ label, icon, isIconOnly, style, ...props }) {
  const styles = useStyles();
  const { isTablet } = useWindowClass();
  const color = isIconOnly ? 'headerForeground' : 'accentForeground';
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isTablet && styles.largeButton,
        isIconOnly ? styles.outlined : styles.filled,
        style,
      ]}
      {...props}
    >
      {!isIconOnly && (
        <Text
          variant="bodyBold"
          color={color}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={[styles.label, isTablet && styles.largeLabel]}
        >
          {label}
        </Text>
      )}
      {icon && <Icon name={icon} size={isTablet ? 30 : 22} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minWidth: 48,
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADII.card,
  },
  largeButton: { minWidth: 60, minHeight: 60 },
  filled: {
    paddingHorizontal: 20,
    paddingVertical: 2,
    backgroundColor: colors.accentBright,
  },
  outlined: { borderWidth: 1, borderColor: colors.headerMuted },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 22, lineHeight: 28 },
}));
