import { groupItems } from '../../diagram/collections';

const PATH_SEPARATOR = ' › ';
const INDENT_WIDTH = 20;
// Deeper rows are indented no further, so that their names stay readable.
const MAX_INDENT_DEPTH = 4;

export function listUndeleted(entitiesById) {
  return Object.values(entitiesById).filter(({ deletedAt }) => !deletedAt);
}

/** Returns the folders from the top level down to `folderId`. The path of null is empty. */
export function listFolderPath(foldersById, folderId) {
  const path = [];
  let folder = foldersById[folderId];
  while (folder) {
    path.unshift(folder);
    folder = foldersById[folder.parentId];
  }
  return path;
}

export function formatFolderPath(foldersById, folderId) {
  return listFolderPath(foldersById, folderId)
    .map(({ name }) => name)
    .join(PATH_SEPARATOR);
}

/** Returns a Map from folderId to the number of projects in it and in its descendants. */
export function countProjectsByFolder({ folders, projects }) {
  const counts = new Map();
  for (const project of listUndeleted(projects)) {
    for (const { id } of listFolderPath(folders, project.folderId)) {
      counts.set(id, (counts.get(id) ?? 0) + 1);
    }
  }
  return counts;
}

/**
 * Flattens the tree below `rootId` to [{ folder, depth, hasChildren, isExpanded }], depth first.
 * Siblings keep the order of `folders`.
 */
export function listFolderRows(folders, rootId, isFolderExpanded = () => true) {
  const childrenByParent = groupItems(folders, folder => folder.parentId);
  const listRows = (parentId, depth) =>
    (childrenByParent.get(parentId) ?? []).flatMap(folder => {
      const hasChildren = childrenByParent.has(folder.id);
      const isExpanded = hasChildren && isFolderExpanded(folder.id);
      const row = { folder, depth, hasChildren, isExpanded };
      return isExpanded ? [row, ...listRows(folder.id, depth + 1)] : [row];
    });
  return listRows(rootId, 0);
}

export function getIndentWidth(depth) {
  return Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;
}
