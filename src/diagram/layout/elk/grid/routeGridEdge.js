import { clampValue, CROSS_AXES } from '../coordinates';

const AXES = ['x', 'y'];
// Two exits of two bends each, and the corner that joins them.
const MAX_BEND_COUNT = 5;

function containsPoint(item, x, y) {
  return (
    x >= item.x.first &&
    x <= item.x.last &&
    y >= item.y.first &&
    y <= item.y.last
  );
}

/** Returns a tile's grid point, or the point of a group that is nearest to `other`. */
function getAnchor(item, other) {
  const [x, y] = AXES.map(axis => {
    const { first, last } = item[axis];
    const otherCenter = (other[axis].first + other[axis].last) / 2;
    return item.section ? first : clampValue(otherCenter, first + 2, last - 2);
  });
  return { x, y };
}

function movePoint(point, axis, index) {
  return axis === 'x' ? { x: index, y: point.y } : { x: point.x, y: index };
}

/**
 * Lists the ways to leave `item` for `destination`: along its own lines, along a gap beside it, or
 * along a gap beside its section. Each is { points, axis }, and goes on along `axis` from there.
 */
function listExits(item, anchor, destination) {
  const getGapToward = (spans, axis) =>
    destination[axis] < anchor[axis]
      ? spans[axis].first - 1
      : spans[axis].last + 1;
  const exits = [];
  for (const axis of AXES) {
    const crossAxis = CROSS_AXES[axis];
    const gapPoint = movePoint(
      anchor,
      crossAxis,
      getGapToward(item, crossAxis),
    );
    exits.push(
      { points: [anchor], axis },
      { points: [anchor, gapPoint], axis },
    );
    if (item.section) {
      // A title may block the side toward `destination`, but never the last side.
      for (const index of [
        getGapToward(item.section, axis),
        item.section[axis].last + 1,
      ]) {
        const points = [anchor, gapPoint, movePoint(gapPoint, axis, index)];
        exits.push({ points, axis: crossAxis });
      }
    }
  }
  return exits;
}

function countBends(exit, entry) {
  const cornerCount = exit.axis === entry.axis ? 0 : 1;
  return exit.points.length + entry.points.length - 2 + cornerCount;
}

/** Returns the route through `exit` and the reversed `entry`, or null if their lines do not meet. */
function joinExits(exit, entry) {
  const { axis } = exit;
  const start = exit.points[exit.points.length - 1];
  const end = entry.points[entry.points.length - 1];
  const isAligned = start[CROSS_AXES[axis]] === end[CROSS_AXES[axis]];
  if (start[axis] === end[axis] || isAligned !== (axis === entry.axis)) {
    return null;
  }
  const corners = isAligned ? [] : [movePoint(start, axis, end[axis])];
  return exit.points.concat(corners, entry.points.slice().reverse());
}

function isRouteFree(points, source, target, occupancy) {
  const lastIndex = points.length - 1;
  for (let index = 1; index <= lastIndex; index++) {
    const start = points[index - 1];
    const end = points[index];
    const stepX = Math.sign(end.x - start.x);
    const stepY = Math.sign(end.y - start.y);
    const stepCount = Math.abs(end.x - start.x + end.y - start.y);
    for (let step = 0; step <= stepCount; step++) {
      const x = start.x + step * stepX;
      const y = start.y + step * stepY;
      const isFree =
        occupancy.isPassable(x, y, source, target) ||
        (index === 1 && containsPoint(source, x, y)) ||
        (index === lastIndex && containsPoint(target, x, y));
      if (!isFree) {
        return false;
      }
    }
  }
  return true;
}

/** Joins a tile to the far border of its own group, through the gap after the tile. */
function routeToOwnGroup({ x, y, section }) {
  return [
    { x: x.first, y: y.first },
    { x: x.first + 1, y: y.first },
    { x: x.first + 1, y: section.y.last },
  ];
}

/**
 * Returns the grid points of the free route with the fewest bends from `source` to `target`.
 * There always is one, since the gaps between sections are free and cross each other.
 */
export function routeGridEdge(source, target, occupancy) {
  if (source.section?.group === target.node) {
    return routeToOwnGroup(source);
  }
  if (target.section?.group === source.node) {
    return routeToOwnGroup(target).reverse();
  }
  const start = getAnchor(source, target);
  const end = getAnchor(target, source);
  const exits = listExits(source, start, end);
  const entries = listExits(target, end, start);
  const pairsByBendCount = Array.from({ length: MAX_BEND_COUNT + 1 }, () => []);
  for (const exit of exits) {
    for (const entry of entries) {
      pairsByBendCount[countBends(exit, entry)].push({ exit, entry });
    }
  }
  const pair = pairsByBendCount.flat().find(({ exit, entry }) => {
    const points = joinExits(exit, entry);
    return points && isRouteFree(points, source, target, occupancy);
  });
  return joinExits(pair.exit, pair.entry);
}
