import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { createExampleBundle } from '../../diagram/examples/createExampleBundle';
import { useFileImport } from '../../features/imports/useFileImport';
import { listUndeleted } from '../../features/library/folderTree';
import { suggestName } from '../../features/library/itemNames';
import {
  addBundle,
  addFolder,
  addProject,
} from '../../features/library/libraryThunks';
import { useBusyDialog } from '../../hooks/useBusyDialog';
import { useNewProjectLanguages } from '../../features/library/useNewProjectLanguages';
import { useNamePrompt } from '../../features/library/useNamePrompt';
import { useScreenActions } from '../../hooks/useScreenActions';

/** Returns the actions that add something to `folderId`. */
export function useLibraryActions(folderId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dispatch, getState } = useStore();
  const { showToast } = useOverlays();
  const { importPickedFile } = useFileImport();
  const promptName = useNamePrompt();
  const runWhileBusy = useBusyDialog();
  const languages = useNewProjectLanguages();

  function promptCreation(table, title, baseName, saveName) {
    const names = listUndeleted(getState().library[table]).map(
      ({ name }) => name,
    );
    const initialName = suggestName(baseName, names);
    const confirmLabel = t('common.create');
    return promptName(table, { title, initialName, confirmLabel }, saveName);
  }

  async function saveFolder(name) {
    await dispatch(addFolder({ name, parentId: folderId }));
    showToast({ message: t('library.created', { name }) });
  }

  async function saveProject(name) {
    const { id } = await dispatch(addProject({ name, folderId, languages }));
    navigation.navigate('Project', { projectId: id });
    navigation.navigate('DiagramTypePicker', { projectId: id });
  }

  return useScreenActions({
    promptNewFolder: () =>
      promptCreation(
        'folders',
        t('library.newFolder'),
        t('library.suggestedFolderName'),
        saveFolder,
      ),

    promptNewProject: () =>
      promptCreation(
        'projects',
        t('library.newProjectTitle'),
        t('library.suggestedProjectName'),
        saveProject,
      ),

    async openExample() {
      const { id } = await runWhileBusy(t('library.openingExample'), () => {
        const { project, ...content } = createExampleBundle();
        return dispatch(
          addBundle({ ...content, project: { ...project, folderId } }),
        );
      });
      navigation.navigate('Project', { projectId: id });
    },

    importIntoFolder: () => importPickedFile({ folderId }),
  });
}
