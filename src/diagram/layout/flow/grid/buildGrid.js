import { visitInBatches } from '../../../runSteps';
import { SPACING } from '../../spacing';
import { addBoundaries } from './addBoundaries';
import { createLine, createSpan, getPointKey, indexSpan } from './gridLines';
import { fitOverlays } from './overlays';

/*
 * A border lies in the `gap` before the column or row of that number. Inside a
 * gap, frames close first, then bands change, then frames open. Borders with
 * the same gap, phase and rank share a line.
 */
const CLOSING = 0;
const BAND = 1;
const OPENING = 2;

/** Stacks the rows of all bands, and returns the row count and the horizontal band borders. */
function stackBands(root) {
  const borders = [];
  let rowCount = 0;
  const addBorder = (node, property) => {
    const previous = borders[borders.length - 1];
    const isShared =
      previous?.gap === rowCount &&
      previous.node !== node &&
      previous.node.pool === node.pool &&
      !(previous.property === 'top' && previous.node.padding.top > 0) &&
      !(property === 'bottom' && node.padding.bottom > 0);
    const rank = isShared ? previous.rank : borders.length;
    borders.push({ node, property, gap: rowCount, phase: BAND, rank });
  };
  const stackBand = band => {
    band.children.forEach(child => {
      if (child.isBand) {
        child.inset = band.inset + band.padding.left;
        addBorder(child, 'top');
        stackBand(child);
        addBorder(child, 'bottom');
      }
    });
    if (band.occupancy) {
      band.row = rowCount - band.occupancy.minRow;
      rowCount = band.row + band.occupancy.maxRow + 1;
    }
  };
  stackBand(root);
  return { rowCount, borders };
}

/** Makes each row, which is relative to the node's parent, absolute. */
function offsetRows({ containers, cellNodes }) {
  const offsetRow = node => {
    node.row += node.parent.row;
  };
  containers.forEach(offsetRow);
  for (const node of cellNodes) {
    if (!node.isFrame) {
      offsetRow(node);
    }
  }
}

function listFrameBorders(node, startProperty, endProperty, first, last) {
  return [
    {
      node,
      property: startProperty,
      gap: first,
      phase: OPENING,
      rank: node.depth,
    },
    {
      node,
      property: endProperty,
      gap: last + 1,
      phase: CLOSING,
      rank: -node.depth,
    },
  ];
}

function compareBorders(a, b) {
  return a.gap - b.gap || a.phase - b.phase || a.rank - b.rank;
}

/** Creates the lines of one axis, and writes the index of each border to its frame. */
function buildAxis(cellCount, borders, margin) {
  const lines = [createLine(0, 0)];
  const cellIndices = [];
  const addLine = () =>
    lines.push(
      createLine(lines.length, margin),
      createLine(lines.length + 1, 0),
    );
  borders.sort(compareBorders);
  let index = 0;
  for (let gap = 0; gap <= cellCount; gap++) {
    for (; index < borders.length && borders[index].gap === gap; index++) {
      if (
        index === 0 ||
        compareBorders(borders[index - 1], borders[index]) < 0
      ) {
        addLine();
      }
      borders[index].node[borders[index].property] = lines.length - 2;
    }
    if (gap < cellCount) {
      cellIndices.push(lines.length);
      addLine();
    }
  }
  return { lines, cellIndices };
}

function addWall(frame, line, start, end, crossLines) {
  const span = createSpan(line, start, end);
  span.frame = frame;
  indexSpan(span, start, end, crossLines.length);
}

function addFrame(grid, frame) {
  const { xLines, yLines } = grid;
  const { left, right, top, bottom } = frame;
  frame.x = frame.isBand ? left + 1 : grid.columnIndices[frame.column];
  frame.y = frame.isBand ? top + 1 : grid.rowIndices[frame.row];
  addWall(frame, xLines[left], top, bottom, yLines);
  addWall(frame, xLines[right], top, bottom, yLines);
  addWall(frame, yLines[top], left, right, xLines);
  addWall(frame, yLines[bottom], left, right, xLines);
  if (frame.pool === frame) {
    for (let y = top; y <= bottom; y++) {
      yLines[y].pool = frame;
    }
  }
}

function addShape(grid, node) {
  const x = grid.columnIndices[node.column];
  node.x = x;
  node.left = x;
  node.right = x;
  node.y = grid.rowIndices[node.row];
  node.top = grid.rowIndices[node.row - node.rowsAbove];
  node.bottom = grid.rowIndices[node.row + node.rowsBelow];
  for (let y = node.top; y <= node.bottom; y += 2) {
    grid.cells.set(getPointKey(grid, x, y), node);
  }
  if (node.top < node.bottom) {
    addWall(node, grid.xLines[x], node.top, node.bottom, grid.yLines);
  }
}

/** Builds one grid for the whole diagram, and gives every node its grid indices. */
export function* buildGrid(flowGraph) {
  const { root, bands, containers, overlays, cellNodes } = flowGraph;
  const { rowCount, borders: yBorders } = stackBands(root);
  offsetRows(flowGraph);
  fitOverlays(flowGraph);

  const columnCount = cellNodes.length > 0 ? root.lastColumn + 1 : 0;
  const xBorders = bands.flatMap(node => [
    { node, property: 'left', gap: 0, phase: BAND, rank: 0 },
    { node, property: 'right', gap: columnCount, phase: BAND, rank: 1 },
  ]);
  [...containers, ...overlays].forEach(node => {
    const { column, lastColumn, row, rowsAbove, rowsBelow } = node;
    xBorders.push(
      ...listFrameBorders(node, 'left', 'right', column, lastColumn),
    );
    yBorders.push(
      ...listFrameBorders(
        node,
        'top',
        'bottom',
        row - rowsAbove,
        row + rowsBelow,
      ),
    );
  });
  const xAxis = buildAxis(columnCount, xBorders, SPACING.layer);
  const yAxis = buildAxis(rowCount, yBorders, SPACING.node);
  const grid = {
    xLines: xAxis.lines,
    yLines: yAxis.lines,
    columnIndices: xAxis.cellIndices,
    rowIndices: yAxis.cellIndices,
    cells: new Map(),
    sides: new Map(),
    hasContainers: containers.length > 0,
    pinCount: 0,
  };
  [...bands, ...containers, ...overlays].forEach(node => addFrame(grid, node));
  yield* visitInBatches(cellNodes, node => {
    if (!node.isFrame) {
      addShape(grid, node);
    }
    if (node.boundaries.length > 0) {
      addBoundaries(grid, node);
    }
  });
  return grid;
}
