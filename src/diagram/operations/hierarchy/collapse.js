import { updateObject } from '../../model/draft';
import { listAncestors, listChildren } from '../../model/queries';
import { getObjectType } from '../../notations/registry';

/** A container is drawn differently when collapsed, even if empty; a tree node needs children. */
export function canCollapse(model, object) {
  const { isCollapsible, isContainer } = getObjectType(model, object);
  return (
    isCollapsible && (isContainer || listChildren(model, object.id).length > 0)
  );
}

export function setCollapsed(draft, objectId, isCollapsed) {
  const { builtIn } = draft.objects[objectId];
  if (Boolean(builtIn.isCollapsed) !== isCollapsed) {
    updateObject(draft, objectId, { builtIn: { ...builtIn, isCollapsed } });
  }
}

/** Expands whatever hides an object, or either end of an edge. */
export function expandAncestors(draft, elementId) {
  const edge = draft.edges[elementId];
  const objectIds = edge ? [edge.sourceId, edge.targetId] : [elementId];
  objectIds
    .flatMap(objectId => listAncestors(draft, objectId))
    .forEach(({ id }) => setCollapsed(draft, id, false));
}
