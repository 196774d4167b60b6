import { updateElement } from '../../model/draft';
import { compareOrder, listChildren } from '../../model/queries';
import { getObjectType } from '../../notations/registry';
import {
  hasLayoutKind,
  hasRole,
  isFlowEdge,
  listOutgoingFlows,
} from '../roles';

/** Gives `elements` their own `order` values in the sequence of the array, so that no other row changes. */
function assignOrder(draft, elements) {
  const orders = [...elements].sort(compareOrder).map(({ order }) => order);
  elements.forEach((element, index) => {
    if (element.order !== orders[index]) {
      updateElement(draft, element.id, { order: orders[index] });
    }
  });
}

/** Returns the elements among which `elementId` can be reordered, itself included. */
export function listSiblings(model, elementId) {
  const edge = model.edges[elementId];
  if (edge) {
    return hasLayoutKind(model, 'flow') && isFlowEdge(model, edge)
      ? listOutgoingFlows(model, edge.sourceId)
      : [edge];
  }
  const object = model.objects[elementId];
  if (hasLayoutKind(model, 'flow') && !hasRole(model, object, 'pool', 'lane')) {
    return [object];
  }
  const { role } = getObjectType(model, object);
  return listChildren(model, object.parentId).filter(
    sibling => hasLayoutKind(model, 'grid') || hasRole(model, sibling, role),
  );
}

/** Moves an element by `offset` positions within listSiblings, stopping at either end. */
export function moveAmongSiblings(draft, elementId, offset) {
  const siblings = [...listSiblings(draft, elementId)];
  const index = siblings.findIndex(({ id }) => id === elementId);
  const [element] = siblings.splice(index, 1);
  siblings.splice(Math.max(0, index + offset), 0, element);
  assignOrder(draft, siblings);
}

/** Puts an object directly after `siblingId`, or last when that is not a child of the same parent. */
export function orderAfter(draft, objectId, siblingId) {
  const object = draft.objects[objectId];
  const siblings = listChildren(draft, object.parentId).filter(
    ({ id }) => id !== objectId,
  );
  const index = siblings.findIndex(({ id }) => id === siblingId);
  siblings.splice(index < 0 ? siblings.length : index + 1, 0, object);
  assignOrder(draft, siblings);
}
