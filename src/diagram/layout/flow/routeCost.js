import { BLOCKED, FACING, FREE, checkPortSegment } from './checkPortSegment';
import { BLOCK_SIZE, isChannel } from './gridLines';
import { containsGridPoint } from './terminals';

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
  flowCrossing: 32,
  attachmentCrossing: 12,
  needlessBorderCrossing: 1,
  extraTrack: 1,
  facingPort: 3,
  messageInsidePool: 3,
  foreignPool: 60,
};

function containsTerminal(frame, { x, y, sign, isHorizontal }) {
  return isHorizontal
    ? containsGridPoint(frame, x + sign, y)
    : containsGridPoint(frame, x, y + sign);
}

/** Returns the cost of crossing the border of `frame` that lies on line `borderIndex`. */
function getBorderCost({ source, target }, frame, borderIndex) {
  if (frame.isBand) {
    const isBetweenEnds = borderIndex < source.y !== borderIndex < target.y;
    return isBetweenEnds ? 0 : COST.needlessBorderCrossing;
  }
  if (containsTerminal(frame, source) !== containsTerminal(frame, target)) {
    return 0;
  }
  return frame.role === 'overlay' ? COST.needlessBorderCrossing : Infinity;
}

function getCrossingCost(edge, span) {
  return edge.role === 'attachment' || span.edge.role === 'attachment'
    ? COST.attachmentCrossing
    : COST.flowCrossing;
}

/** Sums the cost of the spans that cross `lineIndex` strictly between `min` and `max`. */
function sumCrossingCosts(search, crossLines, lineIndex, min, max, maxCost) {
  const block = Math.floor(lineIndex / BLOCK_SIZE);
  let cost = 0;
  let position = min + 1;
  for (; position < max && cost < maxCost; position++) {
    const { blocks } = crossLines[position];
    const spans = blocks === null ? null : blocks[block];
    for (let index = 0; spans !== null && index < spans.length; index++) {
      const span = spans[index];
      if (span.start < lineIndex && span.end > lineIndex) {
        if (span.frame === null) {
          cost += getCrossingCost(search.edge, span);
        } else {
          cost += getBorderCost(search, span.frame, position);
        }
      }
    }
  }
  search.remainingWorkCount -= position - min;
  return cost;
}

/** Whether all edges of the channel span `span` share a port with one of the terminals. */
export function sharesPort(span, source, target) {
  return (
    (source.port !== null && span.sourcePort === source.port) ||
    (target.port !== null && span.targetPort === target.port)
  );
}

/** Returns the direction, across segment `segmentIndex`, in which the route leaves its lower or upper end. */
export function getTurn(indices, segmentIndex, isUpperEnd) {
  const isAscending = indices[segmentIndex] <= indices[segmentIndex + 2];
  const index =
    isAscending === isUpperEnd ? segmentIndex + 3 : segmentIndex - 1;
  return index < 0 || index >= indices.length
    ? 0
    : Math.sign(indices[index] - indices[segmentIndex + 1]);
}

/**
 * Whether two overlapping spans of one channel cross in either order of their
 * tracks. An end that lies inside the other span demands the side it turns to.
 */
function hasForcedCrossing(span, min, max, minTurn, maxTurn) {
  if (min === span.start || max === span.end) {
    return false;
  }
  const lowerDemand = min > span.start ? minTurn : -span.startTurn;
  const upperDemand = max < span.end ? maxTurn : -span.endTurn;
  return lowerDemand * upperDemand < 0;
}

/** Sums the cost of sharing the channel `line` with the spans already in it. */
function sumTrackCosts(search, { blocks }, indices, segmentIndex, min, max) {
  const minTurn = getTurn(indices, segmentIndex, false);
  const maxTurn = getTurn(indices, segmentIndex, true);
  let cost = 0;
  for (
    let block = Math.floor(min / BLOCK_SIZE);
    block * BLOCK_SIZE <= max;
    block++
  ) {
    const spans = blocks[block];
    const blockStart = block * BLOCK_SIZE;
    for (let index = 0; spans !== null && index < spans.length; index++) {
      const span = spans[index];
      const isFirstVisit = span.start >= blockStart || min >= blockStart;
      search.remainingWorkCount--;
      if (
        isFirstVisit &&
        span.start <= max &&
        span.end >= min &&
        !sharesPort(span, search.source, search.target)
      ) {
        cost += hasForcedCrossing(span, min, max, minTurn, maxTurn)
          ? getCrossingCost(search.edge, span)
          : COST.extraTrack;
      }
    }
  }
  return cost;
}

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
function skipSharedPart({ port, sign, position }, end) {
  if (!port?.span) {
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
  const { grid, source, target } = search;
  const segmentCount = indices.length - 2;
  let cost = source.cost + target.cost + (segmentCount - 1) * COST.bend;
  cost += getLengthCost(search, indices);
  if (cost < search.cost) {
    cost += getPortCost(search, indices);
  }
  let { isHorizontal } = source;
  for (let index = 0; index < segmentCount && cost < search.cost; index++) {
    const from =
      index === 0 ? skipSharedPart(source, indices[2]) : indices[index];
    const to =
      index === segmentCount - 1
        ? skipSharedPart(target, from)
        : indices[index + 2];
    const min = from < to ? from : to;
    const max = from < to ? to : from;
    const line = (isHorizontal ? grid.yLines : grid.xLines)[indices[index + 1]];
    const crossLines = isHorizontal ? grid.xLines : grid.yLines;
    cost += sumCrossingCosts(
      search,
      crossLines,
      line.index,
      min,
      max,
      search.cost - cost,
    );
    if (isChannel(line.index) && cost < search.cost) {
      cost += isHorizontal ? getPoolCost(search.edge, line) : 0;
      cost += line.blocks
        ? sumTrackCosts(search, line, indices, index, min, max)
        : 0;
    }
    isHorizontal = !isHorizontal;
  }
  return cost;
}
