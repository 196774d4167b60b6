import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { EmptyLibraryPicture } from './EmptyLibraryPicture';

const SHORT_WINDOW_HEIGHT = 660;

export function EmptyLibrary({ actions }) {
  const { t } = useTranslation();
  const { width, height, isLandscape, isTablet } = useWindowClass();
  const renderState = picture => (
    <EmptyState
      picture={picture}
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
  if (isLandscape && !isTablet) {
    return (
      <View style={styles.row}>
        <EmptyLibraryPicture width={width * 0.36} />
        <View style={styles.column}>{renderState(false)}</View>
      </View>
    );
  }
  return renderState(
    <EmptyLibraryPicture width={height < SHORT_WINDOW_HEIGHT ? 240 : 300} />,
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 24,
  },
  column: { flex: 1, maxWidth: 420, alignSelf: 'stretch' },
});
