import { moveAfter, validateMoveAfter } from './moveAfter';
import { moveToParent, validateMove } from './moveToParent';
import { listSiblings } from './reorder';

function findPreviousSibling(model, objectId) {
  const siblings = listSiblings(model, objectId);
  return siblings[siblings.findIndex(({ id }) => id === objectId) - 1];
}

export function canIndentNode(model, objectId) {
  const sibling = findPreviousSibling(model, objectId);
  return Boolean(sibling) && !validateMove(model, objectId, sibling.id);
}

/** Makes a tree node the last child of its previous sibling. */
export function indentNode(draft, objectId) {
  moveToParent(draft, objectId, findPreviousSibling(draft, objectId).id);
}

export function canOutdentNode(model, objectId) {
  const { parentId } = model.objects[objectId];
  return !validateMoveAfter(model, objectId, parentId);
}

/** Makes a tree node the next sibling of its parent. */
export function outdentNode(draft, objectId) {
  moveAfter(draft, objectId, draft.objects[objectId].parentId);
}
