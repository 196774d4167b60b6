import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  countProjectsByFolder,
  formatFolderPath,
  listFolderRows,
  listUndeleted,
} from '../../features/library/folderTree';
import { filterByName } from '../../features/library/itemNames';
import { groupByProject } from '../../features/library/librarySelectors';
import { sortEntities } from '../../features/library/sortEntities';
import { useFormatLocale } from '../../hooks/useFormatLocale';

function indexLibrary(library, sortOrder, locale) {
  return {
    folders: sortEntities(listUndeleted(library.folders), 'name', locale),
    projects: sortEntities(listUndeleted(library.projects), sortOrder, locale),
    projectCounts: countProjectsByFolder(library),
    diagramsByProject: groupByProject(library.diagrams),
  };
}

/**
 * Returns `treeRows` for the whole folder tree, and `folderRows` and `projectRows` for the content
 * of `folderId`. A `query` replaces that content with the matches from the whole library.
 */
export function useLibraryRows(library, { folderId, expandedIds, query }) {
  const locale = useFormatLocale();
  const sortOrder = useSelector(state => state.settings.projectSort);
  const { folders, projects, projectCounts, diagramsByProject } = useMemo(
    () => indexLibrary(library, sortOrder, locale),
    [library, sortOrder, locale],
  );
  const addProjectCount = row => ({
    ...row,
    projectCount: projectCounts.get(row.folder.id) ?? 0,
  });
  const listTreeRows = rootId =>
    listFolderRows(folders, rootId, id => expandedIds.includes(id));
  const folderRows = query
    ? filterByName(folders, query).map(folder => ({ folder, depth: 0 }))
    : listTreeRows(folderId);
  const shownProjects = query
    ? filterByName(projects, query)
    : projects.filter(project => project.folderId === folderId);

  return {
    isLibraryEmpty: folders.length === 0 && projects.length === 0,
    scrollKey: [folderId, query, sortOrder].join(),
    treeRows: listTreeRows(null).map(addProjectCount),
    folderRows: folderRows.map(addProjectCount),
    projectRows: shownProjects.map(project => ({
      project,
      diagrams: diagramsByProject.get(project.id) ?? [],
      folderPath: query && formatFolderPath(library.folders, project.folderId),
    })),
  };
}
