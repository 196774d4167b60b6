/*
 * The grid has a list of lines per axis. An odd line carries cells or the
 * border of a frame; an even line is a channel, which holds no shape. A span is
 * a stretch of one line, from index `start` to `end` of the other axis.
 */

/** Spans are indexed in blocks of this many grid indices. A block is a linked list of { span, next }. */
export const BLOCK_SIZE = 8;

export function isChannel(index) {
  return index % 2 === 0;
}

export function createLine(index, margin) {
  return {
    blocks: null,
    tracks: null,
    pool: null,
    isTrack: false,
    isBandBorder: false,
    minDistances: null,
    items: null,
    order: 0,
    position: 0,
    // The room that content takes on each side, and the gap that follows it.
    extentBefore: 0,
    extentAfter: 0,
    marginBefore: margin,
    marginAfter: margin,
    index,
  };
}

export function createSpan(line, start, end) {
  return {
    offset: 0,
    item: null,
    // A border or bar has a `frame`; any other span has at least one edge.
    frame: null,
    edge: null,
    edgeCount: 0,
    // On a cell line: the node sides that the span is attached to.
    side: null,
    oppositeSide: null,
    // In a channel: the ports that all its edges share, the direction in which
    // they turn at each end, and its forced order among overlapping spans.
    sourcePort: null,
    targetPort: null,
    startTurn: 0,
    endTurn: 0,
    pin: 0,
    line,
    start,
    end,
  };
}

/** Appends `span` to `block`, unless it is there already. */
function appendSpan(block, span) {
  let entry = block;
  while (entry.span !== span && entry.next) {
    entry = entry.next;
  }
  if (entry.span !== span) {
    entry.next = { span, next: null };
  }
}

/** Registers the part of `span` from `start` to `end` in the blocks of its line. */
export function indexSpan(span, start, end, crossLineCount) {
  span.line.blocks ??= new Array(Math.ceil(crossLineCount / BLOCK_SIZE)).fill(
    null,
  );
  const { blocks } = span.line;
  for (
    let index = Math.floor(start / BLOCK_SIZE);
    index * BLOCK_SIZE <= end;
    index++
  ) {
    if (blocks[index] === null) {
      blocks[index] = { span, next: null };
    } else {
      appendSpan(blocks[index], span);
    }
  }
}

/** Lists the spans of `line` that touch the range from `min` to `max`, once for each block that holds them. */
export function listSpansInRange({ blocks }, min, max) {
  const spans = [];
  for (
    let block = Math.floor(min / BLOCK_SIZE);
    blocks !== null && block * BLOCK_SIZE <= max;
    block++
  ) {
    for (let entry = blocks[block]; entry; entry = entry.next) {
      if (entry.span.start <= max && entry.span.end >= min) {
        spans.push(entry.span);
      }
    }
  }
  return spans;
}

export function getPointKey(grid, x, y) {
  return x * grid.yLines.length + y;
}
