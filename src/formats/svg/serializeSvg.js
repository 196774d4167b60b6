import { drawItem } from '../../diagram/scene/drawItem';
import { PAINTS } from '../../diagram/shapes/paints';
import { roundCoordinate } from '../../diagram/shapes/paths';
import { createXmlElement, serializeXmlDocument } from '../xml/serializeXml';

export const SVG_MARGIN = 24;
const FONT_ATTRIBUTES = {
  regular: { 'font-weight': 400 },
  semiBold: { 'font-weight': 600 },
  bold: { 'font-weight': 700 },
  italic: { 'font-weight': 600, 'font-style': 'italic' },
};

function buildPrimitiveElement(primitive, paints) {
  const { fill, transform } = primitive;
  if (primitive.kind === 'text') {
    const attributes = {
      x: roundCoordinate(primitive.x),
      y: roundCoordinate(primitive.y),
      'font-size': primitive.fontSize,
      ...FONT_ATTRIBUTES[primitive.font],
      'text-anchor': primitive.anchor,
      fill: paints[fill],
      transform,
    };
    return createXmlElement('text', attributes, [primitive.text]);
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

/** Returns the <svg> element of `scene`, in the light theme on white. */
export function buildSvgElement(scene) {
  const paints = PAINTS.light;
  const width = scene.width + 2 * SVG_MARGIN;
  const height = scene.height + 2 * SVG_MARGIN;
  return createXmlElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width,
      height,
      viewBox: `${-SVG_MARGIN} ${-SVG_MARGIN} ${width} ${height}`,
      'font-family': "'Nunito Sans', Helvetica, Arial, sans-serif",
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    },
    [
      createXmlElement('rect', {
        x: -SVG_MARGIN,
        y: -SVG_MARGIN,
        width,
        height,
        fill: paints.surface,
      }),
      ...scene.items.map(item => buildItemElement(item, paints)),
    ],
  );
}

export function serializeSvg(scene) {
  return serializeXmlDocument(buildSvgElement(scene));
}
