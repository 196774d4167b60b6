import {
  deleteRow,
  listTimestampChanges,
  updateRow,
} from '../../database/changes';
import { getTimestamp } from '../../diagram/model/entities';
import { listObjects } from '../../diagram/model/queries';
import { commitChanges, loadBundle } from '../storage/storageThunks';
import { deleteThumbnailFile } from '../thumbnails/thumbnailFiles';
import {
  countRemainingDays,
  listAncestorItems,
  listDeletedItems,
  listItemGroup,
} from './libraryItems';

/** Includes deleted diagrams, so that none comes back with a link to a diagram that is gone. */
const loadProjectObjects = projectId => async dispatch => {
  const { models } = await dispatch(
    loadBundle(projectId, { includesDeleted: true }),
  );
  return models.flatMap(listObjects);
};

/** Resolves the `objectCount` of `diagram`, and the `linkingObjectIds` of the objects that link to it. */
export const loadDiagramUsage = diagram => async dispatch => {
  const objects = await dispatch(loadProjectObjects(diagram.projectId));
  return {
    objectCount: objects.filter(({ diagramId }) => diagramId === diagram.id)
      .length,
    linkingObjectIds: objects
      .filter(({ linkedDiagramId }) => linkedDiagramId === diagram.id)
      .map(({ id }) => id),
  };
};

/** While a diagram is deleted, `builtIn.linkingObjectIds` records the links that were cleared. */
const loadUnlinkChanges = diagram => async dispatch => {
  const { linkingObjectIds } = await dispatch(loadDiagramUsage(diagram));
  return [
    ...linkingObjectIds.map(id =>
      updateRow('objects', id, { linkedDiagramId: null }),
    ),
    updateRow('diagrams', diagram.id, {
      builtIn: { ...diagram.builtIn, linkingObjectIds },
    }),
    ...listTimestampChanges(diagram),
  ];
};

const loadRelinkChanges = diagram => async dispatch => {
  const { linkingObjectIds, ...builtIn } = diagram.builtIn;
  const objectIds = new Set(linkingObjectIds);
  const objects = await dispatch(loadProjectObjects(diagram.projectId));
  return [
    ...objects
      .filter(object => objectIds.has(object.id) && !object.linkedDiagramId)
      .map(({ id }) =>
        updateRow('objects', id, { linkedDiagramId: diagram.id }),
      ),
    updateRow('diagrams', diagram.id, { builtIn }),
    ...listTimestampChanges(diagram),
  ];
};

function listDeletedAtChanges(items, deletedAt) {
  return items.map(({ table, id }) => updateRow(table, id, { deletedAt }));
}

/** Moves `item` and its contents to Recently deleted. */
export const deleteItem = item => async (dispatch, getState) => {
  const { library } = getState();
  const linkChanges =
    item.table === 'diagrams'
      ? await dispatch(loadUnlinkChanges(library.diagrams[item.id]))
      : [];
  const items = listItemGroup(library, item);
  await dispatch(
    commitChanges([
      ...listDeletedAtChanges(items, getTimestamp()),
      ...linkChanges,
    ]),
  );
};

/** Restores `item`, its contents, and the project and folders that hold it. */
export const restoreItem = item => async (dispatch, getState) => {
  const { library } = getState();
  const linkChanges =
    item.table === 'diagrams'
      ? await dispatch(loadRelinkChanges(library.diagrams[item.id]))
      : [];
  const items = [
    ...listAncestorItems(library, item),
    ...listItemGroup(library, item),
  ];
  await dispatch(
    commitChanges([...listDeletedAtChanges(items, null), ...linkChanges]),
  );
};

const purgeItems =
  listItems =>
  async (dispatch, getState, { fileSystem }) => {
    const { library } = getState();
    const changes = listItems(library).map(({ table, id }) =>
      deleteRow(table, id),
    );
    if (changes.length === 0) {
      return;
    }
    await dispatch(commitChanges(changes));
    const remainingDiagrams = getState().library.diagrams;
    // The system clears the cache directory of any file that this fails to delete.
    await Promise.allSettled(
      Object.keys(library.diagrams)
        .filter(diagramId => !remainingDiagrams[diagramId])
        .map(diagramId => deleteThumbnailFile(fileSystem, diagramId)),
    );
  };

export const purgeItem = item =>
  purgeItems(library => listItemGroup(library, item));

export const purgeDeletedItems = () => purgeItems(listDeletedItems);

export const purgeExpiredItems = () =>
  purgeItems(library =>
    listDeletedItems(library).filter(item => countRemainingDays(item) <= 0),
  );
