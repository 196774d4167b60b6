import { SPACING } from '../../spacing';
import { getHostOffset } from '../grid/nodeExtents';
import { visitInBatches } from '../../../runSteps';
import {
  LABEL_CLEARANCE,
  addItem,
  addMinDistance,
  positionLines,
} from './positionLines';

/** Adds an item that also widens the whole line, which keeps rows and columns even. */
function addShapeItem(line, before, after, firstLine, lastLine) {
  if (before > line.extentBefore) {
    line.extentBefore = before;
  }
  if (after > line.extentAfter) {
    line.extentAfter = after;
  }
  addItem(line, before, after, firstLine.order, lastLine.order);
}

function addShape({ xLines, yLines }, node) {
  const column = xLines[node.x];
  const top = yLines[node.top];
  const bottom = yLines[node.bottom];
  const halfWidth = node.width / 2;
  const halfHeight = node.height / 2;
  const hostOffset = getHostOffset(node);
  addShapeItem(
    column,
    halfWidth - node.offset,
    halfWidth + node.offset,
    top,
    bottom,
  );
  addShapeItem(
    top,
    halfHeight - hostOffset,
    halfHeight + hostOffset,
    column,
    column,
  );
  if (bottom !== top) {
    addShapeItem(bottom, halfHeight, halfHeight, column, column);
  }
}

function addFrame({ xLines, yLines }, frame) {
  const { padding, inset } = frame;
  const [left, right] = [xLines[frame.left], xLines[frame.right]];
  const [top, bottom] = [yLines[frame.top], yLines[frame.bottom]];
  addShapeItem(left, 0, inset + padding.left, top, bottom);
  addShapeItem(right, padding.right, 0, top, bottom);
  addShapeItem(top, 0, padding.top, left, right);
  addShapeItem(bottom, padding.bottom, 0, left, right);
  addMinDistance(right, left, inset + frame.width);
  addMinDistance(bottom, top, frame.height);
  left.marginAfter = SPACING.containerMargin;
  right.marginBefore = SPACING.containerMargin;
  top.marginAfter = SPACING.containerMargin;
  bottom.marginBefore = SPACING.containerMargin;
  top.isBandBorder = frame.isBand;
  bottom.isBandBorder = frame.isBand;
  if (frame.pool === frame) {
    top.marginBefore = SPACING.pool;
    bottom.marginAfter = SPACING.pool;
  }
}

function getTerminalLine({ xLines, yLines }, { isHorizontal, position }) {
  return (isHorizontal ? xLines : yLines)[position];
}

/** The edges that share `span` share one item. */
function addSegment(span, first, last) {
  if (span.item) {
    span.item.first = Math.min(span.item.first, first);
    span.item.last = Math.max(span.item.last, last);
  } else {
    span.item = addItem(span.line, -span.offset, span.offset, first, last);
  }
}

function addSegments(grid, { source, target, spans }) {
  let from = getTerminalLine(grid, source).order;
  for (let index = 0; index < spans.length; index++) {
    const span = spans[index];
    const isLast = index === spans.length - 1;
    const to = (isLast ? getTerminalLine(grid, target) : spans[index + 1].line)
      .order;
    addSegment(span, from < to ? from : to, from < to ? to : from);
    from = span.line.order;
  }
}

/** Returns the middle of the gap between the positioned lines `order` and `order + 1`. */
function getGapCenter(lines, order) {
  const line = lines[order];
  const next = lines[order + 1];
  return (
    (line.position + line.extentAfter + next.position - next.extentBefore) / 2
  );
}

/** Adds `label` to its row, over all the positioned columns that it reaches into. */
function addLabelToRow(xLines, label) {
  const { xLine, yLine } = label.anchor;
  const left = xLine.position + label.left - LABEL_CLEARANCE / 2;
  const right = xLine.position + label.right + LABEL_CLEARANCE / 2;
  let first = xLine.order;
  while (first > 0 && left < getGapCenter(xLines, first - 1)) {
    first--;
  }
  let last = xLine.order;
  while (last < xLines.length - 1 && right > getGapCenter(xLines, last)) {
    last++;
  }
  addItem(yLine, -label.top, label.bottom, first, last);
}

/**
 * Positions all lines and returns the size of the diagram. Columns separate the
 * content of each row; rows then separate whatever overlaps horizontally.
 */
export function* computeGeometry({ nodes, edges }, grid) {
  const { finalXLines, finalYLines, labels } = grid;
  yield* visitInBatches(nodes, node =>
    node.isFrame ? addFrame(grid, node) : addShape(grid, node),
  );
  yield* visitInBatches(edges, edge => addSegments(grid, edge.route));
  labels.forEach(({ anchor: { xLine, yLine }, left, right }) =>
    addItem(xLine, -left, right, yLine.order, yLine.order),
  );
  const width = positionLines(finalXLines, finalYLines.length);
  yield;
  labels.forEach(label => addLabelToRow(finalXLines, label));
  const height = positionLines(finalYLines, finalXLines.length);
  return { width, height };
}
