// Polygons on which edges end, relative to the shape's top left corner.

const SEGMENTS_PER_CORNER = 8;

export function getDiamondOutline({ width, height }) {
  return [
    { x: width / 2, y: 0 },
    { x: width, y: height / 2 },
    { x: width / 2, y: height },
    { x: 0, y: height / 2 },
  ];
}

/** A rectangle whose corners are quarters of an ellipse. */
export function getRoundedOutline(
  { width, height },
  radiusX,
  radiusY = radiusX,
) {
  const cornerCenters = [
    { x: width - radiusX, y: height - radiusY },
    { x: radiusX, y: height - radiusY },
    { x: radiusX, y: radiusY },
    { x: width - radiusX, y: radiusY },
  ];
  return cornerCenters.flatMap((center, cornerIndex) =>
    Array.from({ length: SEGMENTS_PER_CORNER + 1 }, (_, index) => {
      const angle = ((cornerIndex + index / SEGMENTS_PER_CORNER) * Math.PI) / 2;
      return {
        x: center.x + radiusX * Math.cos(angle),
        y: center.y + radiusY * Math.sin(angle),
      };
    }),
  );
}

export function getEllipseOutline(size) {
  return getRoundedOutline(size, size.width / 2, size.height / 2);
}
