import { updateEdge } from '../../model/draft';
import { getEdgeType } from '../../notations/registry';
import { listFittingEdgeItems } from './connect';
import { filterBuiltIn, listVariantKeys } from '../paletteItems';
import { omitEdge } from './refitEdges';

/** Returns the edge items that may join the two ends of `edge` in its stead. */
export function listEdgeReplacements(model, edge) {
  return listFittingEdgeItems(
    omitEdge(model, edge.id),
    edge.sourceId,
    edge.targetId,
  ).items;
}

/** Returns the first of `items` that describes `edge`, or undefined. */
export function findEdgeItem(items, edge) {
  const variantKeys = listVariantKeys(items);
  return items.find(
    ({ fields: { builtIn = {}, ...properties } }) =>
      Object.keys(properties).every(key => properties[key] === edge[key]) &&
      variantKeys.every(
        key => (builtIn[key] || null) === (edge.builtIn[key] || null),
      ),
  );
}

/** Gives an edge the `fields` of one of listEdgeReplacements. It keeps the built-in values that the new type also has. */
export function changeEdgeType(draft, edgeId, fields) {
  const edge = draft.edges[edgeId];
  const variantKeys = listVariantKeys(listEdgeReplacements(draft, edge));
  const isKeptKey = key =>
    !variantKeys.includes(key) &&
    getEdgeType(draft, fields).fields.some(field => field.key === key);
  updateEdge(draft, edgeId, {
    ...fields,
    builtIn: { ...filterBuiltIn(edge, isKeptKey), ...fields.builtIn },
    sourceData: fields.edgeType === edge.edgeType ? edge.sourceData : null,
  });
}
