import { useState } from 'react';
import { listFolderPath } from '../../features/library/folderTree';

/** Holds the open folder and the expanded ones. Deleting the open folder opens its parent. */
export function useFolderNavigation(foldersById) {
  const [requestedId, setRequestedId] = useState(null);
  const [expandedIds, setExpandedIds] = useState([]);
  const folder = listFolderPath(foldersById, requestedId)
    .filter(({ deletedAt }) => !deletedAt)
    .pop();

  return {
    folder,
    expandedIds,
    openFolder(folderId) {
      const pathIds = listFolderPath(foldersById, folderId).map(({ id }) => id);
      setRequestedId(folderId);
      setExpandedIds(ids => [...new Set([...ids, ...pathIds])]);
    },
    toggleFolder(folderId) {
      setExpandedIds(ids =>
        ids.includes(folderId)
          ? ids.filter(id => id !== folderId)
          : [...ids, folderId],
      );
    },
  };
}
