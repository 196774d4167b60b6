import { TOUCH_TARGET_SIZE } from '../../constants/dimensions';

const WIDTH = 300;
const ANCHOR_GAP = 4;
const WINDOW_MARGIN = 12;
// With this much room a popover opens downward, even if there is more room above.
const PREFERRED_HEIGHT = 360;

/**
 * Returns the style that puts a popover below or above the rectangle `anchor`, inside `insets`.
 * `layerSize` is the size of the view that both are positioned in.
 */
export function getPopoverPosition(anchor, layerSize, insets) {
  // A field or pill is read from the left. An icon button ends its row or card, as a row's value does.
  const isField =
    Math.round(anchor.width) > TOUCH_TARGET_SIZE && anchor.width < WIDTH;
  const alignedLeft = isField ? anchor.x : anchor.x + anchor.width - WIDTH;
  const left = Math.max(
    insets.left + WINDOW_MARGIN,
    Math.min(
      alignedLeft,
      layerSize.width - insets.right - WINDOW_MARGIN - WIDTH,
    ),
  );

  const minY = insets.top + WINDOW_MARGIN;
  const maxY = layerSize.height - insets.bottom - WINDOW_MARGIN;
  // A rotation can move `anchor` out of the window.
  const top = Math.max(minY, anchor.y + anchor.height + ANCHOR_GAP);
  const bottom = Math.min(maxY, anchor.y - ANCHOR_GAP);
  return maxY - top >= Math.min(PREFERRED_HEIGHT, bottom - minY)
    ? { left, width: WIDTH, top, maxHeight: maxY - top }
    : {
        left,
        width: WIDTH,
        bottom: layerSize.height - bottom,
        maxHeight: bottom - minY,
      };
}
