// An item is { table, id }: a reference to a folder, a project or a diagram.
import { listFolderRows } from './folderTree';

export const RETENTION_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

export const PARENT_REFERENCES = {
  folders: { table: 'folders', column: 'parentId' },
  projects: { table: 'folders', column: 'folderId' },
  diagrams: { table: 'projects', column: 'projectId' },
};

function getParentItem(library, { table, id }) {
  const reference = PARENT_REFERENCES[table];
  const parentId = library[table][id][reference.column];
  return parentId && { table: reference.table, id: parentId };
}

/** Nearest first. */
export function listAncestorItems(library, item) {
  const parent = getParentItem(library, item);
  return parent ? [parent, ...listAncestorItems(library, parent)] : [];
}

/**
 * Returns `item` with the folders and projects that are deleted and restored together with it,
 * which are those that share its `deletedAt`. Diagrams follow their project without being marked.
 */
export function listItemGroup(library, item) {
  if (item.table !== 'folders') {
    return [item];
  }
  const { deletedAt } = library.folders[item.id];
  const listCandidates = table =>
    Object.values(library[table]).filter(
      entity => entity.deletedAt === deletedAt,
    );
  const folderIds = new Set([item.id]);
  for (const { folder } of listFolderRows(listCandidates('folders'), item.id)) {
    folderIds.add(folder.id);
  }
  return [
    ...[...folderIds].map(id => ({ table: 'folders', id })),
    ...listCandidates('projects')
      .filter(({ folderId }) => folderIds.has(folderId))
      .map(({ id }) => ({ table: 'projects', id })),
  ];
}

/** Returns { folderCount, projectCount, diagramCount } of what is inside `item`. */
export function countContents(
  library,
  item,
  { includesDeletedDiagrams = false } = {},
) {
  const group = listItemGroup(library, item);
  const groupIds = new Set(group.map(({ id }) => id));
  const countDescendants = table =>
    group.filter(other => other.table === table && other.id !== item.id).length;
  return {
    folderCount: countDescendants('folders'),
    projectCount: countDescendants('projects'),
    diagramCount: Object.values(library.diagrams).filter(
      ({ projectId, deletedAt }) =>
        groupIds.has(projectId) && (includesDeletedDiagrams || !deletedAt),
    ).length,
  };
}

/** Returns every item that is marked as deleted, each with its `deletedAt`. */
export function listDeletedItems(library) {
  return Object.keys(PARENT_REFERENCES).flatMap(table =>
    Object.values(library[table])
      .filter(({ deletedAt }) => deletedAt)
      .map(({ id, deletedAt }) => ({ table, id, deletedAt })),
  );
}

/** Returns the items that the user deleted, without their contents, newest first. */
export function listDeletionRoots(library) {
  return listDeletedItems(library)
    .filter(item => {
      const parent = getParentItem(library, item);
      return (
        !parent || library[parent.table][parent.id].deletedAt !== item.deletedAt
      );
    })
    .sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
}

/** Returns 0 or less once a deleted item has expired. */
export function countRemainingDays({ deletedAt }) {
  const elapsedMs = Math.max(0, Date.now() - Date.parse(deletedAt));
  return RETENTION_DAYS - Math.floor(elapsedMs / DAY_MS);
}
