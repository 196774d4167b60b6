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
    slots: new Map(),
    minRow: Infinity,
    maxRow: -Infinity,
  };
  return region.occupancy;
}

function getSlotContent({ slots }, slot) {
  let content = slots.get(slot);
  if (!content) {
    content = { rows: [], minRow: Infinity, maxRow: -Infinity, connectors: [] };
    slots.set(slot, content);
  }
  return content;
}

export function occupyRows(occupancy, firstSlot, lastSlot, minRow, maxRow) {
  for (let slot = firstSlot; slot <= lastSlot; slot++) {
    const content = getSlotContent(occupancy, slot);
    for (let row = minRow; row <= maxRow; row++) {
      content.rows.push(row);
    }
    if (minRow < content.minRow) {
      content.minRow = minRow;
    }
    if (maxRow > content.maxRow) {
      content.maxRow = maxRow;
    }
  }
  occupancy.minRow = Math.min(occupancy.minRow, minRow);
  occupancy.maxRow = Math.max(occupancy.maxRow, maxRow);
}

export function addConnector(occupancy, slot, row, otherRow) {
  getSlotContent(occupancy, slot).connectors.push({
    minRow: Math.min(row, otherRow),
    maxRow: Math.max(row, otherRow),
  });
}

export function isCellFree({ slots }, slot, row) {
  return !slots.get(slot)?.rows.includes(row);
}

/**
 * Counts the connectors that `block` would cross in `row`. Returns Infinity if
 * one of its cells is taken.
 */
export function countBlockCrossings({ slots }, block, row) {
  const minRow = row - block.rowsAbove;
  const maxRow = row + block.rowsBelow;
  let count = 0;
  for (let slot = block.firstSlot; slot <= block.lastSlot; slot++) {
    const content = slots.get(slot);
    if (!content) {
      continue;
    }
    const { rows, connectors } = content;
    if (minRow <= content.maxRow && maxRow >= content.minRow) {
      for (let index = 0; index < rows.length; index++) {
        if (rows[index] >= minRow && rows[index] <= maxRow) {
          return Infinity;
        }
      }
    }
    for (let index = 0; index < connectors.length; index++) {
      const connector = connectors[index];
      if (connector.minRow <= maxRow && connector.maxRow >= minRow) {
        count++;
      }
    }
  }
  return count;
}

/** Counts the taken cells of `slot` from `row` up to, but excluding, `otherRow`. */
export function countConnectorCrossings({ slots }, slot, row, otherRow) {
  const content = slots.get(slot);
  let count = 0;
  for (let index = 0; content && index < content.rows.length; index++) {
    const takenRow = content.rows[index];
    if (
      (takenRow >= row && takenRow < otherRow) ||
      (takenRow <= row && takenRow > otherRow)
    ) {
      count++;
    }
  }
  return count;
}

/** Returns the first row from `row` toward `side` (1 or -1) where `blocks` clear all content. */
export function findOuterRow({ slots }, blocks, row, side) {
  let outerRow = row;
  blocks.forEach(({ firstSlot, lastSlot, rowsAbove, rowsBelow }) => {
    for (let slot = firstSlot; slot <= lastSlot; slot++) {
      const content = slots.get(slot);
      if (content) {
        outerRow =
          side > 0
            ? Math.max(outerRow, content.maxRow + 1 + rowsAbove)
            : Math.min(outerRow, content.minRow - 1 - rowsBelow);
      }
    }
  });
  return outerRow;
}
