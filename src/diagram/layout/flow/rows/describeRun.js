import { getSlot } from './occupancy';

/** A longer edge reserves no row for itself; it can run along a channel. */
const MAX_RESERVED_SLOT_COUNT = 60;
/** The edges into a node with more edges than this merge in a channel, not in a row each. */
const MAX_RESERVING_EDGE_COUNT = 6;

/** Predicts the slot in which the forward edge `edge` changes rows. */
function predictBendSlot(edge) {
  const { tail, head } = edge;
  if (edge.target.scope !== head.scope) {
    return getSlot(head.column) - 1;
  }
  if (edge.source.scope !== tail.scope) {
    return getSlot(tail.lastColumn) + 1;
  }
  const isSplit = tail.forwardExitCount > 1;
  if (edge.source.host || (tail.isGateway && isSplit)) {
    return getSlot(tail.lastColumn);
  }
  if (head.isGateway || head.forwardEntryCount > 1) {
    return getSlot(head.column);
  }
  return tail.isGateway || isSplit
    ? getSlot(tail.lastColumn)
    : getSlot(head.column) - 1;
}

/** Returns the row of `other` as seen from `node`: infinite in another band, null if unknown. */
export function getRelativeRow(node, other) {
  if (other.bandIndex !== node.bandIndex) {
    return (other.bandIndex - node.bandIndex) * Infinity;
  }
  let row = 0;
  let ancestor = other.host ?? other;
  for (
    ;
    ancestor.depth > node.depth && ancestor.isPlaced;
    ancestor = ancestor.parent
  ) {
    row += ancestor.row;
  }
  return ancestor.isPlaced ? ancestor.row + row : null;
}

/** Lists the cells below `host` that must stay free for the handlers of its boundary nodes. */
function listHandlerBlocks(host) {
  return host.edges
    .filter(
      ({ source, head, isForward }) =>
        source.host === host &&
        isForward &&
        !head.isClaimed &&
        head.parent === host.parent,
    )
    .map(({ head }, index) => ({
      firstSlot: getSlot(host.lastColumn),
      lastSlot: getSlot(head.lastColumn),
      rowsAbove: -(host.rowsBelow + index + 1),
      rowsBelow: host.rowsBelow + index + 1,
    }));
}

function createBlock(first, last, rowsAbove, rowsBelow) {
  return {
    firstSlot: getSlot(first.column),
    lastSlot: getSlot(last.lastColumn),
    rowsAbove,
    rowsBelow,
  };
}

/** Extends the block `line` up to the bend in `slot`. */
function extendLine(line, slot) {
  if (
    slot < line.firstSlot &&
    line.firstSlot - slot <= MAX_RESERVED_SLOT_COUNT
  ) {
    line.firstSlot = slot + 1;
  } else if (
    slot > line.lastSlot &&
    slot - line.lastSlot <= MAX_RESERVED_SLOT_COUNT
  ) {
    line.lastSlot = slot - 1;
  }
}

/** Adds the room that `edge` of `node` needs. `isRunEnd` tells that it continues the run's line. */
function describeEdge({ line, connectors }, node, edge, isRunEnd) {
  const isOutgoing = edge.tail === node;
  const otherRow = getRelativeRow(node, isOutgoing ? edge.target : edge.source);
  let slot = getSlot(node.column);
  if (edge.isForward) {
    slot = predictBendSlot(edge);
    if (isRunEnd && edge.head.edges.length <= MAX_RESERVING_EDGE_COUNT) {
      extendLine(line, slot);
    }
  } else if (edge.isOrdering && Number.isFinite(otherRow)) {
    slot = getSlot(edge.head.column);
    extendLine(line, slot);
  }
  if (otherRow !== null) {
    connectors.push({ slot, otherRow });
  }
}

/**
 * Describes the room that `run` needs: the `blocks` that it takes, the
 * `freeBlocks` that must be free, and the `connectors` to placed nodes.
 */
export function describeRun(run) {
  const first = run[0];
  const last = run[run.length - 1];
  const line = createBlock(first, last, 0, 0);
  const shape = { line, blocks: [line], freeBlocks: [line], connectors: [] };
  for (let position = 0; position < run.length; position++) {
    const node = run[position];
    if (node.isFrame) {
      const block = createBlock(node, node, node.rowsAbove, node.rowsBelow);
      shape.blocks.push(block);
      shape.freeBlocks.push(block);
    }
    if (node.boundaries.length > 0) {
      shape.freeBlocks.push(...listHandlerBlocks(node));
    }
    for (let index = 0; index < node.edges.length; index++) {
      const edge = node.edges[index];
      if (
        !edge.isInsideRun &&
        (edge.isOrdering || edge.role !== 'attachment')
      ) {
        describeEdge(
          shape,
          node,
          edge,
          node === (edge.tail === node ? last : first),
        );
      }
    }
  }
  return shape;
}
