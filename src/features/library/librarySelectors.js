import { createSelector } from '@reduxjs/toolkit';
import { groupItems } from '../../diagram/collections';
import { compareOrder } from '../../diagram/model/queries';
import { listUndeleted } from './folderTree';

const EMPTY_LIST = [];

export const selectProject = (state, projectId) =>
  state.library.projects[projectId];

/** Returns a Map from projectId to its entities in `order`, without deleted ones. */
export function groupByProject(entitiesById) {
  const entities = listUndeleted(entitiesById);
  return groupItems(entities.sort(compareOrder), entity => entity.projectId);
}

const selectDiagramsByProject = createSelector(
  state => state.library.diagrams,
  groupByProject,
);

const selectDefinitionsByProject = createSelector(
  state => state.library.attributeDefinitions,
  groupByProject,
);

export const selectProjectDiagrams = (state, projectId) =>
  selectDiagramsByProject(state).get(projectId) ?? EMPTY_LIST;

export const selectAttributeDefinitions = (state, projectId) =>
  selectDefinitionsByProject(state).get(projectId) ?? EMPTY_LIST;

/** Returns an `order` above that of every entity of `projectId`, deleted ones included. */
export function getNextOrder(entitiesById, projectId) {
  return Object.values(entitiesById)
    .filter(entity => entity.projectId === projectId)
    .reduce((nextOrder, { order }) => Math.max(nextOrder, order + 1), 0);
}
