import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

export function NoMatchState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-off"
      title={t('inspector.fields.noMatchTitle')}
      message={t('inspector.fields.noMatchMessage')}
    />
  );
}
