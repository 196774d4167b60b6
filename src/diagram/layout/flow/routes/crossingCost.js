import { BLOCK_SIZE } from '../grid/gridLines';
import { containsGridPoint } from './terminals';

/** In the units of routeCost.js, where one bend costs 10. */
const COST = {
  flowCrossing: 32,
  attachmentCrossing: 12,
  needlessBorderCrossing: 1,
  extraTrack: 1,
};

function containsTerminal(frame, { x, y, sign, isHorizontal }) {
  return isHorizontal
    ? containsGridPoint(frame, x + sign, y)
    : containsGridPoint(frame, x, y + sign);
}

/** Returns the cost of crossing the border of `frame` that lies on line `borderIndex`. */
function getBorderCost(search, frame, borderIndex) {
  const { source, target } = search;
  if (frame.isBand) {
    const isBetweenEnds = borderIndex < source.y !== borderIndex < target.y;
    return isBetweenEnds ? 0 : COST.needlessBorderCrossing;
  }
  if (containsTerminal(frame, source) !== containsTerminal(frame, target)) {
    return 0;
  }
  if (frame.role === 'overlay') {
    return COST.needlessBorderCrossing;
  }
  search.obstacle ??= frame;
  return Infinity;
}

function getCrossingCost(edge, span) {
  return edge.role === 'attachment' || span.edge.role === 'attachment'
    ? COST.attachmentCrossing
    : COST.flowCrossing;
}

/** Sums the cost of the spans that cross `lineIndex` strictly between `min` and `max`. */
export function sumCrossingCosts(
  search,
  crossLines,
  lineIndex,
  min,
  max,
  maxCost,
) {
  const block = Math.floor(lineIndex / BLOCK_SIZE);
  let cost = 0;
  let position = min + 1;
  for (; position < max && cost < maxCost; position++) {
    const { blocks } = crossLines[position];
    for (let entry = blocks && blocks[block]; entry; entry = entry.next) {
      const { span } = entry;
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
  const isOnlyTouching = min === span.end || max === span.start;
  if (isOnlyTouching || min === span.start || max === span.end) {
    return false;
  }
  const lowerDemand = min > span.start ? minTurn : -span.startTurn;
  const upperDemand = max < span.end ? maxTurn : -span.endTurn;
  return lowerDemand * upperDemand < 0;
}

/** Sums the cost of sharing the channel `line` with the spans already in it. */
export function sumTrackCosts(
  search,
  { blocks },
  indices,
  segmentIndex,
  min,
  max,
) {
  const minTurn = getTurn(indices, segmentIndex, false);
  const maxTurn = getTurn(indices, segmentIndex, true);
  let cost = 0;
  for (
    let block = Math.floor(min / BLOCK_SIZE);
    block * BLOCK_SIZE <= max;
    block++
  ) {
    const blockStart = block * BLOCK_SIZE;
    for (let entry = blocks[block]; entry; entry = entry.next) {
      const { span } = entry;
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
