import { mapValues } from '../../diagram/collections';
import { copyBundle } from '../../diagram/model/copy';
import { getTimestamp } from '../../diagram/model/entities';
import { fitName } from '../../diagram/model/names';
import { listObjects } from '../../diagram/model/queries';
import { commitDerivedChanges, loadBundle } from '../storage/storageThunks';
import { selectAttributeDefinitions, selectProject } from './librarySelectors';
import { addBundle } from './libraryThunks';
import { mergeBundle } from './mergeBundle';

/** Resolves the new project. */
export const copyProject = (projectId, nameSuffix) => async dispatch => {
  const bundle = await dispatch(loadBundle(projectId));
  const timestamp = getTimestamp();
  const copy = copyBundle(bundle, {
    name: fitName(bundle.project.name, nameSuffix),
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  return dispatch(addBundle(copy));
};

/** Copies a diagram into `targetProjectId`, with the attribute definitions of its object types. */
export const copyDiagram = (diagramId, targetProjectId, nameSuffix = '') =>
  commitDerivedChanges(async (state, reader) => {
    const model = await reader.readModel(diagramId);
    const { projectId } = model.diagram;
    const name = mapValues(model.diagram.name, text =>
      fitName(text, nameSuffix),
    );
    const objectTypes = new Set(
      listObjects(model).map(({ objectType }) => objectType),
    );
    const { changes } = mergeBundle(state, targetProjectId, {
      project: selectProject(state, projectId),
      attributeDefinitions: selectAttributeDefinitions(state, projectId).filter(
        ({ objectType }) => objectTypes.has(objectType),
      ),
      models: [{ ...model, diagram: { ...model.diagram, name } }],
    });
    return changes;
  });
