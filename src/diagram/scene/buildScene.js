import { groupItems } from '../collections';
import { getBoundingBox } from '../geometry';
import { mapInBatches, visitInBatches } from '../runSteps';

// Paint order. Containers come first, outermost first, at their nesting depth.
const OVERLAY_LAYER = 1000;
const NODE_LAYER = 1001;
const EDGE_LAYER = 1002;
const BOUNDARY_LAYER = 1003;

function getObjectLayer(measurement, containersById) {
  const { role } = measurement.objectType;
  if (role === 'boundary') {
    return BOUNDARY_LAYER;
  }
  if (role === 'overlay') {
    return OVERLAY_LAYER;
  }
  if (!measurement.metrics.padding) {
    return NODE_LAYER;
  }
  const parent = containersById.get(measurement.object.parentId);
  return parent ? getObjectLayer(parent, containersById) + 1 : 0;
}

function buildObjectItem(measurement, { x, y, width, height, label }, layer) {
  const frame = { x, y, width, height };
  return {
    id: measurement.object.id,
    kind: 'object',
    layer,
    isContainer: layer <= OVERLAY_LAYER,
    frame,
    labelFrame: label,
    bounds: label ? getBoundingBox([frame, label]) : frame,
    measurement,
  };
}

function buildEdgeItem(
  measurement,
  { points, label, sourceLabel, targetLabel },
) {
  const hasLabels = label || sourceLabel || targetLabel;
  return {
    id: measurement.id,
    kind: measurement.kind,
    layer: EDGE_LAYER,
    points,
    labelFrame: label,
    sourceLabelFrame: sourceLabel,
    targetLabelFrame: targetLabel,
    bounds: getBoundingBox(
      hasLabels ? points.concat(label, sourceLabel, targetLabel) : points,
    ),
    measurement,
  };
}

/** There are few layers, so grouping is much faster than sorting the items. */
function sortByLayer(objectItems, edgeItems) {
  const itemsByLayer = groupItems(objectItems, ({ layer }) => layer);
  itemsByLayer.set(EDGE_LAYER, edgeItems);
  const layers = [...itemsByLayer.keys()].sort((a, b) => a - b);
  return [].concat(...layers.map(layer => itemsByLayer.get(layer)));
}

/**
 * Joins the results of measureModel and computeLayout into { width, height, items, itemsById }.
 * `items` is in paint order. drawItem gives an item's primitives, so items off screen cost none.
 */
export function* buildScene({ objects, edges }, layout) {
  const containersById = new Map(
    objects
      .filter(({ metrics }) => metrics.padding)
      .map(measurement => [measurement.object.id, measurement]),
  );
  const objectItems = yield* mapInBatches(objects, measurement =>
    buildObjectItem(
      measurement,
      layout.nodes.get(measurement.object.id),
      getObjectLayer(measurement, containersById),
    ),
  );
  const edgeItems = yield* mapInBatches(edges, measurement =>
    buildEdgeItem(measurement, layout.edges.get(measurement.id)),
  );
  const items = sortByLayer(objectItems, edgeItems);
  const itemsById = new Map();
  yield* visitInBatches(items, item => itemsById.set(item.id, item));
  return { width: layout.width, height: layout.height, items, itemsById };
}
