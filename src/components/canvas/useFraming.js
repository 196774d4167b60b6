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
import { followLiveEdit } from '../../diagram/scene/presentationFraming';
import { getInitialCamera } from './readingFraming';

/** The first object, or another layout direction, leaves no position worth keeping. */
function isNewArrangement(previousScene, scene) {
  return (
    previousScene.items.length === 0 ||
    previousScene.direction !== scene.direction
  );
}

/** A sidebar or a banner has come or gone. Unlike a rotation, a banner keeps the width. */
function isPanelToggled(previousView, { size, hasSidebar }) {
  return (
    previousView.hasSidebar !== hasSidebar ||
    (previousView.size !== size && previousView.size.width === size.width)
  );
}

/**
 * Moves the camera when `view` changes, and carries out `request` ({ getCamera, elementId, isHeld })
 * once its element is in the scene. A held request applies again while its element has the focus.
 */
export function useFraming(
  { getDestination, moveCamera },
  { view, origin, request },
) {
  const previousRef = useRef(null);
  const appliedRequestRef = useRef(null);
  // The canvas is resized one layout after `isPresenting` or `hasSidebar` changes, and the fit has to follow.
  const isFitPendingRef = useRef(false);
  // A live edit moves the camera. Unless the user moves it too, a presentation returns to its fit.
  const isFitInterruptedRef = useRef(false);

  const chooseCamera = previous => {
    const camera = getDestination();
    const previousCamera = addOrigin(camera, previous.origin);
    const isModeChanged = previous.view.isPresenting !== view.isPresenting;
    const wasFitted =
      isSameCamera(previousCamera, fitScene(previous.view)) ||
      (isFitInterruptedRef.current &&
        isSameCamera(previousCamera, previous.camera));
    const staysFitted =
      (view.isPresenting ||
        isPanelToggled(previous.view, view) ||
        isFitPendingRef.current) &&
      !view.focusId &&
      wasFitted;
    isFitInterruptedRef.current = view.isPresenting && wasFitted;
    isFitPendingRef.current =
      isModeChanged || (staysFitted && previous.view.size === view.size);
    if (isNewArrangement(previous.view.scene, view.scene)) {
      return getInitialCamera(view);
    }
    if (isModeChanged || staysFitted) {
      return fitScene(view);
    }
    const sceneCamera = addOrigin(camera, origin);
    const wasFocusVisible = isFocusVisible(previous.view, previousCamera);
    return (
      (view.isPresenting &&
        followLiveEdit(previous.view, view, sceneCamera, wasFitted)) ||
      followView(previous.view, view, sceneCamera, wasFocusVisible)
    );
  };

  const applyRequest = camera => {
    const item = view.scene.itemsById.get(request?.elementId);
    const isDue =
      request !== appliedRequestRef.current ||
      (request?.isHeld &&
        view.isPresenting &&
        request.elementId === view.focusId);
    if (!isDue || (request.elementId && !item)) {
      return camera;
    }
    appliedRequestRef.current = request;
    isFitInterruptedRef.current = false;
    return request.getCamera(view, camera, item);
  };

  const updateCamera = useEffectEvent(() => {
    const previous = previousRef.current;
    const camera = applyRequest(
      previous ? chooseCamera(previous) : getInitialCamera(view),
    );
    previousRef.current = { view, origin, camera };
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
