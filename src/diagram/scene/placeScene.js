// The camera looks at canvas coordinates, in which a scene's (0, 0) lies at `origin`. Moving the
// origin, not the camera, keeps an object still across a layout change within one React commit.
import { getCenter } from '../geometry';
import { getEdgeMidpoint, isNode } from './itemGeometry';
import { findNearestItem } from './itemQueries';

const NO_OFFSET = { x: 0, y: 0 };

function getAnchorPoint(item) {
  if (item.kind !== 'object') {
    return getEdgeMidpoint(item);
  }
  return item.isContainer ? item.frame : getCenter(item.frame);
}

/** Prefers the selection, then the predecessor of a new selection, then the node nearest to `center`. */
function findAnchorId(previousScene, scene, { selectedId, center }) {
  const isInBothScenes = id =>
    previousScene.itemsById.has(id) && scene.itemsById.has(id);
  if (isInBothScenes(selectedId)) {
    return selectedId;
  }
  const incomingEdge = scene.items.find(
    ({ measurement: { sourceId, targetId } }) =>
      targetId === selectedId && isInBothScenes(sourceId),
  );
  const isCandidate = item => isNode(item) && isInBothScenes(item.id);
  return (
    incomingEdge?.measurement.sourceId ??
    findNearestItem(previousScene, center, isCandidate)?.id
  );
}

/** A placement is { scene, origin, previousScene, shift }. Adding `shift` converts a point of `previousScene` to `scene`. */
export function createPlacement(scene) {
  return { scene, origin: NO_OFFSET, previousScene: null, shift: NO_OFFSET };
}

/** Places `scene` after `placement`. `focus` is { selectedId, center }, with `center` in the earlier scene. */
export function placeScene(placement, scene, focus) {
  const { scene: previousScene, origin } = placement;
  const anchorId = findAnchorId(previousScene, scene, focus);
  if (!anchorId) {
    return { scene, origin, previousScene, shift: NO_OFFSET };
  }
  const before = getAnchorPoint(previousScene.itemsById.get(anchorId));
  const after = getAnchorPoint(scene.itemsById.get(anchorId));
  const shift = { x: after.x - before.x, y: after.y - before.y };
  return {
    scene,
    origin: { x: origin.x - shift.x, y: origin.y - shift.y },
    previousScene,
    shift,
  };
}
