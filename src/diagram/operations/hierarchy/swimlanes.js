import { addObject, updateObject } from '../../model/draft';
import { createObject } from '../../model/entities';
import { setText } from '../../model/localizedText';
import { listChildren, listDescendants } from '../../model/queries';
import { foldText } from '../../text/foldText';
import {
  findCurrentSwimlane,
  getInnermostLaneId,
  validateContainment,
} from '../adding/placement';
import { assertAllowed } from '../refusal';
import { orderAfter } from './reorder';
import { findEnclosing, getModelNotation, hasRole, isStepLike } from '../roles';

/** Moves the siblings of a new pool or lane into it, if they form a flow and it accepts them. */
function wrapSiblings(draft, swimlane) {
  const siblings = listChildren(draft, swimlane.parentId).filter(
    object =>
      object.id !== swimlane.id && !hasRole(draft, object, 'pool', 'overlay'),
  );
  const shouldWrap =
    siblings.some(object => !hasRole(draft, object, 'attachment')) &&
    siblings.every(object => !validateContainment(draft, object, swimlane.id));
  if (shouldWrap) {
    siblings.forEach(({ id }) =>
      updateObject(draft, id, { parentId: swimlane.id }),
    );
  }
}

/** Adds a pool and returns it. It wraps a flow that has no pool yet. */
export function addPool(draft, fields) {
  const pool = addObject(draft, fields);
  wrapSiblings(draft, pool);
  return pool;
}

/** Lanes get a pool of their own, named after the diagram, so that the next pool is a second participant. */
function addPoolForLanes(draft) {
  const fields = getModelNotation(draft).wizard?.pool;
  return fields
    ? addPool(draft, { ...fields, label: draft.diagram.name })
    : null;
}

/** Adds a lane after that of `anchor`, an object or null, and returns it. The first lane wraps the flow. */
export function addLane(draft, anchor, fields) {
  const swimlane = anchor
    ? findEnclosing(draft, anchor, 'lane', 'pool')
    : (findCurrentSwimlane(draft, fields) ??
      listChildren(draft, null).findLast(object =>
        hasRole(draft, object, 'lane'),
      ));
  const parentId =
    swimlane && hasRole(draft, swimlane, 'lane')
      ? swimlane.parentId
      : ((swimlane ?? addPoolForLanes(draft))?.id ?? null);
  assertAllowed(validateContainment(draft, createObject(fields), parentId));
  const isFirst = !listChildren(draft, parentId).some(child =>
    hasRole(draft, child, 'lane'),
  );
  const lane = addObject(draft, { ...fields, parentId });
  if (isFirst) {
    wrapSiblings(draft, lane);
  } else if (anchor && hasRole(draft, anchor, 'lane')) {
    orderAfter(draft, lane.id, anchor.id);
  }
  return draft.objects[lane.id];
}

/** Returns the lanes of the pool around `object`, or those outside every pool, nested ones included. */
function listLanesAround(model, object) {
  const pool = object && findEnclosing(model, object, 'pool');
  const isLane = candidate => hasRole(model, candidate, 'lane');
  return listChildren(model, pool?.id ?? null)
    .filter(isLane)
    .flatMap(lane => [lane, ...listDescendants(model, lane.id).filter(isLane)]);
}

/** Returns the lanes to which `object` can move without leaving its pool. */
export function listLaneChoices(model, object) {
  return listLanesAround(model, object).filter(
    ({ id }) => getInnermostLaneId(model, id) === id,
  );
}

/** True for a step outside every subprocess, in a notation with lanes. */
export function canChooseLane(model, object) {
  const parent = model.objects[object.parentId];
  return (
    Boolean(getModelNotation(model).wizard?.lane) &&
    isStepLike(model, object) &&
    (!parent || hasRole(model, parent, 'lane', 'pool'))
  );
}

/**
 * Returns the lane called `name` in any language, ignoring case and accents, in the pool around
 * `anchorId` (default: that of the newest step). A missing one is added, labeled in `language`.
 */
export function findOrCreateLane(draft, { name, language, anchorId = null }) {
  const fields = getModelNotation(draft).wizard.lane;
  const anchor = draft.objects[anchorId] ?? null;
  const foldName = text => foldText(text).trim();
  const existingLane = listLanesAround(
    draft,
    anchor ?? findCurrentSwimlane(draft, fields),
  ).find(({ label }) =>
    Object.values(label).map(foldName).includes(foldName(name)),
  );
  return (
    existingLane ??
    addLane(draft, anchor, { ...fields, label: setText({}, language, name) })
  );
}
