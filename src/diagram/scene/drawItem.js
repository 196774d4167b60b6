import { drawEdge } from '../shapes/drawEdge';
import { buildEllipsePath } from '../shapes/paths';
import { drawPath, drawTextBlock } from '../shapes/primitives';

const LINK_MARKER_SIZE = 16;

/** `size` may exceed the measured size, to which `outline` refers. */
function findTopRightCorner(size, { width, outline }) {
  const corner = (outline ?? [{ x: width, y: 0 }]).reduce((best, point) =>
    point.x - 2 * point.y > best.x - 2 * best.y ? point : best,
  );
  return {
    x: corner.x + size.width - width,
    y: corner.y,
  };
}

/** An arrow in a disc at the top right corner marks an object that links to another diagram. */
function drawLinkMarker(corner, stroke) {
  const x = corner.x - LINK_MARKER_SIZE * 0.75;
  const y = corner.y - LINK_MARKER_SIZE * 0.25;
  const disc = buildEllipsePath({
    x,
    y,
    width: LINK_MARKER_SIZE,
    height: LINK_MARKER_SIZE,
  });
  return [
    drawPath(disc, { fill: stroke, stroke: 'surface' }),
    drawPath(`M${x + 5.5} ${y + 10.5}l5 -5m-4 0h4v4`, { stroke: 'surface' }),
  ];
}

function drawObjectItem({ frame, labelFrame, measurement }) {
  const { object, shape, metrics, content } = measurement;
  const size = { width: frame.width, height: frame.height };
  const label = labelFrame
    ? drawTextBlock(metrics.label, {
        ...labelFrame,
        x: labelFrame.x - frame.x,
        y: labelFrame.y - frame.y,
      })
    : [];
  const linkMarker = object.linkedDiagramId
    ? drawLinkMarker(findTopRightCorner(size, metrics), content.stroke)
    : [];
  return {
    x: frame.x,
    y: frame.y,
    primitives: shape.draw(size, metrics, content).concat(label, linkMarker),
  };
}

function drawEdgeLabel(block, frame) {
  return frame ? drawTextBlock(block, frame, { fill: 'textMuted' }) : [];
}

function drawEdgeItem(item) {
  const { style, label, sourceLabel, targetLabel } = item.measurement;
  return {
    x: 0,
    y: 0,
    primitives: drawEdge(item.points, style).concat(
      drawEdgeLabel(label, item.labelFrame),
      drawEdgeLabel(sourceLabel, item.sourceLabelFrame),
      drawEdgeLabel(targetLabel, item.targetLabelFrame),
    ),
  };
}

/** Returns { x, y, primitives } for a scene item. The primitives are relative to `x`, `y`. */
export function drawItem(item) {
  return item.kind === 'object' ? drawObjectItem(item) : drawEdgeItem(item);
}
