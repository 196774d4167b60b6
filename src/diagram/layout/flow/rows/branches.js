export const ABOVE = -1;
export const BELOW = 1;

/** How a path finishes. The branch with the highest rank stays straight. */
const END_RANK = { loop: 0, open: 1, end: 2 };

/** Sets `endRank`, and `loopColumn`: the first column that the paths from a node return to. */
export function rankNodes(sortedNodes) {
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

/** Lists the forward edges from `node` to nodes that belong to no path yet. */
export function listOpenExits(node) {
  const exits = [];
  for (let index = 0; index < node.edges.length; index++) {
    const edge = node.edges[index];
    if (edge.tail === node && edge.isForward && !edge.head.isClaimed) {
      exits.push(edge);
    }
  }
  return exits;
}

/**
 * Selects the exit of `node` that stays in its row: the first that reaches an
 * end or, if `node` lies in a side branch, the first that is no loop.
 */
export function selectMainExit(node, exits, isInSideBranch) {
  const continuesRow = ({ source, head }) =>
    !source.host && head.column > node.lastColumn;
  if (exits.length === 1) {
    return continuesRow(exits[0]) ? exits[0] : undefined;
  }
  const rowExits = exits.filter(continuesRow);
  const minRank = Math.min(
    rowExits.reduce(
      (rank, { head }) => Math.max(rank, head.endRank),
      END_RANK.loop,
    ),
    isInSideBranch ? END_RANK.open : END_RANK.end,
  );
  const candidates = rowExits.filter(({ head }) => head.endRank >= minRank);
  if (node.role === 'parallel' && !isInSideBranch) {
    // Parallel branches are equals, so they spread evenly around the fork.
    const local = candidates.filter(edge => edge.head.parent === node.parent);
    return local[Math.floor((local.length - 1) / 2)] ?? candidates[0];
  }
  return candidates[0];
}

/** Returns the column in which the branch `edge` joins a placed path, or null. */
function findJoinColumn(edge) {
  let node = edge.head;
  while (node && !node.isPlaced) {
    const tail = node;
    node = tail.edges.find(
      each =>
        each.tail === tail && each.isForward && each.head.column > tail.column,
    )?.head;
  }
  return node ? node.column : null;
}

/** Orders the branches that join again by their length. Open branches keep their index. */
function sortShorterFirst(exits) {
  if (exits.length < 2) {
    return exits;
  }
  const branches = exits.map((edge, index) => ({
    edge,
    index,
    joinColumn: findJoinColumn(edge),
  }));
  const joining = branches
    .filter(({ joinColumn }) => joinColumn !== null)
    .sort((a, b) => b.joinColumn - a.joinColumn || b.index - a.index);
  return branches.map(
    branch => (branch.joinColumn === null ? branch : joining.pop()).edge,
  );
}

/**
 * Lists the exits other than `mainExit`, each with its preferred side, innermost
 * first. Those of a side branch all lead outward, where there is always room.
 */
export function listBranches({ exits, mainExit, isInSideBranch }, pathSide) {
  const node = exits[0].tail;
  const isEarlier = edge =>
    mainExit && edge.index < mainExit.index && !edge.source.host;
  const earlier = exits.filter(isEarlier).reverse();
  const later = exits.filter(edge => edge !== mainExit && !isEarlier(edge));
  // The third branch of a decision takes the corner that is still free.
  const oppositeExit =
    node.role === 'decision' && earlier.length === 0
      ? later.filter(edge => edge.head.parent === node.parent)[1]
      : null;
  return sortShorterFirst(earlier)
    .concat(sortShorterFirst(later))
    .map(edge => ({
      edge,
      side:
        !isInSideBranch && (isEarlier(edge) || edge === oppositeExit)
          ? -pathSide
          : pathSide,
      firstColumn:
        edge.head.endRank === END_RANK.loop
          ? Math.min(edge.head.loopColumn, node.lastColumn)
          : node.lastColumn,
    }));
}
