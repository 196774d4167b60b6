import { isChannel } from './gridLines';
import { COST, computeRouteCost } from './routeCost';
import { getEndLabel, listTerminals } from './terminals';

const MAX_BEND_COUNT = 4;
/** How many channels on each side of a node are tried for a middle segment. */
const NEAR_CHANNEL_COUNT = { x: 2, y: 4 };
/** Once a route is known, the search stops after scanning this many grid points. */
const MAX_WORK_COUNT = 1500;

/** Creates the state of the search for one edge; `route` is the cheapest so far. */
export function createSearch(grid, edge, isProcess) {
  return {
    grid,
    edge,
    isProcess,
    source: null,
    target: null,
    route: null,
    cost: Infinity,
    workCount: 0,
  };
}

function tryRoute(search, indices) {
  const { source, target } = search;
  const cost = computeRouteCost(search, indices);
  if (cost < search.cost) {
    search.cost = cost;
    search.route = { source, target, indices, spans: null };
  }
}

function isAhead(terminal, index) {
  return (index - terminal.position) * terminal.sign > 0;
}

function isPlainEnd(edge, isSource) {
  const node = isSource ? edge.source : edge.target;
  return !node.host && !getEndLabel(edge, isSource);
}

/** A side has one straight edge, or two plain ones that lead to the same side. */
function allowsStraightEdge(edge, side, oppositeSide) {
  if (side === null || side.straightSpans.length === 0) {
    return true;
  }
  const [span] = side.straightSpans;
  return (
    side.straightSpans.length === 1 &&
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
    isAhead(source, target.position) &&
    isAhead(target, source.position) &&
    allowsStraightEdge(edge, source.side, target.side) &&
    allowsStraightEdge(edge, target.side, source.side)
  ) {
    tryRoute(search, [source.position, source.lineIndex, target.position]);
  }
}

function tryOneBend(search) {
  const { source, target } = search;
  if (isAhead(source, target.lineIndex) && isAhead(target, source.lineIndex)) {
    tryRoute(search, [
      source.position,
      source.lineIndex,
      target.lineIndex,
      target.position,
    ]);
  }
}

function tryTwoBends(search, channel) {
  const { source, target } = search;
  // Two ports of one side lie on the same line, yet apart.
  const hasMiddleSegment =
    source.lineIndex !== target.lineIndex ||
    (source.position === target.position && !isChannel(source.lineIndex));
  if (
    hasMiddleSegment &&
    isAhead(source, channel) &&
    isAhead(target, channel)
  ) {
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
    isAhead(source, sourceChannel) &&
    isAhead(target, targetChannel) &&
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

function tryThreeBendsNearSource(search, channel) {
  tryThreeBends(search, search.source.position + search.source.sign, channel);
}

function tryThreeBendsNearTarget(search, channel) {
  tryThreeBends(search, channel, search.target.position + search.target.sign);
}

function tryFourBends(search, channel) {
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

/** Lists the channels around the grid indices `borders`, nearest first. */
function listNearChannels(borders, countPerSide, lineCount) {
  const channels = [];
  for (let distance = 1; distance < 2 * countPerSide; distance += 2) {
    for (let index = 0; index < borders.length; index++) {
      // Borders alternate between the upper and the lower one of a node.
      const channel = borders[index] + (index % 2 === 0 ? distance : -distance);
      if (channel >= 0 && channel < lineCount && !channels.includes(channel)) {
        channels.push(channel);
      }
    }
  }
  return channels;
}

function listChannels({ grid, edge: { source, target } }) {
  const yChannels = listNearChannels(
    [source.bottom, source.top, target.bottom, target.top],
    NEAR_CHANNEL_COUNT.y,
    grid.yLines.length,
  );
  if (source.pool !== target.pool) {
    [source.pool, target.pool]
      .filter(Boolean)
      .forEach(pool => yChannels.push(pool.top - 1, pool.bottom + 1));
  }
  const xChannels = listNearChannels(
    [target.right, target.left, source.right, source.left],
    NEAR_CHANNEL_COUNT.x,
    grid.xLines.length,
  );
  return { xChannels, yChannels };
}

function canImprove(search, minCost) {
  return (
    minCost < search.cost &&
    (search.route === null || search.workCount < MAX_WORK_COUNT)
  );
}

function tryChannels(search, tryTemplate, channels, minCost) {
  for (
    let index = 0;
    index < channels.length && canImprove(search, minCost);
    index++
  ) {
    tryTemplate(search, channels[index]);
  }
}

/** Tries every template with `bendCount` bends between the current terminals. */
function tryTemplates(search, bendCount, { xChannels, yChannels }, minCost) {
  const { isHorizontal } = search.source;
  const channelsAhead = isHorizontal ? xChannels : yChannels;
  const channelsBeside = isHorizontal ? yChannels : xChannels;
  if (bendCount === 0) {
    tryStraightRoute(search);
  } else if (bendCount === 1) {
    tryOneBend(search);
  } else if (bendCount === 2) {
    tryChannels(search, tryTwoBends, channelsAhead, minCost);
  } else if (bendCount === 3) {
    tryChannels(search, tryThreeBendsNearSource, channelsBeside, minCost);
    tryChannels(search, tryThreeBendsNearTarget, channelsAhead, minCost);
  } else {
    tryChannels(search, tryFourBends, channelsBeside, minCost);
  }
}

/**
 * Returns the cheapest route among the templates, which are tried from the
 * fewest bends upward, or null if containers block them all.
 */
export function findRoute(search) {
  const channels = listChannels(search);
  const targets = listTerminals(search, false);
  // Terminals on one axis need an even number of bends, and others an odd one.
  const pairsByParity = [[], []];
  listTerminals(search, true).forEach(source => {
    for (let index = 0; index < targets.length; index++) {
      const target = targets[index];
      const distance =
        Math.abs(source.x - target.x) + Math.abs(source.y - target.y);
      pairsByParity[source.isHorizontal === target.isHorizontal ? 0 : 1].push({
        source,
        target,
        minCost: source.cost + target.cost + distance * COST.step,
      });
    }
  });
  for (let bendCount = 0; bendCount <= MAX_BEND_COUNT; bendCount++) {
    const pairs = pairsByParity[bendCount % 2];
    for (let index = 0; index < pairs.length; index++) {
      const minCost = pairs[index].minCost + bendCount * COST.bend;
      if (canImprove(search, minCost)) {
        search.source = pairs[index].source;
        search.target = pairs[index].target;
        tryTemplates(search, bendCount, channels, minCost);
      }
    }
  }
  return search.route;
}
