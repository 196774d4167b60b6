// BPMN's markers as path data around (0, 0). A glyph has a closed `body`, open `lines`, or both.
import { buildEllipsePath } from '../../../shapes/paths';
import { drawPath } from '../../../shapes/primitives';

const GLYPH_STROKE_WIDTH = 1.25;

export function buildCirclePath(radius, x = 0, y = 0) {
  return buildEllipsePath({
    x: x - radius,
    y: y - radius,
    width: 2 * radius,
    height: 2 * radius,
  });
}

const ENVELOPE = { body: 'M-8 -5.5h16v11h-16Z', lines: 'M-8 -5.5L0 1L8 -5.5' };
const BLOCK_ARROW = { body: 'M-6 -2.5h6v-3l6 5.5l-6 5.5v-3h-6Z' };

export const EVENT_GLYPHS = {
  message: ENVELOPE,
  timer: {
    body: buildCirclePath(9.5),
    lines: 'M1.5 -5.5L0 0h4.5M0 -9.5v2M0 9.5v-2M-9.5 0h2M9.5 0h-2',
  },
  conditional: {
    body: 'M-6.5 -8h13v16h-13Z',
    lines: 'M-4 -4.5h8M-4 -1.5h8M-4 1.5h8M-4 4.5h8',
  },
  signal: { body: 'M0 -9.5L8.5 5.5h-17Z' },
  error: { body: 'M-7.5 8L-3.5 -8L2.5 1L7.5 -8L3.5 8L-2.5 -1Z' },
  escalation: { body: 'M0 -9.5L6.5 7.5L0 1.5L-6.5 7.5Z' },
  compensate: { body: 'M-9 0l7.5 -5.5v11ZM-1.5 0l7.5 -5.5v11Z' },
  cancel: {
    body: 'M-8 -5l3 -3l5 5l5 -5l3 3l-5 5l5 5l-3 3l-5 -5l-5 5l-3 -3l5 -5Z',
  },
  link: { body: 'M-8 -3.5h9v-4l8 7.5l-8 7.5v-4h-9Z' },
  terminate: { body: buildCirclePath(10.5) },
  multiple: { body: 'M0 -9L8.6 -2.8L5.3 7.3H-5.3L-8.6 -2.8Z' },
  parallelMultiple: {
    body: 'M-2.5 -9h5v6.5h6.5v5h-6.5v6.5h-5v-6.5h-6.5v-5h6.5Z',
  },
};

export const TASK_GLYPHS = {
  user: {
    body: `M-7 7.5v-2q0 -4.5 7 -4.5t7 4.5v2Z${buildCirclePath(3.2, 0, -4.5)}`,
    isSolid: true,
  },
  manual: {
    body:
      'M-8.5 -2.5l4 -4h6a1.2 1.2 0 0 1 0 2.5h6a1.2 1.2 0 0 1 0 2.5h0.5a1.2 1.2 0 0 1 0 2.5h-1' +
      'a1.2 1.2 0 0 1 0 2.5h-2a1.2 1.2 0 0 1 0 2.5h-11q-2.5 0 -2.5 -2.5Z',
    lines: 'M-2.5 -4h4M1.5 -1.5h6M1.5 1h5.5M1.5 3.5h3.5',
  },
  service: {
    body:
      'M-1.6 -8h3.2l0.5 2.6l1.5 0.9l2.5 -0.9l1.6 2.8l-2 1.7v1.8l2 1.7l-1.6 2.8l-2.5 -0.9l-1.5 0.9l-0.5 2.6' +
      'h-3.2l-0.5 -2.6l-1.5 -0.9l-2.5 0.9l-1.6 -2.8l2 -1.7v-1.8l-2 -1.7l1.6 -2.8l2.5 0.9l1.5 -0.9Z',
    lines: buildCirclePath(2.4),
  },
  script: {
    body: 'M-3 -7.5h10c-8 5 4 10 -4 15h-10c8 -5 -4 -10 4 -15Z',
    lines: 'M-3 -4h4M-2 0h4M-1 4h4',
  },
  businessRule: {
    body: 'M-8.5 -6.5h17v13h-17Z',
    lines: 'M-8.5 -5.3h17M-8.5 -4.2h17M-8.5 -3h17M-8.5 1.8h17M-3.5 -3v9.5',
  },
  send: { ...ENVELOPE, isSolid: true },
  receive: ENVELOPE,
};

export const MARKER_GLYPHS = {
  standard: {
    lines: 'M2.5 5.3A5.6 5.6 0 1 0 -3.5 4.7M-7.2 4.9h3.9v-3.9',
    strokeWidth: 1.5,
  },
  parallel: { lines: 'M-4 -5v10M0 -5v10M4 -5v10', strokeWidth: 2 },
  sequential: { lines: 'M-5 -4h10M-5 0h10M-5 4h10', strokeWidth: 2 },
  compensation: { body: 'M-7 0l6.5 -5v10ZM-0.5 0l6.5 -5v10Z' },
  collapsed: { body: 'M-6.5 -6.5h13v13h-13Z', lines: 'M-3.5 0h7M0 -3.5v7' },
  adHoc: { lines: 'M-6 1.5q3 -6 6 -1.5t6 -1.5', strokeWidth: 2 },
};

export const GATEWAY_GLYPHS = {
  exclusive: { lines: 'M-6.5 -6.5l13 13M6.5 -6.5l-13 13', strokeWidth: 3 },
  parallel: { lines: 'M-9.5 0h19M0 -9.5v19', strokeWidth: 3 },
  inclusive: { lines: buildCirclePath(10), strokeWidth: 2.75 },
  eventBased: {
    lines: `${buildCirclePath(13)}${buildCirclePath(10.3)}M0 -6.5L6.2 -2L3.8 5.3H-3.8L-6.2 -2Z`,
  },
  complex: {
    lines: 'M-10 0h20M0 -10v20M-7 -7l14 14M7 -7l-14 14',
    strokeWidth: 2.75,
  },
};

export const DATA_GLYPHS = {
  input: BLOCK_ARROW,
  output: { ...BLOCK_ARROW, isSolid: true },
};

/** Returns the primitives of `glyph`, which may be undefined, centered on `x`, `y`. */
export function drawGlyph(glyph, { x, y }, { fill, stroke }) {
  const {
    body,
    lines,
    isSolid,
    strokeWidth = GLYPH_STROKE_WIDTH,
  } = glyph ?? {};
  const style = { strokeWidth, transform: `translate(${x} ${y})` };
  return [
    body && drawPath(body, { ...style, fill: isSolid ? stroke : fill, stroke }),
    lines && drawPath(lines, { ...style, stroke: isSolid ? fill : stroke }),
  ].filter(Boolean);
}

export const MARKER_ROW_HEIGHT = 18;

/** Draws the named MARKER_GLYPHS in a row, centered above the bottom edge. Unknown names are skipped. */
export function drawMarkerRow(markerNames, { width, height }, paints) {
  const glyphs = markerNames.map(name => MARKER_GLYPHS[name]).filter(Boolean);
  return glyphs.flatMap((glyph, index) =>
    drawGlyph(
      glyph,
      {
        x: width / 2 + (index - (glyphs.length - 1) / 2) * MARKER_ROW_HEIGHT,
        y: height - MARKER_ROW_HEIGHT / 2 - 1,
      },
      paints,
    ),
  );
}
