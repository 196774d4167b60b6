// A choreography activity is a body between two participant bands. Its envelopes lie inside the
// shape's frame but outside its outline, and left of center, where no edge arrives.
import { buildRectanglePath } from '../../../shapes/paths';
import { drawPath, drawTextBlock } from '../../../shapes/primitives';
import { roundUpToEven } from '../../../shapes/shapeFactories';
import { wrapLabel } from '../../../text/wrapText';
import { CORNER_RADIUS } from './activityShapes';
import {
  drawGlyph,
  drawMarkerRow,
  MARKER_GLYPHS,
  MARKER_ROW_HEIGHT,
} from './glyphs';

const MIN_WIDTH = 152;
const MIN_BODY_HEIGHT = 56;
const MIN_BAND_HEIGHT = 26;
const PADDING = 10;
const ENVELOPE = { body: 'M-13 -9h26v18h-26Z', lines: 'M-13 -9L0 2L13 -9' };
const ENVELOPE_HEIGHT = 18;
const TETHER_LENGTH = 14;
const MESSAGE_LABEL_OFFSET = TETHER_LENGTH + ENVELOPE_HEIGHT + 4;

const isSubChoreography = object => object.objectType === 'subChoreography';

function listMarkerNames(object) {
  const { loopType, isCollapsed } = object.builtIn;
  return [
    loopType,
    isSubChoreography(object) && isCollapsed && 'collapsed',
  ].filter(name => MARKER_GLYPHS[name]);
}

function measureTexts(content) {
  const { object } = content;
  const wrapField = (text, maxWidth) =>
    wrapLabel({ text: text ?? '' }, { maxWidth, fontSize: 13 });
  const { initiator, recipient, initiatingMessage, replyMessage } =
    object.builtIn;
  const maxWidth = MIN_WIDTH - 2 * PADDING;
  return {
    text: wrapLabel(content, { maxWidth }),
    participants: [initiator, recipient].map(name => wrapField(name, maxWidth)),
    messages: [initiatingMessage, replyMessage].map(name =>
      wrapField(isSubChoreography(object) ? '' : name, maxWidth / 2),
    ),
  };
}

function measureActivity(content) {
  const { object } = content;
  const texts = measureTexts(content);
  const { text, participants, messages } = texts;
  const bandHeight = roundUpToEven(
    Math.max(
      MIN_BAND_HEIGHT,
      ...participants.map(block => block.height + PADDING - 2),
    ),
  );
  const messageHeight = Math.max(...messages.map(block => block.height));
  // Equal margins above and below keep the body on the flow's center line.
  const margin = messageHeight > 0 ? messageHeight + MESSAGE_LABEL_OFFSET : 0;
  const markerHeight =
    listMarkerNames(object).length > 0 ? MARKER_ROW_HEIGHT : 0;
  const titleHeight = text.height + 2 * PADDING;
  const height = roundUpToEven(
    Math.max(MIN_BODY_HEIGHT, titleHeight + markerHeight) +
      2 * (bandHeight + margin),
  );
  const width = roundUpToEven(
    Math.max(
      MIN_WIDTH,
      ...[text, ...participants].map(block => block.width + 2 * PADDING),
      ...messages.map(block => 2 * (block.width + PADDING)),
    ),
  );
  const metrics = { ...texts, width, height, bandHeight, margin, markerHeight };
  if (isSubChoreography(object) && !object.builtIn.isCollapsed) {
    const top = bandHeight + titleHeight - PADDING;
    return {
      ...metrics,
      titleHeight,
      padding: { top, right: 0, bottom: bandHeight + markerHeight, left: 0 },
    };
  }
  const outline = [
    { x: 0, y: margin },
    { x: width, y: margin },
    { x: width, y: height - margin },
    { x: 0, y: height - margin },
  ];
  return { ...metrics, outline: margin > 0 ? outline : null };
}

/** The band of the participant that does not initiate is shaded. */
function drawBands(box, bandHeight, { fill, stroke }) {
  const { y, width, height } = box;
  const radius = Math.min(CORNER_RADIUS, bandHeight - 2);
  const border = buildRectanglePath(box, radius);
  const lowerBand = { y: y + height - bandHeight, width, height: bandHeight };
  const arc = `a${radius} ${radius} 0 0 0 ${radius}`;
  return [
    drawPath(border, { fill: 'white.fill' }),
    drawPath(
      buildRectanglePath({
        y: y + bandHeight,
        width,
        height: height - 2 * bandHeight,
      }),
      { fill },
    ),
    drawPath(
      `M0 ${lowerBand.y}v${bandHeight - radius}${arc} ${radius}H${width - radius}${arc} ${-radius}V${lowerBand.y}Z`,
      { fill: 'shade' },
    ),
    drawPath(
      `${border}M0 ${y + bandHeight}h${width}M0 ${lowerBand.y}h${width}`,
      { stroke },
    ),
  ];
}

/** `sign` is -1 for the message above the band edge at `y`, and 1 for the one below. */
function drawMessage(label, { x, y, sign }, paints) {
  if (label.lines.length === 0) {
    return [];
  }
  const labelCenterY = y + sign * (MESSAGE_LABEL_OFFSET + label.height / 2);
  return [
    drawPath(`M${x} ${y}v${sign * TETHER_LENGTH}`, {
      stroke: paints.stroke,
      dash: [0.5, 4],
    }),
    ...drawGlyph(
      ENVELOPE,
      { x, y: y + sign * (TETHER_LENGTH + ENVELOPE_HEIGHT / 2) },
      paints,
    ),
    ...drawTextBlock(
      label,
      { x, y: labelCenterY, width: 0, height: 0 },
      { fill: 'textMuted' },
    ),
  ];
}

function drawActivity({ width, height }, metrics, content) {
  const {
    text,
    participants,
    messages,
    bandHeight,
    margin,
    markerHeight,
    titleHeight,
  } = metrics;
  const { stroke } = content;
  const bodyTop = margin + bandHeight;
  const bodyBottom = height - bodyTop;
  return [
    ...drawBands(
      { y: margin, width, height: height - 2 * margin },
      bandHeight,
      content,
    ),
    ...drawMarkerRow(
      listMarkerNames(content.object),
      { width, height: bodyBottom },
      content,
    ),
    ...drawTextBlock(text, {
      y: bodyTop,
      width,
      height: titleHeight ?? bodyBottom - bodyTop - markerHeight,
    }),
    ...drawTextBlock(participants[0], { y: margin, width, height: bandHeight }),
    ...drawTextBlock(participants[1], {
      y: bodyBottom,
      width,
      height: bandHeight,
    }),
    ...drawMessage(
      messages[0],
      { x: width / 4, y: margin, sign: -1 },
      { fill: 'white.fill', stroke },
    ),
    ...drawMessage(
      messages[1],
      { x: width / 4, y: height - margin, sign: 1 },
      { fill: 'shade', stroke },
    ),
  ];
}

export const choreographyActivityShape = {
  symbolSize: { width: 44, height: 40 },
  drawSymbol: (size, content) => [
    ...drawBands({ y: 0, ...size }, 10, content),
    ...drawMarkerRow(
      [isSubChoreography(content.object) && 'collapsed'],
      { ...size, height: size.height - 10 },
      content,
    ),
  ],
  measure: measureActivity,
  draw: drawActivity,
};
