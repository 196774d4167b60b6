import { insertRow, listBundleInsertions } from '../../database/changes';
import { runStepsInSlices } from '../../diagram/runSteps';
import { ImportError } from '../../formats/ImportError';
import { importFileInSteps } from '../../formats/importFile';
import { assertFileSize } from '../../formats/limits';
import { mergeBundle } from '../library/mergeBundle';
import { commitDerivedChanges } from '../storage/storageThunks';

async function readBytes(fileSystem, { path, size }) {
  assertFileSize(size);
  try {
    return await fileSystem.readFile(path);
  } catch (error) {
    throw new ImportError('imports.inaccessible', error.message);
  }
}

/** Returns { changes, models } that add the file's folders and projects below `folderId`. */
function planInsertion({ folders, bundles }, folderId) {
  const changes = [
    ...folders.map(folder =>
      insertRow('folders', {
        ...folder,
        parentId: folder.parentId ?? folderId,
      }),
    ),
    ...bundles.flatMap(({ project, ...content }) =>
      listBundleInsertions({
        ...content,
        project: { ...project, folderId: project.folderId ?? folderId },
      }),
    ),
  ];
  return { changes, models: bundles.flatMap(({ models }) => models) };
}

/**
 * Stores the content of `file` in one batch, and resolves the parameters of the ImportSummary route.
 * A BPMN file joins `projectId` when that is given; a Laneway file always creates projects.
 */
export const storeFile =
  (file, { language, folderId = null, projectId = null }) =>
  async (dispatch, getState, { fileSystem }) => {
    const bytes = await readBytes(fileSystem, file);
    const content = await runStepsInSlices(
      importFileInSteps(bytes, { fileName: file.name, language }),
    );
    const isMerged = projectId !== null && content.format !== 'laneway';
    let plan;
    await dispatch(
      commitDerivedChanges(state => {
        plan = isMerged
          ? mergeBundle(state, projectId, content.bundles[0])
          : planInsertion(content, folderId);
        return plan.changes;
      }),
    );
    return {
      fileName: file.name,
      isMerged,
      folderCount: content.folders.length,
      projectIds: isMerged
        ? [projectId]
        : content.bundles.map(({ project }) => project.id),
      diagrams: plan.models.map(({ diagram, objects, edges }) => ({
        id: diagram.id,
        objectCount: Object.keys(objects).length,
        edgeCount: Object.keys(edges).length,
      })),
      skipped: content.skipped,
    };
  };
