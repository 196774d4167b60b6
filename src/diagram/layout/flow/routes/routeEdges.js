import { visitInBatches } from '../../../runSteps';
import { DOWN, LEFT, RIGHT, UP, getBoundaryHeading } from '../grid/headings';
import { commitRoute, getSide } from './commitRoute';
import { findDetour } from './findDetour';
import { createSearch, findRoute } from './findRoute';
import {
  createRoute,
  listStraightIndices,
  tryStraightRoute,
} from './routeTemplates';
import { createTerminal } from './terminals';

function routeStraight(flowGraph, grid, edge, sourceHeading, targetHeading) {
  const search = createSearch(flowGraph, grid, edge);
  search.source = createTerminal(search, true, sourceHeading);
  search.target = createTerminal(search, false, targetHeading);
  if (edge.isInsideRun) {
    // assignRows has reserved the cells between the two nodes.
    search.route = createRoute(search, listStraightIndices(search));
  } else {
    tryStraightRoute(search);
  }
  if (search.route) {
    commitRoute(grid, edge, search.route);
  }
}

/** Routes a forward edge that needs no bend, before others can take its ports. */
function routeAlignedEdge(flowGraph, grid, edge) {
  const { source, target } = edge;
  if (!edge.isForward || edge.isDuplicate || source.host || target.host) {
    return;
  }
  if (source.y === target.y || source.isBar || target.isBar) {
    routeStraight(flowGraph, grid, edge, RIGHT, LEFT);
  } else if (source.x === target.x && source.y < target.y) {
    routeStraight(flowGraph, grid, edge, DOWN, UP);
  } else if (source.x === target.x) {
    routeStraight(flowGraph, grid, edge, UP, DOWN);
  }
}

/** Edges with a lower priority value choose their ports and channels first. */
function getPriority({ role, isForward, source, target }) {
  if (isForward) {
    return source.isGateway || source.host ? 0 : 1;
  }
  if (
    role !== 'flow' &&
    (source.x === target.x || source.isBand || target.isBand)
  ) {
    return 2;
  }
  return role === 'attachment' ? 4 : 3;
}

/** Sets the `route` of every edge. Yields after each search. */
export function* routeEdges(flowGraph, grid) {
  for (const node of flowGraph.nodes) {
    if (node.host) {
      const { host, x, y } = node;
      getSide(grid, host, x, y, getBoundaryHeading(node)).hasBoundaries = true;
    }
  }

  const otherEdges = [];
  yield* visitInBatches(flowGraph.edges, edge => {
    if (edge.isInsideRun) {
      routeStraight(flowGraph, grid, edge, RIGHT, LEFT);
    } else {
      otherEdges.push(edge);
    }
  });
  const pending = [];
  yield* visitInBatches(otherEdges, edge => {
    routeAlignedEdge(flowGraph, grid, edge);
    if (!edge.route) {
      const { source, target } = edge;
      const length =
        Math.abs(source.x - target.x) + Math.abs(source.y - target.y);
      pending.push({ edge, priority: getPriority(edge), length });
    }
  });
  pending.sort(
    (a, b) =>
      a.priority - b.priority ||
      a.length - b.length ||
      a.edge.index - b.edge.index,
  );
  for (const { edge } of pending) {
    const search = createSearch(flowGraph, grid, edge);
    commitRoute(grid, edge, findRoute(search) ?? findDetour(search, flowGraph));
    yield;
  }
}
