import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { getText } from '../../diagram/model/localizedText';
import { DestinationSheet } from '../../features/library/components/DestinationSheet';
import { copyDiagram } from '../../features/library/copyThunks';
import { loadDiagramUsage } from '../../features/library/deletionThunks';
import {
  formatFolderPath,
  listUndeleted,
} from '../../features/library/folderTree';
import { getCopySuffix } from '../../features/library/itemNames';
import { renameDiagram } from '../../features/library/libraryThunks';
import { sortEntities } from '../../features/library/sortEntities';
import { useBusyDialog } from '../../hooks/useBusyDialog';
import { useDeletionPrompt } from '../../features/library/useDeletionPrompt';
import { useNamePrompt } from '../../features/library/useNamePrompt';
import { useScreenActions } from '../../hooks/useScreenActions';

function listOtherProjects({ folders, projects }, projectId) {
  return sortEntities(listUndeleted(projects), 'modified')
    .filter(({ id }) => id !== projectId)
    .map(({ id, name, folderId }) => ({
      id,
      name,
      subtitle: formatFolderPath(folders, folderId),
      icon: 'account-tree',
    }));
}

function useDiagramActions(languageOrder) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dispatch, getState } = useStore();
  const { showOverlay, showToast } = useOverlays();
  const promptDeletion = useDeletionPrompt();
  const promptName = useNamePrompt();
  const runWhileBusy = useBusyDialog();
  const getName = diagram => getText(diagram.name, languageOrder);
  const storeCopy = (...parameters) =>
    runWhileBusy(t('library.copying'), () =>
      dispatch(copyDiagram(...parameters)),
    );

  return useScreenActions({
    promptRename(diagram) {
      const title = t('project.renameDiagram');
      const initialName = getName(diagram);
      return promptName(diagram.id, { title, initialName }, async name => {
        if (name !== initialName) {
          await dispatch(renameDiagram(diagram, languageOrder[0], name));
        }
      });
    },

    async createCopy({ id, projectId }) {
      await storeCopy(id, projectId, getCopySuffix(t));
      showToast({ message: t('project.diagramCopied') });
    },

    async promptCopyToProject({ id, projectId }) {
      const destinations = listOtherProjects(getState().library, projectId);
      if (destinations.length === 0) {
        showToast({ message: t('project.noOtherProject'), tone: 'info' });
        return;
      }
      const target = await showOverlay(close => (
        <DestinationSheet
          title={t('project.copyToProject')}
          destinations={destinations}
          onClose={close}
        />
      ));
      if (target) {
        await storeCopy(id, target.id);
        const openTarget = () =>
          navigation.push('Project', { projectId: target.id });
        showToast({
          message: t('project.copiedToProject', { name: target.name }),
          actions: [{ label: t('library.open'), onPress: openTarget }],
        });
      }
    },

    async confirmDeletion(diagram) {
      const usage = await dispatch(loadDiagramUsage(diagram));
      const item = { table: 'diagrams', id: diagram.id };
      await promptDeletion(item, getName(diagram), {
        objectCount: usage.objectCount,
        linkCount: usage.linkingObjectIds.length,
      });
    },
  });
}

/** Returns a function that shows the menu of a diagram. */
export function useDiagramMenu(languageOrder) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMenu } = useOverlays();
  const actions = useDiagramActions(languageOrder);
  return (diagram, anchorRef) =>
    showMenu({
      anchorRef,
      title: getText(diagram.name, languageOrder),
      items: [
        {
          icon: 'edit',
          label: t('common.rename'),
          onPress: () => actions.promptRename(diagram),
        },
        {
          icon: 'content-copy',
          label: t('library.copy'),
          onPress: () => actions.createCopy(diagram),
        },
        {
          icon: 'drive-file-move',
          label: t('project.copyToProject'),
          onPress: () => actions.promptCopyToProject(diagram),
        },
        {
          icon: 'ios-share',
          label: t('project.exportDiagram'),
          onPress: () =>
            navigation.navigate('Export', {
              projectId: diagram.projectId,
              diagramId: diagram.id,
            }),
        },
        {
          icon: 'delete',
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => actions.confirmDeletion(diagram),
        },
      ],
    });
}
