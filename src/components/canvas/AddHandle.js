import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADII, TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const MIN_OUTLINE_DISTANCE = 10;
// Keeps the middle of a small or zoomed-out object free for the tap that renames it.
const MIN_CENTER_DISTANCE = TOUCH_TARGET_SIZE / 2 + 10;

/** The gold button on the selection. `anchor` comes from getHandleAnchor. Its size ignores the zoom. */
export function AddHandle({ anchor, origin, liveCamera, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { normalX, normalY, depth } = anchor;
  const anchorX = origin.x + anchor.x;
  const anchorY = origin.y + anchor.y;

  const positionStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveCamera.get();
    const distance = Math.max(
      MIN_OUTLINE_DISTANCE,
      MIN_CENTER_DISTANCE - depth * scale,
    );
    return {
      transform: [
        { translateX: x + anchorX * scale + normalX * distance },
        { translateY: y + anchorY * scale + normalY * distance },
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
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: 6 },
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
