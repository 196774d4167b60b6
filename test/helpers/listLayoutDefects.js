import Flatbush from 'flatbush';
import { groupItems } from '../../src/diagram/collections';
import {
  getBoundingBox,
  getCenter,
  inflateRectangle,
} from '../../src/diagram/geometry';
import { fitOutline } from '../../src/diagram/layout/clipEdgeEnds';

const TOLERANCE = 0.75;
const BAND_ROLES = ['pool', 'lane'];
const LABEL_KEYS = ['label', 'sourceLabel', 'targetLabel'];

function measureOverlap(a, b) {
  return {
    x: Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x),
    y: Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y),
  };
}

function hasOverlap(a, b) {
  const overlap = measureOverlap(a, b);
  return overlap.x > TOLERANCE && overlap.y > TOLERANCE;
}

function containsRectangle(outer, inner) {
  const overlap = measureOverlap(outer, inner);
  return (
    overlap.x >= inner.width - TOLERANCE &&
    overlap.y >= inner.height - TOLERANCE
  );
}

/** Returns the signed distance of `point` from the line through `start` and `end`. */
function measureLineDistance({ start, end }, point) {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  return (
    (dx * (point.y - start.y) - dy * (point.x - start.x)) / Math.hypot(dx, dy)
  );
}

function listCorners({ x, y, width, height }) {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

function crossesRectangle(segment, rectangle) {
  const overlap = measureOverlap(
    getBoundingBox([segment.start, segment.end]),
    rectangle,
  );
  const distances = listCorners(rectangle).map(corner =>
    measureLineDistance(segment, corner),
  );
  return (
    overlap.x >= 0 &&
    overlap.y >= 0 &&
    Math.min(...distances) < 0 &&
    Math.max(...distances) > 0
  );
}

function isOnPolygon(point, polygon) {
  const area = inflateRectangle({ ...point, width: 0, height: 0 }, TOLERANCE);
  return polygon.some((start, index) =>
    crossesRectangle(
      { start, end: polygon[(index + 1) % polygon.length] },
      area,
    ),
  );
}

function getOutline(node, bounds) {
  return node.outline
    ? fitOutline(node, bounds).map(({ x, y }) => ({
        x: bounds.x + x,
        y: bounds.y + y,
      }))
    : listCorners(bounds);
}

function listAncestorIds(nodesById, nodeId) {
  const node = nodesById.get(nodeId);
  const { parentId } = nodesById.get(node.hostId) ?? node;
  return parentId ? [parentId, ...listAncestorIds(nodesById, parentId)] : [];
}

/** Lists the shapes, labels and edge segments as { type, name, bounds }, in that order. */
function listParts(graph, layout, nodesById) {
  const membersById = groupItems(graph.nodes, node => node.overlayId);
  const shapes = graph.nodes
    .filter(node => !membersById.has(node.id))
    .map(node => ({
      type: 'shape',
      name: `node ${node.id}`,
      bounds: layout.nodes.get(node.id),
      node,
      isBand: BAND_ROLES.includes(node.role),
      ancestorIds: listAncestorIds(nodesById, node.id),
    }));
  const labels = [...layout.nodes, ...layout.edges].flatMap(([id, result]) =>
    LABEL_KEYS.filter(key => result[key]).map(key => ({
      type: 'label',
      name: `${key} of ${id}`,
      bounds: result[key],
      ownerId: id,
    })),
  );
  const segments = graph.edges.flatMap(edge => {
    const { points } = layout.edges.get(edge.id);
    // An overlay lies in the containers that hold all its members.
    const ancestorIds = [edge.sourceId, edge.targetId].flatMap(id =>
      (membersById.get(id) ?? [{ id }])
        .map(node => listAncestorIds(nodesById, node.id))
        .reduce((common, ids) => common.filter(each => ids.includes(each))),
    );
    return points.slice(1).map((end, index) => ({
      type: 'segment',
      name: `edge ${edge.id}`,
      bounds: getBoundingBox([points[index], end]),
      start: points[index],
      end,
      edge,
      ancestorIds,
    }));
  });
  return [...shapes, ...labels, ...segments];
}

function hasShapeConflict(a, b) {
  const isAllowed = (inner, outer) =>
    inner.ancestorIds.includes(outer.node.id) ||
    inner.node.hostId === outer.node.id ||
    (outer.isBand && ['attachment', 'overlay'].includes(inner.node.role));
  return !isAllowed(a, b) && !isAllowed(b, a) && hasOverlap(a.bounds, b.bounds);
}

function hasSegmentConflict(a, b) {
  const overlap = measureOverlap(a.bounds, b.bounds);
  return (
    a.edge.sourceId !== b.edge.sourceId &&
    a.edge.targetId !== b.edge.targetId &&
    Math.max(overlap.x, overlap.y) > TOLERANCE &&
    [b.start, b.end].every(
      point => Math.abs(measureLineDistance(a, point)) <= 2 * TOLERANCE,
    )
  );
}

const CONFLICT_RULES = {
  'shape shape': hasShapeConflict,
  'shape label': (shape, label) =>
    hasOverlap(shape.bounds, label.bounds) &&
    !(shape.node.padding && containsRectangle(shape.bounds, label.bounds)),
  'shape segment': (shape, segment) =>
    !shape.isBand &&
    !segment.ancestorIds.includes(shape.node.id) &&
    (shape.node.outline &&
    [segment.edge.sourceId, segment.edge.targetId].includes(shape.node.id)
      ? isOnPolygon(getCenter(shape.bounds), [segment.start, segment.end])
      : crossesRectangle(segment, inflateRectangle(shape.bounds, -TOLERANCE))),
  'label label': (a, b) => hasOverlap(a.bounds, b.bounds),
  'label segment': (label, segment) =>
    label.ownerId !== segment.edge.id &&
    crossesRectangle(segment, inflateRectangle(label.bounds, -TOLERANCE)),
  'segment segment': hasSegmentConflict,
};

function listConflicts(parts) {
  if (parts.length === 0) {
    return [];
  }
  const boxes = parts
    .map(({ bounds }) => inflateRectangle(bounds, TOLERANCE))
    .map(({ x, y, width, height }) => [x, y, x + width, y + height]);
  const spatialIndex = new Flatbush(parts.length);
  boxes.forEach(box => spatialIndex.add(...box));
  spatialIndex.finish();
  return parts.flatMap((a, index) =>
    spatialIndex
      .search(...boxes[index], otherIndex => otherIndex > index)
      .map(otherIndex => parts[otherIndex])
      .filter(b => CONFLICT_RULES[`${a.type} ${b.type}`](a, b))
      .map(b => `${a.name} overlaps ${b.name}`),
  );
}

function isSmaller(bounds, size) {
  return !(
    bounds?.width >= size.width - TOLERANCE &&
    bounds.height >= size.height - TOLERANCE
  );
}

function listLabelDefects(input, result) {
  return LABEL_KEYS.filter(
    key => input[key] && isSmaller(result[key], input[key]),
  ).map(key => `${key} of ${input.id} is missing or clipped`);
}

function listNodeDefects(node, layout, nodesById) {
  const bounds = layout.nodes.get(node.id);
  // An overlay follows its members, wherever its own parent is.
  const frameIds = [
    node.role !== 'overlay' && listAncestorIds(nodesById, node.id)[0],
    node.overlayId,
  ].filter(id => nodesById.has(id));
  return [
    isSmaller(bounds, node) && `node ${node.id} is smaller than its input size`,
    node.hostId &&
      !isOnPolygon(
        getCenter(bounds),
        listCorners(layout.nodes.get(node.hostId)),
      ) &&
      `node ${node.id} is off the border of ${node.hostId}`,
    ...frameIds.map(
      id =>
        !containsRectangle(layout.nodes.get(id), bounds) &&
        `node ${node.id} is outside ${id}`,
    ),
    ...listLabelDefects(node, bounds),
  ];
}

function listEdgeDefects(edge, graph, layout, nodesById) {
  const result = layout.edges.get(edge.id);
  const { points } = result;
  const isDiagonal = (point, index) =>
    Math.min(
      Math.abs(point.x - points[index].x),
      Math.abs(point.y - points[index].y),
    ) > TOLERANCE;
  return [
    ...[
      [edge.sourceId, points[0]],
      [edge.targetId, points[points.length - 1]],
    ].map(
      ([id, point]) =>
        !isOnPolygon(
          point,
          getOutline(nodesById.get(id), layout.nodes.get(id)),
        ) && `edge ${edge.id} ends off the outline of ${id}`,
    ),
    graph.kind === 'flow' &&
      points.slice(1).some(isDiagonal) &&
      `edge ${edge.id} has a diagonal segment`,
    ...listLabelDefects(edge, result),
  ];
}

/** Describes each violation of the layout's "never" rules. A correct layout gives []. */
export function listLayoutDefects(graph, layout) {
  const missing = [
    ...graph.nodes.filter(({ id }) => !layout.nodes.has(id)),
    ...graph.edges.filter(({ id }) => !layout.edges.has(id)),
  ];
  if (missing.length > 0) {
    return missing.map(({ id }) => `${id} has no geometry`);
  }
  const nodesById = new Map(graph.nodes.map(node => [node.id, node]));
  const parts = listParts(graph, layout, nodesById);
  const page = { x: 0, y: 0, width: layout.width, height: layout.height };
  const defects = [
    ...graph.nodes.flatMap(node => listNodeDefects(node, layout, nodesById)),
    ...graph.edges.flatMap(edge =>
      listEdgeDefects(edge, graph, layout, nodesById),
    ),
    ...parts.map(
      part =>
        !containsRectangle(page, part.bounds) &&
        `${part.name} is outside the diagram`,
    ),
    ...listConflicts(parts),
  ];
  return [...new Set(defects.filter(Boolean))];
}
