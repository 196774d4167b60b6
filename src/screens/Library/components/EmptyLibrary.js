import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { EmptyLibraryPicture } from './EmptyLibraryPicture';

const SHORT_WINDOW_HEIGHT = 660;

export function EmptyLibrary({ actions }) {
  const { t } = useTranslation();
  const { height } = useWindowClass();
  return (
    <EmptyState
      picture={
        <EmptyLibraryPicture width={height < SHORT_WINDOW_HEIGHT ? 250 : 300} />
      }
      title={t('library.emptyTitle')}
      message={t('library.emptyMessage')}
    >
      <Button
        icon="add"
        label={t('library.newProject')}
        onPress={actions.promptNewProject}
      />
      <Button
        variant="outlined"
        icon="file-open"
        label={t('library.import')}
        onPress={actions.importIntoFolder}
      />
      <Button
        variant="plain"
        isCompact
        label={t('library.openExample')}
        onPress={actions.openExample}
      />
    </EmptyState>
  );
}
