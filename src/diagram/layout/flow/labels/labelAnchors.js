import { SPACING } from '../../spacing';
import { getPointKey, listSpansInRange } from '../grid/gridLines';
import { HEADINGS, getSideKey } from '../grid/headings';
import { getHostOffset } from '../grid/nodeExtents';

/*
 * A label keeps a fixed offset from its anchor, the intersection of two final
 * lines. An anchor lists the `boxes` { left, top, right, bottom } that are taken
 * around it; a segment that continues beyond the anchor has an infinite box.
 * computeGeometry keeps the content of different anchors apart.
 */

const MIN_CLEARANCE = 2;
/** Kept free around a label, so that two labels do not read as one text. */
const LABEL_MARGIN = 7;
/** Between a label and its segment, wide enough for the segment's markers. */
export const SEGMENT_LABEL_GAP = 10;
/** Moving a label away from its segment is worse than moving it along. */
const SIDEWAYS_SHIFT_WEIGHT = 10;

function createSegmentBox(isHorizontal, offset, sign) {
  const min = sign > 0 ? 0 : -Infinity;
  const max = sign < 0 ? 0 : Infinity;
  return isHorizontal
    ? { left: min, top: offset, right: max, bottom: offset }
    : { left: offset, top: min, right: offset, bottom: max };
}

function createCenteredBox(x, y, { width, height }) {
  return {
    left: x - width / 2,
    top: y - height / 2,
    right: x + width / 2,
    bottom: y + height / 2,
  };
}

/** Lists the shape in a cell, its boundary nodes, and the segments that leave it. */
function listCellBoxes(grid, node, x, y) {
  const boxes = [
    node.isFrame ? createSegmentBox(true, 0, 0) : createCenteredBox(0, 0, node),
  ];
  if (node.isBar) {
    boxes[0].top = y > node.top ? -Infinity : boxes[0].top;
    boxes[0].bottom = y < node.bottom ? Infinity : boxes[0].bottom;
  }
  node.boundaries.forEach(boundary =>
    boxes.push(
      createCenteredBox(boundary.offset, getHostOffset(boundary), boundary),
    ),
  );
  HEADINGS.forEach(heading => {
    const side = grid.sides.get(getSideKey(grid, x, y, heading));
    for (let index = 0; side && index < side.ports.length; index++) {
      boxes.push(
        createSegmentBox(
          side.isHorizontal,
          side.ports[index].offset,
          side.sign,
        ),
      );
    }
  });
  return boxes;
}

function listLineBoxes(line, crossLine, isHorizontal) {
  return line.isTrack
    ? [createSegmentBox(isHorizontal, 0, 0)]
    : listSpansInRange(line, crossLine.index, crossLine.index).map(span =>
        createSegmentBox(isHorizontal, span.offset, 0),
      );
}

/** Returns the anchor where two final lines meet, and creates it on first use. */
export function getAnchor(grid, xLine, yLine) {
  const key = xLine.order * grid.finalYLines.length + yLine.order;
  let anchor = grid.anchors.get(key);
  if (!anchor) {
    const node = grid.cells.get(getPointKey(grid, xLine.index, yLine.index));
    const boxes = node
      ? listCellBoxes(grid, node, xLine.index, yLine.index)
      : listLineBoxes(xLine, yLine, false).concat(
          listLineBoxes(yLine, xLine, true),
        );
    anchor = { xLine, yLine, boxes };
    grid.anchors.set(key, anchor);
  }
  return anchor;
}

/** Creates a candidate position. `shift` rates how far it is from the ideal one. */
export function createLabelBox(anchor, left, top, size, shift) {
  return {
    left,
    top,
    right: left + size.width,
    bottom: top + size.height,
    anchor,
    shift,
  };
}

export function findCollision({ left, top, right, bottom, anchor }) {
  for (const box of anchor.boxes) {
    if (
      box.left < right + MIN_CLEARANCE &&
      box.right > left - MIN_CLEARANCE &&
      box.top < bottom + MIN_CLEARANCE &&
      box.bottom > top - MIN_CLEARANCE
    ) {
      return box;
    }
  }
  return null;
}

/**
 * Returns the first free position on one `flank` (1 or -1) of a ray, which is
 * { anchor, isHorizontal, sign, offset, distance } and begins `distance` from
 * its anchor. The label slides along the ray, and past parallel segments.
 */
export function slideLabel(
  { anchor, isHorizontal, sign, offset, distance },
  size,
  flank,
) {
  const signX = isHorizontal ? sign : flank;
  const signY = isHorizontal ? flank : sign;
  let along = distance;
  let across = flank * offset;
  for (;;) {
    const nearAlong = along + SPACING.label;
    const nearAcross = across + SEGMENT_LABEL_GAP;
    const nearX = isHorizontal ? nearAlong : nearAcross;
    const nearY = isHorizontal ? nearAcross : nearAlong;
    const label = createLabelBox(
      anchor,
      signX > 0 ? nearX : -nearX - size.width,
      signY > 0 ? nearY : -nearY - size.height,
      size,
      along - distance + SIDEWAYS_SHIFT_WEIGHT * (across - flank * offset),
    );
    const box = findCollision(label);
    if (!box) {
      return label;
    }
    const farX = signX > 0 ? box.right : -box.left;
    const farY = signY > 0 ? box.bottom : -box.top;
    if ((isHorizontal ? farX : farY) < Infinity) {
      along = isHorizontal ? farX : farY;
    } else {
      across = isHorizontal ? farY : farX;
    }
  }
}

export function reserveLabel(grid, label) {
  label.anchor.boxes.push({
    left: label.left - LABEL_MARGIN,
    top: label.top - LABEL_MARGIN,
    right: label.right + LABEL_MARGIN,
    bottom: label.bottom + LABEL_MARGIN,
  });
  grid.labels.push(label);
  return label;
}
