import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { useOverlays } from '../../context/OverlayContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useWindowClass } from '../../hooks/useWindowClass';
import { BrandMark } from './BrandMark';
import { HeaderTitle, measureWrappedTitle } from './HeaderTitle';
import { IconButton } from './IconButton';
import { Text } from './Text';

// The back button or logo, and the narrowest useful title.
const RESERVED_WIDTH = 160;
// The back button or logo, and the bar's padding.
const TITLE_MARGIN = 56;
// A long title leaves this many slots. In the editor they hold Undo, Redo and the menu.
const MIN_SLOT_COUNT = 3;

/** Returns how many buttons fit beside `title` in a bar of `width`. */
function countSlots(width, title = '', fontScale) {
  const scale = Math.min(Math.max(1, fontScale), MAX_FONT_SCALE.bar);
  const countSlotsBeside = reservedWidth =>
    Math.floor((width - reservedWidth) / TOUCH_TARGET_SIZE);
  return Math.min(
    countSlotsBeside(RESERVED_WIDTH * scale),
    Math.max(
      MIN_SLOT_COUNT,
      countSlotsBeside(TITLE_MARGIN + measureWrappedTitle(title) * scale),
    ),
  );
}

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
  const anchorRef = useRef(null);
  const slotCount = countSlots(
    width - insets.left - insets.right,
    title,
    fontScale,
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
            <HeaderTitle
              title={hasBrand ? t('common.appName') : title}
              variant={hasBrand ? 'largeTitle' : 'title'}
              isItalic={isTitleItalic}
            />
          )}
          {subtitle ? (
            <Text
              variant="caption"
              color="headerMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            >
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
            ref={anchorRef}
            icon="more-vert"
            label={t('common.more')}
            color="headerForeground"
            onPress={() => showMenu({ title, items, anchorRef })}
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
  titles: { flex: 1, paddingLeft: 4, paddingVertical: 4 },
  trailing: { paddingHorizontal: 8 },
}));
