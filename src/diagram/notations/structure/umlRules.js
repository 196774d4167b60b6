// Definitions and rules that the UML use case and class diagrams share.
import { listAncestors, listOutgoingEdges } from '../../model/queries';
import { noteShape } from '../../shapes/basicShapes';
import { hasEdge } from '../flowRules';

export const UML_DASH = [6, 5];

export const noteType = {
  nameKey: 'structures.note',
  role: 'attachment',
  shape: noteShape,
  color: 'gold',
};

export const noteLinkType = {
  nameKey: 'structures.uml.noteLink',
  role: 'attachment',
  style: { dash: [3, 5] },
};

export function areConnected(model, first, second, edgeType) {
  return (
    hasEdge(model, first, second, edgeType) ||
    hasEdge(model, second, first, edgeType)
  );
}

/** `object` need not be in `model` yet. */
function isInside(model, object, container) {
  return (
    object.parentId === container.id ||
    (Boolean(object.parentId) &&
      listAncestors(model, object.parentId).some(
        ({ id }) => id === container.id,
      ))
  );
}

function areNested(model, first, second) {
  return isInside(model, first, second) || isInside(model, second, first);
}

/** Whether a new edge would close a cycle of edges of `edgeType`. */
export function closesCycle(model, source, target, edgeType) {
  const reachableIds = new Set([target.id]);
  for (const objectId of reachableIds) {
    for (const edge of listOutgoingEdges(model, objectId)) {
      if (edge.edgeType === edgeType) {
        reachableIds.add(edge.targetId);
      }
    }
  }
  return reachableIds.has(source.id);
}

/** Judges an edge that is a note link, or that has a note at one end. */
function validateNoteConnection(model, source, target, edgeType, hasNote) {
  if (!hasNote) {
    return 'flows.refusals.associationNeedsNote';
  }
  if (edgeType !== 'noteLink') {
    return 'structures.refusals.noteNeedsLink';
  }
  if (source.id === target.id) {
    return 'flows.refusals.selfConnection';
  }
  return areConnected(model, source, target, edgeType)
    ? 'flows.refusals.alreadyConnected'
    : null;
}

/** Returns a notation's `validateConnection`, which leaves all but notes to `validateRelation`. */
export function createConnectionValidator(noteObjectType, validateRelation) {
  return (model, source, target, edgeType) => {
    if (areNested(model, source, target)) {
      return 'structures.refusals.ownContainer';
    }
    const hasNote = [source, target].some(
      ({ objectType }) => objectType === noteObjectType,
    );
    return hasNote || edgeType === 'noteLink'
      ? validateNoteConnection(model, source, target, edgeType, hasNote)
      : validateRelation(model, source, target, edgeType);
  };
}
