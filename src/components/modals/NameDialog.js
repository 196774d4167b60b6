import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { nameSchema } from '../../diagram/model/names';
import { useInitialSelection } from '../../hooks/useInitialSelection';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import { Dialog } from './Dialog';

const resolver = zodResolver(z.object({ name: nameSchema }));

/** Calls `onClose(name)` with a valid, trimmed name, or with nothing when cancelled. */
export function NameDialog({ title, initialName = '', confirmLabel, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { name: initialName },
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const selectionProps = useInitialSelection(initialName);
  const submitName = handleSubmit(({ name }) => onClose(name));
  return (
    <Dialog
      title={title}
      onClose={onClose}
      buttons={[
        <Button
          key="cancel"
          variant="tonal"
          label={t('common.cancel')}
          onPress={onClose}
        />,
        <Button
          key="confirm"
          label={confirmLabel ?? t('common.save')}
          onPress={submitName}
        />,
      ]}
    >
      <TextField
        label={t('common.name')}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error && t(fieldState.error.message)}
        autoFocus
        {...selectionProps}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitName()}
      />
    </Dialog>
  );
}
