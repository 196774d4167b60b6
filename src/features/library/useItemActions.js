import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { DestinationSheet } from './components/DestinationSheet';
import { copyProject } from './copyThunks';
import { listFolderRows, listUndeleted } from './folderTree';
import { getCopySuffix } from './itemNames';
import { countContents, PARENT_REFERENCES } from './libraryItems';
import { moveItem, renameItem } from './libraryThunks';
import { sortEntities } from './sortEntities';
import { useBusyDialog } from '../../hooks/useBusyDialog';
import { useDeletionPrompt } from './useDeletionPrompt';
import { useNamePrompt } from './useNamePrompt';
import { useScreenActions } from '../../hooks/useScreenActions';

/** Omitting a moved folder from the tree omits its descendants too. */
function listMoveDestinations(t, library, { table, id }, locale) {
  const currentFolderId = library[table][id][PARENT_REFERENCES[table].column];
  const folders = listUndeleted(library.folders).filter(
    folder => folder.id !== id,
  );
  const rows = listFolderRows(sortEntities(folders, 'name', locale), null);
  return [
    { id: null, name: t('library.title'), icon: 'home' },
    ...rows.map(({ folder, depth }) => ({
      id: folder.id,
      name: folder.name,
      icon: 'folder',
      depth: depth + 1,
    })),
  ].map(destination =>
    destination.id === currentFolderId
      ? { ...destination, subtitle: t('library.currentFolder'), disabled: true }
      : destination,
  );
}

/** Returns { listMenuItems(item), createProjectCopy(projectId) } for folders and projects. */
export function useItemActions({ onDeleted } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dispatch, getState } = useStore();
  const locale = useFormatLocale();
  const { showOverlay, showToast } = useOverlays();
  const promptDeletion = useDeletionPrompt();
  const promptName = useNamePrompt();
  const runWhileBusy = useBusyDialog();
  const getName = ({ table, id }) => getState().library[table][id].name;

  const actions = useScreenActions({
    promptRename(item) {
      const title =
        item.table === 'folders'
          ? t('library.renameFolder')
          : t('library.renameProject');
      const initialName = getName(item);
      return promptName(item.id, { title, initialName }, async name => {
        if (name !== initialName) {
          await dispatch(renameItem(item, name));
        }
      });
    },

    async promptMove(item) {
      const { library } = getState();
      const destinations = listMoveDestinations(t, library, item, locale);
      if (destinations.length === 1) {
        showToast({ message: t('library.noDestination'), tone: 'info' });
        return;
      }
      const destination = await showOverlay(close => (
        <DestinationSheet
          title={t('library.moveTitle', { name: getName(item) })}
          destinations={destinations}
          onClose={close}
        />
      ));
      if (destination) {
        await dispatch(moveItem(item, destination.id));
        showToast({ message: t('library.moved', { name: destination.name }) });
      }
    },

    async createProjectCopy(projectId) {
      const copy = await runWhileBusy(t('library.copying'), () =>
        dispatch(copyProject(projectId, getCopySuffix(t))),
      );
      const openCopy = () => navigation.push('Project', { projectId: copy.id });
      showToast({
        message: t('library.created', { name: copy.name }),
        actions: [{ label: t('library.open'), onPress: openCopy }],
      });
    },

    async confirmDeletion(item) {
      const counts = countContents(getState().library, item);
      if (await promptDeletion(item, getName(item), counts)) {
        onDeleted?.();
      }
    },
  });

  const listMenuItems = item =>
    [
      {
        icon: 'edit',
        label: t('common.rename'),
        onPress: () => actions.promptRename(item),
      },
      {
        icon: 'drive-file-move',
        label: t('library.move'),
        onPress: () => actions.promptMove(item),
      },
      item.table === 'projects' && {
        icon: 'content-copy',
        label: t('library.copy'),
        onPress: () => actions.createProjectCopy(item.id),
      },
      {
        icon: 'delete',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => actions.confirmDeletion(item),
      },
    ].filter(Boolean);

  return { listMenuItems, createProjectCopy: actions.createProjectCopy };
}
