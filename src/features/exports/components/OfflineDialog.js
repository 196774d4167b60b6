import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Dialog } from '../../../components/modals/Dialog';

/** Calls `onClose(true)` to discard the saved file. Keep and dismissing call `onClose()`. */
export function OfflineDialog({ fileName, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="cloud-off"
      title={t('exports.offline.title')}
      message={fileName}
      onClose={onClose}
      buttons={[
        <Button
          key="discard"
          variant="tonal"
          label={t('common.discard')}
          onPress={() => onClose(true)}
        />,
        <Button
          key="keep"
          label={t('exports.offline.keep')}
          onPress={onClose}
        />,
      ]}
    />
  );
}
