import { mapInBatches, runStepsAtOnce } from '../../diagram/runSteps';
import { drawItem } from '../../diagram/scene/drawItem';
import { PAINTS } from '../../diagram/shapes/paints';
import { roundCoordinate } from '../../diagram/shapes/paths';
import { buildFontStyle, FONT_FACES, TEXT_FONT_STACK } from '../embedFonts';
import {
  createXmlElement,
  serializeDocumentInSteps,
} from '../xml/serializeXml';

const SVG_MARGIN = 24;

function buildPrimitiveElement(primitive, paints) {
  const { fill, font, transform } = primitive;
  if (primitive.kind === 'text') {
    const attributes = {
      x: roundCoordinate(primitive.x),
      y: roundCoordinate(primitive.y),
      'font-size': primitive.fontSize,
      'font-weight': FONT_FACES[font].weight,
      'font-style': FONT_FACES[font].style,
      'text-anchor': primitive.anchor,
      fill: paints[fill],
      transform,
    };
    const element = createXmlElement('text', attributes, [primitive.text]);
    element.font = font;
    return element;
  }
  return createXmlElement('path', {
    d: primitive.d,
    fill: paints[fill],
    stroke: paints[primitive.stroke],
    'stroke-width': primitive.strokeWidth,
    'stroke-dasharray': primitive.dash?.join(' '),
    transform,
  });
}

function buildItemElement(item, paints) {
  const { x, y, primitives } = drawItem(item);
  return createXmlElement(
    'g',
    { transform: x || y ? `translate(${x} ${y})` : null },
    primitives.map(primitive => buildPrimitiveElement(primitive, paints)),
  );
}

/** Returns the rectangle that an exported picture of `scene` covers, and its `viewBox`. */
export function getPictureFrame(scene) {
  const x = -SVG_MARGIN;
  const y = -SVG_MARGIN;
  const width = Math.ceil(scene.width) + 2 * SVG_MARGIN;
  const height = Math.ceil(scene.height) + 2 * SVG_MARGIN;
  return { x, y, width, height, viewBox: `${x} ${y} ${width} ${height}` };
}

/** Returns the <svg> element of `scene`, in the light theme on white, without font data. */
export function* buildSvgElement(scene) {
  const paints = PAINTS.light;
  const { viewBox, ...frame } = getPictureFrame(scene);
  const items = yield* mapInBatches(scene.items, item =>
    buildItemElement(item, paints),
  );
  return createXmlElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: frame.width,
      height: frame.height,
      viewBox,
      'font-family': TEXT_FONT_STACK,
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
      // Keeps glyph advances as measured at any scale.
      'text-rendering': 'geometricPrecision',
    },
    [createXmlElement('rect', { ...frame, fill: paints.surface }), ...items],
  );
}

/** Returns a standalone SVG document with its fonts embedded. */
export function* serializeSvgInSteps(scene) {
  const svg = yield* buildSvgElement(scene);
  const style = createXmlElement('style', {}, [buildFontStyle(svg)]);
  return yield* serializeDocumentInSteps({
    ...svg,
    children: [style, ...svg.children],
  });
}

export function serializeSvg(scene) {
  return runStepsAtOnce(serializeSvgInSteps(scene));
}
