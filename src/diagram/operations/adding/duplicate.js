import { remapReferences } from '../../model/copy';
import { addEdge, addObject } from '../../model/draft';
import { createId } from '../../model/entities';
import { compareOrder, listEdges } from '../../model/queries';
import { listDependentObjects } from '../deleteElement';
import { validateContainment } from './placement';
import { assertAllowed } from '../refusal';
import { listSiblings, orderAfter } from '../hierarchy/reorder';

/**
 * Copies an object with its content, boundary objects and the edges among them, and returns the copy.
 * Copies have no `sourceData`, which holds the ids of an imported file.
 */
export function duplicateObject(draft, objectId) {
  const original = draft.objects[objectId];
  const objects = [original, ...listDependentObjects(draft, original)];
  const copyIds = new Map(objects.map(({ id }) => [id, createId()]));
  const copyId = copyIds.get(objectId);
  assertAllowed(
    validateContainment(draft, { ...original, id: copyId }, original.parentId),
  );
  for (const object of objects.sort(compareOrder)) {
    addObject(draft, {
      ...object,
      id: copyIds.get(object.id),
      parentId: copyIds.get(object.parentId) ?? object.parentId,
      builtIn: remapReferences(object.builtIn, copyIds),
      sourceData: null,
    });
  }
  for (const edge of listEdges(draft)) {
    if (copyIds.has(edge.sourceId) && copyIds.has(edge.targetId)) {
      addEdge(draft, {
        ...edge,
        id: createId(),
        sourceId: copyIds.get(edge.sourceId),
        targetId: copyIds.get(edge.targetId),
        sourceData: null,
      });
    }
  }
  if (listSiblings(draft, copyId).length > 1) {
    orderAfter(draft, copyId, objectId);
  }
  return draft.objects[copyId];
}
