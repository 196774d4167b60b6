import { END_RANK } from './rankNodes';

export const ABOVE = -1;
export const BELOW = 1;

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
 * Returns the side on which the edges to other bands of the branch `edge` and of
 * the main path do not cross, or 0. It reads no column, so a longer path changes no side.
 */
function findUncrossedSide(edge, mainExit) {
  const { head, tail } = edge;
  const mainHead = mainExit?.head ?? tail;
  if (head.bandIndex !== mainHead.bandIndex) {
    return head.bandIndex > mainHead.bandIndex ? BELOW : ABOVE;
  }
  const mainBias = mainExit && head.isBeforeJoin ? mainHead.bandBias : 0;
  return Math.sign(head.bandBias - mainBias);
}

/** `previous` is the sibling that is placed before this branch. */
export function createBranch(edge, side, previous, firstColumn) {
  return { edge, side, previous, firstColumn };
}

function getFirstColumn({ tail, head }) {
  return head.endRank === END_RANK.loop
    ? Math.min(head.loopColumn, tail.lastColumn)
    : tail.lastColumn;
}

/**
 * Lists the exits other than `mainExit`, each with its side, innermost first.
 * Those of a side branch all lead outward, where there is always room.
 */
export function listBranches({ exits, mainExit, isInSideBranch }, pathSide) {
  const node = exits[0].tail;
  const isEarlier = edge =>
    mainExit && edge.index < mainExit.index && !edge.source.host;
  const earlier = exits.filter(isEarlier).reverse();
  const later = exits.filter(edge => edge !== mainExit && !isEarlier(edge));
  // The third branch of a decision takes the corner that is still free.
  const cornerExits =
    node.role === 'decision' && earlier.length === 0
      ? later.filter(edge => edge.head.parent === node.parent)
      : [];
  const selectSide = edge => {
    const { bandIndex } = edge.head;
    const isBesidePath =
      bandIndex === node.bandIndex || bandIndex === mainExit?.head.bandIndex;
    if (isBesidePath && (isInSideBranch || edge.source.host)) {
      return pathSide;
    }
    const side = findUncrossedSide(edge, mainExit);
    if (side !== 0) {
      return side;
    }
    if (edge === cornerExits[1]) {
      return -selectSide(cornerExits[0]);
    }
    return isEarlier(edge) ? -pathSide : pathSide;
  };
  let previous = mainExit ? createBranch(mainExit, 0, null, 0) : null;
  return sortShorterFirst(earlier)
    .concat(sortShorterFirst(later))
    .map(edge => {
      previous = createBranch(
        edge,
        selectSide(edge),
        previous,
        getFirstColumn(edge),
      );
      return previous;
    });
}
