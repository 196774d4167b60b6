import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { listItemsInArea } from '../../diagram/scene/itemQueries';
import {
  interpolateItems,
  planTransition,
} from '../../diagram/scene/transition';

const TRANSITION_DURATION_MS = 220;

/** Returns the scene items in `area`. After a layout change they move there from the previous scene. */
export function useDrawnItems(placement, area) {
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState({ placement, transition: null });
  if (state.placement !== placement) {
    const transition = isMotionReduced ? null : planTransition(placement, area);
    setState({ placement, transition, progress: 0 });
  }

  const { transition, progress } = state;
  useEffect(() => {
    if (!transition) {
      return undefined;
    }
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const timeRatio = (Date.now() - startTime) / TRANSITION_DURATION_MS;
      const change =
        timeRatio < 1
          ? { progress: 1 - (1 - timeRatio) ** 3 }
          : { transition: null };
      setState(current =>
        current.transition === transition ? { ...current, ...change } : current,
      );
      if (timeRatio < 1) {
        frameId = requestAnimationFrame(drawFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [transition]);

  return useMemo(
    () =>
      transition
        ? interpolateItems(transition, progress)
        : listItemsInArea(placement.scene, area),
    [transition, progress, placement, area],
  );
}
