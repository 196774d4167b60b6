import { listBpmnElements } from '../elements';
import { mapReferences } from '../references';

/**
 * Gives each element under `roots` an unused id, its own where possible, and updates the references
 * under `roots`. Adds each old id with its new id to the Map `newIds`, and returns that.
 */
export function claimIds(roots, allocateId, newIds = new Map()) {
  const elements = listBpmnElements(roots);
  elements.forEach(({ attributes }) => {
    if (attributes.id) {
      const id = allocateId(attributes.id);
      newIds.set(attributes.id, id);
      attributes.id = id;
    }
  });
  mapReferences(elements, reference => newIds.get(reference) ?? reference);
  return newIds;
}
