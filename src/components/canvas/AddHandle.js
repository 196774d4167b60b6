import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { RADII, TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const MIN_OUTLINE_DISTANCE = 10;
// Keeps the middle of a small or zoomed-out object free for the tap that renames it.
const MIN_CENTER_DISTANCE = TOUCH_TARGET_SIZE / 2 + 10;
// Between these scales the next node comes within the handle's reach, so the handle leaves the line of flow.
const SIDE_OFFSET_SCALES = [0.6, 0.75];
const SIDE_OFFSET = 40;

/** The gold button on the selection. `anchor` comes from getHandleAnchor. Its size ignores the zoom. */
export function AddHandle({ anchor, isOnNode, origin, liveCamera, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { normalX, normalY, depth } = anchor;
  const anchorX = origin.x + anchor.x;
  const anchorY = origin.y + anchor.y;

  const positionStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveCamera.get();
    const sideOffset = interpolate(
      scale,
      SIDE_OFFSET_SCALES,
      [isOnNode ? SIDE_OFFSET : 0, 0],
      Extrapolation.CLAMP,
    );
    const distance = Math.max(
      MIN_OUTLINE_DISTANCE * Math.min(1, scale),
      MIN_CENTER_DISTANCE - sideOffset - depth * scale,
    );
    const offsetX = normalX * distance + Math.abs(normalY) * sideOffset;
    const offsetY = normalY * distance + Math.abs(normalX) * sideOffset;
    return {
      transform: [
        { translateX: x + anchorX * scale + offsetX },
        { translateY: y + anchorY * scale + offsetY },
      ],
    };
  });

  return (
    <Animated.View style={[styles.handle, positionStyle]}>
      <Touchable
        aria-label={t('canvas.addAfterSelection')}
        onPress={onPress}
        style={styles.target}
      >
        <View style={styles.disc}>
          <Icon name="add" size={20} color="accentForeground" />
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  handle: {
    position: 'absolute',
    left: -TOUCH_TARGET_SIZE / 2,
    top: -TOUCH_TARGET_SIZE / 2,
  },
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 6,
    // A radius gives the view a background on Android. Without one, the canvas's gestures get its touches.
    borderRadius: RADII.input,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.pageBackground,
    backgroundColor: colors.selectionStroke,
  },
}));
