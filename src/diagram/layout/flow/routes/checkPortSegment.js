import { BLOCK_SIZE, getPointKey, isChannel } from '../grid/gridLines';

export const FREE = 0;
/** The segment ends in a channel where another ends from the opposite direction. */
export const FACING = 1;
export const BLOCKED = 2;

function isAttachedTo(span, side) {
  return side !== null && (span.side === side || span.oppositeSide === side);
}

/**
 * Checks the segment that leaves `terminal` along a cell line and stops at
 * `end`. `farTerminal` is the terminal at `end` if the route is straight.
 */
export function checkPortSegment(grid, terminal, end, farTerminal) {
  const { side, sign, lineIndex, isHorizontal } = terminal;
  if (isChannel(lineIndex)) {
    return FREE;
  }
  // Before its reach, the line already belongs to the side.
  const reach = side ? side.reach : terminal.position + sign;
  const last = farTerminal ? end - sign : end;
  const first = (last - reach) * sign > 0 ? reach : last;
  const min = sign > 0 ? first : last;
  const max = sign > 0 ? last : first;
  for (let index = isChannel(min) ? min + 1 : min; index <= max; index += 2) {
    const key = isHorizontal
      ? getPointKey(grid, index, lineIndex)
      : getPointKey(grid, lineIndex, index);
    if (grid.cells.has(key)) {
      return BLOCKED;
    }
  }

  const { blocks } = (isHorizontal ? grid.yLines : grid.xLines)[lineIndex];
  const farSide = farTerminal ? farTerminal.side : null;
  let status = FREE;
  for (
    let block = Math.floor(min / BLOCK_SIZE);
    blocks !== null && block * BLOCK_SIZE <= max;
    block++
  ) {
    for (let entry = blocks[block]; entry; entry = entry.next) {
      const { span } = entry;
      if (
        span.start <= max &&
        span.end >= min &&
        !isAttachedTo(span, side) &&
        !isAttachedTo(span, farSide)
      ) {
        if (!isChannel(end) || (sign > 0 ? span.start : span.end) !== end) {
          return BLOCKED;
        }
        status = FACING;
      }
    }
  }
  return status;
}
