import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { PendingState } from '../../components/common/PendingState';
import { Screen } from '../../components/common/Screen';
import { listDrawableModels } from '../../features/exports/exportOptions';
import { useExport } from '../../features/exports/useExport';
import { useExportChoices } from '../../features/exports/useExportChoices';
import { useBundle } from '../../features/storage/useBundle';
import { ExportFooter } from './components/ExportFooter';
import { ExportForm } from './components/ExportForm';

const EMPTY_STATE_KEYS = {
  diagram: {
    title: 'exports.empty.diagramTitle',
    message: 'exports.empty.diagramMessage',
    action: 'exports.empty.backToDiagram',
  },
  project: {
    title: 'exports.empty.projectTitle',
    message: 'exports.empty.projectMessage',
    action: 'exports.empty.backToProject',
  },
};

function EmptyScope({ choices: { request, updateChoices }, onClose }) {
  const { t } = useTranslation();
  const keys = EMPTY_STATE_KEYS[request.scope];
  const selectProject = () => updateChoices({ scope: 'project' });
  return (
    <EmptyState
      icon="ios-share"
      title={t(keys.title)}
      message={t(keys.message, { name: request.title })}
    >
      <Button label={t(keys.action)} onPress={onClose} />
      {listDrawableModels(request.bundle, null).length > 0 && (
        <Button
          variant="outlined"
          label={t('exports.empty.exportProject')}
          onPress={selectProject}
        />
      )}
    </EmptyState>
  );
}

function LoadedExportScreen({ bundle, diagramId, onClose }) {
  const { t } = useTranslation();
  const choices = useExportChoices(bundle, diagramId);
  const { startExport, cancelExport, progress, captureElement } = useExport();
  const { request } = choices;
  const isEmpty = request.models.length === 0;
  return (
    <>
      {captureElement}
      <Screen
        header={
          <Header
            title={t('exports.title')}
            subtitle={request.title}
            onClose={onClose}
          />
        }
        footer={
          !isEmpty && (
            <ExportFooter
              format={request.format}
              progress={progress}
              onExport={() => startExport(request)}
              onCancel={cancelExport}
            />
          )
        }
      >
        {isEmpty ? (
          <EmptyScope choices={choices} onClose={onClose} />
        ) : (
          <ExportForm choices={choices} isDiagramFixed={Boolean(diagramId)} />
        )}
      </Screen>
    </>
  );
}

export function ExportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId, diagramId } = route.params;
  const { bundle, error, reloadBundle } = useBundle(projectId);
  return bundle ? (
    <LoadedExportScreen
      key={diagramId}
      bundle={bundle}
      diagramId={diagramId}
      onClose={navigation.goBack}
    />
  ) : (
    <Screen
      header={<Header title={t('exports.title')} onClose={navigation.goBack} />}
    >
      <PendingState error={error} onRetry={reloadBundle} />
    </Screen>
  );
}
