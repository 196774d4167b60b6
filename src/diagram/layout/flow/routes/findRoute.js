import { DOWN, LEFT, RIGHT, UP } from '../grid/headings';
import { COST } from './routeCost';
import {
  allowsTwoBends,
  tryFourBends,
  tryOneBend,
  tryStraightRoute,
  tryThreeBendsNearSource,
  tryThreeBendsNearTarget,
  tryTwoBends,
} from './routeTemplates';
import { createTerminal, listTerminals } from './terminals';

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
    source: null,
    target: null,
    route: null,
    xChannels: null,
    yChannels: null,
    // The first container or bar that blocked a route.
    obstacle: null,
    cost: Infinity,
    // Only a route that can cost less is tried. It is 0 once the search must stop.
    costLimit: Infinity,
    remainingWorkCount:
      edges.length > MAX_SMALL_GRAPH_EDGE_COUNT
        ? MAX_WORK_COUNT.largeGraph
        : MAX_WORK_COUNT.smallGraph,
    grid,
    edge,
    isProcess,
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

function tryChannels(search, tryTemplate, isVertical, minCost) {
  const channels = isVertical
    ? (search.xChannels ??= listXChannels(search.edge))
    : (search.yChannels ??= listYChannels(search.edge, search.grid));
  for (const channel of channels) {
    if (minCost >= search.costLimit) {
      return;
    }
    tryTemplate(search, channel);
  }
  const { obstacle } = search;
  if (obstacle && minCost < search.costLimit) {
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
    if (allowsTwoBends(search)) {
      tryChannels(search, tryTwoBends, isHorizontal, minCost);
    }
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
  const baseCost = source.cost + bendCount * COST.bend;
  for (const target of targets) {
    if (target.isHorizontal === isTargetHorizontal) {
      const distance =
        Math.abs(source.x - target.x) + Math.abs(source.y - target.y);
      const minCost = baseCost + target.cost + distance * COST.step;
      if (minCost < search.costLimit) {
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
    lengthCost + bendCount * COST.bend < search.costLimit;
    bendCount++
  ) {
    for (const source of sources) {
      tryTargets(search, source, targets, bendCount);
    }
  }
  return search.route;
}
