import { Drawing } from './Drawing';
import { createEdge } from '../../diagram/model/entities';
import { measureEdge } from '../../diagram/scene/measureEdge';
import { drawEdge } from '../../diagram/shapes/drawEdge';

const SIZE = { width: 52, height: 20 };
const POINTS = [
  { x: 0, y: SIZE.height / 2 },
  { x: SIZE.width, y: SIZE.height / 2 },
];

/** A short line in the style of an edge. `fields` holds an edge item's fields, `sourceId` and `targetId`. */
export function EdgeSymbol({ model, fields }) {
  const { style } = measureEdge(model, createEdge(fields), []);
  return (
    <Drawing
      drawing={{ ...SIZE, primitives: drawEdge(POINTS, style) }}
      {...SIZE}
    />
  );
}
