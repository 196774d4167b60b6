/** How a path finishes. The branch with the highest rank stays straight. */
export const END_RANK = { loop: 0, open: 1, end: 2 };

function isJoin(node) {
  return node.entry.flowCount > 1;
}

/** An edge into a join weighs less, since the other paths end there too. */
function weighBandChange({ tail, head }) {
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
      node.bandBias +=
        head.bandIndex === node.bandIndex
          ? head.bandBias
          : weighBandChange(edge);
      node.isBeforeJoin ||= head.isBeforeJoin;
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
  if (isJoin(node)) {
    node.bandBias = 0;
    node.isBeforeJoin = true;
  }
}

/**
 * Summarizes the paths from each node. `loopColumn` is the first column that they
 * return to. `bandBias` weighs their edges to lower bands against those to higher
 * bands, until they join another path or leave their band.
 */
export function rankNodes(sortedNodes) {
  for (let position = sortedNodes.length - 1; position >= 0; position--) {
    rankNode(sortedNodes[position]);
  }
}
