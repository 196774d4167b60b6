import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FloatingButton } from '../../components/common/FloatingButton';
import { Screen } from '../../components/common/Screen';
import { useOverlays } from '../../context/OverlayContext';
import { formatFolderPath } from '../../features/library/folderTree';
import { useFocusedLibrary } from '../../features/library/useFocusedLibrary';
import { useItemActions } from '../../features/library/useItemActions';
import { UnsavedEditsBanner } from '../../features/storage/UnsavedEditsBanner';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useWindowClass } from '../../hooks/useWindowClass';
import { EmptyLibrary } from './components/EmptyLibrary';
import { FilterBar } from './components/FilterBar';
import { FolderSidebar } from './components/FolderSidebar';
import { LibraryHeader } from './components/LibraryHeader';
import { NoProjects } from './components/NoProjects';
import { ProjectList } from './components/ProjectList';
import { useFolderNavigation } from './useFolderNavigation';
import { useLibraryActions } from './useLibraryActions';
import { useLibraryRows } from './useLibraryRows';

export function LibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const isFocused = useIsFocused();
  const { showMenu } = useOverlays();
  const library = useFocusedLibrary();
  const [filterText, setFilterText] = useState('');
  const { folder, expandedIds, openFolder, toggleFolder } = useFolderNavigation(
    library.folders,
  );
  const folderId = folder?.id ?? null;
  const query = filterText.trim();
  const rows = useLibraryRows(library, { folderId, expandedIds, query });
  const actions = useLibraryActions(folderId);
  const { listMenuItems } = useItemActions();

  const handlers = {
    onOpenFolder(id) {
      setFilterText('');
      openFolder(id);
    },
    onToggleFolder: toggleFolder,
    onOpenProject: projectId => navigation.navigate('Project', { projectId }),
    onShowMenu: (item, title, anchorRef) =>
      showMenu({ title, items: listMenuItems(item), anchorRef }),
  };
  const leaveFolder = () => handlers.onOpenFolder(folder.parentId);
  useBackHandler(leaveFolder, isFocused && folderId !== null);

  const header = (
    <LibraryHeader
      folder={folder}
      parentPath={formatFolderPath(library.folders, folder?.parentId)}
      hasSidebar={isWide && !rows.isLibraryEmpty}
      actions={actions}
      onLeaveFolder={leaveFolder}
    />
  );
  if (rows.isLibraryEmpty) {
    return (
      <Screen header={header}>
        <UnsavedEditsBanner />
        <EmptyLibrary actions={actions} />
      </Screen>
    );
  }

  const folderRows = isWide && !query ? [] : rows.folderRows;
  return (
    <Screen header={header}>
      <UnsavedEditsBanner />
      <View style={styles.panes}>
        {isWide && (
          <FolderSidebar
            rows={rows.treeRows}
            folderId={folderId}
            handlers={handlers}
            onNewFolder={actions.promptNewFolder}
          />
        )}
        <View style={styles.projects}>
          <FilterBar query={filterText} onChangeQuery={setFilterText} />
          {folderRows.length + rows.projectRows.length > 0 ? (
            <>
              <ProjectList
                folderRows={folderRows}
                projectRows={rows.projectRows}
                scrollKey={rows.scrollKey}
                handlers={handlers}
              />
              <FloatingButton
                label={t('library.newProject')}
                onPress={actions.promptNewProject}
              />
            </>
          ) : (
            <NoProjects
              query={query}
              hasFolders={rows.folderRows.length > 0}
              onClearQuery={() => setFilterText('')}
              onNewProject={actions.promptNewProject}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  projects: { flex: 1 },
});
