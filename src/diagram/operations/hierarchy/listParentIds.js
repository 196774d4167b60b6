import { listChildren } from '../../model/queries';
import { listParentCandidates, validateMove } from './moveToParent';
import { hasRole, isStepLike } from '../roles';

/** Returns the ids of the parents to offer for `object`, its current one included. null is the top level. */
export function listParentIds(model, object) {
  const isLane = candidate => hasRole(model, candidate, 'lane');
  // A parent holds either lanes or steps.
  const isUnsuitableSibling = isLane(object)
    ? sibling => isStepLike(model, sibling)
    : isLane;
  return [
    ...(validateMove(model, object.id, null) ? [] : [null]),
    ...listParentCandidates(model, object.id).map(({ id }) => id),
  ].filter(
    parentId =>
      parentId === object.parentId ||
      !listChildren(model, parentId).some(isUnsuitableSibling),
  );
}
