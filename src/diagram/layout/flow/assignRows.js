import { getSlot, isCellFree, occupyRows } from './occupancy';
import { placeAttachments } from './placeAttachments';
import { placeRun } from './placeRun';

const ABOVE = -1;
const BELOW = 1;

/** How a path finishes. The branch with the highest rank stays straight. */
const END_RANK = { loop: 0, open: 1, end: 2 };

/** Sets `endRank`, and `loopColumn`: the first column that the paths from a node return to. */
function rankNodes(sortedNodes) {
  for (let position = sortedNodes.length - 1; position >= 0; position--) {
    const node = sortedNodes[position];
    let hasExit = false;
    for (let index = 0; index < node.edges.length; index++) {
      const { tail, head, isOrdering, isForward } = node.edges[index];
      if (tail === node && isOrdering) {
        hasExit = true;
        node.endRank = Math.max(
          node.endRank,
          isForward ? head.endRank : END_RANK.loop,
        );
        node.loopColumn = Math.min(
          node.loopColumn,
          isForward ? head.loopColumn : head.column,
        );
      }
    }
    if (!hasExit) {
      node.endRank = node.role === 'end' ? END_RANK.end : END_RANK.open;
    }
  }
}

function isOpenExit(node, edge) {
  return edge.tail === node && edge.isForward && !edge.head.isClaimed;
}

/** Selects the exit of `node` that stays in its row: the first that reaches an end. */
function selectMainExit(node, exits) {
  let candidates = [];
  for (let index = 0; index < exits.length; index++) {
    const { source, head } = exits[index];
    if (!source.host && head.column > node.lastColumn) {
      if (
        candidates.length === 0 ||
        head.endRank > candidates[0].head.endRank
      ) {
        candidates = [exits[index]];
      } else if (head.endRank === candidates[0].head.endRank) {
        candidates.push(exits[index]);
      }
    }
  }
  if (node.role === 'parallel') {
    // Parallel branches are equals, so they spread evenly around the fork.
    const local = candidates.filter(edge => edge.head.parent === node.parent);
    return local[Math.floor((local.length - 1) / 2)] ?? candidates[0];
  }
  return candidates[0];
}

/** Lists the exits other than `mainExit`, each with its preferred side, innermost first. */
function listBranches(node, exits, mainExit, pathSide) {
  const isEarlier = edge =>
    mainExit && edge.index < mainExit.index && !edge.source.host;
  const earlier = exits.filter(isEarlier).reverse();
  const later = exits.filter(edge => edge !== mainExit && !isEarlier(edge));
  // The third branch of a decision takes the corner that is still free.
  const oppositeExit =
    node.role === 'decision' && earlier.length === 0
      ? later.filter(edge => edge.head.parent === node.parent)[1]
      : null;
  return [...earlier, ...later].map(edge => ({
    edge,
    side: isEarlier(edge) || edge === oppositeExit ? -pathSide : pathSide,
    firstColumn:
      edge.head.endRank === END_RANK.loop
        ? Math.min(edge.head.loopColumn, node.lastColumn)
        : node.lastColumn,
  }));
}

/**
 * Claims and places the path that begins at `first`, one run per band, and
 * returns its branches.
 */
function placePath(first, entryEdge, side) {
  const path = [];
  const branches = [];
  let run = [];
  let runEntryEdge = entryEdge;
  let node = first;
  while (node) {
    node.isClaimed = true;
    path.push(node);
    run.push(node);
    const exits = [];
    for (let index = 0; index < node.edges.length; index++) {
      if (isOpenExit(node, node.edges[index])) {
        exits.push(node.edges[index]);
      }
    }
    const mainExit = selectMainExit(node, exits);
    if (exits.length > (mainExit ? 1 : 0)) {
      branches.push(...listBranches(node, exits, mainExit, side));
    }
    const next = mainExit ? mainExit.head : node.nextIsolated;
    if (!next || next.isClaimed || next.parent !== node.parent) {
      placeRun(run, runEntryEdge, side);
      run = [];
      runEntryEdge = mainExit;
    }
    node = next?.isClaimed ? null : next;
  }
  placeAttachments(path, entryEdge ? side : ABOVE);
  return branches;
}

/** Places everything reachable from `first`. A branch that begins later lies closer in. */
function* placeComponent(first) {
  const stack = [{ edge: null, side: BELOW }];
  while (stack.length > 0) {
    const { edge, side } = stack.pop();
    const node = edge ? edge.head : first;
    if (!node.isClaimed) {
      placePath(node, edge, side)
        .map((branch, index) => ({ branch, index }))
        .sort(
          (a, b) =>
            a.branch.firstColumn - b.branch.firstColumn || b.index - a.index,
        )
        .forEach(({ branch }) => stack.push(branch));
      yield;
    }
  }
}

/** Extends a fork or join bar over the rows of its branches, as far as cells are free. */
function stretchBar(bar) {
  const { occupancy } = bar.parent;
  const slot = getSlot(bar.column);
  const countFreeRows = side => {
    const maxCount = bar.edges.reduce((count, edge) => {
      const other = edge.tail === bar ? edge.head : edge.tail;
      return edge.isForward && other.parent === bar.parent
        ? Math.max(count, side * (other.row - bar.row))
        : count;
    }, 0);
    let count = 0;
    while (
      count < maxCount &&
      isCellFree(occupancy, slot, bar.row + side * (count + 1))
    ) {
      count++;
    }
    return count;
  };
  bar.rowsAbove = countFreeRows(ABOVE);
  bar.rowsBelow = countFreeRows(BELOW);
  occupyRows(
    occupancy,
    slot,
    slot,
    bar.row - bar.rowsAbove,
    bar.row + bar.rowsBelow,
  );
}

function getRootPriority(node) {
  if (node.role === 'start') {
    return 0;
  }
  return node.isConnected ? 1 : 2;
}

function isSource(node) {
  return !node.edges.some(edge => edge.head === node && edge.isForward);
}

/**
 * Sets the `row` of every node inside its band or container, innermost
 * container first. Yields after each path.
 */
export function* assignRows({ root, containers, sortedNodes }) {
  rankNodes(sortedNodes);
  const scopes = [root, ...containers].reverse();
  const membersByScope = new Map(scopes.map(scope => [scope, []]));
  sortedNodes.forEach(node => membersByScope.get(node.scope).push(node));

  for (const scope of scopes) {
    const members = membersByScope.get(scope);
    const sources = members
      .filter(isSource)
      .sort(
        (a, b) => getRootPriority(a) - getRootPriority(b) || a.index - b.index,
      );
    // Containers that edges join in both directions may have no source.
    for (const node of sources.concat(members)) {
      if (!node.isClaimed) {
        yield* placeComponent(node);
      }
    }
    members.filter(node => node.isBar).forEach(stretchBar);
    if (scope !== root) {
      scope.rowsAbove = -scope.occupancy.minRow;
      scope.rowsBelow = scope.occupancy.maxRow;
    }
  }
}
