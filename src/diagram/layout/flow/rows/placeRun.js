import { describeRun, getRelativeRow } from './describeRun';
import {
  addConnector,
  countBlockCrossings,
  countConnectorCrossings,
  findOuterRow,
  getOccupancy,
  occupyRows,
} from './occupancy';

/** How many rows on each side are tried before the row outside all content. */
const NEAR_ROW_COUNT = 3;

/** Counts the crossings of a run in `row`. A result of `maxCount` or more may be incomplete. */
function countCrossings(occupancy, { freeBlocks, connectors }, row, maxCount) {
  let count = 0;
  for (let index = 0; index < freeBlocks.length && count < maxCount; index++) {
    count += countBlockCrossings(occupancy, freeBlocks[index], row);
  }
  for (let index = 0; index < connectors.length && count < maxCount; index++) {
    const { slot, otherRow } = connectors[index];
    count += countConnectorCrossings(occupancy, slot, row, otherRow);
  }
  return count;
}

/** Returns the free row with the fewest crossings; ties go to the first of `sides`, then the nearest row. */
function selectRow(occupancy, shape, anchorRow, sides, allowsAnchorRow) {
  let bestRow = anchorRow;
  let minCount = allowsAnchorRow
    ? countCrossings(occupancy, shape, anchorRow, Infinity)
    : Infinity;
  for (let index = 0; index < sides.length; index++) {
    const side = sides[index];
    for (
      let distance = 1;
      distance <= NEAR_ROW_COUNT + 1 && minCount > 0;
      distance++
    ) {
      const nearRow = anchorRow + side * distance;
      const row =
        distance > NEAR_ROW_COUNT
          ? findOuterRow(occupancy, shape.freeBlocks, nearRow, side)
          : nearRow;
      const count = countCrossings(occupancy, shape, row, minCount);
      if (count < minCount) {
        minCount = count;
        bestRow = row;
      }
    }
  }
  return bestRow;
}

/** Returns the first node of the sibling that lies next to `branch` in its band, if one is placed. */
function findInnerSibling({ edge, side, previous }) {
  let innerHead = null;
  for (let sibling = previous; sibling; sibling = sibling.previous) {
    const { head } = sibling.edge;
    if (head.isPlaced && head.parent === edge.head.parent) {
      innerHead = head;
      if (sibling.side === side) {
        break;
      }
    }
  }
  return innerHead;
}

/** A branch stays on its side and beyond its inner sibling, so that no edit swaps them. */
function selectBranchRow(occupancy, shape, anchorRow, branch) {
  const { edge, side } = branch;
  const isLocal = edge.tail.parent === edge.head.parent;
  const sibling = findInnerSibling(branch);
  if (sibling && (!isLocal || side * (sibling.row - anchorRow) >= 0)) {
    return selectRow(occupancy, shape, sibling.row, [side], false);
  }
  const sides = isLocal ? [side] : [side, -side];
  return selectRow(occupancy, shape, anchorRow, sides, true);
}

/**
 * Puts `run`, a path inside one band or container, into one row. `entryEdge`
 * leads to it from a placed node, if any; `branch` is the branch that it is part of.
 */
export function placeRun(run, entryEdge, branch) {
  const { side } = branch;
  const { parent } = run[0];
  const occupancy = getOccupancy(parent);
  const shape = describeRun(run);
  const hasLocalEntry = entryEdge?.tail.parent === parent;
  const anchorRow = hasLocalEntry
    ? getRelativeRow(run[0], entryEdge.source)
    : shape.connectors.find(({ otherRow }) => Number.isFinite(otherRow))
        ?.otherRow;

  let row;
  if (!entryEdge && anchorRow === undefined) {
    row = findOuterRow(occupancy, shape.freeBlocks, 0, 1);
  } else if (hasLocalEntry && entryEdge.source.host === entryEdge.tail) {
    row = selectRow(
      occupancy,
      shape,
      anchorRow + entryEdge.tail.rowsBelow,
      [1],
      false,
    );
  } else if (entryEdge && entryEdge === branch.edge) {
    row = selectBranchRow(occupancy, shape, anchorRow ?? 0, branch);
  } else {
    row = selectRow(occupancy, shape, anchorRow ?? 0, [side, -side], true);
  }

  shape.blocks.forEach(({ firstSlot, lastSlot, rowsAbove, rowsBelow }) =>
    occupyRows(
      occupancy,
      firstSlot,
      lastSlot,
      row - rowsAbove,
      row + rowsBelow,
    ),
  );
  for (const { slot, otherRow } of shape.connectors) {
    addConnector(occupancy, slot, row, otherRow);
  }
  for (const node of run) {
    node.row = row;
    node.isPlaced = true;
  }
}
