import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { addOrigin, convertToScene } from '../../diagram/scene/camera';
import { findElementAt } from '../../diagram/scene/findElementAt';
import { useStableCallback } from '../../hooks/useStableCallback';

const LONG_PRESS_DURATION_MS = 450;
const DOUBLE_TAP_DELAY_MS = 250;

/**
 * Returns the gesture that calls `callbacks` ({ onTap, onLongPress, onDoubleTap }) with the id of
 * the touched element, or null. `onDoubleTap` also receives the scene point.
 * Touches are ignored while the shared value `isSuppressed` is true.
 */
export function usePressGesture({
  placement,
  liveCamera,
  isSuppressed,
  callbacks,
}) {
  const hasDoubleTap = Boolean(callbacks.onDoubleTap);

  const reportPress = useStableCallback((callbackName, screenPoint, camera) => {
    const { scene, origin } = placement;
    const point = convertToScene(screenPoint, addOrigin(camera, origin));
    const targetSize = TOUCH_TARGET_SIZE / camera.scale;
    const elementId = findElementAt(scene, point, targetSize);
    if (callbackName === 'onDoubleTap') {
      callbacks.onDoubleTap?.(elementId, point);
    } else {
      callbacks[callbackName]?.(elementId);
    }
  });

  return useMemo(() => {
    const createHandler = callbackName => event => {
      'worklet';
      if (!isSuppressed.get()) {
        const point = { x: event.x, y: event.y };
        scheduleOnRN(reportPress, callbackName, point, liveCamera.get());
      }
    };
    const tap = Gesture.Tap().withTestId('tap').onStart(createHandler('onTap'));
    const doubleTap = Gesture.Tap()
      .withTestId('doubleTap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(TOUCH_TARGET_SIZE)
      .onStart(createHandler('onDoubleTap'));
    const longPress = Gesture.LongPress()
      .withTestId('longPress')
      .minDuration(LONG_PRESS_DURATION_MS)
      .onStart(createHandler('onLongPress'));
    return Gesture.Race(
      longPress,
      hasDoubleTap ? Gesture.Exclusive(doubleTap, tap) : tap,
    );
  }, [hasDoubleTap, isSuppressed, liveCamera, reportPress]);
}
