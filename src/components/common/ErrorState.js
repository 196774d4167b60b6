import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="error-outline"
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
