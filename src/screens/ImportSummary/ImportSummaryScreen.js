import { useTranslation } from 'react-i18next';
import { SectionedList } from '../../components/cards/SectionedList';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { formatFolderPath } from '../../features/library/folderTree';
import { groupByProject } from '../../features/library/librarySelectors';
import { useFocusedLibrary } from '../../features/library/useFocusedLibrary';
import { useScreenActions } from '../../hooks/useScreenActions';
import { SummaryBanner } from './components/SummaryBanner';
import { DiagramRow, ProjectRow, SkippedRow } from './components/SummaryRows';

function countImported({ isMerged, folderCount, projectIds, diagrams }) {
  const sumCounts = name =>
    diagrams.reduce((sum, diagram) => sum + diagram[name], 0);
  return {
    folderCount,
    projectCount: isMerged ? 0 : projectIds.length,
    diagramCount: diagrams.length,
    objectCount: sumCounts('objectCount'),
    edgeCount: sumCounts('edgeCount'),
  };
}

function listDiagramElements(library, diagrams) {
  return diagrams.map(({ id, ...counts }) => (
    <DiagramRow diagram={library.diagrams[id]} counts={counts} />
  ));
}

function listProjectElements({ folders, projects, diagrams }, projectIds) {
  const diagramsByProject = groupByProject(diagrams);
  return projectIds.map(id => (
    <ProjectRow
      project={projects[id]}
      diagramCount={diagramsByProject.get(id)?.length ?? 0}
      folderPath={formatFolderPath(folders, projects[id].folderId)}
    />
  ));
}

function listSectionRows(title, elements) {
  const section = { title };
  return elements.map((element, index) => ({
    key: `${title}:${index}`,
    section,
    element,
  }));
}

/** `route.params` is the result of storeFile. */
export function ImportSummaryScreen({ navigation, route }) {
  const { fileName, isMerged, projectIds, diagrams, skipped } = route.params;
  const { t } = useTranslation();
  const library = useFocusedLibrary();
  const hasOneProject = projectIds.length === 1;
  const rows = [
    ...listSectionRows(
      t('imports.imported'),
      hasOneProject
        ? listDiagramElements(library, diagrams)
        : listProjectElements(library, projectIds),
    ),
    ...listSectionRows(
      t('imports.skipped'),
      skipped.map(entry => <SkippedRow {...entry} />),
    ),
  ];

  const { openResult } = useScreenActions({
    openResult() {
      if (isMerged) {
        navigation.goBack();
      } else if (hasOneProject) {
        navigation.replace('Project', { projectId: projectIds[0] });
      } else {
        navigation.popToTop();
      }
    },
  });

  return (
    <Screen
      header={
        <Header
          title={t('library.import')}
          subtitle={fileName}
          onClose={navigation.goBack}
        />
      }
      footer={
        <Button
          label={
            hasOneProject ? t('imports.openProject') : t('imports.openLibrary')
          }
          onPress={openResult}
        />
      }
    >
      <SectionedList
        rows={rows}
        renderRow={row => row.element}
        ListHeaderComponent={
          <SummaryBanner
            counts={countImported(route.params)}
            skippedCount={skipped.length}
          />
        }
      />
    </Screen>
  );
}
