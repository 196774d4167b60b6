import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ObjectSymbol } from '../../../components/canvas/ObjectSymbol';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { MAX_FONT_SCALE } from '../../../constants/fonts';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useWindowClass } from '../../../hooks/useWindowClass';

// The dock of the smallest phone shows this many items without scrolling.
const MAX_COUNT_WITHOUT_SHEET = 3;
const MAX_VERTICAL_BUTTON_WIDTH = 132;

function DockButton({ caption, isVertical, children, ...props }) {
  const styles = useStyles();
  const fontScale = Math.min(useWindowClass().fontScale, MAX_FONT_SCALE.bar);
  const maxWidth = MAX_VERTICAL_BUTTON_WIDTH * fontScale;
  return (
    <Touchable style={[styles.button, isVertical && { maxWidth }]} {...props}>
      <View style={styles.symbol}>{children}</View>
      <Text
        variant="caption"
        align="center"
        numberOfLines={isVertical ? 2 : 1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

/** The common ones of the palette `items`, along the bottom edge or, when `isVertical`, the left one. */
export const Dock = memo(function Dock({
  diagramType,
  items,
  isVertical,
  onAdd,
  onShowAll,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const commonItems = items.filter(({ isCommon }) => isCommon);
  const getName = ({ shortNameKey, nameKey }) => t(shortNameKey ?? nameKey);
  return (
    <View
      role="toolbar"
      aria-label={t('editor.palette.dock')}
      style={
        isVertical
          ? [
              styles.vertical,
              { paddingLeft: insets.left, paddingBottom: insets.bottom },
            ]
          : styles.horizontal
      }
    >
      <ScrollView
        horizontal={!isVertical}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.scroller}
        contentContainerStyle={styles.items}
      >
        {commonItems.map(item => (
          <DockButton
            key={item.id}
            aria-label={t('editor.palette.add', { name: getName(item) })}
            caption={getName(item)}
            isVertical={isVertical}
            onPress={() => onAdd(item)}
          >
            <ObjectSymbol diagramType={diagramType} fields={item.fields} />
          </DockButton>
        ))}
      </ScrollView>
      {items.length > MAX_COUNT_WITHOUT_SHEET && (
        <View
          style={[styles.all, isVertical ? styles.allBelow : styles.allBeside]}
        >
          <DockButton
            aria-label={t('editor.palette.allElements')}
            caption={t('editor.palette.all')}
            onPress={onShowAll}
          >
            <Icon name="apps" size={26} color="controlFill" />
          </DockButton>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  horizontal: { flexDirection: 'row', justifyContent: 'center' },
  vertical: {
    borderRightWidth: 1,
    borderColor: colors.dividerStroke,
    backgroundColor: colors.surfaceBackground,
  },
  scroller: { flexGrow: 0 },
  items: { padding: 4 },
  all: { margin: 4, borderColor: colors.dividerStroke },
  allBeside: { marginLeft: 0, borderLeftWidth: 1 },
  allBelow: { marginVertical: 0, borderTopWidth: 1 },
  button: {
    minWidth: 60,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 7,
  },
  symbol: { height: 34, justifyContent: 'center' },
}));
