import { runStepsInSlices } from '../../diagram/runSteps';
import { buildLanewayFile } from '../../formats/laneway/buildLanewayFile';
import { listUndeleted } from '../library/folderTree';
import { loadBundle } from '../storage/storageThunks';

/** Resolves the file, called `title`, of every folder and project outside Recently deleted. */
export const buildBackupFile = title => async (dispatch, getState) => {
  const { folders, projects } = getState().library;
  const bundles = await Promise.all(
    listUndeleted(projects).map(({ id }) => dispatch(loadBundle(id))),
  );
  return runStepsInSlices(
    buildLanewayFile({ folders: listUndeleted(folders), bundles }, title),
  );
};
