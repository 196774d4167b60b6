import { isChannel } from '../grid/gridLines';
import { computeRouteCost } from './routeCost';
import { getEndLabel } from './terminals';

/*
 * Each template builds one route from `search.source` to `search.target`, and
 * keeps it as `search.route` if it is the cheapest so far.
 */

/** Building and rating a route takes about as long as scanning this many grid points. */
const WORK_COUNT_PER_ROUTE = 20;

export function createRoute({ source, target }, indices) {
  return { spans: null, source, target, indices };
}

export function listStraightIndices({ source, target }) {
  return [source.position, source.lineIndex, target.position];
}

function tryRoute(search, indices) {
  search.remainingWorkCount -= WORK_COUNT_PER_ROUTE;
  const cost = computeRouteCost(search, indices);
  if (cost < search.cost) {
    search.cost = cost;
    search.route = createRoute(search, indices);
  }
  if (search.route) {
    search.costLimit = search.remainingWorkCount > 0 ? search.cost : 0;
  }
}

/** Whether a segment from `terminal` may end at the grid index `end`, as far as is known. */
function canReach(terminal, end) {
  const length = (end - terminal.position) * terminal.sign;
  return length > 0 && length < terminal.blockedLength;
}

function isPlainEnd(edge, isSource) {
  const node = isSource ? edge.source : edge.target;
  return !node.host && !getEndLabel(edge, isSource);
}

/** A side has one straight edge, or two plain ones that lead to the same side. */
function allowsStraightEdge(edge, side, oppositeSide) {
  const ports = side ? side.ports.filter(port => port.straightSpan) : [];
  if (ports.length === 0) {
    return true;
  }
  const span = ports[0].straightSpan;
  return (
    ports.length === 1 &&
    (span.side === oppositeSide || span.oppositeSide === oppositeSide) &&
    !side.node.isGateway &&
    [edge, span.edge].every(
      each => isPlainEnd(each, true) && isPlainEnd(each, false),
    )
  );
}

/** Tries the route without bends from `search.source` to `search.target`. */
export function tryStraightRoute(search) {
  const { edge, source, target } = search;
  if (
    source.lineIndex === target.lineIndex &&
    canReach(source, target.position) &&
    canReach(target, source.position) &&
    allowsStraightEdge(edge, source.side, target.side) &&
    allowsStraightEdge(edge, target.side, source.side)
  ) {
    tryRoute(search, listStraightIndices(search));
  }
}

export function tryOneBend(search) {
  const { source, target } = search;
  if (
    canReach(source, target.lineIndex) &&
    canReach(target, source.lineIndex)
  ) {
    tryRoute(search, [
      source.position,
      source.lineIndex,
      target.lineIndex,
      target.position,
    ]);
  }
}

/** Whether any channel can join `search.source` and `search.target` with two bends. */
export function allowsTwoBends({ source, target }) {
  // Two ports of one side lie on the same line, yet apart.
  const hasMiddleSegment =
    source.lineIndex !== target.lineIndex ||
    (source.position === target.position && !isChannel(source.lineIndex));
  const isTargetAhead = (target.position - source.position) * source.sign > 0;
  return hasMiddleSegment && (source.sign === target.sign || isTargetAhead);
}

export function tryTwoBends(search, channel) {
  const { source, target } = search;
  if (canReach(source, channel) && canReach(target, channel)) {
    tryRoute(search, [
      source.position,
      source.lineIndex,
      channel,
      target.lineIndex,
      target.position,
    ]);
  }
}

function tryThreeBends(search, sourceChannel, targetChannel) {
  const { source, target } = search;
  if (
    canReach(source, sourceChannel) &&
    canReach(target, targetChannel) &&
    sourceChannel !== target.lineIndex &&
    targetChannel !== source.lineIndex
  ) {
    tryRoute(search, [
      source.position,
      source.lineIndex,
      sourceChannel,
      targetChannel,
      target.lineIndex,
      target.position,
    ]);
  }
}

export function tryThreeBendsNearSource(search, channel) {
  tryThreeBends(search, search.source.position + search.source.sign, channel);
}

export function tryThreeBendsNearTarget(search, channel) {
  tryThreeBends(search, channel, search.target.position + search.target.sign);
}

export function tryFourBends(search, channel) {
  const { source, target } = search;
  const sourceChannel = source.position + source.sign;
  const targetChannel = target.position + target.sign;
  if (
    sourceChannel !== targetChannel &&
    channel !== source.lineIndex &&
    channel !== target.lineIndex
  ) {
    tryRoute(search, [
      source.position,
      source.lineIndex,
      sourceChannel,
      channel,
      targetChannel,
      target.lineIndex,
      target.position,
    ]);
  }
}
