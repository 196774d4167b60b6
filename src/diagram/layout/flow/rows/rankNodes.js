/** How a path finishes. The branch with the highest rank stays straight. */
export const END_RANK = { loop: 0, open: 1, end: 2 };

function isJoin(node) {
  return node.entry.flowCount > 1;
}

/** Whether a path from `node` meets another. */
export function reachesJoin(node) {
  return isJoin(node) || node.isBeforeJoin;
}

/**
 * Weighs the edges to lower bands against those to higher bands, on the paths
 * from `node` until they join another or leave their band.
 */
export function getBandBias(node) {
  return isJoin(node) ? 0 : node.bandBias;
}

/** An edge into a join weighs less, since the other paths end there too. */
function getExitBias({ tail, head }) {
  if (head.bandIndex === tail.bandIndex) {
    return getBandBias(head);
  }
  return Math.sign(head.bandIndex - tail.bandIndex) / (isJoin(head) ? 2 : 1);
}

function rankNode(node) {
  let hasExit = false;
  for (let index = 0; index < node.edges.length; index++) {
    const edge = node.edges[index];
    const { tail, head } = edge;
    if (tail === node && edge.isForward) {
      hasExit = true;
      node.endRank = Math.max(node.endRank, head.endRank);
      node.loopColumn = Math.min(node.loopColumn, head.loopColumn);
      node.bandBias += getExitBias(edge);
      node.isBeforeJoin ||= reachesJoin(head);
    } else if (tail === node && edge.isOrdering) {
      hasExit = true;
      node.loopColumn = Math.min(node.loopColumn, head.column);
    } else if (edge.role === 'message') {
      const other = tail === node ? head : tail;
      node.bandBias += Math.sign(other.bandIndex - node.bandIndex);
    }
  }
  if (!hasExit) {
    node.endRank = node.role === 'end' ? END_RANK.end : END_RANK.open;
  }
}

/**
 * Summarizes the paths from each node in `endRank`, `bandBias`, `isBeforeJoin`
 * and `loopColumn`, the first column that they return to.
 */
export function rankNodes(sortedNodes) {
  for (let position = sortedNodes.length - 1; position >= 0; position--) {
    rankNode(sortedNodes[position]);
  }
}
