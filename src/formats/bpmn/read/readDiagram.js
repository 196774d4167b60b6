import { z } from 'zod';
import { mapValues } from '../../../diagram/collections';
import { createDiagram, createId } from '../../../diagram/model/entities';
import { fitName } from '../../../diagram/model/names';
import { readText } from '../elements';
import { assignContainers } from './assignContainers';
import { orderAsDrawn, readDirection } from './orderAsDrawn';
import { readConnections } from './readConnections';
import { findExtensions, readLocalizedText } from './readExtensions';
import { readNodes } from './readNodes';

const directionSchema = z.enum(['right', 'down']);

function readName(source, plan, roots, fallbackName) {
  const text = [
    plan.plane?.name,
    ...roots.map(({ attributes }) => attributes.name),
    source.callersByProcessId.get(roots[0].attributes.id)?.[0].attributes.name,
    fallbackName,
  ].find(candidate => candidate?.trim());
  const name = readLocalizedText(
    source,
    text,
    findExtensions(roots[0], 'laneway:label'),
  );
  return mapValues(name, value => fitName(value.replace(/\s+/g, ' ')));
}

/** Returns the content of one diagram: { plan, roots, diagram, nodes, connections }. */
export function* readDiagram(source, plan, { order, fallbackName }) {
  const roots = [
    plan.collaboration,
    plan.process,
    ...plan.pools.map(pool => pool.process),
  ].filter(Boolean);
  const diagramId = createId();
  const nodesById = readNodes(source, plan, diagramId);
  yield;
  const connections = readConnections(source, roots, nodesById);
  yield;
  assignContainers(source, nodesById, connections);
  yield;

  const nodes = [...nodesById.values()];
  const layoutDirection =
    directionSchema.safeParse(
      readText(findExtensions(roots[0], 'laneway:direction')[0]),
    ).data ?? readDirection(source.drawing, nodes, connections);
  // Our own export lists its elements in the model's order.
  if (!source.isOwnExport) {
    orderAsDrawn(source.drawing, nodes, connections, layoutDirection);
  }
  const diagram = createDiagram({
    id: diagramId,
    projectId: source.projectId,
    type: 'bpmnCollaboration',
    name: readName(source, plan, roots, fallbackName),
    layoutDirection,
    order,
  });
  return { plan, roots, diagram, nodes, connections };
}
