import { groupItems, indexById } from '../../../collections';
import { getBoundingBox, getCenter, inflateRectangle } from '../../../geometry';
import { SPACING } from '../../spacing';
import {
  getTitleFrame,
  intersectsPolyline,
  intersectsRectangle,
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

/** A line aims at the center of each end or, to pass a neighbor, at the middle of its facing side. */
function listCandidateLines(source, target) {
  const sourceCenter = getCenter(source);
  const targetCenter = getCenter(target);
  const centerLine = [
    getExitPoint(source, targetCenter),
    getExitPoint(target, sourceCenter),
  ];
  if (
    source.x < target.x + target.width &&
    target.x < source.x + source.width
  ) {
    return [centerLine];
  }
  const sourceSide = getExitPoint(source, {
    x: targetCenter.x,
    y: sourceCenter.y,
  });
  const targetSide = getExitPoint(target, {
    x: sourceCenter.x,
    y: targetCenter.y,
  });
  const sideLine =
    source.width <= target.width
      ? [getExitPoint(source, targetSide), targetSide]
      : [sourceSide, getExitPoint(target, sourceSide)];
  return [sideLine, centerLine];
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

/** Whether `line` runs along one of the horizontal or vertical segments of `points`. */
function overlapsRoute(line, points) {
  const bounds = getBoundingBox(line);
  const axis = bounds.width < bounds.height ? 'x' : 'y';
  return (
    Math.min(bounds.width, bounds.height) < SPACING.edge &&
    points
      .slice(1)
      .some(
        (end, index) =>
          Math.abs(end[axis] - points[index][axis]) < CLEARANCE &&
          intersectsPolyline(inflateRectangle(bounds, CLEARANCE), [
            points[index],
            end,
          ]),
      )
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
      !routes.some(route => overlapsRoute(points, route.points));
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
    const ends = [
      layout.nodes.get(edge.sourceId),
      layout.nodes.get(edge.targetId),
    ];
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
