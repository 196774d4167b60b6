import { getBoundingBox } from '../../geometry';

export const CROSS_AXES = { x: 'y', y: 'x' };
export const SIZE_KEYS = { x: 'width', y: 'height' };

export function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

function transposePoint({ x, y }) {
  return { x: y, y: x };
}

function transposeSize(size) {
  return size && { width: size.height, height: size.width };
}

function transposeNode(node) {
  const { outline, padding } = node;
  return {
    ...node,
    ...transposeSize(node),
    outline: outline && outline.map(transposePoint),
    label: transposeSize(node.label),
    padding: padding && {
      top: padding.left,
      right: padding.bottom,
      bottom: padding.right,
      left: padding.top,
    },
  };
}

/** Returns `graph` with the sizes that a left-to-right layout needs. `direction` keeps its value. */
export function orientGraph(graph) {
  if (graph.direction === 'right') {
    return graph;
  }
  return {
    ...graph,
    nodes: graph.nodes.map(transposeNode),
    edges: graph.edges.map(edge => ({
      ...edge,
      label: transposeSize(edge.label),
      sourceLabel: transposeSize(edge.sourceLabel),
      targetLabel: transposeSize(edge.targetLabel),
    })),
  };
}

export function getLayoutBounds({ nodes, edges }) {
  const parts = [];
  nodes.forEach(frame => parts.push(frame, frame.label));
  edges.forEach(({ points, label, sourceLabel, targetLabel }) =>
    parts.push(...points, label, sourceLabel, targetLabel),
  );
  return getBoundingBox(parts);
}

function mapLayout(layout, mapPoint, mapSize) {
  const mapFrame = frame => {
    if (!frame) {
      return null;
    }
    const { x, y } = mapPoint(frame);
    const { width, height } = mapSize(frame);
    return { x, y, width, height };
  };
  const nodes = new Map();
  layout.nodes.forEach((frame, nodeId) =>
    nodes.set(nodeId, { ...mapFrame(frame), label: mapFrame(frame.label) }),
  );
  const edges = new Map();
  layout.edges.forEach((route, edgeId) =>
    edges.set(edgeId, {
      points: route.points.map(mapPoint),
      label: mapFrame(route.label),
      sourceLabel: mapFrame(route.sourceLabel),
      targetLabel: mapFrame(route.targetLabel),
    }),
  );
  return { nodes, edges };
}

export function translateLayout(layout, offset) {
  return mapLayout(
    layout,
    ({ x, y }) => ({ x: x + offset.x, y: y + offset.y }),
    size => size,
  );
}

/** Turns left-to-right { nodes, edges } at any origin into the result of a layout in `direction`. */
export function normalizeLayout(layout, direction) {
  const { x, y, width, height } = getLayoutBounds(layout);
  if (direction === 'right') {
    return { width, height, ...translateLayout(layout, { x: -x, y: -y }) };
  }
  const mapPoint = point => ({ x: point.y - y, y: point.x - x });
  return {
    width: height,
    height: width,
    ...mapLayout(layout, mapPoint, transposeSize),
  };
}
