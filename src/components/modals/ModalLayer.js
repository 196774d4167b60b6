import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../context/ThemeContext';
import { useBackHandler } from '../../hooks/useBackHandler';

const ENTRANCE_DURATION_MS = 180;

/** Returns a shared value that runs from 0 to 1 after mounting. */
export function useEntranceProgress() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS }));
  }, [progress]);
  return progress;
}

/**
 * Covers its parent with a backdrop. The back button and the screen reader's escape call `onClose`.
 * It is a plain view, since iOS cannot present a second Modal or a share sheet over a Modal that is closing.
 */
export function ModalLayer({
  closesOnBackdrop,
  hasClearBackdrop,
  onLayout,
  onClose,
  style,
  children,
}) {
  const styles = useStyles();
  const progress = useEntranceProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackHandler(onClose);
  return (
    <View
      aria-modal
      onAccessibilityEscape={() => onClose()}
      onLayout={onLayout}
      style={[styles.layer, style]}
    >
      <Animated.View
        style={[styles.backdrop, !hasClearBackdrop && styles.dimmed, fadeStyle]}
      >
        {closesOnBackdrop && (
          <Pressable
            testID="backdrop"
            accessible={false}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Animated.View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0 },
  dimmed: { backgroundColor: colors.backdrop },
}));
