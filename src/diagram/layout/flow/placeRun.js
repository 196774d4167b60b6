import {
  addConnector,
  countBlockCrossings,
  countConnectorCrossings,
  findOuterRow,
  getOccupancy,
  getSlot,
  occupyRows,
} from './occupancy';

/** How many rows on each side are tried before the row outside all content. */
const NEAR_ROW_COUNT = 3;

function hasOtherForwardEdge(node, edge) {
  const isOutgoing = edge.tail === node;
  return node.edges.some(
    other =>
      other !== edge && other.isForward && (other.tail === node) === isOutgoing,
  );
}

/** Predicts the slot in which the forward edge `edge` changes rows. */
function predictBendSlot(edge) {
  const { tail, head } = edge;
  if (edge.target.scope !== head.scope) {
    return getSlot(head.column) - 1;
  }
  if (edge.source.scope !== tail.scope) {
    return getSlot(tail.lastColumn) + 1;
  }
  const isSplit = hasOtherForwardEdge(tail, edge);
  if (edge.source.host || (tail.isGateway && isSplit)) {
    return getSlot(tail.lastColumn);
  }
  if (head.isGateway || hasOtherForwardEdge(head, edge)) {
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

/** Lists the cells that `run` needs and the connectors that join it to other nodes. */
function describeRun(run) {
  const first = run[0];
  const last = run[run.length - 1];
  const line = {
    firstSlot: getSlot(first.column),
    lastSlot: getSlot(last.lastColumn),
    rowsAbove: 0,
    rowsBelow: 0,
  };
  const blocks = [line];
  const handlerBlocks = [];
  const connectors = [];
  run.forEach(node => {
    if (node.isFrame) {
      blocks.push({
        firstSlot: getSlot(node.column),
        lastSlot: getSlot(node.lastColumn),
        rowsAbove: node.rowsAbove,
        rowsBelow: node.rowsBelow,
      });
    }
    if (node.boundaries.length > 0) {
      handlerBlocks.push(...listHandlerBlocks(node));
    }
    for (let index = 0; index < node.edges.length; index++) {
      const edge = node.edges[index];
      const isOutgoing = edge.tail === node;
      const otherRow = getRelativeRow(
        node,
        isOutgoing ? edge.target : edge.source,
      );
      const extendsLine = node === (isOutgoing ? last : first);
      if (otherRow === null && !extendsLine) {
        continue;
      }
      const slot = edge.isForward
        ? predictBendSlot(edge)
        : getSlot(node.column);
      if (edge.isForward && extendsLine) {
        line.firstSlot = Math.min(line.firstSlot, slot + 1);
        line.lastSlot = Math.max(line.lastSlot, slot - 1);
      }
      if (edge.isOrdering && !edge.isForward && Number.isFinite(otherRow)) {
        if (isOutgoing) {
          const headSlot = getSlot(edge.head.column);
          line.firstSlot = Math.min(line.firstSlot, headSlot + 1);
          connectors.push({ slot: headSlot, otherRow });
        }
      } else if (otherRow !== null && edge.role !== 'attachment') {
        connectors.push({ slot, otherRow });
      }
    }
  });
  return {
    ownBlocks: blocks,
    blocks: blocks.concat(handlerBlocks),
    connectors,
  };
}

function countCrossings(occupancy, { blocks, connectors }, row) {
  let count = 0;
  for (let index = 0; index < blocks.length; index++) {
    count += countBlockCrossings(occupancy, blocks[index], row);
  }
  for (let index = 0; index < connectors.length && count < Infinity; index++) {
    const { slot, otherRow } = connectors[index];
    count += countConnectorCrossings(occupancy, slot, row, otherRow);
  }
  return count;
}

/** Returns the free row with the fewest crossings; ties go to the first of `sides`, then the nearest row. */
function selectRow(occupancy, shape, anchorRow, sides, allowsAnchorRow) {
  let bestRow = anchorRow;
  let minCount = allowsAnchorRow
    ? countCrossings(occupancy, shape, anchorRow)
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
          ? findOuterRow(occupancy, shape.blocks, nearRow, side)
          : nearRow;
      const count = countCrossings(occupancy, shape, row);
      if (count < minCount) {
        minCount = count;
        bestRow = row;
      }
    }
  }
  return bestRow;
}

/**
 * Puts `run`, a path inside one band or container, into one row. `entryEdge`
 * leads to it from a placed node, if any; `side` is 1 to prefer the rows below
 * that node and -1 to prefer those above.
 */
export function placeRun(run, entryEdge, side) {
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
    row = findOuterRow(occupancy, shape.blocks, 0, 1);
  } else if (hasLocalEntry && entryEdge.source.host === entryEdge.tail) {
    row = selectRow(
      occupancy,
      shape,
      anchorRow + entryEdge.tail.rowsBelow,
      [1],
      false,
    );
  } else {
    row = selectRow(occupancy, shape, anchorRow ?? 0, [side, -side], true);
  }

  shape.ownBlocks.forEach(({ firstSlot, lastSlot, rowsAbove, rowsBelow }) =>
    occupyRows(
      occupancy,
      firstSlot,
      lastSlot,
      row - rowsAbove,
      row + rowsBelow,
    ),
  );
  shape.connectors.forEach(({ slot, otherRow }) =>
    addConnector(occupancy, slot, row, otherRow),
  );
  run.forEach(node => {
    node.row = row;
    node.isPlaced = true;
  });
}
