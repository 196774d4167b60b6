import { setText } from '../model/localizedText';
import { expandAncestors } from '../operations/hierarchy/collapse';
import {
  getDefaultParentId,
  placeObject,
} from '../operations/adding/placement';
import { getModelNotation } from '../operations/roles';
import { isSameText } from '../text/textPredicates';

/** Returns the tree node that receives an outline while `selectedId` is selected, or null for the top level. */
export function findOutlineParent(model, selectedId) {
  const { fields } = getModelNotation(model).getFirstItem(model);
  return (
    model.objects[selectedId] ??
    model.objects[getDefaultParentId(model, fields)] ??
    null
  );
}

/** Drops an outline's title where it repeats the label of `parent`. */
export function omitRepeatedTitle(items, parent) {
  const isRepeated =
    parent &&
    items.length === 1 &&
    items[0].children.length > 0 &&
    Object.values(parent.label).some(text => isSameText(text, items[0].label));
  return isRepeated ? items[0].children : items;
}

function addItems(draft, items, parent, language) {
  const notation = getModelNotation(draft);
  const { fields } = parent
    ? notation.getSuccessorItem(draft, parent)
    : notation.getFirstItem(draft);
  return items.flatMap(({ label, children }) => {
    const object = placeObject(
      draft,
      { ...fields, label: setText({}, language, label) },
      parent?.id ?? null,
    );
    return [object.id, ...addItems(draft, children, object, language)];
  });
}

/** Adds `items`, a non-empty [{ label, children }], to a tree notation. Returns the ids of the new objects. */
export function insertOutline(draft, { items, selectedId, language }) {
  const parent = findOutlineParent(draft, selectedId);
  const newIds = addItems(
    draft,
    omitRepeatedTitle(items, parent),
    parent,
    language,
  );
  expandAncestors(draft, newIds[0]);
  return newIds;
}
