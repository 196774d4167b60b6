import { createEdgeChain } from '../../../../src/diagram/examples/createEdgeChain';
import { buildModel } from '../../../../src/diagram/model/buildModel';
import { measureObject } from '../../../../src/diagram/scene/measureObject';

/** Parses 'a > b > c' into two edges. In 'a > b > c: Yes', the first edge has the label Yes. */
function parseChain(chain, edgeType) {
  const [path, label] = chain.split(': ');
  return createEdgeChain(edgeType, path.split(' > '), label);
}

/**
 * Returns helpers for one notation. `objects` maps each id to an object type or to an object's
 * fields, and each of `chains` adds edges of `defaultEdgeType`.
 */
export function createFlowTestKit(notation, defaultEdgeType) {
  const buildFlow = (objects, chains = [], layoutDirection = 'down') =>
    buildModel({
      type: notation.type,
      layoutDirection,
      objects: Object.entries(objects).map(([id, fields]) =>
        typeof fields === 'string'
          ? { id, objectType: fields }
          : { id, ...fields },
      ),
      edges: chains
        .flatMap(chain => parseChain(chain, defaultEdgeType))
        .map(edge => ({ ...edge, id: `${edge.sourceId} > ${edge.targetId}` })),
    });
  return {
    buildFlow,
    getRefusal: (model, sourceId, targetId, edgeType = defaultEdgeType) =>
      notation.validateConnection(
        model,
        model.objects[sourceId],
        model.objects[targetId],
        edgeType,
      ),
    listWarnings: (objects, chains) =>
      notation
        .listWarnings(buildFlow(objects, chains))
        .map(({ elementId, messageKey }) => [elementId, messageKey]),
    getSuccessorId: (model, objectId) =>
      notation.getSuccessorItem(model, model.objects[objectId]).id,
  };
}

/** Returns the metrics, primitives and lines of text of one object at its measured size. */
export function drawObject(model, objectId) {
  const { shape, metrics, content } = measureObject(
    model,
    model.objects[objectId],
    ['en'],
  );
  const primitives = shape.draw(
    { width: metrics.width, height: metrics.height },
    metrics,
    content,
  );
  const lines = primitives
    .filter(({ kind }) => kind === 'text')
    .map(({ text }) => text);
  return { metrics, primitives, lines };
}
