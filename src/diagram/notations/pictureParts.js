// Parts of a notation's picture. A box is [x, y, width, height] on the 120 × 76 grid.
import { getIconPath } from '../icons/iconLibrary';
import { getDiamondOutline } from '../shapes/outlines';
import {
  buildEllipsePath,
  buildPolygonPath,
  buildRectanglePath,
} from '../shapes/paths';
import { drawIcon, drawPath } from '../shapes/primitives';

const TILE_ICON_SIZE = 14;

function toRectangle([x, y, width, height]) {
  return { x, y, width, height };
}

/** Draws path data in a swatch's colors. `style` overrides options of drawPath. */
export function drawPictureShape(d, swatchName, style) {
  return drawPath(d, {
    fill: `${swatchName}.fill`,
    stroke: `${swatchName}.stroke`,
    ...style,
  });
}

export function drawPictureLine(d, style) {
  return drawPath(d, { stroke: 'edge', ...style });
}

export function drawPictureBox(box, swatchName, cornerRadius = 3) {
  const d = buildRectanglePath(toRectangle(box), cornerRadius);
  return drawPictureShape(d, swatchName);
}

export function drawPictureEllipse(box, swatchName, style) {
  const d = buildEllipsePath(toRectangle(box));
  return drawPictureShape(d, swatchName, style);
}

export function drawPictureDiamond(box, swatchName) {
  const { x, y, ...size } = toRectangle(box);
  const corners = getDiamondOutline(size).map(corner => ({
    x: x + corner.x,
    y: y + corner.y,
  }));
  return drawPictureShape(buildPolygonPath(corners), swatchName);
}

export function drawPictureHexagon([x, y, width, height], swatchName) {
  const slant = height / 3;
  const d =
    `M${x} ${y + height / 2}L${x + slant} ${y}H${x + width - slant}` +
    `l${slant} ${height / 2}l${-slant} ${height / 2}H${x + slant}Z`;
  return drawPictureShape(d, swatchName);
}

/** Returns two primitives: a box and the icon at its center. */
export function drawPictureTile(box, swatchName, iconId) {
  const [x, y, width, height] = box;
  return [
    drawPictureBox(box, swatchName, 5),
    drawIcon(getIconPath(iconId), {
      x: x + (width - TILE_ICON_SIZE) / 2,
      y: y + (height - TILE_ICON_SIZE) / 2,
      size: TILE_ICON_SIZE,
      fill: `${swatchName}.stroke`,
    }),
  ];
}
