import { updateObject } from '../../model/draft';
import { listChildren } from '../../model/queries';
import { deleteElement } from '../deleteElement';
import { getInnermostLaneId } from '../adding/placement';
import { listSiblings, orderAfter } from './reorder';
import { hasRole } from '../roles';

/** Deletes a lane alone. Its lanes take its position; its steps go to a neighboring lane, or else to its parent. */
export function removeLane(draft, laneId) {
  const { parentId } = draft.objects[laneId];
  const lanes = listSiblings(draft, laneId);
  const index = lanes.findIndex(({ id }) => id === laneId);
  const neighbor = lanes[index - 1] ?? lanes[index + 1];
  const stepParentId = neighbor
    ? getInnermostLaneId(draft, neighbor.id)
    : parentId;
  for (const child of [...listChildren(draft, laneId)].reverse()) {
    if (hasRole(draft, child, 'lane')) {
      updateObject(draft, child.id, { parentId });
      orderAfter(draft, child.id, laneId);
    } else {
      updateObject(draft, child.id, { parentId: stepParentId });
    }
  }
  deleteElement(draft, laneId);
}
