import { buildEllipsePath, buildPolygonPath, buildPolylinePath } from './paths';
import { drawPath } from './primitives';

// Each vertex is [distance back from the tip, distance sideways].
const ARROW = [
  [9, 4.5],
  [1, 0],
  [9, -4.5],
];
const TRIANGLE = [
  [14, 8],
  [1, 0],
  [14, -8],
];
const DIAMOND = [
  [1, 0],
  [9, 5],
  [17, 0],
  [9, -5],
];

const POLYGON_MARKERS = {
  filled: { vertices: ARROW, isSolid: true },
  hollow: { vertices: ARROW },
  open: {
    vertices: [
      [10, 5],
      [1, 0],
      [10, -5],
    ],
    isOpen: true,
  },
  triangle: { vertices: TRIANGLE },
  diamond: { vertices: DIAMOND, isSolid: true },
  hollowDiamond: { vertices: DIAMOND },
  slash: {
    vertices: [
      [6, -5],
      [13, 5],
    ],
    isOpen: true,
  },
};
const CIRCLE_SIZE = 8;

/** Returns the primitives of `markerName` at `tip`, for a line that arrives from `origin`. */
export function drawMarker(markerName, origin, tip, stroke) {
  if (markerName === 'none') {
    return [];
  }
  if (markerName === 'circle') {
    const d = buildEllipsePath({
      x: tip.x - CIRCLE_SIZE / 2,
      y: tip.y - CIRCLE_SIZE / 2,
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
    });
    return [drawPath(d, { fill: 'surface', stroke })];
  }
  const { vertices, isSolid, isOpen } = POLYGON_MARKERS[markerName];
  const length = Math.hypot(tip.x - origin.x, tip.y - origin.y) || 1;
  const unitX = (tip.x - origin.x) / length;
  const unitY = (tip.y - origin.y) / length;
  const points = vertices.map(([back, sideways]) => ({
    x: tip.x - back * unitX - sideways * unitY,
    y: tip.y - back * unitY + sideways * unitX,
  }));
  return isOpen
    ? [drawPath(buildPolylinePath(points), { stroke })]
    : [
        drawPath(buildPolygonPath(points), {
          fill: isSolid ? stroke : 'surface',
          stroke,
        }),
      ];
}
