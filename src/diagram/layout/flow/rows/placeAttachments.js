import { getRelativeRow } from './describeRun';
import {
  addConnector,
  countBlockCrossings,
  countConnectorCrossings,
  findOuterRow,
  getOccupancy,
  getSlot,
  occupyRows,
} from './occupancy';

const MAX_COLUMN_DISTANCE = 2;
const MAX_ROW_DISTANCE = 3;
const COST = {
  row: 5,
  column: 3,
  marginColumn: 0.75,
  otherSide: 1,
  crossing: 6,
  branchColumn: 5,
};

function createCellBlock(column) {
  const slot = getSlot(column);
  return { firstSlot: slot, lastSlot: slot, rowsAbove: 0, rowsBelow: 0 };
}

/** Counts the crossings of the edges that join `attachment`, in `row`, to placed nodes. */
function countLinkCrossings(attachment, occupancy, row) {
  return attachment.edges.reduce((count, edge) => {
    const other = edge.tail === attachment ? edge.head : edge.tail;
    const otherRow = getRelativeRow(attachment, other);
    return otherRow === null
      ? count
      : count +
          countConnectorCrossings(
            occupancy,
            getSlot(other.column),
            row,
            otherRow,
          );
  }, 0);
}

/** Returns the column of the owner, or of the node inside it that `attachment` is joined to. */
function getOwnerColumn({ owner, edges }) {
  const edge = edges.find(({ tail, head }) => tail === owner || head === owner);
  const node = edge.tail === owner ? edge.source : edge.target;
  return (node.host ?? node).column;
}

/** Lists the columns around the owner as { column, cost }, nearest first. */
function listColumns(attachment) {
  const { marginColumnCount, scope } = attachment.owner;
  const column = getOwnerColumn(attachment);
  const columns = [{ column, cost: 0 }];
  for (
    let distance = 1;
    distance <= marginColumnCount + MAX_COLUMN_DISTANCE;
    distance++
  ) {
    const cost =
      distance * COST.marginColumn +
      Math.max(0, distance - marginColumnCount) * COST.column;
    columns.push(
      { column: column + distance, cost },
      { column: column - distance, cost },
    );
  }
  return columns.filter(
    each => each.column >= scope.column && each.column <= scope.lastColumn,
  );
}

function selectCell(attachment, expectsBranch, preferredSide) {
  const { owner } = attachment;
  const columns = listColumns(attachment);
  const occupancy = getOccupancy(attachment.parent);
  const isBesideOwner = attachment.parent === owner.parent;
  const anchorRow = isBesideOwner ? owner.row : 0;
  let best = { column: owner.column, row: null, cost: Infinity };

  const tryRow = (distance, side) => {
    const ownerExtent = side > 0 ? owner.rowsBelow : owner.rowsAbove;
    const row = isBesideOwner
      ? anchorRow + side * (ownerExtent + distance + 1)
      : side * distance;
    const rowCost =
      distance * COST.row +
      (side === preferredSide ? 0 : COST.otherSide) +
      countLinkCrossings(attachment, occupancy, row) * COST.crossing;
    for (const { column, cost: columnCost } of columns) {
      let cost = rowCost + columnCost;
      if (cost < best.cost) {
        cost +=
          countBlockCrossings(occupancy, createCellBlock(column), row) *
            COST.crossing +
          (expectsBranch(column, side) ? COST.branchColumn : 0);
        best = cost < best.cost ? { column, row, cost } : best;
      }
    }
  };
  for (
    let distance = 0;
    distance < MAX_ROW_DISTANCE && distance * COST.row < best.cost;
    distance++
  ) {
    tryRow(distance, preferredSide);
    tryRow(distance, -preferredSide);
  }
  best.row ??= findOuterRow(
    occupancy,
    [createCellBlock(best.column)],
    anchorRow,
    preferredSide,
  );
  return best;
}

function placeAttachment(attachment, expectsBranch, preferredSide) {
  const occupancy = getOccupancy(attachment.parent);
  const { column, row } = selectCell(attachment, expectsBranch, preferredSide);
  attachment.column = column;
  attachment.lastColumn = column;
  attachment.row = row;
  attachment.isPlaced = true;
  occupyRows(occupancy, getSlot(column), getSlot(column), row, row);
  addConnector(
    occupancy,
    getSlot(attachment.owner.column),
    row,
    getRelativeRow(attachment, attachment.owner),
  );
}

/**
 * Puts the attachments of the placed nodes of `path` into free cells near their
 * owners, clear of the `branches` that have no row yet. Owners take turns, so
 * that each keeps the cells beside itself.
 */
export function placeAttachments(path, branches, preferredSide) {
  const queue = path
    .filter(node => node.attachments.length > 0)
    .map(owner => ({ owner, index: 0 }));
  if (queue.length === 0) {
    return;
  }
  const nodesByColumn = new Map(path.map(node => [node.lastColumn, node]));
  const branchSides = new Set(branches.map(branch => branch.side));
  const expectsBranch = (column, side) => {
    const node = nodesByColumn.get(column);
    return node?.isGateway
      ? branchSides.has(side)
      : side > 0 && node?.boundaries.length > 0;
  };
  for (let position = 0; position < queue.length; position++) {
    const { owner, index } = queue[position];
    if (index < owner.attachments.length) {
      const attachment = owner.attachments[index];
      placeAttachment(attachment, expectsBranch, preferredSide);
      queue.push({ owner, index: index + 1 }, { owner: attachment, index: 0 });
    }
  }
}
