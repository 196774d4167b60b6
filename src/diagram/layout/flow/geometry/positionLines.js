import { SPACING } from '../../spacing';

/** The least distance between a label and content at another anchor. */
export const LABEL_CLEARANCE = 12;

/**
 * Registers content that reaches `before` and `after` its line, and covers the
 * lines of the other axis from order `first` to `last`.
 */
export function addItem(line, before, after, first, last) {
  line.items = { before, after, first, last, next: line.items };
  return line.items;
}

/** Requires `line` to lie at least `distance` after `startLine`. */
export function addMinDistance(line, startLine, distance) {
  line.minDistances ??= [];
  line.minDistances.push({ startLine, distance });
}

function getGap(previous, line) {
  return previous.isTrack && line.isTrack
    ? SPACING.edge
    : Math.min(previous.marginAfter, line.marginBefore);
}

/** Returns the least position from `minPosition` at which the items of `line` clear `skyline`. */
function clearSkyline(line, skyline, minPosition) {
  let position = minPosition;
  for (let item = line.items; item !== null; item = item.next) {
    const { before, last } = item;
    for (let order = item.first; order <= last; order++) {
      if (skyline[order] + before > position) {
        position = skyline[order] + before;
      }
    }
  }
  return position;
}

function raiseSkyline(line, skyline) {
  for (let item = line.items; item !== null; item = item.next) {
    const end = line.position + item.after + LABEL_CLEARANCE;
    const { last } = item;
    for (let order = item.first; order <= last; order++) {
      if (end > skyline[order]) {
        skyline[order] = end;
      }
    }
  }
}

/** Enlarges the frames that end on `line` to their minimum size, and centers a lane's content. */
function applyMinDistances(line, lines) {
  const slack = line.minDistances.reduce(
    (max, { startLine, distance }) =>
      Math.max(max, Math.ceil(startLine.position + distance) - line.position),
    0,
  );
  line.position += slack;
  for (
    let order = line.order - 1;
    line.isBandBorder && !lines[order].isBandBorder;
    order--
  ) {
    lines[order].position += Math.floor(slack / 2);
  }
}

/**
 * Gives each line the least position after its predecessor at which its items
 * clear those of earlier lines. Returns the total length of the axis.
 */
export function positionLines(lines, crossLineCount) {
  const skyline = new Array(crossLineCount).fill(0);
  let end = 0;
  for (let order = 0; order < lines.length; order++) {
    const line = lines[order];
    const gap = order > 0 ? getGap(lines[order - 1], line) : 0;
    line.position = Math.ceil(
      clearSkyline(line, skyline, end + gap + line.extentBefore),
    );
    if (line.minDistances) {
      applyMinDistances(line, lines);
    }
    raiseSkyline(line, skyline);
    end = line.position + line.extentAfter;
  }
  return skyline.reduce(
    (max, value) => Math.max(max, value - LABEL_CLEARANCE),
    end,
  );
}
