import { groupItems } from '../../../collections';
import { isAncestor, occupiesCells, setParent } from '../graph/buildFlowGraph';

function isFreeAttachment(node) {
  return (
    (node.role === 'attachment' || node.role === 'overlay') &&
    !node.isFrame &&
    node.boundaries.length === 0 &&
    !node.isConnected
  );
}

function listNeighbors(node) {
  return node.edges
    .map(edge => (edge.tail === node ? edge.head : edge.tail))
    .filter(occupiesCells);
}

/**
 * Two attachments fit beside a node. One with more of its own keeps columns
 * free before and after itself, so that none sits beside another node.
 */
function reserveMarginColumns(attachments) {
  groupItems(
    attachments.filter(node => node.edges.length === 1 && !node.owner.isFrame),
    node => node.owner,
  ).forEach(({ length }, owner) => {
    owner.marginColumnCount = Math.max(0, Math.ceil((length - 2) / 4));
  });
}

/**
 * Lists the attachments that edges join to the flow, directly or through other
 * attachments, and gives each a provisional `owner` that precedes it.
 */
export function listOwnedAttachments({ cellNodes }) {
  const attachments = cellNodes.filter(isFreeAttachment);
  attachments.forEach(node => {
    node.owner =
      listNeighbors(node).find(other => !isFreeAttachment(other)) ?? null;
  });
  const queue = attachments.filter(node => node.owner);
  reserveMarginColumns(queue);
  for (let index = 0; index < queue.length; index++) {
    for (const neighbor of listNeighbors(queue[index])) {
      if (isFreeAttachment(neighbor) && !neighbor.owner) {
        neighbor.owner = queue[index];
        queue.push(neighbor);
      }
    }
  }
  return queue;
}

/** Returns the median of the neighbors of `attachment`, preferably in its own band. */
function selectOwner(attachment) {
  const neighbors = listNeighbors(attachment).filter(node => !node.owner);
  const siblings = neighbors.filter(node =>
    isAncestor(attachment.parent, node),
  );
  const candidates = siblings.length > 0 ? siblings : neighbors;
  candidates.sort((a, b) => a.column - b.column || a.index - b.index);
  return (
    candidates[Math.floor((candidates.length - 1) / 2)] ?? attachment.owner
  );
}

/**
 * Picks the node that each attachment sits next to, once columns are known.
 * An attachment of a whole pool or diagram moves into its owner's lane.
 */
export function assignOwners(attachments) {
  attachments.forEach(attachment => {
    const owner = selectOwner(attachment);
    attachment.owner = owner;
    owner.attachments = [...owner.attachments, attachment];
    if (isAncestor(attachment.parent, owner)) {
      setParent(attachment, owner.parent);
    }
  });
}
