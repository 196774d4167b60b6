import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';

/** Explains an empty list in a library that is not empty. */
export function NoProjects({ query, hasFolders, onClearQuery, onNewProject }) {
  const { t } = useTranslation();
  if (query) {
    return (
      <EmptyState
        icon="search-off"
        title={t('library.noResultTitle')}
        message={t('library.noResultMessage', { query })}
      >
        <Button
          variant="outlined"
          label={t('library.clearFilter')}
          onPress={onClearQuery}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="folder-open"
      title={t('library.emptyFolderTitle')}
      message={
        hasFolders
          ? t('library.onlyFoldersMessage')
          : t('library.emptyFolderMessage')
      }
    >
      <Button
        icon="add"
        label={t('library.newProject')}
        onPress={onNewProject}
      />
    </EmptyState>
  );
}
