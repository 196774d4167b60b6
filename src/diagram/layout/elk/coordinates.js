import { getBoundingBox } from '../../geometry';
import { mapInBatches, runStepsAtOnce, visitInBatches } from '../../runSteps';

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
    width: node.height,
    height: node.width,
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

function transposeEdge(edge) {
  return edge.label || edge.sourceLabel || edge.targetLabel
    ? {
        ...edge,
        label: transposeSize(edge.label),
        sourceLabel: transposeSize(edge.sourceLabel),
        targetLabel: transposeSize(edge.targetLabel),
      }
    : edge;
}

/** Returns `graph` with the sizes that a left-to-right layout needs. `direction` keeps its value. */
export function* orientGraph(graph) {
  if (graph.direction === 'right') {
    return graph;
  }
  return {
    ...graph,
    nodes: yield* mapInBatches(graph.nodes, transposeNode),
    edges: yield* mapInBatches(graph.edges, transposeEdge),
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

function* mapLayout(layout, mapPoint, isTransposed) {
  const mapFrame = frame => {
    if (!frame) {
      return null;
    }
    const { x, y } = mapPoint(frame);
    const { width, height } = isTransposed ? transposeSize(frame) : frame;
    return { x, y, width, height };
  };
  const nodes = new Map();
  yield* visitInBatches([...layout.nodes.keys()], nodeId => {
    const frame = layout.nodes.get(nodeId);
    const mappedFrame = mapFrame(frame);
    mappedFrame.label = mapFrame(frame.label);
    nodes.set(nodeId, mappedFrame);
  });
  const edges = new Map();
  yield* visitInBatches([...layout.edges.keys()], edgeId => {
    const route = layout.edges.get(edgeId);
    edges.set(edgeId, {
      points: route.points.map(mapPoint),
      label: mapFrame(route.label),
      sourceLabel: mapFrame(route.sourceLabel),
      targetLabel: mapFrame(route.targetLabel),
    });
  });
  return { nodes, edges };
}

export function translateLayout(layout, offset) {
  const mapPoint = ({ x, y }) => ({ x: x + offset.x, y: y + offset.y });
  return runStepsAtOnce(mapLayout(layout, mapPoint, false));
}

/** Turns left-to-right { nodes, edges } at any origin into the result of a layout in `direction`. */
export function* normalizeLayout(layout, direction) {
  yield;
  const bounds = getLayoutBounds(layout);
  const isTransposed = direction === 'down';
  const mapPoint = isTransposed
    ? ({ x, y }) => ({ x: y - bounds.y, y: x - bounds.x })
    : ({ x, y }) => ({ x: x - bounds.x, y: y - bounds.y });
  const { width, height } = isTransposed ? transposeSize(bounds) : bounds;
  return {
    width,
    height,
    ...(yield* mapLayout(layout, mapPoint, isTransposed)),
  };
}
