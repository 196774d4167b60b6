import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Dialog } from './Dialog';

/** Calls `onClose(true)` when confirmed. Without `confirmLabel` it only informs, and has an OK button. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onClose,
  ...props
}) {
  const { t } = useTranslation();
  const buttons = confirmLabel
    ? [
        <Button
          key="cancel"
          variant="tonal"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
        />,
        <Button
          key="confirm"
          variant={props.isDestructive ? 'destructive' : 'filled'}
          label={confirmLabel}
          onPress={() => onClose(true)}
        />,
      ]
    : [<Button key="ok" label={t('common.ok')} onPress={onClose} />];
  return (
    <Dialog
      icon={props.isDestructive ? 'warning-amber' : 'info-outline'}
      buttons={buttons}
      onClose={onClose}
      {...props}
    />
  );
}
