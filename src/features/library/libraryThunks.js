import {
  insertRow,
  listBundleInsertions,
  listModelInsertions,
  listTimestampChanges,
  updateRow,
} from '../../database/changes';
import {
  createFolder,
  createProject,
  getTimestamp,
} from '../../diagram/model/entities';
import { setText } from '../../diagram/model/localizedText';
import { createInitialModel } from '../../diagram/notations/createInitialModel';
import { commitChanges, commitDerivedChanges } from '../storage/storageThunks';
import { listFolderPath } from './folderTree';
import { PARENT_REFERENCES } from './libraryItems';
import { getNextOrder } from './librarySelectors';

export const addFolder = fields =>
  commitChanges([insertRow('folders', createFolder(fields))]);

/** Resolves the project of `bundle`. */
export const addBundle = bundle => async dispatch => {
  await dispatch(commitChanges(listBundleInsertions(bundle)));
  return bundle.project;
};

export const addProject = fields =>
  addBundle({
    project: createProject(fields),
    attributeDefinitions: [],
    models: [],
  });

/** Takes the parameters of createInitialModel, and resolves the diagram. */
export const addDiagram =
  (fields, localizeKey) => async (dispatch, getState) => {
    const order = getNextOrder(getState().library.diagrams, fields.projectId);
    const model = createInitialModel({ ...fields, order }, localizeKey);
    await dispatch(
      commitChanges([
        ...listModelInsertions(model),
        ...listTimestampChanges(model.diagram),
      ]),
    );
    return model.diagram;
  };

/** Renames a folder or a project. */
export const renameItem = ({ table, id }, name) =>
  commitChanges([updateRow(table, id, { name, updatedAt: getTimestamp() })]);

export const renameDiagram = (diagram, language, name) =>
  commitDerivedChanges(({ library }) => [
    updateRow('diagrams', diagram.id, {
      name: setText(library.diagrams[diagram.id].name, language, name),
    }),
    ...listTimestampChanges(diagram),
  ]);

/** Moves a folder or a project into `folderId`, or to the top level for null. */
export const moveItem = ({ table, id }, folderId) =>
  commitDerivedChanges(({ library }) => {
    const path = listFolderPath(library.folders, folderId);
    if (path.some(folder => folder.id === id)) {
      throw new Error(`folderId ${folderId} is inside the moved folder ${id}`);
    }
    if (path.some(({ deletedAt }) => deletedAt)) {
      throw new Error(`folderId ${folderId} is deleted`);
    }
    const { column } = PARENT_REFERENCES[table];
    return [updateRow(table, id, { [column]: folderId })];
  });
