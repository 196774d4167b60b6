import {
  deleteRow,
  insertRow,
  listTimestampChanges,
  updateRow,
} from '../../database/changes';
import {
  createAttributeDefinition,
  getTimestamp,
} from '../../diagram/model/entities';
import { getNextOrder } from '../library/librarySelectors';
import {
  commitChanges,
  commitDerivedChanges,
  loadBundle,
} from '../storage/storageThunks';
import {
  listAttributeValues,
  rankValues,
  setAttributeValue,
} from './attributeValues';

const TABLE = 'attributeDefinitions';

/** `valueUpdates` is [{ diagram, object, value }]. */
function listValueChanges(definitionId, valueUpdates) {
  const diagrams = new Set(valueUpdates.map(({ diagram }) => diagram));
  return [
    ...valueUpdates.map(({ object, value }) =>
      updateRow('objects', object.id, {
        attributes: setAttributeValue(object.attributes, definitionId, value),
      }),
    ),
    ...[...diagrams].flatMap(listTimestampChanges),
  ];
}

function commitProjectChanges(projectId, changes) {
  return commitChanges([
    ...changes,
    updateRow('projects', projectId, { updatedAt: getTimestamp() }),
  ]);
}

export const addDefinition = (projectId, fields) => (dispatch, getState) => {
  const order = getNextOrder(getState().library[TABLE], projectId);
  const definition = createAttributeDefinition({ ...fields, projectId, order });
  return dispatch(
    commitProjectChanges(projectId, [insertRow(TABLE, definition)]),
  ).then(() => definition);
};

export const updateDefinition = ({ id, projectId }, fields, valueUpdates) =>
  commitProjectChanges(projectId, [
    updateRow(TABLE, id, fields),
    ...listValueChanges(
      id,
      valueUpdates.filter(
        ({ object, value }) => object.attributes[id] !== value,
      ),
    ),
  ]);

export const deleteDefinition = ({ id, projectId }, valueUpdates) =>
  commitProjectChanges(projectId, [
    deleteRow(TABLE, id),
    ...listValueChanges(id, valueUpdates),
  ]);

/** `definitions` are all those of one object type, in their new order. */
export const reorderDefinitions = definitions => (dispatch, getState) => {
  const [{ projectId }] = definitions;
  const firstOrder = getNextOrder(getState().library[TABLE], projectId);
  const changes = definitions.map(({ id }, index) =>
    updateRow(TABLE, id, { order: firstOrder + index }),
  );
  return dispatch(commitProjectChanges(projectId, changes));
};

export const saveAttributeValue = (definitionId, valueUpdate) =>
  commitDerivedChanges(async (state, reader) => {
    const object = await reader.readEntity('objects', valueUpdate.object.id);
    return object
      ? listValueChanges(definitionId, [{ ...valueUpdate, object }])
      : [];
  });

/** Resolves the values in use, the most frequent first, by the id of each text attribute. */
export const loadSuggestions = projectId => async dispatch => {
  const { models, attributeDefinitions } = await dispatch(
    loadBundle(projectId),
  );
  return Object.fromEntries(
    attributeDefinitions
      .filter(({ dataType }) => dataType === 'text')
      .map(definition => [
        definition.id,
        rankValues(listAttributeValues(models, definition)),
      ]),
  );
};
