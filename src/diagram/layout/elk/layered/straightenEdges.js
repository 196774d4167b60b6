import { groupItems, indexById } from '../../../collections';
import { getBoundingBox, getCenter, inflateRectangle } from '../../../geometry';
import { SPACING } from '../../spacing';
import {
  getTitleFrame,
  intersectsPolyline,
  intersectsRectangle,
  overlapsPolyline,
} from './obstacles';
import { listPathIds } from './orientEdges';

const CLEARANCE = 3;
// At this distance from other edges, a label plainly belongs to its own.
const PREFERRED_LABEL_CLEARANCE = 14;
// Where a label may sit, as fractions of its edge's length.
const LABEL_RATIOS = [0.5, 0.35, 0.65];

/** Returns the point at which the line from the center of `frame` to `point` leaves `frame`. */
function getExitPoint(frame, point) {
  const { x, y } = getCenter(frame);
  const ratio = Math.min(
    frame.width / 2 / Math.abs(point.x - x),
    frame.height / 2 / Math.abs(point.y - y),
  );
  return { x: x + (point.x - x) * ratio, y: y + (point.y - y) * ratio };
}

/** Whether the outline reaches the middle of the left side, as an ellipse does and an actor does not. */
function hasSideVertex({ outline, height }) {
  return (outline ?? []).some(({ x, y }) => Math.hypot(x, y - height / 2) < 1);
}

/** Lines aim at the centers of `source` and `target`, or at a facing side vertex, which avoids its neighbors. */
function listCandidateLines(source, target) {
  const sourceCenter = getCenter(source);
  const targetCenter = getCenter(target);
  const isSideBySide =
    source.x >= target.x + target.width || target.x >= source.x + source.width;
  const lines = [];
  if (isSideBySide && hasSideVertex(target)) {
    const end = getExitPoint(target, { x: sourceCenter.x, y: targetCenter.y });
    lines.push([getExitPoint(source, end), end]);
  }
  if (isSideBySide && hasSideVertex(source)) {
    const start = getExitPoint(source, {
      x: targetCenter.x,
      y: sourceCenter.y,
    });
    lines.push([start, getExitPoint(target, start)]);
  }
  return [
    ...lines,
    [getExitPoint(source, targetCenter), getExitPoint(target, sourceCenter)],
  ];
}

/** Lists frames on both sides of the line whose nearest corner keeps SPACING.label from it. */
function listLabelFrames([start, end], { width, height }) {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const normalX = (end.y - start.y) / length;
  const normalY = (start.x - end.x) / length;
  const distance =
    (Math.abs(normalX) * width + Math.abs(normalY) * height) / 2 +
    SPACING.label;
  return LABEL_RATIOS.flatMap(ratio =>
    [distance, -distance].map(offset => ({
      x: start.x + (end.x - start.x) * ratio + normalX * offset - width / 2,
      y: start.y + (end.y - start.y) * ratio + normalY * offset - height / 2,
      width,
      height,
    })),
  );
}

/** Returns what `edge` must avoid: `shapes` and labels, other `routes`, and the `borders` around its ends. */
function listObstacles(edge, graph, layout, nodesById) {
  const pathIds = [edge.sourceId, edge.targetId].flatMap(id =>
    listPathIds(nodesById, id),
  );
  const routes = graph.edges
    .filter(other => other !== edge)
    .map(other => layout.edges.get(other.id));
  const shapes = routes.filter(route => route.label).map(route => route.label);
  const borders = [];
  for (const node of graph.nodes) {
    const frame = layout.nodes.get(node.id);
    if (!pathIds.includes(node.id)) {
      shapes.push(frame);
    } else if (node.padding) {
      shapes.push(getTitleFrame(node, frame));
      borders.push(frame);
    }
  }
  return { shapes, routes, borders };
}

function crossesBorder(label, frame) {
  const union = getBoundingBox([label, frame]);
  const isInside = union.width + union.height < frame.width + frame.height + 1;
  return !isInside && intersectsRectangle(label, frame);
}

function findStraightRoute(edge, ends, { shapes, routes, borders }) {
  const isLabelFree = (label, clearance) => {
    const area = inflateRectangle(label, clearance);
    return (
      !shapes.concat(ends).some(shape => intersectsRectangle(area, shape)) &&
      !routes.some(route => intersectsPolyline(area, route.points)) &&
      !borders.some(frame => crossesBorder(area, frame))
    );
  };
  const findLabel = frames =>
    frames.find(frame => isLabelFree(frame, PREFERRED_LABEL_CLEARANCE)) ??
    frames.find(frame => isLabelFree(frame, CLEARANCE));
  for (const points of listCandidateLines(...ends)) {
    const isLineFree =
      !shapes.some(shape => intersectsPolyline(shape, points)) &&
      !routes.some(route => overlapsPolyline(points, route.points));
    const label =
      isLineFree &&
      edge.label &&
      findLabel(listLabelFrames(points, edge.label));
    if (isLineFree && (label || !edge.label)) {
      return { points, label };
    }
  }
  return null;
}

/** Replaces routes of `layout` by direct lines wherever nothing is in the way. Takes quadratic time. */
export function straightenEdges(graph, layout) {
  const nodesById = indexById(graph.nodes);
  const getPairKey = edge => [edge.sourceId, edge.targetId].sort().join();
  const edgesByPair = groupItems(graph.edges, getPairKey);
  const straightenEdge = edge => {
    const ends = [edge.sourceId, edge.targetId].map(id => ({
      ...layout.nodes.get(id),
      outline: nodesById[id].outline,
    }));
    const route = findStraightRoute(
      edge,
      ends,
      listObstacles(edge, graph, layout, nodesById),
    );
    if (route) {
      layout.edges.set(edge.id, route);
    }
    return route !== null;
  };
  const blockedEdges = graph.edges
    .filter(
      edge =>
        edge.sourceId !== edge.targetId &&
        edgesByPair.get(getPairKey(edge)).length === 1 &&
        !nodesById[edge.sourceId].padding &&
        !nodesById[edge.targetId].padding,
    )
    .filter(edge => !straightenEdge(edge));
  // The first pass may have moved the routes and labels that were in the way.
  blockedEdges.forEach(straightenEdge);
}
