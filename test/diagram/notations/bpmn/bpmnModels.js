import { getNotation } from '../../../../src/diagram/notations/registry';
import { createTestModel } from '../../../helpers/bundles';

/**
 * `objects` maps an id to [objectType, builtIn, parentId]. An edge is [sourceId, targetId, edgeType, fields],
 * a sequence flow by default, and gets the id `sourceId>targetId`.
 */
export function createBpmnModel(type, objects, edges = []) {
  return createTestModel({
    type,
    objects: Object.entries(objects).map(
      ([id, [objectType, builtIn = {}, parentId = null]]) => ({
        id,
        objectType,
        builtIn,
        parentId,
      }),
    ),
    edges: edges.map(([sourceId, targetId, edgeType = 'sequence', fields]) => ({
      id: `${sourceId}>${targetId}`,
      sourceId,
      targetId,
      edgeType,
      ...fields,
    })),
  });
}

export function validateConnection(model, sourceId, targetId, edgeType) {
  return getNotation(model.diagram.type).validateConnection(
    model,
    model.objects[sourceId],
    model.objects[targetId],
    edgeType,
  );
}

/** Returns [[elementId, messageKey]]. */
export function listWarnings(model) {
  return getNotation(model.diagram.type)
    .listWarnings(model)
    .map(({ elementId, messageKey }) => [elementId, messageKey]);
}
