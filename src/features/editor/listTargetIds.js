import { listEdges, listObjects } from '../../diagram/model/queries';
import { canConnect } from '../../diagram/operations/edges/connect';
import { validateMoveAfter } from '../../diagram/operations/hierarchy/moveAfter';
import { omitEdge } from '../../diagram/operations/edges/refitEdges';
import { hasLayoutKind } from '../../diagram/operations/roles';

const getIds = elements => elements.map(({ id }) => id);

/** In a flow, a tap on the source is far more often a slip than a step that repeats itself. */
export function isUnintendedLoop(model, sourceId, targetId) {
  return sourceId === targetId && hasLayoutKind(model, 'flow');
}

/** Returns { sourceId, targetId } of the edge that a tap on `objectId` asks for. */
export function getRequestedEnds(model, { type, elementId }, objectId) {
  if (type === 'connect') {
    return { sourceId: elementId, targetId: objectId };
  }
  const { sourceId, targetId } = model.edges[elementId];
  return type === 'changeSource'
    ? { sourceId: objectId, targetId }
    : { sourceId, targetId: objectId };
}

/** Returns the ids of the elements that can be tapped in `targetMode`. */
export function listTargetIds(model, targetMode) {
  const { type, elementId } = targetMode;
  if (type === 'moveAfter') {
    return getIds([...listObjects(model), ...listEdges(model)]).filter(
      id => !validateMoveAfter(model, elementId, id),
    );
  }
  const edge = model.edges[elementId];
  const otherEdgesModel = edge ? omitEdge(model, edge.id) : model;
  return getIds(listObjects(model)).filter(id => {
    const { sourceId, targetId } = getRequestedEnds(model, targetMode, id);
    return (
      !isUnintendedLoop(model, sourceId, targetId) &&
      canConnect(otherEdgesModel, sourceId, targetId)
    );
  });
}
