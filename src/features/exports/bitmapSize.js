import { getPictureFrame } from '../../formats/svg/serializeSvg';

// Android rasterizes an Svg into one bitmap, and crashes at about twice the memory of this square.
const MAX_SIDE_PIXELS = 4096;
const MAX_PIXELS_PER_UNIT = 3;
// Labels are then 8 pixels high.
const MIN_READABLE_PIXELS_PER_UNIT = 0.6;

function getPixelsPerUnit({ width, height }) {
  return Math.min(
    MAX_PIXELS_PER_UNIT,
    MAX_SIDE_PIXELS / Math.max(width, height),
  );
}

export function isReadableAsBitmap(scene) {
  return (
    getPixelsPerUnit(getPictureFrame(scene)) >= MIN_READABLE_PIXELS_PER_UNIT
  );
}

/** Returns the size in points of the view whose capture, at `pixelRatio`, is the bitmap of `scene`. */
export function getCaptureViewSize(scene, pixelRatio) {
  const frame = getPictureFrame(scene);
  const toPoints = length =>
    Math.max(1, Math.floor((length * getPixelsPerUnit(frame)) / pixelRatio));
  return { width: toPoints(frame.width), height: toPoints(frame.height) };
}
