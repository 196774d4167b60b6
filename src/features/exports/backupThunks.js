import { exportLanewayParts } from '../../formats/laneway/exportLanewayParts';
import { packFiles } from '../../formats/packFiles';
import { listUndeleted } from '../library/folderTree';
import { loadBundle } from '../storage/storageThunks';

/** Resolves the file, called `title`, of every folder and project outside Recently deleted. */
export const buildBackupFile = title => async (dispatch, getState) => {
  const { folders, projects } = getState().library;
  const bundles = await Promise.all(
    listUndeleted(projects).map(({ id }) => dispatch(loadBundle(id))),
  );
  const parts = exportLanewayParts({
    folders: listUndeleted(folders),
    bundles,
  });
  return packFiles(
    parts.map(bytes => ({ title, bytes })),
    { extension: 'laneway', archiveTitle: title },
  );
};
