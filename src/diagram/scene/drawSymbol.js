import { createModel, createObject } from '../model/entities';
import { getNotation } from '../notations/registry';
import { measureObject } from './measureObject';

/**
 * Returns { width, height, primitives }: the small picture, without text, that palettes and lists
 * show for an object. `fields` is a palette item's `fields`, or an object.
 */
export function drawSymbol(diagramType, fields) {
  const object = createObject({
    ...fields,
    id: 'symbol',
    label: {},
    parentId: null,
    order: 0,
  });
  const diagram = {
    type: diagramType,
    layoutDirection: getNotation(diagramType).defaultDirection,
    builtIn: {},
  };
  const { shape, metrics, content } = measureObject(
    createModel(diagram, [object]),
    object,
    [],
  );
  const size = shape.symbolSize;
  const primitives = shape.drawSymbol
    ? shape.drawSymbol(size, content)
    : shape.draw(size, metrics, content).filter(({ kind }) => kind === 'path');
  return { ...size, primitives };
}
