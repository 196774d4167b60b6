import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { useServices } from '../../context/ServicesContext';
import { NewerSchemaError } from '../../database/runMigrations';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Shown in place of the app when the database fails to open. It never changes the file. */
export function RecoveryScreen({ error, onRetry }) {
  const { t } = useTranslation();
  const { fileSystem, share } = useServices();
  const [shareDatabase, isSharing] = useAsyncAction(async () => {
    const path = await fileSystem.copyDatabaseToCache();
    await share.shareFile({
      path,
      name: 'Laneway.db',
      mimeType: 'application/octet-stream',
    });
  });
  const notice =
    error instanceof NewerSchemaError
      ? {
          icon: 'system-update',
          title: t('startup.newerTitle'),
          message: t('startup.newerMessage'),
        }
      : {
          icon: 'error-outline',
          title: t('startup.failedTitle'),
          message: t('startup.failedMessage'),
        };
  return (
    <Screen header={<Header hasBrand />}>
      <EmptyState {...notice}>
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        <Button
          variant="outlined"
          icon="ios-share"
          label={t('startup.saveCopy')}
          isBusy={isSharing}
          onPress={shareDatabase}
        />
      </EmptyState>
    </Screen>
  );
}
