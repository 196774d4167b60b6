import { isChannel } from '../grid/gridLines';
import {
  DOWN,
  HEADINGS,
  UP,
  getBoundaryHeading,
  getSideKey,
} from '../grid/headings';

/*
 * A terminal is one way for an edge end to meet its node: a grid point and the
 * heading away from the node. All ends at one point and heading form a side,
 * and the ends that coincide exactly form a port of that side.
 */

/** The cost of each heading, in the order of HEADINGS, or null if it is never used. One bend costs 10. */
const HEADING_COSTS = {
  stepExit: [0, 12, null, 12],
  stepEntry: [null, 12, 0, 12],
  gatewayExit: [0, 0, null, 0],
  gatewayEntry: [null, 1, 0, 1],
  barExit: [0, null, null, null],
  barEntry: [null, null, 0, null],
  loopExit: [4, 0, 6, 0],
  loopEntry: [12, 0, 4, 0],
  selfLoopExit: [0, 15, 15, 15],
  message: [18, 0, 18, 0],
  attachment: [13, 0, 13, 0],
  attachedNode: [2, 0, 2, 0],
};
const SHARED_PORT_COST = { gateway: 2, step: 4, labeled: 8, mainPath: 14 };
const EXTRA_PORT_COST = { gateway: 45, smallNode: 22, step: 7 };
const MAX_SMALL_NODE_SIZE = 56;

/** The length of a side that each port takes before distinct edges begin to share. */
const MIN_DISTINCT_PORT_PITCH = 8;

function getHeadingCosts(edge, node, isSource) {
  if (edge.source === edge.target && isSource) {
    return HEADING_COSTS.selfLoopExit;
  }
  if (edge.role !== 'flow' && !edge.isOrdering) {
    return node.owner ? HEADING_COSTS.attachedNode : HEADING_COSTS[edge.role];
  }
  if (node.isBar) {
    return isSource ? HEADING_COSTS.barExit : HEADING_COSTS.barEntry;
  }
  if (!edge.isForward && edge.source.host !== edge.target) {
    return isSource ? HEADING_COSTS.loopExit : HEADING_COSTS.loopEntry;
  }
  if (node.isGateway) {
    return isSource ? HEADING_COSTS.gatewayExit : HEADING_COSTS.gatewayEntry;
  }
  return isSource ? HEADING_COSTS.stepExit : HEADING_COSTS.stepEntry;
}

export function getEndLabel(edge, isSource) {
  return isSource ? edge.sourceLabel : edge.targetLabel;
}

/**
 * Finds the port of `side` that the edge end may share. Outside processes, edge
 * types differ by their markers, so ends stay apart while the side has room.
 */
function findSharedPort({ edge, isProcess }, node, isSource, side) {
  const sideLength = side.isHorizontal ? node.height : node.width;
  // The flows that leave a task may carry different markers, too.
  const isJunction = !node.isBar && (!isSource || node.hasOutline);
  const mayShare =
    (isProcess && edge.role === 'flow' && isJunction) ||
    (edge.role === 'attachment' && node.owner !== null) ||
    (side.ports.length + 2) * MIN_DISTINCT_PORT_PITCH > sideLength;
  if (!mayShare || edge.isDuplicate || getEndLabel(edge, isSource)) {
    return null;
  }
  for (let index = 0; index < side.ports.length; index++) {
    const port = side.ports[index];
    if (
      port.node === node &&
      port.isSource === isSource &&
      port.edge.role === edge.role &&
      port.edge.isReversed === edge.isReversed &&
      !getEndLabel(port.edge, isSource)
    ) {
      return port;
    }
  }
  return null;
}

function getOccupiedSideCost(edge, { node, port, isSource }) {
  if (port) {
    if (node.isGateway && port.straightSpan) {
      return SHARED_PORT_COST.mainPath;
    }
    if (edge.label && !isSource) {
      return SHARED_PORT_COST.labeled;
    }
    return node.isGateway ? SHARED_PORT_COST.gateway : SHARED_PORT_COST.step;
  }
  if (node.isGateway && !node.isBar) {
    return EXTRA_PORT_COST.gateway;
  }
  return Math.max(node.width, node.height) <= MAX_SMALL_NODE_SIZE
    ? EXTRA_PORT_COST.smallNode
    : EXTRA_PORT_COST.step;
}

function createTerminalAt(search, isSource, x, y, heading) {
  const { grid, edge } = search;
  const node = isSource ? edge.source : edge.target;
  const { isHorizontal, sign } = heading;
  const side = grid.sides.get(getSideKey(grid, x, y, heading)) ?? null;
  const terminal = {
    port: null,
    cost: 0,
    // The shortest length at which a segment from here was found blocked.
    blockedLength: Infinity,
    node,
    isSource,
    x,
    y,
    heading,
    isHorizontal,
    sign,
    lineIndex: isHorizontal ? y : x,
    position: isHorizontal ? x : y,
    side,
  };
  if (side) {
    terminal.port = findSharedPort(search, node, isSource, side);
    terminal.cost = getOccupiedSideCost(edge, terminal);
  }
  return terminal;
}

function clampIndex(index, min, max) {
  return isChannel(index) ? min : Math.min(Math.max(index, min), max);
}

/** Creates the terminal on the side of a shape, container or overlay that faces `heading`. */
export function createTerminal(search, isSource, heading) {
  const { grid, edge } = search;
  const node = isSource ? edge.source : edge.target;
  const other = isSource ? edge.target : edge.source;
  if (heading.isHorizontal) {
    const x = heading.sign > 0 ? node.right : node.left;
    const y = node.isBar ? clampIndex(other.y, node.top, node.bottom) : node.y;
    return createTerminalAt(search, isSource, x, y, heading);
  }
  const x = node.isFrame
    ? clampIndex(other.x, node.x, grid.columnIndices[node.lastColumn])
    : node.x;
  const y = heading.sign > 0 ? node.bottom : node.top;
  return createTerminalAt(search, isSource, x, y, heading);
}

export function containsGridPoint(frame, x, y) {
  return x > frame.left && x < frame.right && y > frame.top && y < frame.bottom;
}

function enclosesNode(frame, { x, top, bottom }) {
  return (
    containsGridPoint(frame, x, top) && containsGridPoint(frame, x, bottom)
  );
}

/** Lists terminals on the top and bottom borders of `frame`, close to `other`. */
function listBorderTerminals(search, isSource, frame, other) {
  const isInside = enclosesNode(frame, other);
  const channels = isChannel(other.x) ? [other.x] : [other.x + 1, other.x - 1];
  const xs = isInside || isChannel(other.x) ? channels : [...channels, other.x];
  return xs.flatMap(x => [
    createTerminalAt(
      search,
      isSource,
      x,
      isInside ? frame.top : frame.bottom,
      DOWN,
    ),
    createTerminalAt(
      search,
      isSource,
      x,
      isInside ? frame.bottom : frame.top,
      UP,
    ),
  ]);
}

/** Lists the terminals of one end of `search.edge`. */
export function listTerminals(search, isSource) {
  const { source, target } = search.edge;
  const node = isSource ? source : target;
  const other = isSource ? target : source;
  if (node.host) {
    return [createTerminal(search, isSource, getBoundaryHeading(node))];
  }
  if (node.isBand || (node.isFrame && enclosesNode(node, other))) {
    return listBorderTerminals(search, isSource, node, other);
  }
  const costs = getHeadingCosts(search.edge, node, isSource);
  const terminals = [];
  for (const heading of HEADINGS) {
    const headingCost = costs[heading.index];
    if (headingCost !== null) {
      const terminal = createTerminal(search, isSource, heading);
      terminal.cost += headingCost;
      terminals.push(terminal);
    }
  }
  return terminals;
}

/** Creates a terminal that heads vertically into a channel which no other edge can block. */
export function createDetourTerminal(search, isSource) {
  const node = isSource ? search.edge.source : search.edge.target;
  if (!node.isFrame) {
    return createTerminal(
      search,
      isSource,
      node.host ? getBoundaryHeading(node) : DOWN,
    );
  }
  const x = isSource ? node.right - 1 : node.left + 1;
  return createTerminalAt(search, isSource, x, node.bottom, DOWN);
}
