// A segment lies on the grid line `index` of `axis`, and runs from `low` to `high` on the other axis.
// It claims the space `before` and `after` it. `lowTurn` and `highTurn` are the direction, -1 or 1,
// in which the route goes on at that end, or 0 where the route ends.
import { SPACING } from '../../spacing';
import { CROSS_AXES, SIZE_KEYS } from '../coordinates';

const CLEARANCE = SPACING.edge / 2;

function createSegment(axis, index, start, end) {
  const isForward = start.position < end.position;
  const low = isForward ? start : end;
  const high = isForward ? end : start;
  return {
    axis,
    index,
    isForward,
    low: low.position,
    high: high.position,
    lowTurn: low.turn,
    highTurn: high.turn,
    before: CLEARANCE,
    after: CLEARANCE,
    offset: 0,
  };
}

/** An edge claims its line up to the gap next to `item`, so that the opposite side stays free. */
function getRouteEnd(item, axis, anchor, neighbor) {
  const { first, last } = item[axis];
  const isInside = neighbor[axis] > first && neighbor[axis] < last;
  if (isInside) {
    return { position: last - 1, turn: 0, isOnLastSide: true };
  }
  const isOnLastSide = neighbor[axis] > anchor[axis];
  return {
    position: isOnLastSide ? last + 1 : first - 1,
    turn: 0,
    isOnLastSide,
  };
}

/** A segment of no length across the middle of a straight edge widens the gap that the edge spans. */
function createSpacer({ axis, index, low, high }) {
  const gapIndex = 2 * Math.round((low + high) / 4);
  const end = { position: index, turn: 0 };
  return createSegment(CROSS_AXES[axis], gapIndex, end, end);
}

/** Claims the label's extent on one side of `segment`. Returns the label's offset from the segment. */
function claimLabelSpace(segment, label, isAfter) {
  const extent = SPACING.label + label[SIZE_KEYS[segment.axis]];
  segment[isAfter ? 'after' : 'before'] = extent;
  return { segment, offset: isAfter ? SPACING.label : -extent };
}

/** A label lies where the claims of two crossing segments meet, so no other edge passes through it. */
function anchorLabel(label, [first, second], spacer) {
  if (second) {
    return [
      claimLabelSpace(first, label, second.isForward),
      claimLabelSpace(second, label, !first.isForward),
    ];
  }
  const halfExtent = label[SIZE_KEYS[spacer.axis]] / 2;
  Object.assign(spacer, { before: halfExtent, after: halfExtent });
  return [
    claimLabelSpace(first, label, first.axis === 'x'),
    { segment: spacer, offset: -halfExtent },
  ];
}

/** Returns { segments, spacer, labelAnchors, sourceEnd, targetEnd } for the route through `points`. */
export function buildSegments(points, source, target, label) {
  const lastIndex = points.length - 1;
  const ends = [];
  const segments = points.slice(1).map((end, index) => {
    const start = points[index];
    const axis = start.x === end.x ? 'x' : 'y';
    const crossAxis = CROSS_AXES[axis];
    const getCorner = (corner, neighbor) => ({
      position: corner[crossAxis],
      turn: Math.sign(neighbor[axis] - corner[axis]),
    });
    const from =
      index === 0
        ? getRouteEnd(source, crossAxis, start, end)
        : getCorner(start, points[index - 1]);
    const to =
      index + 1 === lastIndex
        ? getRouteEnd(target, crossAxis, end, start)
        : getCorner(end, points[index + 2]);
    ends.push(from, to);
    return createSegment(axis, start[axis], from, to);
  });
  const spacer = segments.length === 1 ? createSpacer(segments[0]) : null;
  return {
    segments,
    spacer,
    labelAnchors: label ? anchorLabel(label, segments, spacer) : [],
    sourceEnd: ends[0],
    targetEnd: ends[ends.length - 1],
  };
}
