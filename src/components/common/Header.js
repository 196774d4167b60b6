import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { useOverlays } from '../../context/OverlayContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useWindowClass } from '../../hooks/useWindowClass';
import { BrandMark } from './BrandMark';
import { FittedText } from './FittedText';
import { IconButton } from './IconButton';
import { Text } from './Text';

// The back button or logo, and the narrowest useful title.
const RESERVED_WIDTH = 160;
const BAR_TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_FONT_SCALE.bar,
};

/** Moves the last of `actions` into the menu until the rest, and the menu's button, fit in `slotCount`. */
function distributeActions(actions, menuItems, slotCount) {
  const needsMenu = menuItems.length > 0 || actions.length > slotCount;
  const buttonCount = needsMenu ? slotCount - 1 : slotCount;
  return {
    buttons: actions.slice(0, buttonCount),
    items: [...actions.slice(buttonCount), ...menuItems],
  };
}

/**
 * The dark bar of a screen. `actions` and `menuItems` are [{ icon, label, onPress, disabled }].
 * `children` replaces the title, and `trailing` follows the actions.
 */
export function Header({
  title,
  subtitle,
  isTitleItalic,
  hasBrand,
  onBack,
  onClose,
  actions = [],
  menuItems = [],
  trailing,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, fontScale, isLandscape, isTablet } = useWindowClass();
  const { showMenu } = useOverlays();
  const reservedWidth =
    RESERVED_WIDTH * Math.min(Math.max(1, fontScale), MAX_FONT_SCALE.bar);
  const slotCount = Math.floor(
    (width - insets.left - insets.right - reservedWidth) / TOUCH_TARGET_SIZE,
  );
  const { buttons, items } = distributeActions(actions, menuItems, slotCount);
  const insetPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.background, insetPadding]}>
      <View style={[styles.bar, isLandscape && !isTablet && styles.compactBar]}>
        {onBack && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            color="headerForeground"
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton
            icon="close"
            label={t('common.close')}
            color="headerForeground"
            onPress={onClose}
          />
        )}
        {hasBrand && (
          <View style={styles.brand}>
            <BrandMark />
          </View>
        )}
        <View style={styles.titles}>
          {children ?? (
            <FittedText
              role="heading"
              variant={hasBrand ? 'largeTitle' : 'title'}
              color="headerForeground"
              isItalic={isTitleItalic}
              {...BAR_TEXT_PROPS}
            >
              {hasBrand ? t('common.appName') : title}
            </FittedText>
          )}
          {subtitle ? (
            <Text variant="caption" color="headerMuted" {...BAR_TEXT_PROPS}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {buttons.map(({ icon, label, onPress, disabled }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            color="headerForeground"
            onPress={onPress}
            disabled={disabled}
          />
        ))}
        {items.length > 0 && (
          <IconButton
            icon="more-vert"
            label={t('common.more')}
            color="headerForeground"
            onPress={() => showMenu({ title, items })}
          />
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: { backgroundColor: colors.headerBackground },
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  compactBar: { minHeight: 48 },
  brand: { paddingLeft: 12, paddingRight: 4 },
  titles: { flex: 1, paddingLeft: 4 },
  trailing: { paddingHorizontal: 8 },
}));
