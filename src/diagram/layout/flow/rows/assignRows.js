import {
  ABOVE,
  BELOW,
  createBranch,
  listBranches,
  listOpenExits,
  selectMainExit,
} from './branches';
import { getSlot, isCellFree, occupyRows } from './occupancy';
import { placeAttachments } from './placeAttachments';
import { placeRun } from './placeRun';
import { rankNodes } from './rankNodes';

/**
 * Claims and places the path that begins at `first`, one run per band, and
 * returns its branches.
 */
function* placePath(first, branch) {
  const { edge: entryEdge, side } = branch;
  const isInSideBranch = entryEdge !== null;
  const path = [];
  const splits = [];
  let runStartIndex = 0;
  let runEntryEdge = entryEdge;
  let node = first;
  while (node) {
    node.isClaimed = true;
    path.push(node);
    const exits = listOpenExits(node);
    const mainExit = selectMainExit(node, exits, isInSideBranch);
    if (exits.length > (mainExit ? 1 : 0)) {
      splits.push({ exits, mainExit, isInSideBranch });
    }
    const next = mainExit ? mainExit.head : node.nextIsolated;
    if (!next || next.isClaimed || next.parent !== node.parent) {
      placeRun(path.slice(runStartIndex), runEntryEdge, branch);
      runStartIndex = path.length;
      runEntryEdge = mainExit;
      yield;
    } else if (mainExit) {
      mainExit.isInsideRun =
        mainExit.source === node && mainExit.target === next;
    }
    node = next?.isClaimed ? null : next;
  }
  const branches = splits.flatMap(split => listBranches(split, side));
  placeAttachments(path, branches, entryEdge ? side : ABOVE);
  return branches;
}

/** Places everything reachable from `first`. A branch that begins later lies closer in. */
function* placeComponent(first) {
  const stack = [createBranch(null, BELOW, null, 0)];
  while (stack.length > 0) {
    const current = stack.pop();
    const node = current.edge ? current.edge.head : first;
    if (!node.isClaimed) {
      const branches = yield* placePath(node, current);
      branches
        .map((branch, index) => ({ branch, index }))
        .sort(
          (a, b) =>
            a.branch.firstColumn - b.branch.firstColumn || b.index - a.index,
        )
        .forEach(({ branch }) => stack.push(branch));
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
  return node.forwardEntryCount === 0;
}

/**
 * Sets the `row` of every node inside its band or container, innermost
 * container first. Yields after each run.
 */
export function* assignRows({ root, containers, sortedNodes }) {
  rankNodes(sortedNodes);
  const scopes = [root, ...containers].reverse();
  const membersByScope = new Map(scopes.map(scope => [scope, []]));
  for (const node of sortedNodes) {
    membersByScope.get(node.scope).push(node);
  }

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
