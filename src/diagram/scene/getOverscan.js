// Android draws an Svg into one bitmap of 4 bytes a pixel. It refuses about 100 MB, and
// older GPUs refuse a side above 4,096 pixels.
const MAX_PIXEL_COUNT = 10e6;
const MAX_SIDE_PIXELS = 4096;
const MIN_OVERSCAN = 32;
const MAX_OVERSCAN = 200;

/** Returns the margin, in points, that is drawn beyond each side of a canvas of the given size. */
export function getOverscan({ width, height }, pixelRatio) {
  const maxArea = MAX_PIXEL_COUNT / pixelRatio ** 2;
  // Solves (width + 2 * overscan) * (height + 2 * overscan) = maxArea.
  const areaLimit =
    (Math.sqrt((width - height) ** 2 + 4 * maxArea) - width - height) / 4;
  const sideLimit =
    (MAX_SIDE_PIXELS / pixelRatio - Math.max(width, height)) / 2;
  return Math.max(
    MIN_OVERSCAN,
    Math.floor(Math.min(MAX_OVERSCAN, areaLimit, sideLimit)),
  );
}
