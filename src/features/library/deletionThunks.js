import {
  deleteRow,
  listTimestampChanges,
  replaceRow,
  updateRow,
} from '../../database/changes';
import { getTimestamp } from '../../diagram/model/entities';
import { listObjects } from '../../diagram/model/queries';
import { getDraftSettingName } from '../storage/getDraftSettingName';
import { commitDerivedChanges, runWithReader } from '../storage/storageThunks';
import { deleteThumbnailFile } from '../thumbnails/thumbnailFiles';
import {
  countRemainingDays,
  listAncestorItems,
  listDeletedItems,
  listItemGroup,
} from './libraryItems';

/** Includes deleted diagrams, so that none comes back with a link to a diagram that is gone. */
async function readProjectObjects(reader, projectId) {
  const { models } = await reader.readBundle(projectId, {
    includesDeleted: true,
  });
  return models.flatMap(listObjects);
}

async function readDiagramUsage(reader, diagram) {
  const objects = await readProjectObjects(reader, diagram.projectId);
  return {
    objectCount: objects.filter(({ diagramId }) => diagramId === diagram.id)
      .length,
    linkingObjectIds: objects
      .filter(({ linkedDiagramId }) => linkedDiagramId === diagram.id)
      .map(({ id }) => id),
  };
}

/** Resolves the `objectCount` of `diagram`, and the `linkingObjectIds` of the objects that link to it. */
export const loadDiagramUsage = diagram =>
  runWithReader(reader => readDiagramUsage(reader, diagram));

/** While a diagram is deleted, `builtIn.linkingObjectIds` records the links that were cleared. */
async function readUnlinkChanges(reader, diagram) {
  const { linkingObjectIds } = await readDiagramUsage(reader, diagram);
  return [
    ...linkingObjectIds.map(id =>
      updateRow('objects', id, { linkedDiagramId: null }),
    ),
    updateRow('diagrams', diagram.id, {
      builtIn: { ...diagram.builtIn, linkingObjectIds },
    }),
    ...listTimestampChanges(diagram),
  ];
}

async function readRelinkChanges(reader, diagram) {
  const { linkingObjectIds, ...builtIn } = diagram.builtIn;
  const objectIds = new Set(linkingObjectIds);
  const objects = await readProjectObjects(reader, diagram.projectId);
  return [
    ...objects
      .filter(object => objectIds.has(object.id) && !object.linkedDiagramId)
      .map(({ id }) =>
        updateRow('objects', id, { linkedDiagramId: diagram.id }),
      ),
    updateRow('diagrams', diagram.id, { builtIn }),
    ...listTimestampChanges(diagram),
  ];
}

function listDeletedAtChanges(items, deletedAt) {
  return items.map(({ table, id }) => updateRow(table, id, { deletedAt }));
}

/** Moves `item` and its contents to Recently deleted. */
export const deleteItem = item =>
  commitDerivedChanges(async ({ library }, reader) => {
    const linkChanges =
      item.table === 'diagrams'
        ? await readUnlinkChanges(reader, library.diagrams[item.id])
        : [];
    const items = listItemGroup(library, item);
    return [...listDeletedAtChanges(items, getTimestamp()), ...linkChanges];
  });

/** Restores `item`, its contents, and the project and folders that hold it. */
export const restoreItem = item =>
  commitDerivedChanges(async ({ library }, reader) => {
    const linkChanges =
      item.table === 'diagrams'
        ? await readRelinkChanges(reader, library.diagrams[item.id])
        : [];
    const items = [
      ...listAncestorItems(library, item),
      ...listItemGroup(library, item),
    ];
    return [...listDeletedAtChanges(items, null), ...linkChanges];
  });

/** No foreign key removes the wizard draft of a purged diagram, since it is a setting. */
function listPurgeChanges({ library, settings }, items) {
  const ids = new Set(items.map(({ id }) => id));
  const draftNames = Object.values(library.diagrams)
    .filter(({ id, projectId }) => ids.has(id) || ids.has(projectId))
    .map(({ id }) => getDraftSettingName(id))
    .filter(name => settings[name]);
  return [
    ...items.map(({ table, id }) => deleteRow(table, id)),
    ...draftNames.map(id => replaceRow('settings', { id, value: null })),
  ];
}

const purgeItems =
  listItems =>
  async (dispatch, getState, { fileSystem }) => {
    const { library } = getState();
    await dispatch(
      commitDerivedChanges(state =>
        listPurgeChanges(state, listItems(state.library)),
      ),
    );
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
