import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampCamera, zoomCamera } from '../../diagram/scene/camera';
import { useStableCallback } from '../../hooks/useStableCallback';

// Points per second.
const MIN_INERTIA_SPEED = 120;
const INERTIA_DURATION_MS = 900;
const INERTIA_EASING = Easing.out(Easing.cubic);
// A cubic ease-out starts at three times its mean speed, so this continues at the finger's speed.
const INERTIA_TRAVEL_SECONDS = INERTIA_DURATION_MS / 3000;
// After this share of its duration inertia looks finished, and a touch is a tap again.
const INERTIA_VISIBLE_RATIO = 0.7;
// A pinch enlarges the drawn bitmap by at most this factor before it is redrawn.
const MAX_MAGNIFICATION = 1.6;

/**
 * Returns { gesture, isStoppingInertia }: pan and pinch, which move the camera on the UI thread
 * within `cameraLimits` ({ content, clearArea, minScale }). `onRest` is called once they end.
 */
export function useCameraGesture(
  { liveCamera, requestedCamera, requestRedraw },
  cameraLimits,
  onRest,
) {
  const limits = useDerivedValue(() => cameraLimits);
  const touchCenter = useSharedValue(null);
  const hasPinched = useSharedValue(false);
  const inertiaDeadline = useSharedValue(0);
  const isStoppingInertia = useSharedValue(false);
  const handleRest = useStableCallback(onRest);

  const gesture = useMemo(() => {
    const finishGesture = () => {
      'worklet';
      requestRedraw(liveCamera.get());
      scheduleOnRN(handleRest);
    };

    const getPannedCamera = (deltaX, deltaY) => {
      'worklet';
      const { x, y, scale } = liveCamera.get();
      return clampCamera({ x: x + deltaX, y: y + deltaY, scale }, limits.get());
    };

    const startInertia = ({ velocityX, velocityY }) => {
      'worklet';
      const { x, y } = liveCamera.get();
      const deltaX = velocityX * INERTIA_TRAVEL_SECONDS;
      const deltaY = velocityY * INERTIA_TRAVEL_SECONDS;
      const end = getPannedCamera(deltaX, deltaY);
      const duration =
        (INERTIA_DURATION_MS * Math.hypot(end.x - x, end.y - y)) /
        Math.hypot(deltaX, deltaY);
      inertiaDeadline.set(Date.now() + duration * INERTIA_VISIBLE_RATIO);
      // System scroll views keep their inertia under reduced motion too.
      const timing = {
        duration,
        easing: INERTIA_EASING,
        reduceMotion: ReduceMotion.Never,
      };
      liveCamera.set(withTiming(end, timing, finishGesture));
    };

    const pan = Gesture.Pan()
      .withTestId('pan')
      .averageTouches(true)
      .enableTrackpadTwoFingerGesture(true)
      .onBegin(() => {
        'worklet';
        hasPinched.set(false);
        isStoppingInertia.set(Date.now() < inertiaDeadline.get());
        inertiaDeadline.set(0);
        if (isStoppingInertia.get()) {
          cancelAnimation(liveCamera);
        }
      })
      .onChange(({ changeX, changeY }) => {
        'worklet';
        liveCamera.set(getPannedCamera(changeX, changeY));
      })
      .onEnd(event => {
        'worklet';
        // Fingers that leave a pinch one after the other report a velocity that nobody meant.
        const speed = Math.hypot(event.velocityX, event.velocityY);
        if (speed < MIN_INERTIA_SPEED || hasPinched.get()) {
          finishGesture();
        } else {
          startInertia(event);
        }
      });

    const pinch = Gesture.Pinch()
      .withTestId('pinch')
      .onTouchesMove(({ allTouches }) => {
        'worklet';
        if (allTouches.length > 1) {
          touchCenter.set({
            x: (allTouches[0].x + allTouches[1].x) / 2,
            y: (allTouches[0].y + allTouches[1].y) / 2,
          });
        }
      })
      .onChange(({ focalX, focalY, scaleChange }) => {
        'worklet';
        // The event's focal point jumps when a finger lifts. It serves a trackpad, which has no touches.
        const focalPoint = touchCenter.get() ?? { x: focalX, y: focalY };
        const { minScale } = limits.get();
        const camera = clampCamera(
          zoomCamera(liveCamera.get(), focalPoint, scaleChange, minScale),
          limits.get(),
        );
        hasPinched.set(true);
        liveCamera.set(camera);
        if (camera.scale > requestedCamera.get().scale * MAX_MAGNIFICATION) {
          requestRedraw(camera);
        }
      })
      .onEnd(finishGesture)
      .onFinalize(() => {
        'worklet';
        touchCenter.set(null);
      });

    return Gesture.Simultaneous(pan, pinch);
  }, [
    liveCamera,
    requestedCamera,
    requestRedraw,
    limits,
    touchCenter,
    hasPinched,
    inertiaDeadline,
    isStoppingInertia,
    handleRest,
  ]);

  return { gesture, isStoppingInertia };
}
