import { createSlice, original } from '@reduxjs/toolkit';
import { indexById, mapValues } from '../../diagram/collections';
import { sessionEdited } from '../editor/editorSlice';
import { changesCommitted, libraryLoaded } from '../storage/storageActions';

// Each key is a table, and maps ids to entities without `sourceData`. Deleted entities are included.
const initialState = {
  folders: {},
  projects: {},
  diagrams: {},
  attributeDefinitions: {},
};

/** Mirrors the schema's ON DELETE actions. */
function resolveOrphans({ folders, projects, diagrams, attributeDefinitions }) {
  for (const record of [diagrams, attributeDefinitions]) {
    Object.values(record)
      .filter(({ projectId }) => !projects[projectId])
      .forEach(({ id }) => delete record[id]);
  }
  for (const folder of Object.values(folders)) {
    folder.parentId = folders[folder.parentId] ? folder.parentId : null;
  }
  for (const project of Object.values(projects)) {
    project.folderId = folders[project.folderId] ? project.folderId : null;
  }
}

function mergeFields(entity, { sourceData, ...fields }) {
  return { ...entity, ...fields };
}

function applyChanges(state, allChanges) {
  const changes = allChanges.filter(({ table }) => table in initialState);
  for (const { type, table, id, values } of changes) {
    if (type === 'delete') {
      delete state[table][id];
    } else if (type !== 'update' || state[table][id]) {
      state[table][id] = mergeFields(state[table][id], values);
    }
  }
  if (changes.some(({ type }) => type === 'delete')) {
    resolveOrphans(state);
  }
}

/**
 * Applies the updates of one edit outside Immer, which would traverse every project and diagram.
 * Freezing the result tells it not to.
 */
function applyEditChanges(library, changes) {
  const result = { ...library };
  for (const { table, id, values } of changes) {
    if (result[table][id]) {
      if (result[table] === library[table]) {
        result[table] = { ...library[table] };
      }
      result[table][id] = mergeFields(result[table][id], values);
    }
  }
  return Object.freeze(result);
}

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(libraryLoaded, (state, { payload }) =>
        mapValues(initialState, (_, table) => indexById(payload[table])),
      )
      .addCase(changesCommitted, (state, { payload }) =>
        applyChanges(state, payload),
      )
      .addCase(sessionEdited, (state, { payload }) =>
        applyEditChanges(original(state), payload.changes),
      );
  },
});
