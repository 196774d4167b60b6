import { inflateRectangle } from '../../../geometry';
import { buildRectanglePath } from '../../../shapes/paths';
import {
  drawPath,
  drawTextBlock,
  STROKE_WIDTH,
} from '../../../shapes/primitives';
import { roundUpToEven } from '../../../shapes/shapeFactories';
import { wrapLabel } from '../../../text/wrapText';
import { isSubprocess } from '../predicates';
import {
  drawGlyph,
  drawMarkerRow,
  MARKER_GLYPHS,
  MARKER_ROW_HEIGHT,
  TASK_GLYPHS,
} from './glyphs';
import { THICK_STROKE_WIDTH } from './symbolShapes';

export const CORNER_RADIUS = 10;
const MIN_SIZE = { width: 128, height: 68 };
const MIN_EXPANDED_SIZE = { width: 160, height: 96 };
const SYMBOL_SIZE = { width: 54, height: 38 };
const PADDING = 10;
const GLYPH_CENTER = { x: 15, y: 14 };
const GLYPH_ROW_HEIGHT = 23;
const TRANSACTION_INSET = 3.5;

function getSubprocessType(object) {
  return isSubprocess(object) ? object.builtIn.subprocessType : undefined;
}

function getTaskGlyph({ objectType, builtIn }) {
  return objectType === 'bpmnTask' ? TASK_GLYPHS[builtIn.taskType] : undefined;
}

function listMarkerNames(object) {
  const { loopType, isForCompensation, isCollapsed, callsGlobalTask } =
    object.builtIn;
  const hasHiddenContent =
    (object.objectType === 'bpmnCallActivity' && !callsGlobalTask) ||
    (isSubprocess(object) && isCollapsed);
  return [
    loopType,
    isForCompensation && 'compensation',
    hasHiddenContent && 'collapsed',
    getSubprocessType(object),
  ].filter(name => MARKER_GLYPHS[name]);
}

function drawFrame(size, content) {
  const { object, fill, stroke } = content;
  const subprocessType = getSubprocessType(object);
  const border = drawPath(buildRectanglePath(size, CORNER_RADIUS), {
    fill,
    stroke,
    strokeWidth:
      object.objectType === 'bpmnCallActivity'
        ? THICK_STROKE_WIDTH
        : STROKE_WIDTH,
    dash: subprocessType === 'event' ? [1, 4] : null,
  });
  const inset = subprocessType === 'transaction' ? TRANSACTION_INSET : 0;
  const innerPath = buildRectanglePath(
    inflateRectangle({ x: 0, y: 0, ...size }, -inset),
    CORNER_RADIUS - inset,
  );
  return [
    border,
    ...(inset ? [drawPath(innerPath, { stroke })] : []),
    ...drawMarkerRow(
      listMarkerNames(object),
      { ...size, height: size.height - inset },
      content,
    ),
  ];
}

/** A task, a call activity or a collapsed subprocess. */
export const activityShape = {
  symbolSize: SYMBOL_SIZE,
  measure(content) {
    const text = wrapLabel(content, { maxWidth: MIN_SIZE.width - 2 * PADDING });
    const top = getTaskGlyph(content.object) ? GLYPH_ROW_HEIGHT : PADDING;
    const bottom =
      listMarkerNames(content.object).length > 0
        ? MARKER_ROW_HEIGHT + 4
        : PADDING - 1;
    const height = roundUpToEven(
      Math.max(MIN_SIZE.height, top + text.height + bottom),
    );
    return {
      width: roundUpToEven(Math.max(MIN_SIZE.width, text.width + 2 * PADDING)),
      height,
      text,
      // Centered, unless that would reach into the glyph's or the markers' row.
      textY: Math.min(
        Math.max((height - text.height) / 2, top),
        height - bottom - text.height,
      ),
    };
  },
  draw: (size, { text, textY, height }, content) => [
    ...drawFrame(size, content),
    ...drawGlyph(getTaskGlyph(content.object), GLYPH_CENTER, content),
    ...drawTextBlock(text, {
      y: textY + (size.height - height) / 2,
      width: size.width,
      height: text.height,
    }),
  ],
};

/** Measures a frame whose label is in its top left corner. */
export function measureTitledFrame(content, bottomPadding) {
  const text = wrapLabel(content, { maxWidth: 240, font: 'bold' });
  const top = text.height > 0 ? text.height + PADDING / 2 + 1 : 0;
  return {
    width: roundUpToEven(
      Math.max(MIN_EXPANDED_SIZE.width, text.width + 3 * PADDING),
    ),
    height: roundUpToEven(
      Math.max(MIN_EXPANDED_SIZE.height, top + 3 * PADDING),
    ),
    padding: { top, right: 0, bottom: bottomPadding, left: 0 },
    text,
  };
}

export function drawFrameTitle(text, fill) {
  return drawTextBlock(
    text,
    { x: PADDING + 3, y: PADDING - 2, width: text.width, height: text.height },
    { anchor: 'start', fill },
  );
}

export const expandedSubprocessShape = {
  symbolSize: SYMBOL_SIZE,
  drawSymbol: (size, content) =>
    drawFrame(size, {
      ...content,
      object: {
        ...content.object,
        builtIn: { ...content.object.builtIn, isCollapsed: true },
      },
    }),
  measure: content =>
    measureTitledFrame(
      content,
      listMarkerNames(content.object).length > 0 ? PADDING : 0,
    ),
  draw: (size, { text }, content) => [
    ...drawFrame(size, content),
    ...drawFrameTitle(text, 'text'),
  ],
};
