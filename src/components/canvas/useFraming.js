import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import {
  addOrigin,
  isSameCamera,
  subtractOrigin,
} from '../../diagram/scene/camera';
import {
  fitScene,
  followView,
  isFocusVisible,
} from '../../diagram/scene/framing';

/** The first object, or another layout direction, leaves no position worth keeping. */
function isNewArrangement(previousScene, scene) {
  return (
    previousScene.items.length === 0 ||
    previousScene.direction !== scene.direction
  );
}

/**
 * Moves the camera when `view` changes, and carries out `request` ({ getCamera, elementId })
 * once its element is in the scene.
 */
export function useFraming(
  { getDestination, moveCamera },
  { view, origin, request },
) {
  const previousRef = useRef(null);
  const appliedRequestRef = useRef(null);
  // Toolbars come and go one layout after `isPresenting` changes, and the fit has to follow.
  const isFitPendingRef = useRef(false);

  const chooseCamera = previous => {
    const camera = getDestination();
    const previousCamera = addOrigin(camera, previous.origin);
    const isModeChanged = previous.view.isPresenting !== view.isPresenting;
    const staysFitted =
      (view.isPresenting || isFitPendingRef.current) &&
      !view.focusId &&
      isSameCamera(previousCamera, fitScene(previous.view));
    isFitPendingRef.current =
      isModeChanged || (staysFitted && previous.view.size === view.size);
    if (
      isModeChanged ||
      staysFitted ||
      isNewArrangement(previous.view.scene, view.scene)
    ) {
      return fitScene(view);
    }
    return followView(
      previous.view,
      view,
      addOrigin(camera, origin),
      isFocusVisible(previous.view, previousCamera),
    );
  };

  const applyRequest = camera => {
    const item = view.scene.itemsById.get(request?.elementId);
    if (request === appliedRequestRef.current || (request.elementId && !item)) {
      return camera;
    }
    appliedRequestRef.current = request;
    return request.getCamera(view, camera, item);
  };

  const updateCamera = useEffectEvent(() => {
    const previous = previousRef.current;
    previousRef.current = { view, origin };
    const camera = applyRequest(
      previous ? chooseCamera(previous) : fitScene(view),
    );
    moveCamera(subtractOrigin(camera, origin), {
      isAnimated:
        previous?.view.size.width === view.size.width &&
        previous.view.scene.items.length > 0,
    });
  });

  useLayoutEffect(() => {
    updateCamera();
  }, [view, request]);
}
