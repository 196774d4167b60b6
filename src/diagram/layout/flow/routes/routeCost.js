import { isChannel } from '../grid/gridLines';
import { BLOCKED, FACING, FREE, checkPortSegment } from './checkPortSegment';
import { sumCrossingCosts, sumTrackCosts } from './crossingCost';

/*
 * A route is a list of grid indices that alternate between the axes: segment i
 * lies on line indices[i + 1] and runs from indices[i] to indices[i + 2]. Only
 * the first and the last segment may lie on a cell line.
 */

export const COST = {
  bend: 10,
  step: 0.5,
  // Per grid step along the direction beyond the distance between the ends.
  backtrackStep: 4,
  facingPort: 3,
  messageInsidePool: 3,
  foreignPool: 60,
};

/** Flows keep inside their pool, and messages run along the gaps between pools. */
function getPoolCost({ source, target }, { pool }) {
  if (source.pool === target.pool) {
    return pool === source.pool ? 0 : COST.foreignPool;
  }
  if (pool === null) {
    return 0;
  }
  return pool.children.length > 0 ? COST.messageInsidePool : COST.foreignPool;
}

function getLengthCost({ source, target }, indices) {
  let length = 0;
  // A route that leaves or enters at the far side of a node needs two more steps.
  let backtrackLength = -Math.abs(source.x - target.x) - 2;
  let { isHorizontal } = source;
  for (let index = 2; index < indices.length; index++) {
    const difference = indices[index] - indices[index - 2];
    const segmentLength = difference < 0 ? -difference : difference;
    length += segmentLength;
    backtrackLength += isHorizontal ? segmentLength : 0;
    isHorizontal = !isHorizontal;
  }
  return (
    length * COST.step +
    (backtrackLength > 0 ? backtrackLength * COST.backtrackStep : 0)
  );
}

function checkTerminal(grid, terminal, end) {
  const status = checkPortSegment(grid, terminal, end, null);
  if (status === BLOCKED) {
    terminal.blockedLength = Math.abs(end - terminal.position);
  }
  return status;
}

function getPortCost({ grid, source, target }, indices) {
  const segmentCount = indices.length - 2;
  if (segmentCount === 1) {
    const status = checkPortSegment(grid, source, target.position, target);
    return status === FREE ? 0 : Infinity;
  }
  const sourceStatus = checkTerminal(grid, source, indices[2]);
  if (sourceStatus === BLOCKED) {
    return Infinity;
  }
  const targetStatus = checkTerminal(grid, target, indices[segmentCount - 1]);
  // One track cannot lie both before and after the tracks that it faces.
  const isTrackCyclic =
    segmentCount === 3 &&
    sourceStatus === FACING &&
    targetStatus === FACING &&
    source.sign !== target.sign;
  if (targetStatus === BLOCKED || isTrackCyclic) {
    return Infinity;
  }
  return sourceStatus === FREE && targetStatus === FREE ? 0 : COST.facingPort;
}

/** Returns the grid index, toward `end`, up to which other edges of the port have paid for crossings. */
function skipSharedPart(grid, { port, sign, position }, end) {
  // Those edges may have entered a container that this one must not.
  if (!port?.span || grid.hasContainers) {
    return position;
  }
  return sign > 0
    ? Math.min(port.span.end - 1, end)
    : Math.max(port.span.start + 1, end);
}

/**
 * Returns the cost of the route `indices` from `search.source` to
 * `search.target`. A result of `search.cost` or more may be incomplete.
 */
export function computeRouteCost(search, indices) {
  const { grid, source, target, cost: maxCost } = search;
  const segmentCount = indices.length - 2;
  let cost = source.cost + target.cost + (segmentCount - 1) * COST.bend;
  cost += getLengthCost(search, indices);
  if (cost < maxCost) {
    cost += getPortCost(search, indices);
  }
  let { isHorizontal } = source;
  for (let index = 0; index < segmentCount && cost < maxCost; index++) {
    const from =
      index === 0 ? skipSharedPart(grid, source, indices[2]) : indices[index];
    const to =
      index === segmentCount - 1
        ? skipSharedPart(grid, target, from)
        : indices[index + 2];
    const min = from < to ? from : to;
    const max = from < to ? to : from;
    const lineIndex = indices[index + 1];
    const crossLines = isHorizontal ? grid.xLines : grid.yLines;
    cost += sumCrossingCosts(
      search,
      crossLines,
      lineIndex,
      min,
      max,
      maxCost - cost,
    );
    if (cost < maxCost && isChannel(lineIndex)) {
      const line = (isHorizontal ? grid.yLines : grid.xLines)[lineIndex];
      cost += isHorizontal ? getPoolCost(search.edge, line) : 0;
      cost += line.blocks
        ? sumTrackCosts(search, line, indices, index, min, max)
        : 0;
    }
    isHorizontal = !isHorizontal;
  }
  return cost;
}
