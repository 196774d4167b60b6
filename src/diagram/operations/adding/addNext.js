import { createObject } from '../../model/entities';
import { listChildren } from '../../model/queries';
import { getObjectType } from '../../notations/registry';
import {
  addAttachment,
  addBoundaryObject,
  addOverlay,
  joinOverlay,
} from './attach';
import { expandAncestors } from '../hierarchy/collapse';
import { canConnect, connectObjects } from '../edges/connect';
import { fillContainer } from './fillContainer';
import {
  linkAfter,
  linkBefore,
  listUpstreamObjects,
  splitEdge,
} from '../edges/linkIntoFlow';
import { linkIntoNetwork } from '../edges/linkIntoNetwork';
import {
  getDefaultParentId,
  placeObject,
  validateContainment,
} from './placement';
import { assertAllowed } from '../refusal';
import { orderAfter } from '../hierarchy/reorder';
import {
  getModelNotation,
  hasLayoutKind,
  hasRole,
  isOrderedLayout,
  isStepLike,
  listIncomingFlows,
  listNeighbors,
} from '../roles';
import { addLane, addPool } from '../hierarchy/swimlanes';

/** True when Add next puts a new object inside `object`. */
export function isOpenContainer(model, object) {
  return (
    getObjectType(model, object).isContainer && !object.builtIn.isCollapsed
  );
}

/** Returns the object that stands for `elementId`: an edge's source, an attachment's owner, or itself. */
export function resolveAnchor(model, elementId) {
  const object = model.objects[model.edges[elementId]?.sourceId ?? elementId];
  const owner =
    object &&
    hasRole(model, object, 'attachment') &&
    listNeighbors(model, object).find(neighbor => isStepLike(model, neighbor));
  return owner || object || null;
}

/** Adds an object after `sibling` in the same parent, without edges, and returns it. */
export function addSibling(draft, sibling, fields) {
  const object = placeObject(draft, fields, sibling.parentId);
  if (isOrderedLayout(draft)) {
    orderAfter(draft, object.id, sibling.id);
  }
  return draft.objects[object.id];
}

function addInside(draft, container, fields) {
  if (hasRole(draft, container, 'pool')) {
    assertAllowed(
      validateContainment(draft, createObject(fields), container.id),
    );
  }
  const object = placeObject(draft, fields, container.id);
  if (isOrderedLayout(draft) && object.parentId === container.parentId) {
    orderAfter(draft, object.id, container.id);
  }
  return object;
}

/** A start leads to the first step of the flow that `anchor` is in, unless that has a start. */
function addStart(draft, anchor, fields) {
  const firstStep =
    listUpstreamObjects(draft, anchor).find(
      ({ id }) => listIncomingFlows(draft, id).length === 0,
    ) ?? anchor;
  const start = placeObject(draft, fields, firstStep.parentId);
  if (canConnect(draft, start.id, firstStep.id)) {
    connectObjects(draft, start.id, firstStep.id);
  }
  return start;
}

/** False for an object that no flow may enter, such as an event subprocess. */
function canBeEntered(model, { id, parentId }) {
  return listChildren(model, parentId).some(
    sibling =>
      !hasRole(model, sibling, 'attachment') &&
      canConnect(model, sibling.id, id),
  );
}

function addToFlow(draft, anchor, fields) {
  if (hasRole(draft, fields, 'start')) {
    return addStart(draft, anchor, fields);
  }
  const object = placeObject(draft, fields, anchor.parentId);
  if (!canBeEntered(draft, object)) {
    return object;
  }
  if (!hasRole(draft, anchor, 'end')) {
    linkAfter(draft, anchor, object.id);
  } else if (!hasRole(draft, object, 'end')) {
    linkBefore(draft, anchor, object.id);
  }
  return object;
}

/** Like addNext, but continues after `anchor` even when that is an open subprocess. */
export function addAfter(draft, anchor, fields) {
  if (hasRole(draft, fields, 'attachment')) {
    return hasRole(draft, anchor, 'attachment')
      ? addSibling(draft, anchor, fields)
      : addAttachment(draft, anchor, fields);
  }
  if (
    hasLayoutKind(draft, 'grid') ||
    hasRole(draft, fields, 'container') ||
    hasRole(draft, anchor, 'attachment')
  ) {
    return addSibling(draft, anchor, fields);
  }
  if (hasLayoutKind(draft, 'flow')) {
    return addToFlow(draft, anchor, fields);
  }
  const parentId = anchor.parentId ?? getDefaultParentId(draft, fields);
  const object = placeObject(draft, fields, parentId);
  linkIntoNetwork(draft, anchor, object.id);
  return object;
}

const ADD_FUNCTIONS_BY_ROLE = {
  pool: (draft, anchor, fields) => addPool(draft, fields),
  lane: addLane,
  boundary: addBoundaryObject,
  overlay: addOverlay,
};

function addAtElement(draft, elementId, fields) {
  const anchor = resolveAnchor(draft, elementId);
  const addByRole = ADD_FUNCTIONS_BY_ROLE[getObjectType(draft, fields).role];
  if (addByRole) {
    return addByRole(draft, anchor, fields);
  }
  if (!anchor || hasRole(draft, anchor, 'overlay')) {
    const object = placeObject(
      draft,
      fields,
      getDefaultParentId(draft, fields),
    );
    if (anchor) {
      joinOverlay(draft, object, anchor.id);
    }
    return object;
  }
  const edge = draft.edges[elementId];
  if (edge && isStepLike(draft, fields)) {
    const object = addSibling(draft, anchor, fields);
    splitEdge(draft, edge, object.id);
    return object;
  }
  const isInside =
    getModelNotation(draft).isTree ||
    (anchor.id === elementId && isOpenContainer(draft, anchor));
  return isInside
    ? addInside(draft, anchor, fields)
    : addAfter(draft, anchor, fields);
}

/**
 * Adds an object with a palette item's `fields` after, below or inside the object or edge
 * `elementId`, or alone when that is null. Returns the object.
 */
export function addNext(draft, elementId, fields) {
  const { id } = addAtElement(draft, elementId, fields);
  if (hasRole(draft, fields, 'container')) {
    fillContainer(draft, id);
  }
  expandAncestors(draft, id);
  return draft.objects[id];
}
