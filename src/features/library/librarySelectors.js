import { createSelector } from '@reduxjs/toolkit';
import { groupItems } from '../../diagram/collections';
import { compareOrder } from '../../diagram/model/queries';

const EMPTY_LIST = [];

export const selectProject = (state, projectId) =>
  state.library.projects[projectId];

export const selectDiagram = (state, diagramId) =>
  state.library.diagrams[diagramId];

function groupByProject(entitiesById) {
  const entities = Object.values(entitiesById).filter(
    ({ deletedAt }) => !deletedAt,
  );
  return groupItems(entities.sort(compareOrder), entity => entity.projectId);
}

/** A Map from projectId to its diagrams in `order`, without deleted ones. */
export const selectDiagramsByProject = createSelector(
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
