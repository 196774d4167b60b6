import { useTranslation } from 'react-i18next';
import { useOverlays } from '../context/OverlayContext';

/** Returns a function that asks whether to discard a changed form, and resolves true if so. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const { showConfirmation } = useOverlays();
  return () =>
    showConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
