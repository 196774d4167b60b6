import {
  createSpan,
  indexSpan,
  isChannel,
  listSpansInRange,
} from '../grid/gridLines';
import { getSideKey } from '../grid/headings';
import { FACING, checkPortSegment } from './checkPortSegment';
import { getTurn, sharesPort } from './crossingCost';

const NO_PORTS = Object.freeze([]);

/** Returns the side of `node` at a grid point, and creates it on first use. */
export function getSide(grid, node, x, y, heading) {
  const key = getSideKey(grid, x, y, heading);
  let side = grid.sides.get(key);
  if (!side) {
    const { isHorizontal, sign } = heading;
    side = {
      hasBoundaries: false,
      portPitch: 0,
      firstOffset: null,
      node,
      isHorizontal,
      sign,
      line: isHorizontal ? grid.yLines[y] : grid.xLines[x],
      crossLine: isHorizontal ? grid.xLines[x] : grid.yLines[y],
      // The farthest grid index that a segment from this side reaches.
      reach: (isHorizontal ? x : y) + sign,
      ports: NO_PORTS,
    };
    grid.sides.set(key, side);
  }
  return side;
}

/** Attaches `edge` to the port of `terminal`. A terminal in a channel has none. */
function attachToPort(grid, edge, terminal, isStraight) {
  if (isChannel(terminal.lineIndex)) {
    return;
  }
  const { node, x, y, heading, isSource } = terminal;
  terminal.side ??= getSide(grid, node.host ?? node, x, y, heading);
  if (terminal.port && !(isStraight && terminal.port.straightSpan)) {
    terminal.port.isShared = true;
    return;
  }
  terminal.port = {
    isShared: false,
    // The segment of the edges that bend, and that of the one that does not.
    span: null,
    straightSpan: null,
    offset: 0,
    node,
    isSource,
    edge,
  };
  const { side, port } = terminal;
  side.ports = side.ports === NO_PORTS ? [port] : side.ports.concat(port);
}

/** Extends `span` to cover `min` to `max`, and counts `edge` as one of its edges. */
function extendSpan(span, edge, min, max, crossLineCount) {
  if (span.edgeCount === 0) {
    span.edge = edge;
    indexSpan(span, min, max, crossLineCount);
  }
  if (min < span.start) {
    indexSpan(span, min, span.start, crossLineCount);
    span.start = min;
  }
  if (max > span.end) {
    indexSpan(span, span.end, max, crossLineCount);
    span.end = max;
  }
  span.edgeCount++;
}

function createStraightSpan({ source, target }, line, min, max) {
  const span = createSpan(line, min, max);
  span.side = source.side;
  span.oppositeSide = target.side;
  source.port.straightSpan = span;
  target.port.straightSpan = span;

  return span;
}

function getPortSpan({ port, side }, line, min, max) {
  side.reach =
    side.sign > 0 ? Math.max(side.reach, max) : Math.min(side.reach, min);
  port.span ??= createSpan(line, min, max);
  port.span.side = side;
  return port.span;
}

function findSharedSpan({ source, target, spans: ownSpans }, line, min, max) {
  return listSpansInRange(line, min, max).find(
    span => sharesPort(span, source, target) && !ownSpans.includes(span),
  );
}

/** Returns the span of a channel segment. Edges with a common port merge into one span. */
function getChannelSpan(route, segmentIndex, line, min, max, pin) {
  const { source, target, indices } = route;
  let span = pin === 0 && findSharedSpan(route, line, min, max);
  if (span) {
    span.sourcePort = span.sourcePort === source.port ? source.port : null;
    span.targetPort = span.targetPort === target.port ? target.port : null;
  } else {
    span = createSpan(line, min, max);
    span.sourcePort = source.port;
    span.targetPort = target.port;
    span.pin = pin;
    line.tracks ??= [];
    line.tracks.push(span);
  }
  if (min <= span.start) {
    span.startTurn = getTurn(indices, segmentIndex, false);
  }
  if (max >= span.end) {
    span.endTurn = getTurn(indices, segmentIndex, true);
  }
  return span;
}

/**
 * Two segments that end in one channel from opposite directions would overlap
 * if their tracks were swapped, so the later one is pinned to its own side.
 */
function computePin(grid, terminal, channel) {
  return isChannel(channel) &&
    checkPortSegment(grid, terminal, channel, null) === FACING
    ? -terminal.sign * ++grid.pinCount
    : 0;
}

/** Records `route` in the grid as the route of `edge`, with one span per segment. */
export function commitRoute(grid, edge, route) {
  const { source, target, indices } = route;
  const lastIndex = indices.length - 3;
  const isStraight = lastIndex === 0;
  attachToPort(grid, edge, source, isStraight);
  attachToPort(grid, edge, target, isStraight);
  const sourcePin = lastIndex > 0 ? computePin(grid, source, indices[2]) : 0;
  const targetPin =
    lastIndex > 0 ? computePin(grid, target, indices[lastIndex]) : 0;

  route.spans = new Array(lastIndex + 1);
  let { isHorizontal } = source;
  for (let index = 0; index <= lastIndex; index++) {
    const line = (isHorizontal ? grid.yLines : grid.xLines)[indices[index + 1]];
    const from = indices[index];
    const to = indices[index + 2];
    const min = from < to ? from : to;
    const max = from < to ? to : from;
    let span;
    if (isChannel(line.index)) {
      const pin =
        (index === 1 ? sourcePin : 0) ||
        (index === lastIndex - 1 ? targetPin : 0);
      span = getChannelSpan(route, index, line, min, max, pin);
    } else if (isStraight) {
      span = createStraightSpan(route, line, min, max);
    } else {
      span = getPortSpan(index === 0 ? source : target, line, min, max);
    }
    const crossLines = isHorizontal ? grid.xLines : grid.yLines;
    extendSpan(span, edge, min, max, crossLines.length);
    route.spans[index] = span;
    isHorizontal = !isHorizontal;
  }
  edge.route = route;
}
