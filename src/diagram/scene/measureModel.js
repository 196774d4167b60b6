import { mapInBatches, runStepsAtOnce } from '../runSteps';
import { listAncestors, listEdges, listObjects } from '../model/queries';
import { getNotation } from '../notations/registry';
import { listVisibleObjects } from './listVisibleObjects';
import { measureEdge } from './measureEdge';
import { measureObject } from './measureObject';

/** A tree stores only `parentId`; this derives the line from the parent to the object. */
function createConnector(model, notation, { object, objectType }) {
  return {
    id: `connector:${object.id}`,
    kind: 'connector',
    sourceId: object.parentId,
    targetId: object.id,
    role: objectType.role === 'attachment' ? 'attachment' : 'flow',
    isReversed: false,
    style: notation.getConnectorStyle(object, model),
    label: null,
    sourceLabel: null,
    targetLabel: null,
  };
}

/** An edge to a hidden object ends on the collapsed ancestor; one that lies wholly inside it is omitted. */
function listVisibleEdges(model, objects, edges) {
  if (objects.length === listObjects(model).length) {
    return edges;
  }
  const visibleIds = new Set(objects.map(({ object }) => object.id));
  const getVisibleId = objectId =>
    visibleIds.has(objectId)
      ? objectId
      : listAncestors(model, objectId).find(({ id }) => visibleIds.has(id)).id;
  return edges.flatMap(edge => {
    const sourceId = getVisibleId(edge.sourceId);
    const targetId = getVisibleId(edge.targetId);
    if (sourceId === edge.sourceId && targetId === edge.targetId) {
      return edge;
    }
    return sourceId === targetId ? [] : { ...edge, sourceId, targetId };
  });
}

/** The steps of measureModel, for runStepsInSlices. */
export function* measureModelInSteps(model, languageOrder) {
  const notation = getNotation(model.diagram.type);
  const objects = yield* mapInBatches(listVisibleObjects(model), object =>
    measureObject(model, object, languageOrder),
  );
  const edges = yield* mapInBatches(listEdges(model), edge =>
    measureEdge(model, edge, languageOrder),
  );
  const children = notation.isTree
    ? objects.filter(({ object }) => object.parentId)
    : [];
  const connectors = yield* mapInBatches(children, measurement =>
    createConnector(model, notation, measurement),
  );
  return {
    notation,
    direction: model.diagram.layoutDirection,
    objects,
    edges: connectors.concat(listVisibleEdges(model, objects, edges)),
  };
}

/** Returns the visible objects and edges with their text wrapped and their shapes sized. */
export function measureModel(model, languageOrder) {
  return runStepsAtOnce(measureModelInSteps(model, languageOrder));
}
