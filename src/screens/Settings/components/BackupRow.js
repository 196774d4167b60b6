import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ListRow } from '../../../components/common/ListRow';
import { useOverlays } from '../../../context/OverlayContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { getToday } from '../../../features/attributes/dateText';
import { buildBackupFile } from '../../../features/exports/backupThunks';
import { useSharedFiles } from '../../../features/exports/useSharedFiles';
import { withCacheFile } from '../../../features/exports/withCacheFile';
import { listUndeleted } from '../../../features/library/folderTree';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

const CACHE_DIRECTORY = 'backups';

/** The Settings row that saves all folders and projects to shared files. */
export function BackupRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { fileSystem, share } = useServices();
  const { showToast } = useOverlays();
  const saveToSharedFiles = useSharedFiles();
  const count = useSelector(
    state => listUndeleted(state.library.projects).length,
  );
  const sendBackup = (file, sendFile) =>
    withCacheFile({ fileSystem, directory: CACHE_DIRECTORY, file }, sendFile);

  const [shareBackup] = useAsyncAction(file =>
    sendBackup(file, share.shareFile),
  );
  const [createBackup, isBusy] = useAsyncAction(async () => {
    const title = t('exports.backup.fileTitle', {
      date: getToday(),
    });
    const file = await dispatch(buildBackupFile(title));
    const savedFile = await sendBackup(file, saveToSharedFiles);
    if (savedFile) {
      showToast({
        message: savedFile.path
          ? t('exports.backup.doneInSharedFiles', { count })
          : t('exports.backup.done', { count }),
        actions: [
          {
            label: t('exports.backup.share'),
            onPress: () => shareBackup(file),
          },
        ],
      });
    }
  });

  return (
    <ListRow
      icon="archive"
      aria-label={t('exports.backup.title')}
      aria-busy={isBusy}
      title={t('exports.backup.title')}
      subtitle={count === 0 && t('exports.backup.noProjects')}
      trailing={isBusy && <ActivityIndicator color={colors.controlFill} />}
      hasChevron={!isBusy}
      disabled={count === 0}
      onPress={createBackup}
    />
  );
}
