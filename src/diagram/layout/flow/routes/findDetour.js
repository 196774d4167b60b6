import { isChannel } from '../grid/gridLines';
import { createRoute } from './routeTemplates';
import { containsGridPoint, createDetourTerminal } from './terminals';

function sortUnique(values) {
  return Array.from(new Set(values)).sort((a, b) => a - b);
}

function isSegmentFree(obstacles, from, to) {
  return obstacles.every(
    ({ left, right, top, bottom }) =>
      Math.max(from.x, to.x) < left ||
      Math.min(from.x, to.x) > right ||
      Math.max(from.y, to.y) < top ||
      Math.min(from.y, to.y) > bottom,
  );
}

/**
 * Searches breadth first for the path with the fewest segments that leaves
 * `start` and reaches `goal` horizontally. Returns its last point.
 */
function searchChannels(start, goal, obstacles) {
  const xs = sortUnique([
    ...[start.x, goal.x].map(x => (isChannel(x) ? x : x + 1)),
    ...obstacles.flatMap(({ left, right }) => [left - 1, right + 1]),
    0,
  ]);
  const ys = sortUnique([
    start.y,
    goal.y,
    ...obstacles.flatMap(({ top, bottom }) => [top - 1, bottom + 1]),
    0,
  ]);
  const queue = [{ ...start, isNextHorizontal: true, previous: null }];
  const visitedKeys = new Set();
  for (let position = 0; position < queue.length; position++) {
    const point = queue[position];
    const { x, y, isNextHorizontal } = point;
    if (
      isNextHorizontal &&
      y === goal.y &&
      x !== goal.x &&
      isSegmentFree(obstacles, point, goal)
    ) {
      return point;
    }
    const getDistance = next =>
      Math.abs(next.x - goal.x) + Math.abs(next.y - goal.y);
    (isNextHorizontal
      ? xs.map(nextX => ({ x: nextX, y }))
      : ys.map(nextY => ({ x, y: nextY }))
    )
      .filter(next => next.x !== x || next.y !== y)
      .sort((a, b) => getDistance(a) - getDistance(b) || a.x - b.x || a.y - b.y)
      .forEach(next => {
        const key = `${next.x},${next.y},${isNextHorizontal}`;
        if (!visitedKeys.has(key) && isSegmentFree(obstacles, point, next)) {
          visitedKeys.add(key);
          queue.push({
            ...next,
            isNextHorizontal: !isNextHorizontal,
            previous: point,
          });
        }
      });
  }
  throw new Error(
    `No channel path from (${start.x}, ${start.y}) to (${goal.x}, ${goal.y})`,
  );
}

/**
 * Routes an edge for which containers block every template. A route exists,
 * because the channels around each container and bar form a free ring.
 */
export function findDetour(search, { cellNodes }) {
  const source = createDetourTerminal(search, true);
  const target = createDetourTerminal(search, false);
  const start = { x: source.x, y: source.y + source.sign };
  const goal = { x: target.x, y: target.y + target.sign };
  const obstacles = cellNodes.filter(
    node =>
      node.top < node.bottom &&
      !containsGridPoint(node, start.x, start.y) &&
      !containsGridPoint(node, goal.x, goal.y),
  );
  const channels = [];
  for (
    let point = searchChannels(start, goal, obstacles);
    point;
    point = point.previous
  ) {
    channels.unshift(point.isNextHorizontal ? point.y : point.x);
  }
  const indices = [source.y, source.x, ...channels, target.x, target.y];
  return createRoute({ source, target }, indices);
}
