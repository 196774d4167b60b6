import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FloatingButton } from '../../components/common/FloatingButton';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { useFileImport } from '../../features/imports/useFileImport';
import { useLanguageOrder } from '../../features/languages/useLanguageOrder';
import { groupByProject } from '../../features/library/librarySelectors';
import { useFocusedLibrary } from '../../features/library/useFocusedLibrary';
import { useItemActions } from '../../features/library/useItemActions';
import { useScreenActions } from '../../hooks/useScreenActions';
import { UnsavedEditsBanner } from '../../features/storage/UnsavedEditsBanner';
import { DiagramGrid } from './components/DiagramGrid';
import { ProjectChips } from './components/ProjectChips';
import { useDiagramMenu } from './useDiagramMenu';

export function ProjectScreen({ navigation, route }) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const library = useFocusedLibrary();
  const project = library.projects[projectId];
  const diagrams = useMemo(
    () => groupByProject(library.diagrams).get(projectId) ?? [],
    [library.diagrams, projectId],
  );
  const languageOrder = useLanguageOrder(projectId);
  const showDiagramMenu = useDiagramMenu(languageOrder);
  const { importPickedFile } = useFileImport();
  const { listMenuItems, createProjectCopy } = useItemActions({
    onDeleted: navigation.popToTop,
  });
  const { importIntoProject } = useScreenActions({
    importIntoProject: () =>
      importPickedFile({
        projectId,
        folderId: project.folderId,
        language: languageOrder[0],
      }),
  });
  const openScreen = name => navigation.navigate(name, { projectId });
  const openTypePicker = () => openScreen('DiagramTypePicker');
  const openDiagram = ({ id }) =>
    navigation.navigate('Editor', { diagramId: id });

  const headerActions = [
    {
      icon: 'search',
      label: t('project.search'),
      onPress: () => openScreen('Search'),
    },
    {
      icon: 'ios-share',
      label: t('project.exportProject'),
      disabled: diagrams.length === 0,
      onPress: () => openScreen('Export'),
    },
  ];
  const menuItems = [
    {
      icon: 'file-open',
      label: t('project.importFile'),
      onPress: importIntoProject,
    },
    ...listMenuItems({ table: 'projects', id: projectId }),
  ];
  const chips = (
    <ProjectChips
      languages={languageOrder}
      onOpenScreen={openScreen}
      onCopy={() => createProjectCopy(projectId)}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={project.name}
          subtitle={t('library.diagramCount', { count: diagrams.length })}
          actions={headerActions}
          menuItems={menuItems}
          onBack={navigation.goBack}
        />
      }
    >
      <UnsavedEditsBanner />
      {diagrams.length > 0 ? (
        <>
          <DiagramGrid
            diagrams={diagrams}
            header={chips}
            languageOrder={languageOrder}
            onOpen={openDiagram}
            onShowMenu={showDiagramMenu}
          />
          <FloatingButton
            label={t('project.newDiagram')}
            onPress={openTypePicker}
          />
        </>
      ) : (
        <>
          {chips}
          <EmptyState
            icon="account-tree"
            title={t('project.emptyTitle')}
            message={t('project.emptyMessage')}
          >
            <Button
              icon="add"
              label={t('project.newDiagram')}
              onPress={openTypePicker}
            />
            <Button
              variant="outlined"
              icon="file-open"
              label={t('library.import')}
              onPress={importIntoProject}
            />
          </EmptyState>
        </>
      )}
    </Screen>
  );
}
