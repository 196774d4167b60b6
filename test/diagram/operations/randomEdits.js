import fc from 'fast-check';
import { listEdges, listObjects } from '../../../src/diagram/model/queries';
import { addNext } from '../../../src/diagram/operations/adding/addNext';
import {
  changeEdgeEnds,
  reverseEdge,
} from '../../../src/diagram/operations/edges/changeEdgeEnds';
import { changeObjectType } from '../../../src/diagram/operations/changeType';
import { connectObjects } from '../../../src/diagram/operations/edges/connect';
import { addContinuation } from '../../../src/diagram/operations/adding/continuation';
import { deleteElement } from '../../../src/diagram/operations/deleteElement';
import { duplicateObject } from '../../../src/diagram/operations/adding/duplicate';
import { moveAfter } from '../../../src/diagram/operations/hierarchy/moveAfter';
import { moveToParent } from '../../../src/diagram/operations/hierarchy/moveToParent';
import { removeLane } from '../../../src/diagram/operations/hierarchy/removeLane';
import { moveAmongSiblings } from '../../../src/diagram/operations/hierarchy/reorder';
import {
  getModelNotation,
  hasRole,
} from '../../../src/diagram/operations/roles';

// Each entry is an operation and the kinds of its parameters after `draft`.
const OPERATIONS = {
  addAlone: [addNext, 'none', 'commonFields'],
  addCommon: [addNext, 'element', 'commonFields'],
  addAny: [addNext, 'element', 'fields'],
  addContinuation: [addContinuation, 'object'],
  connect: [connectObjects, 'object', 'object'],
  connectWithType: [connectObjects, 'object', 'object', 'edgeFields'],
  changeEdgeEnds: [changeEdgeEnds, 'edge', 'ends'],
  reverseEdge: [reverseEdge, 'edge'],
  changeType: [changeObjectType, 'object', 'fields'],
  deleteElement: [deleteElement, 'element'],
  duplicateObject: [duplicateObject, 'object'],
  moveAfter: [moveAfter, 'object', 'element'],
  moveToParent: [moveToParent, 'object', 'object'],
  moveToTopLevel: [moveToParent, 'object', 'none'],
  moveAmongSiblings: [moveAmongSiblings, 'element', 'offset'],
  removeLane: [removeLane, 'lane'],
};

export const randomEditArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  indices: fc.array(fc.nat(999), { minLength: 3, maxLength: 3 }),
});

function listCandidatesByKind(model) {
  const notation = getModelNotation(model);
  const items = notation.listPaletteItems(model);
  const getIds = elements => elements.map(({ id }) => id);
  const getFields = list => list.map(({ fields }) => fields);
  const objectIds = getIds(listObjects(model));
  const edgeIds = getIds(listEdges(model));
  return {
    none: [null],
    offset: [-1, 1],
    object: objectIds,
    edge: edgeIds,
    element: [...objectIds, ...edgeIds],
    lane: objectIds.filter(id => hasRole(model, model.objects[id], 'lane')),
    ends: objectIds.flatMap(id => [{ sourceId: id }, { targetId: id }]),
    fields: getFields(items),
    commonFields: getFields(items.filter(({ isCommon }) => isCommon)),
    edgeFields: getFields(notation.listEdgeItems(model)),
  };
}

/** Applies a value of randomEditArbitrary, unless the model lacks a parameter. It may throw a RefusalError. */
export function applyRandomEdit(draft, { name, indices }) {
  const [operation, ...kinds] = OPERATIONS[name];
  const candidatesByKind = listCandidatesByKind(draft);
  const parameters = kinds.map((kind, position) => {
    const candidates = candidatesByKind[kind];
    return candidates[indices[position] % candidates.length];
  });
  if (!parameters.includes(undefined)) {
    operation(draft, ...parameters);
  }
}
