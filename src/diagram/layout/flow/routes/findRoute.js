import { COST } from './routeCost';
import {
  tryFourBends,
  tryOneBend,
  tryStraightRoute,
  tryThreeBendsNearSource,
  tryThreeBendsNearTarget,
  tryTwoBends,
} from './routeTemplates';
import {
  DOWN,
  LEFT,
  RIGHT,
  UP,
  createTerminal,
  listTerminals,
} from './terminals';

const MAX_BEND_COUNT = 4;
const MAX_CORNER_ROUTE_COST = 1.3 * COST.bend;
/** How many channels above and below each node are tried for a middle segment. */
const NEAR_CHANNEL_COUNT = 4;
/** Once a route is known, the search stops after scanning this many grid points. */
const MAX_WORK_COUNT = { smallGraph: 5000, largeGraph: 600 };
const MAX_SMALL_GRAPH_EDGE_COUNT = 100;

/** Creates the state of the search for one edge; `route` is the cheapest so far. */
export function createSearch({ edges, isProcess }, grid, edge) {
  return {
    grid,
    edge,
    isProcess,
    source: null,
    target: null,
    route: null,
    cost: Infinity,
    remainingWorkCount:
      edges.length > MAX_SMALL_GRAPH_EDGE_COUNT
        ? MAX_WORK_COUNT.largeGraph
        : MAX_WORK_COUNT.smallGraph,
    xChannels: null,
    yChannels: null,
    // The first container or bar that blocked a route.
    obstacle: null,
  };
}

function listXChannels({ source, target }) {
  const channels = [target.left - 1, target.right + 1];
  return channels.concat(
    [source.right + 1, source.left - 1].filter(x => !channels.includes(x)),
  );
}

/** Lists the channels around both ends of an edge, nearest first, and the gaps beside their pools. */
function listYChannels({ source, target }, { yLines }) {
  const channels = [];
  const addChannels = (node, distance) => {
    const below = node.bottom + distance;
    const above = node.top - distance;
    if (below < yLines.length && !channels.includes(below)) {
      channels.push(below);
    }
    if (above >= 0 && !channels.includes(above)) {
      channels.push(above);
    }
  };
  if (source.pool !== target.pool) {
    addChannels(source.pool ?? source, 1);
    addChannels(target.pool ?? target, 1);
  }
  for (let distance = 1; distance < 2 * NEAR_CHANNEL_COUNT; distance += 2) {
    addChannels(source, distance);
    addChannels(target, distance);
  }
  return channels;
}

/** Returns the number of grid steps between the two nodes of an edge. */
function measureGap({ source, target }) {
  return (
    Math.max(0, source.left - target.right, target.left - source.right) +
    Math.max(0, source.top - target.bottom, target.top - source.bottom)
  );
}

function canImprove(search, minCost) {
  return (
    minCost < search.cost &&
    (search.route === null || search.remainingWorkCount > 0)
  );
}

function tryChannels(search, tryTemplate, isVertical, minCost) {
  const channels = isVertical
    ? (search.xChannels ??= listXChannels(search.edge))
    : (search.yChannels ??= listYChannels(search.edge, search.grid));
  for (
    let index = 0;
    index < channels.length && canImprove(search, minCost);
    index++
  ) {
    tryTemplate(search, channels[index]);
  }
  const { obstacle } = search;
  if (obstacle && canImprove(search, minCost)) {
    tryTemplate(search, isVertical ? obstacle.right + 1 : obstacle.bottom + 1);
    tryTemplate(search, isVertical ? obstacle.left - 1 : obstacle.top - 1);
  }
}

/** Tries every template with `bendCount` bends between the current terminals. */
function tryTemplates(search, bendCount, minCost) {
  const { isHorizontal } = search.source;
  if (bendCount === 0) {
    tryStraightRoute(search);
  } else if (bendCount === 1) {
    tryOneBend(search);
  } else if (bendCount === 2) {
    tryChannels(search, tryTwoBends, isHorizontal, minCost);
  } else if (bendCount === 3) {
    tryChannels(search, tryThreeBendsNearSource, !isHorizontal, minCost);
    tryChannels(search, tryThreeBendsNearTarget, isHorizontal, minCost);
  } else {
    tryChannels(search, tryFourBends, !isHorizontal, minCost);
  }
}

function tryTargets(search, source, targets, bendCount) {
  // Terminals on one axis need an even number of bends, and others an odd one.
  const isTargetHorizontal = source.isHorizontal === (bendCount % 2 === 0);
  for (let index = 0; index < targets.length; index++) {
    const target = targets[index];
    if (target.isHorizontal === isTargetHorizontal) {
      const distance =
        Math.abs(source.x - target.x) + Math.abs(source.y - target.y);
      const minCost =
        source.cost +
        target.cost +
        bendCount * COST.bend +
        distance * COST.step;
      if (canImprove(search, minCost)) {
        search.source = source;
        search.target = target;
        tryTemplates(search, bendCount, minCost);
      }
    }
  }
}

/**
 * Tries the usual route of a branch: one bend, through the corner of its split
 * or join. Succeeds only without a crossing, which makes a search needless.
 */
function tryCornerRoute(search, lengthCost) {
  const { source, target } = search.edge;
  const isDescending = source.y < target.y;
  const headings = source.isGateway
    ? [isDescending ? DOWN : UP, LEFT]
    : [RIGHT, isDescending ? UP : DOWN];
  search.source = createTerminal(search, true, headings[0]);
  search.target = createTerminal(search, false, headings[1]);
  search.cost = lengthCost + MAX_CORNER_ROUTE_COST;
  tryOneBend(search);
  search.cost = Infinity;
}

function isBranchEdge({ isForward, source, target }) {
  return (
    isForward &&
    (source.isGateway || target.isGateway) &&
    !(source.isBar || target.isBar || source.host || target.host)
  );
}

/**
 * Returns the cheapest route among the templates, which are tried from the
 * fewest bends upward, or null if containers block them all.
 */
export function findRoute(search) {
  const lengthCost = measureGap(search.edge) * COST.step;
  if (isBranchEdge(search.edge)) {
    tryCornerRoute(search, lengthCost);
    if (search.route) {
      return search.route;
    }
  }
  const sources = listTerminals(search, true);
  const targets = listTerminals(search, false);
  for (
    let bendCount = 0;
    bendCount <= MAX_BEND_COUNT &&
    canImprove(search, lengthCost + bendCount * COST.bend);
    bendCount++
  ) {
    for (let index = 0; index < sources.length; index++) {
      tryTargets(search, sources[index], targets, bendCount);
    }
  }
  return search.route;
}
