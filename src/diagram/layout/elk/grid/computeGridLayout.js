import { mapValues } from '../../../collections';
import { getBoundingBox, getCenter } from '../../../geometry';
import { mapInBatches } from '../../../runSteps';
import { CROSS_AXES, SIZE_KEYS } from '../coordinates';
import { buildGrid, GRID_GAP } from './buildGrid';
import { buildSegments } from './buildSegments';
import { createOccupancy } from './createOccupancy';
import { routeGridEdge } from './routeGridEdge';
import { separateSegments } from './separateSegments';

/** Returns the coordinate at which each line starts, and one more for the end of the last. */
function accumulateSizes(sizes) {
  const offsets = [0];
  sizes.forEach((size, index) => offsets.push(offsets[index] + size));
  return offsets;
}

function getFrame({ x, y }, offsets) {
  return {
    x: offsets.x[x.first],
    y: offsets.y[y.first],
    width: offsets.x[x.last + 1] - offsets.x[x.first],
    height: offsets.y[y.last + 1] - offsets.y[y.first],
  };
}

/** Centers a row exactly, unless an edge depends on its columns. */
function centerRow(row, { frames, offsets, occupancy }) {
  const [{ section, y }] = row;
  if (!occupancy.hasRoute(section.x.first, section.x.last, y.first)) {
    const rowFrames = row.map(tile => frames.get(tile.node.id));
    const centerX =
      (offsets.x[section.x.first + 2] + offsets.x[section.x.last - 1]) / 2;
    const shift = centerX - getCenter(getBoundingBox(rowFrames)).x;
    for (const frame of rowFrames) {
      frame.x += shift;
    }
  }
}

/** Tiles with an outline are chevrons. They grow into free gaps, so that each tip meets the next notch. */
function joinChevrons(row, { frames, lineSizes, occupancy }) {
  row.forEach(({ node, x, y }, index) => {
    const getGrowth = step => {
      const gapIndex = x.first + step;
      if (occupancy.hasRoute(gapIndex, gapIndex, y.first)) {
        return 0;
      }
      return (
        (row[index + step]?.node.outline ? lineSizes.x[gapIndex] : GRID_GAP) / 2
      );
    };
    if (node.outline) {
      const frame = frames.get(node.id);
      const leftGrowth = getGrowth(-1);
      frame.x -= leftGrowth;
      frame.width += leftGrowth + getGrowth(1);
    }
  });
}

function buildEdgeGeometry(route, { frames, offsets }) {
  const { edge, segments, labelAnchors, sourceEnd, targetEnd } = route;
  const getCoordinate = ({ axis, index, offset }) =>
    offsets[axis][index] + offset;
  const getPoint = (segment, position) =>
    segment.axis === 'x'
      ? { x: getCoordinate(segment), y: position }
      : { x: position, y: getCoordinate(segment) };
  const getEndPoint = (segment, nodeId, { isOnLastSide }) => {
    const frame = frames.get(nodeId);
    const axis = CROSS_AXES[segment.axis];
    return getPoint(
      segment,
      frame[axis] + (isOnLastSide ? frame[SIZE_KEYS[axis]] : 0),
    );
  };
  const label = edge.label && { ...edge.label };
  for (const { segment, offset } of labelAnchors) {
    label[segment.axis] = getCoordinate(segment) + offset;
  }
  const corners = segments
    .slice(1)
    .map((segment, index) => getPoint(segments[index], getCoordinate(segment)));
  return {
    points: [
      getEndPoint(segments[0], edge.sourceId, sourceEnd),
      ...corners,
      getEndPoint(segments[segments.length - 1], edge.targetId, targetEnd),
    ],
    label,
  };
}

function routeEdge(edge, items, occupancy) {
  const source = items.get(edge.sourceId);
  const target = items.get(edge.targetId);
  const points = routeGridEdge(source, target, occupancy);
  points
    .slice(1)
    .forEach((end, index) => occupancy.markSegment(points[index], end));
  return { edge, ...buildSegments(points, source, target, edge.label) };
}

/** Lays out groups of equal width with their tiles in `order`, and routes edges through the gaps. */
export function* computeGridLayout(graph) {
  const grid = yield* buildGrid(graph);
  const { sections, items, lineSizes } = grid;
  const occupancy = createOccupancy(grid);
  const routes = [];
  for (const edge of graph.edges) {
    routes.push(routeEdge(edge, items, occupancy));
    yield;
  }
  const segments = routes.flatMap(route =>
    route.segments.concat(route.spacer ?? []),
  );
  const offsets = mapValues(lineSizes, (sizes, axis) => {
    separateSegments(
      segments.filter(segment => segment.axis === axis),
      sizes,
    );
    return accumulateSizes(sizes);
  });
  yield;

  const frames = new Map();
  items.forEach((item, nodeId) => frames.set(nodeId, getFrame(item, offsets)));
  const geometry = { frames, offsets, lineSizes, occupancy };
  for (const row of sections.flatMap(section => section.rows)) {
    if (graph.options.isCentered) {
      centerRow(row, geometry);
    }
    joinChevrons(row, geometry);
  }
  const edgeEntries = yield* mapInBatches(routes, route => [
    route.edge.id,
    buildEdgeGeometry(route, geometry),
  ]);
  return { nodes: frames, edges: new Map(edgeEntries) };
}
