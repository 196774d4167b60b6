/*
 * What one band or container holds so far, while rows are assigned. It is
 * indexed by slot: slot 2 * column + 1 is a column, and the even slots are the
 * channels between columns. A block is { firstSlot, lastSlot, rowsAbove,
 * rowsBelow }. A connector is the expected vertical segment of an edge.
 */

export function getSlot(column) {
  return 2 * column + 1;
}

export function getOccupancy(region) {
  region.occupancy ??= {
    // Per slot, a linked list of ranges, newest first.
    ranges: [],
    connectors: [],
    minRow: Infinity,
    maxRow: -Infinity,
  };
  return region.occupancy;
}

/** Each range also holds the extent of the list from there on, so that a search can stop early. */
function prependRange(rangesBySlot, slot, minRow, maxRow) {
  const next = rangesBySlot[slot];
  rangesBySlot[slot] = {
    minRow,
    maxRow,
    listMinRow: next && next.listMinRow < minRow ? next.listMinRow : minRow,
    listMaxRow: next && next.listMaxRow > maxRow ? next.listMaxRow : maxRow,
    next,
  };
}

export function occupyRows(occupancy, firstSlot, lastSlot, minRow, maxRow) {
  const { ranges } = occupancy;
  for (let slot = firstSlot; slot <= lastSlot; slot++) {
    prependRange(ranges, slot, minRow, maxRow);
  }
  occupancy.minRow = Math.min(occupancy.minRow, minRow);
  occupancy.maxRow = Math.max(occupancy.maxRow, maxRow);
}

export function addConnector({ connectors }, slot, row, otherRow) {
  prependRange(
    connectors,
    slot,
    Math.min(row, otherRow),
    Math.max(row, otherRow),
  );
}

function countOverlaps(firstRange, minRow, maxRow) {
  let count = 0;
  for (
    let range = firstRange;
    range && range.listMinRow <= maxRow && range.listMaxRow >= minRow;
    range = range.next
  ) {
    if (range.minRow <= maxRow && range.maxRow >= minRow) {
      count++;
    }
  }
  return count;
}

export function isCellFree({ ranges }, slot, row) {
  return countOverlaps(ranges[slot], row, row) === 0;
}

/**
 * Counts the connectors that `block` would cross in `row`. Returns Infinity if
 * one of its cells is taken.
 */
export function countBlockCrossings({ ranges, connectors }, block, row) {
  const minRow = row - block.rowsAbove;
  const maxRow = row + block.rowsBelow;
  let count = 0;
  for (let slot = block.firstSlot; slot <= block.lastSlot; slot++) {
    const range = ranges[slot];
    if (range && countOverlaps(range, minRow, maxRow) > 0) {
      return Infinity;
    }
    const connector = connectors[slot];
    if (connector) {
      count += countOverlaps(connector, minRow, maxRow);
    }
  }
  return count;
}

/** Counts the blocks in `slot` from `row` up to, but excluding, `otherRow`. */
export function countConnectorCrossings({ ranges }, slot, row, otherRow) {
  return row < otherRow
    ? countOverlaps(ranges[slot], row, otherRow - 1)
    : countOverlaps(ranges[slot], otherRow + 1, row);
}

/** Returns the first row from `row` toward `side` (1 or -1) where `blocks` clear all content. */
export function findOuterRow({ ranges }, blocks, row, side) {
  let outerRow = row;
  blocks.forEach(({ firstSlot, lastSlot, rowsAbove, rowsBelow }) => {
    for (let slot = firstSlot; slot <= lastSlot; slot++) {
      const range = ranges[slot];
      if (range) {
        outerRow =
          side > 0
            ? Math.max(outerRow, range.listMaxRow + 1 + rowsAbove)
            : Math.min(outerRow, range.listMinRow - 1 - rowsBelow);
      }
    }
  });
  return outerRow;
}
