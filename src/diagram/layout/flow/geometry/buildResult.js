import {
  getHalfHeight,
  getHalfWidth,
  getHostOffset,
  getTerminalDistance,
} from '../grid/nodeExtents';
import { visitInBatches } from '../../../runSteps';

function createBounds(x, y, width, height, isTransposed) {
  return isTransposed
    ? { x: y, y: x, width: height, height: width }
    : { x, y, width, height };
}

function getLabelBounds(label, size, isTransposed) {
  if (!label) {
    return null;
  }
  const { xLine, yLine } = label.anchor;
  return createBounds(
    xLine.position + label.left,
    yLine.position + label.top,
    size.width,
    size.height,
    isTransposed,
  );
}

function buildNode({ xLines, yLines }, node, isTransposed) {
  const left = xLines[node.left].position + node.inset;
  const top = yLines[node.top].position;
  const halfWidth = getHalfWidth(node);
  const halfHeight = getHalfHeight(node);
  const bounds = createBounds(
    left + node.offset - halfWidth,
    top + getHostOffset(node) - halfHeight,
    xLines[node.right].position - left + 2 * halfWidth,
    yLines[node.bottom].position - top + 2 * halfHeight,
    isTransposed,
  );
  bounds.label = getLabelBounds(node.placedLabel, node.label, isTransposed);
  return bounds;
}

function getEndCoordinate({ xLines, yLines }, terminal) {
  const line = (terminal.isHorizontal ? xLines : yLines)[terminal.position];
  return line.position + terminal.sign * getTerminalDistance(terminal);
}

/** Each point pairs the coordinates of two consecutive segments, or of a segment and an end. */
function listPoints(grid, { source, target, spans }, isTransposed) {
  const points = new Array(spans.length + 1);
  let previous = getEndCoordinate(grid, source);
  let isPreviousX = source.isHorizontal !== isTransposed;
  for (let index = 0; index <= spans.length; index++) {
    const current =
      index < spans.length
        ? spans[index].line.position + spans[index].offset
        : getEndCoordinate(grid, target);
    points[index] = isPreviousX
      ? { x: previous, y: current }
      : { x: current, y: previous };
    previous = current;
    isPreviousX = !isPreviousX;
  }
  return points;
}

function buildEdge(grid, edge, isTransposed) {
  const { isReversed } = edge;
  const points = listPoints(grid, edge.route, isTransposed);
  const firstLabel = getLabelBounds(
    edge.placedSourceLabel,
    edge.sourceLabel,
    isTransposed,
  );
  const lastLabel = getLabelBounds(
    edge.placedTargetLabel,
    edge.targetLabel,
    isTransposed,
  );
  return {
    points: isReversed ? points.reverse() : points,
    label: getLabelBounds(edge.placedLabel, edge.label, isTransposed),
    sourceLabel: isReversed ? lastLabel : firstLabel,
    targetLabel: isReversed ? firstLabel : lastLabel,
  };
}

/** Reads the result of computeLayout from the positioned grid, in the diagram's direction. */
export function* buildResult({ nodes, edges, isTransposed }, grid, size) {
  const { width, height } = createBounds(
    0,
    0,
    size.width,
    size.height,
    isTransposed,
  );
  const layout = { width, height, nodes: new Map(), edges: new Map() };
  yield* visitInBatches(nodes, node =>
    layout.nodes.set(node.id, buildNode(grid, node, isTransposed)),
  );
  yield* visitInBatches(edges, edge =>
    layout.edges.set(edge.id, buildEdge(grid, edge, isTransposed)),
  );
  return layout;
}
