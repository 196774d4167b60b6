import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/common/Button';
import { Field } from '../../components/common/Field';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/common/TextField';
import { Sheet } from '../../components/modals/Sheet';
import { MAX_NAME_LENGTH, nameSchema } from '../../diagram/model/names';
import { RadioChips } from '../../components/common/RadioChips';

const PROVIDERS = ['Dropbox', 'Google Drive', 'OneDrive', 'Box', 'Nextcloud'];
const OTHER_PROVIDER = '';

const resolver = zodResolver(
  z.object({
    provider: nameSchema,
    accountLabel: z.string().trim().max(MAX_NAME_LENGTH, 'common.nameTooLong'),
  }),
);

function AccountField({ control, name, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error && t(fieldState.error.message)}
      autoCorrect={false}
      {...props}
    />
  );
}

/** Calls `onClose({ provider, accountLabel })`, or `onClose()` when dismissed. */
export function ConnectSheet({ onClose }) {
  const { t } = useTranslation();
  const [providerChoice, setProviderChoice] = useState(PROVIDERS[0]);
  const { control, handleSubmit, setValue } = useForm({
    resolver,
    defaultValues: { provider: providerChoice, accountLabel: '' },
  });
  const submitAccount = handleSubmit(account => onClose(account));
  const providerOptions = [
    ...PROVIDERS.map(value => ({ value, label: value })),
    { value: OTHER_PROVIDER, label: t('exports.cloud.otherProvider') },
  ];

  function selectProvider(provider) {
    setProviderChoice(provider);
    setValue('provider', provider);
  }

  return (
    <Sheet
      title={t('exports.cloud.connectTitle')}
      onClose={onClose}
      contentStyle={styles.content}
      footer={
        <Button label={t('exports.cloud.connect')} onPress={submitAccount} />
      }
    >
      <Text color="textMuted">{t('exports.cloud.explanation')}</Text>
      <Field label={t('exports.cloud.provider')}>
        <RadioChips
          label={t('exports.cloud.provider')}
          options={providerOptions}
          value={providerChoice}
          onChange={selectProvider}
        />
      </Field>
      {providerChoice === OTHER_PROVIDER && (
        <AccountField
          control={control}
          name="provider"
          label={t('exports.cloud.providerName')}
          isRequired
          autoFocus
        />
      )}
      <AccountField
        control={control}
        name="accountLabel"
        label={t('exports.cloud.accountLabel')}
        placeholder={t('exports.cloud.accountPlaceholder')}
        enterKeyHint="done"
        onSubmitEditing={() => submitAccount()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: 16 } });
