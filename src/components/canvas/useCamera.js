import { useCallback, useRef, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isSameCamera, measureOverhang } from '../../diagram/scene/camera';

const MOVE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
// A redraw starts while this share of the overscan is left, so that it ends before a gap shows.
const OVERSCAN_RESERVE_RATIO = 0.5;
// A pan of more screens than this would show nothing but a blur, so the camera jumps.
const MAX_ANIMATED_SCREEN_COUNT = 2;

/**
 * Holds two cameras. `liveCamera` is a shared value that changes on the UI thread on every frame.
 * `drawnCamera` is React state: the snapshot of it for which the Svg is drawn.
 */
export function useCamera(getInitialCamera, size, overscan) {
  const isMotionReduced = useReducedMotion();
  const [drawnCamera, setDrawnCamera] = useState(getInitialCamera);
  const liveCamera = useSharedValue(drawnCamera);
  const requestedCamera = useSharedValue(drawnCamera);
  const destinationRef = useRef(null);

  const requestRedraw = useCallback(
    camera => {
      'worklet';
      requestedCamera.set(camera);
      scheduleOnRN(setDrawnCamera, camera);
    },
    [requestedCamera],
  );

  useAnimatedReaction(
    () => liveCamera.get(),
    camera => {
      const overhang = measureOverhang(camera, requestedCamera.get(), size);
      if (overhang > overscan * (1 - OVERSCAN_RESERVE_RATIO)) {
        requestRedraw(camera);
      }
    },
  );

  /** Returns where the camera is, or where moveCamera is taking it. */
  const getDestination = () => destinationRef.current ?? liveCamera.get();

  const finishMove = destination => {
    const { current } = destinationRef;
    if (current && isSameCamera(current, destination)) {
      destinationRef.current = null;
    }
  };

  const moveCamera = (destination, { isAnimated = true } = {}) => {
    const start = getDestination();
    if (isSameCamera(start, destination)) {
      return;
    }
    const distance = Math.min(
      measureOverhang(destination, start, size),
      measureOverhang(start, destination, size),
    );
    const isJump =
      !isAnimated ||
      isMotionReduced ||
      distance > MAX_ANIMATED_SCREEN_COUNT * Math.max(size.width, size.height);
    // When zooming out, the destination's drawing also covers every frame on the way.
    if (isJump || destination.scale < start.scale) {
      requestedCamera.set(destination);
      setDrawnCamera(destination);
    }
    const handleEnd = isFinished => {
      'worklet';
      if (isFinished && !isSameCamera(requestedCamera.get(), destination)) {
        requestRedraw(destination);
      }
      scheduleOnRN(finishMove, destination);
    };
    destinationRef.current = destination;
    liveCamera.set(
      withTiming(
        destination,
        isJump ? { duration: 0 } : MOVE_TIMING,
        handleEnd,
      ),
    );
  };

  return {
    liveCamera,
    drawnCamera,
    requestedCamera,
    requestRedraw,
    getDestination,
    moveCamera,
  };
}
