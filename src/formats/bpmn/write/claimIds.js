import { listBpmnElements } from '../elements';
import { mapReferences } from '../references';

/**
 * Gives each element under `roots` an unused id, its own where possible, and updates the references
 * under `roots`. Returns the Map from old id to new id, which starts as `knownIds`.
 */
export function claimIds(roots, allocateId, knownIds = []) {
  const newIds = new Map(knownIds);
  for (const { attributes } of listBpmnElements(roots)) {
    if (attributes.id) {
      const id = allocateId(attributes.id);
      newIds.set(attributes.id, id);
      attributes.id = id;
    }
  }
  mapReferences(roots, reference => newIds.get(reference) ?? reference);
  return newIds;
}
