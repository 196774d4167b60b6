import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_FORM_WIDTH, RADII } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { createThemedStyles } from '../../context/ThemeContext';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useWindowClass } from '../../hooks/useWindowClass';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { ModalLayer, useEntranceProgress } from './ModalLayer';

export const SHEET_PADDING = 20;
const ENTRANCE_DISTANCE = 120;
const DISMISS_DISTANCE = 80;
// Below this free height, as on a phone in landscape with the keyboard open, the header is hidden.
const MIN_HEIGHT_WITH_HEADER = 260;

function useSheetMotion(isAtSide, onClose) {
  const progress = useEntranceProgress();
  const dragDistance = useSharedValue(0);
  const dragGesture = Gesture.Pan()
    .enabled(!isAtSide)
    .activeOffsetY(10)
    .onChange(event => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      dragDistance.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    });
  const motionStyle = useAnimatedStyle(() => {
    const offset =
      (1 - progress.get()) * ENTRANCE_DISTANCE + dragDistance.get();
    return {
      transform: [
        { translateX: isAtSide ? offset : 0 },
        { translateY: isAtSide ? 0 : offset },
      ],
    };
  });
  return { dragGesture, motionStyle };
}

/**
 * A bottom sheet, shown through showOverlay. `header` replaces the title row. `prefersSide` docks it
 * at the right on tablets. `hasOwnList` gives it full height and leaves scrolling and padding to `children`.
 */
export function Sheet({
  title,
  header,
  footer,
  prefersSide,
  hasOwnList,
  scrollRef,
  contentStyle,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useContentInsets();
  const { isTablet, height } = useWindowClass();
  const isAtSide = Boolean(prefersSide) && isTablet;
  const { dragGesture, motionStyle } = useSheetMotion(isAtSide, onClose);
  const hasHeader =
    height - insets.top - insets.bottom >= MIN_HEIGHT_WITH_HEADER;
  const placementStyle = isAtSide
    ? [styles.side, { paddingTop: insets.top + 12, paddingRight: insets.right }]
    : [styles.bottom, hasOwnList && styles.fill];
  return (
    <ModalLayer
      closesOnBackdrop
      onClose={onClose}
      style={[styles.layer, !isAtSide && { paddingTop: insets.top + 12 }]}
    >
      <Animated.View
        role="dialog"
        style={[
          styles.surface,
          placementStyle,
          { paddingBottom: insets.bottom },
          motionStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.top}>
            {!isAtSide && <View style={styles.grabber} />}
            {hasHeader && header}
            {hasHeader && title ? (
              <View style={styles.titleRow}>
                <Text
                  role="heading"
                  variant="title"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
                  style={styles.fill}
                >
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
            ) : null}
          </View>
        </GestureDetector>
        {hasOwnList ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { justifyContent: 'flex-end' },
  fill: { flex: 1 },
  surface: { backgroundColor: colors.surfaceBackground },
  bottom: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    maxHeight: 760,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  side: {
    flex: 1,
    width: 420,
    alignSelf: 'flex-end',
    borderTopLeftRadius: RADII.sheet,
    borderBottomLeftRadius: RADII.sheet,
  },
  top: { paddingHorizontal: SHEET_PADDING },
  grabber: {
    width: 36,
    height: 4,
    marginVertical: 8,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: colors.inputStroke,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -10,
    paddingBottom: 4,
  },
  content: { paddingHorizontal: SHEET_PADDING, paddingBottom: 12 },
  footer: {
    paddingHorizontal: SHEET_PADDING,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.dividerStroke,
  },
}));
