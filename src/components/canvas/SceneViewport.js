import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getCenter } from '../../diagram/geometry';
import {
  addOrigin,
  convertToScene,
  MIN_SCALE,
  subtractOrigin,
} from '../../diagram/scene/camera';
import { fitScene, keepSceneVisible } from '../../diagram/scene/framing';
import { getOverscan } from '../../diagram/scene/getOverscan';
import { getHandleAnchor, isNode } from '../../diagram/scene/itemGeometry';
import { createPlacement, placeScene } from '../../diagram/scene/placeScene';
import { AddHandle } from './AddHandle';
import { DotGrid } from './DotGrid';
import { LaneTags } from './LaneTags';
import { getInitialCamera } from './readingFraming';
import { SceneSurface } from './SceneSurface';
import { useCamera } from './useCamera';
import { useCameraGesture } from './useCameraGesture';
import { useFraming } from './useFraming';
import { usePressGesture } from './usePressGesture';

/** Places each new scene so that the selection, or else the middle of the screen, stays still. */
function usePlacement({ scene, clearArea }, selectedId, camera) {
  const [placement, setPlacement] = useState(() => createPlacement(scene));
  if (placement.scene !== scene) {
    const center = getCenter(
      convertToScene(clearArea, addOrigin(camera, placement.origin)),
    );
    setPlacement(placeScene(placement, scene, { selectedId, center }));
  }
  return placement;
}

/** Joins the camera, the gestures and the drawing for `view`, which framing.js describes. */
export function SceneViewport({
  view,
  request,
  direction,
  selectedId,
  highlightedId,
  activeIds,
  warningIds,
  hasAddHandle,
  onAddHandlePress,
  renderControls,
  ...callbacks
}) {
  const { t } = useTranslation();
  const { scene, size, clearArea } = view;
  const overscan = getOverscan(size, PixelRatio.get());
  const camera = useCamera(() => getInitialCamera(view), size, overscan);
  const { liveCamera, drawnCamera } = camera;
  const placement = usePlacement(view, selectedId, drawnCamera);
  const { origin } = placement;
  useFraming(camera, { view, origin, request });

  const cameraLimits = useMemo(
    () => ({
      content: { ...origin, width: scene.width, height: scene.height },
      clearArea,
      minScale: Math.min(MIN_SCALE, fitScene({ scene, clearArea }).scale),
    }),
    [origin, scene, clearArea],
  );
  const { gesture: cameraGesture, isStoppingInertia } = useCameraGesture(
    camera,
    cameraLimits,
    () => {
      const sceneCamera = addOrigin(camera.getDestination(), origin);
      camera.moveCamera(
        subtractOrigin(keepSceneVisible(view, sceneCamera), origin),
      );
    },
  );
  const pressGesture = usePressGesture({
    placement,
    liveCamera,
    isSuppressed: isStoppingInertia,
    callbacks,
  });
  const gesture = useMemo(
    () => Gesture.Race(cameraGesture, pressGesture),
    [cameraGesture, pressGesture],
  );

  const selectedItem = scene.itemsById.get(selectedId);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('canvas.diagram')}
          accessibilityHint={t('canvas.diagramHint')}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {!view.isPresenting && <DotGrid liveCamera={liveCamera} />}
          <SceneSurface
            placement={placement}
            liveCamera={liveCamera}
            drawnCamera={drawnCamera}
            size={size}
            overscan={overscan}
            activeIds={activeIds}
            selectedId={selectedId}
            highlightedId={highlightedId}
            warningIds={warningIds}
          />
        </View>
      </GestureDetector>
      <LaneTags
        view={view}
        origin={origin}
        liveCamera={liveCamera}
        drawnCamera={drawnCamera}
      />
      {hasAddHandle && selectedItem && (
        <AddHandle
          key={selectedId}
          anchor={getHandleAnchor(scene, selectedItem, direction)}
          isOnNode={isNode(selectedItem)}
          origin={origin}
          liveCamera={liveCamera}
          onPress={onAddHandlePress}
        />
      )}
      {renderControls(drawnCamera.scale)}
    </>
  );
}
