import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';

/**
 * Returns a function that saves a file to shared files and resolves its { path, name }. Without
 * storage permission it offers the system save sheet: `path` is then null, or the result is null if declined.
 */
export function useSharedFiles() {
  const { t } = useTranslation();
  const { documentPicker, fileSystem } = useServices();
  const { showConfirmation } = useOverlays();

  async function offerSaveSheet(file) {
    const isConfirmed = await showConfirmation({
      icon: 'folder-off',
      title: t('exports.permission.title'),
      message: t('exports.permission.message', { name: file.name }),
      confirmLabel: t('exports.permission.confirm'),
    });
    const isSaved = isConfirmed && (await documentPicker.saveFile(file));
    return isSaved ? { path: null, name: file.name } : null;
  }

  return async function saveToSharedFiles(file) {
    try {
      return await fileSystem.saveToSharedFiles(file);
    } catch (error) {
      if (error.code === 'permissionDenied') {
        return offerSaveSheet(file);
      }
      throw error;
    }
  };
}
