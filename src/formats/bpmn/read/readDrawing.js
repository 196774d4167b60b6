// Coordinates are never stored. They tell the importer what contains what, and in which order.
import Flatbush from 'flatbush';
import { z } from 'zod';
import { groupItems } from '../../../diagram/collections';
import { getCenter } from '../../../diagram/geometry';
import { findChild, findChildren, listChildElements } from '../../xml/xmlTree';

const FRAME_NAMES = ['participant', 'lane', 'group'];

const boundsSchema = z.object({
  x: z.coerce.number(),
  y: z.coerce.number(),
  width: z.coerce.number().positive(),
  height: z.coerce.number().positive(),
});

function indexFrames(frames) {
  const index = new Flatbush(frames.length);
  for (const { bounds } of frames) {
    index.add(
      bounds.x,
      bounds.y,
      bounds.x + bounds.width,
      bounds.y + bounds.height,
    );
  }
  index.finish();
  return ({ x, y }) =>
    index.search(x, y, x, y).map(frameIndex => frames[frameIndex]);
}

const getArea = ({ bounds }) => bounds.width * bounds.height;

/**
 * Returns { planes, figuresById, hasEdges, listFrameIds }. A plane is { name, rootId, element }. A figure is the first
 * shape or edge drawn for an element: { id, plane, element, bounds }.
 * `listFrameIds(id)` gives the pools, lanes and groups drawn around an element, smallest first.
 */
export function readDrawing(definitions, elementsById) {
  const planes = [];
  const figuresById = new Map();
  const frames = [];
  for (const diagram of findChildren(definitions, 'bpmndi:BPMNDiagram')) {
    for (const planeElement of findChildren(diagram, 'bpmndi:BPMNPlane')) {
      const { id: diagramId, name } = diagram.attributes;
      const plane = {
        name: name === diagramId ? '' : name,
        rootId: planeElement.attributes.bpmnElement,
        element: planeElement,
      };
      planes.push(plane);
      for (const element of listChildElements(planeElement)) {
        const id = element.attributes.bpmnElement;
        const boundsElement = findChild(element, 'dc:Bounds');
        const bounds =
          boundsElement &&
          boundsSchema.safeParse(boundsElement.attributes).data;
        const figure = { id, plane, element, bounds };
        if (elementsById.has(id) && !figuresById.has(id)) {
          figuresById.set(id, figure);
        }
        if (bounds && FRAME_NAMES.includes(elementsById.get(id)?.name)) {
          frames.push(figure);
        }
      }
    }
  }

  const searchesByPlane = new Map(
    [...groupItems(frames, frame => frame.plane)].map(
      ([plane, planeFrames]) => [plane, indexFrames(planeFrames)],
    ),
  );
  function listFrameIds(id) {
    const { plane, bounds } = figuresById.get(id) ?? {};
    const searchFrames = bounds && searchesByPlane.get(plane);
    return searchFrames
      ? searchFrames(getCenter(bounds))
          .filter(frame => frame.id !== id)
          .sort((a, b) => getArea(a) - getArea(b))
          .map(frame => frame.id)
      : [];
  }
  const hasEdges = [...figuresById.values()].some(
    ({ element }) => element.name === 'bpmndi:BPMNEdge',
  );
  return { planes, figuresById, hasEdges, listFrameIds };
}
