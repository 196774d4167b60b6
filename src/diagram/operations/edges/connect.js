import { addEdge } from '../../model/draft';
import { hasEdge } from '../../notations/flowRules';
import { getEdgeType } from '../../notations/registry';
import { assertAllowed } from '../refusal';
import { findEnclosing, getModelNotation, hasRole } from '../roles';

function getExpectedEdgeRole(model, source, target) {
  if ([source, target].some(end => hasRole(model, end, 'attachment'))) {
    return 'attachment';
  }
  const isInOnePool =
    findEnclosing(model, source, 'pool') ===
    findEnclosing(model, target, 'pool');
  return isInOnePool ? 'flow' : 'message';
}

/** Every edge type has its own reason. This returns the type that the user most likely meant. */
function findIntendedEdgeType(model, source, target, items) {
  const role = getExpectedEdgeRole(model, source, target);
  const item =
    items.find(
      ({ fields }) =>
        hasEdge(model, source, target, fields.edgeType) ||
        hasEdge(model, target, source, fields.edgeType),
    ) ??
    items.find(({ fields }) => getEdgeType(model, fields).role === role) ??
    items[0];
  return item?.fields.edgeType;
}

/** Returns { items, refusalKey }: the edge items that may join the two objects or, if none does, why. */
export function listFittingEdgeItems(model, sourceId, targetId) {
  const notation = getModelNotation(model);
  const source = model.objects[sourceId];
  const target = model.objects[targetId];
  const validateType = edgeType =>
    notation.validateConnection(model, source, target, edgeType);
  const allItems = notation.listEdgeItems(model);
  const items = allItems.filter(({ fields }) => !validateType(fields.edgeType));
  return {
    items,
    refusalKey:
      items.length > 0
        ? null
        : validateType(findIntendedEdgeType(model, source, target, allItems)),
  };
}

/** Judges `edge`, which `model` must not contain. */
export function validateEdge(model, { sourceId, targetId, edgeType }) {
  return getModelNotation(model).validateConnection(
    model,
    model.objects[sourceId],
    model.objects[targetId],
    edgeType,
  );
}

/** Returns the `fields` of the first edge item that may join the two objects, or refuses. */
function getFittingEdgeFields(model, sourceId, targetId) {
  const { items, refusalKey } = listFittingEdgeItems(model, sourceId, targetId);
  assertAllowed(refusalKey);
  return items[0].fields;
}

/** Adds an edge and returns it. `fields` is an edge item's, by default the first that fits. */
export function connectObjects(
  draft,
  sourceId,
  targetId,
  fields = getFittingEdgeFields(draft, sourceId, targetId),
) {
  const edge = { ...fields, sourceId, targetId };
  assertAllowed(validateEdge(draft, edge));
  return addEdge(draft, edge);
}

export function canConnect(model, sourceId, targetId) {
  return Object.keys(getModelNotation(model).edgeTypes).some(
    edgeType => !validateEdge(model, { sourceId, targetId, edgeType }),
  );
}
