import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { uploadFile } from '../cloud/uploadFile';
import { useCloudLink } from '../cloud/useCloudLink';
import { OfflineDialog } from './components/OfflineDialog';
import { useSharedFiles } from './useSharedFiles';

/**
 * Returns one function for each destination. It takes ({ path, name, mimeType }, { title, signal }) and
 * resolves the message that says where the file went, or null when the user backed out.
 */
export function useDelivery() {
  const { t } = useTranslation();
  const { cloudFileService, documentPicker, fileSystem, network, share } =
    useServices();
  const { showOverlay } = useOverlays();
  const { cloudLink, requestCloudLink } = useCloudLink();
  const saveToSharedFiles = useSharedFiles();

  function describeSavedFile({ path, name }) {
    return path
      ? t('exports.results.savedToSharedFiles', { name })
      : t('exports.results.savedElsewhere', { name });
  }

  async function sendToApp(file) {
    const isShared = await share.shareFile(file);
    return isShared ? t('exports.results.shared', { name: file.name }) : null;
  }

  async function sendToMail(file, { title }) {
    try {
      await share.mailFile({
        ...file,
        subject: title,
        message: t('exports.mailMessage'),
      });
    } catch {
      return sendToApp(file);
    }
    return t('exports.results.mailed', { name: file.name });
  }

  async function sendToSharedFiles(file) {
    const savedFile = await saveToSharedFiles(file);
    return savedFile && describeSavedFile(savedFile);
  }

  async function fallBackToSharedFiles(file) {
    const savedFile = await saveToSharedFiles(file);
    const isDiscarded =
      savedFile?.path &&
      (await showOverlay(close => (
        <OfflineDialog fileName={savedFile.name} onClose={close} />
      )));
    if (isDiscarded) {
      await fileSystem.deleteFile(savedFile.path);
      return t('exports.results.discarded', { name: savedFile.name });
    }
    return savedFile && describeSavedFile(savedFile);
  }

  async function sendToCloudDrive(file) {
    if (!(await network.isOnline())) {
      return fallBackToSharedFiles(file);
    }
    const isSaved = await documentPicker.saveFile(file);
    return isSaved
      ? t('exports.results.handedToDrive', { name: file.name })
      : null;
  }

  async function sendToCloudService(file, { signal }) {
    if (!(await network.isOnline())) {
      return fallBackToSharedFiles(file);
    }
    const link = cloudLink ?? (await requestCloudLink());
    if (!link || signal.aborted) {
      return null;
    }
    const status = await uploadFile(cloudFileService, file, signal);
    if (status === 'unavailable') {
      return fallBackToSharedFiles(file);
    }
    return status === 'sent'
      ? t('exports.results.handedToService', {
          name: file.name,
          provider: link.provider,
        })
      : null;
  }

  return {
    share: sendToApp,
    mail: sendToMail,
    sharedFiles: sendToSharedFiles,
    cloudDrive: sendToCloudDrive,
    cloudService: sendToCloudService,
  };
}
