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

function getLayoutBounds({ nodes, edges }) {
  const parts = [];
  nodes.forEach(frame => parts.push(frame, frame.label));
  edges.forEach(({ points, label, sourceLabel, targetLabel }) =>
    parts.push(...points, label, sourceLabel, targetLabel),
  );
  return getBoundingBox(parts);
}

/** Turns left-to-right { nodes, edges } at any origin into the result of a layout in `direction`. */
export function normalizeLayout(layout, direction) {
  const bounds = getLayoutBounds(layout);
  const xKey = direction === 'right' ? 'x' : 'y';
  const yKey = CROSS_AXES[xKey];
  const widthKey = SIZE_KEYS[xKey];
  const heightKey = SIZE_KEYS[yKey];
  const mapPoint = point => ({
    x: point[xKey] - bounds[xKey],
    y: point[yKey] - bounds[yKey],
  });
  const mapFrame = frame =>
    frame
      ? {
          x: frame[xKey] - bounds[xKey],
          y: frame[yKey] - bounds[yKey],
          width: frame[widthKey],
          height: frame[heightKey],
        }
      : null;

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
  return { width: bounds[widthKey], height: bounds[heightKey], nodes, edges };
}
