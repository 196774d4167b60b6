import { getIconPath } from '../../../icons/iconLibrary';
import { drawIcon, drawTextBlock } from '../../../shapes/primitives';

export function hasIcon({ object }) {
  return getIconPath(object.iconId) !== null;
}

/** Returns the object's icon as a list of primitives, which is empty if it has none. */
export function drawObjectIcon(content, square) {
  const d = getIconPath(content.object.iconId);
  return d ? [drawIcon(d, { fill: content.stroke, ...square })] : [];
}

/** Returns the size of text `blocks` set below one another. */
export function measureBlocks(blocks) {
  return {
    width: blocks.reduce((width, block) => Math.max(width, block.width), 0),
    height: blocks.reduce((height, block) => height + block.height, 0),
  };
}

/** Draws `blocks` below one another, centered vertically. A block may carry its own `fill`. */
export function drawBlocks(blocks, { x = 0, y = 0, width, height }, anchor) {
  let bottom = y + (height - measureBlocks(blocks).height) / 2;
  return blocks.flatMap(block => {
    const frame = { x, y: bottom, width, height: block.height };
    bottom += block.height;
    return drawTextBlock(block, frame, { anchor, fill: block.fill });
  });
}

/** The path of a header whose top corners follow those of a rounded frame. */
export function buildHeaderPath(width, height, radius) {
  const arc = `a${radius} ${radius} 0 0 1 ${radius}`;
  return `M0 ${height}V${radius}${arc} ${-radius}H${width - radius}${arc} ${radius}V${height}Z`;
}
