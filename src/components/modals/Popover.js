import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADII, SHADOWS } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { useContentInsets } from '../../hooks/useContentInsets';
import { getPopoverPosition } from './getPopoverPosition';
import { ModalLayer, useEntranceProgress } from './ModalLayer';

/** A card at the view in `anchorRef`, shown through showOverlay. `label` is for screen readers. */
export function Popover({
  anchorRef,
  label,
  onAnchorUnmount,
  onClose,
  children,
}) {
  const styles = useStyles();
  const insets = useContentInsets();
  const [layerSize, setLayerSize] = useState(null);
  const [anchor, setAnchor] = useState(null);
  const progress = useEntranceProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  const measureAnchor = useEffectEvent(() => {
    if (anchorRef.current) {
      anchorRef.current.measure((left, top, width, height, x, y) =>
        setAnchor({ x, y, width, height }),
      );
    } else {
      onAnchorUnmount();
    }
  });
  // A rotation or the closing keyboard moves the anchor, or unmounts it.
  useEffect(() => {
    if (layerSize) {
      measureAnchor();
    }
  }, [layerSize, insets.bottom]);

  return (
    <ModalLayer
      closesOnBackdrop
      hasClearBackdrop
      onLayout={event => setLayerSize(event.nativeEvent.layout)}
      onClose={onClose}
    >
      <Animated.View
        testID="popover"
        role="dialog"
        aria-label={label}
        style={[
          styles.card,
          anchor
            ? getPopoverPosition(anchor, layerSize, insets)
            : styles.unmeasured,
          fadeStyle,
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.inputStroke,
    borderRadius: RADII.card,
    backgroundColor: colors.popoverBackground,
    boxShadow: SHADOWS.floating,
  },
  unmeasured: { top: '100%' },
  content: { paddingVertical: 6 },
}));
