// A scope is the parent of an object, skipping lanes, since a flow runs across them.
// An exit is a flow edge that orders two objects of one scope. Only flow diagrams have exits.
import { groupItems } from '../collections';
import { listEdges } from '../model/queries';
import { getScopeId } from '../notations/flowRules';
import {
  getModelNotation,
  hasLayoutKind,
  hasRole,
  isFlowEdge,
  isStepLike,
} from '../operations/roles';
import { listVisibleObjects } from '../scene/listVisibleObjects';

const graphCache = new WeakMap();

function createLookup(items, getKey) {
  const groups = groupItems(items, getKey);
  return key => groups.get(key) ?? [];
}

/** A lane is read inside its parent, even when that is another lane. */
export function getReadingScopeId(model, object) {
  return hasRole(model, object, 'lane')
    ? object.parentId
    : getScopeId(getModelNotation(model), model, object);
}

function isExit(model, edge) {
  const source = model.objects[edge.sourceId];
  const target = model.objects[edge.targetId];
  return (
    hasLayoutKind(model, 'flow') &&
    isFlowEdge(model, edge) &&
    isStepLike(model, target) &&
    getReadingScopeId(model, source) === getReadingScopeId(model, target)
  );
}

function isHosted(model, object) {
  const host = model.objects[object.builtIn.hostId];
  return (
    Boolean(host) &&
    hasRole(model, object, 'boundary') &&
    isStepLike(model, host) &&
    getReadingScopeId(model, host) === getReadingScopeId(model, object)
  );
}

/** A flow reads: who takes part, where it starts, what else happens, and then its notes and data. */
function sortForReading(model, objects) {
  if (!hasLayoutKind(model, 'flow')) {
    return objects;
  }
  return [
    ...new Set([
      ...objects.filter(object => hasRole(model, object, 'pool', 'lane')),
      ...objects.filter(object => hasRole(model, object, 'start')),
      ...objects.filter(object => isStepLike(model, object)),
      ...objects,
    ]),
  ];
}

/** Depth-first search without recursion, since a flow can be longer than the call stack is deep. */
function findLoopEdgeIds(rootIds, listSuccessorEdges) {
  const loopEdgeIds = new Set();
  const isOpenById = new Map();
  const stack = [];
  const visitObject = id => {
    if (!isOpenById.has(id)) {
      isOpenById.set(id, true);
      stack.push({ id, edges: [...listSuccessorEdges(id)].reverse() });
    }
  };
  for (const rootId of rootIds) {
    visitObject(rootId);
    while (stack.length > 0) {
      const edge = stack[stack.length - 1].edges.pop();
      if (!edge) {
        isOpenById.set(stack.pop().id, false);
      } else if (isOpenById.get(edge.targetId)) {
        loopEdgeIds.add(edge.id);
      } else {
        visitObject(edge.targetId);
      }
    }
  }
  return loopEdgeIds;
}

function buildReadingGraph(model) {
  const objects = sortForReading(model, listVisibleObjects(model));
  const freeObjects = objects.filter(object => !isHosted(model, object));
  const freeIds = freeObjects.map(({ id }) => id);
  const exits = listEdges(model).filter(edge => isExit(model, edge));
  const targetIds = new Set(exits.map(({ targetId }) => targetId));
  const listExits = createLookup(exits, ({ sourceId }) => sourceId);
  const listBoundaries = createLookup(
    objects.filter(object => isHosted(model, object)),
    ({ builtIn }) => builtIn.hostId,
  );
  const loopEdgeIds = findLoopEdgeIds(
    [...freeIds.filter(id => !targetIds.has(id)), ...freeIds],
    id => [
      ...listExits(id),
      ...listBoundaries(id).flatMap(boundary => listExits(boundary.id)),
    ],
  );
  const listEntries = createLookup(
    exits.filter(({ id }) => !loopEdgeIds.has(id)),
    ({ targetId }) => targetId,
  );
  return {
    visibleIds: new Set(objects.map(({ id }) => id)),
    hasExits: exits.length > 0,
    exitIds: new Set(exits.map(({ id }) => id)),
    loopEdgeIds,
    listExits,
    listEntries,
    listBoundaries,
    listRoots: createLookup(
      freeObjects.filter(({ id }) => listEntries(id).length === 0),
      object => getReadingScopeId(model, object),
    ),
  };
}

/**
 * Indexes the objects that no collapsed ancestor hides. `listEntries(id)` gives the exits that lead
 * to an object, without those in `loopEdgeIds`; `listRoots(scopeId)` gives the objects with none.
 */
export function getReadingGraph(model) {
  if (!graphCache.has(model)) {
    graphCache.set(model, buildReadingGraph(model));
  }
  return graphCache.get(model);
}
