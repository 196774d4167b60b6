import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import {
  findOutlineParent,
  insertOutline,
  omitRepeatedTitle,
} from '../../diagram/wizard/insertOutline';
import { tryReadOutline } from '../../formats/outline/readOutline';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { outlineSchema } from './schemas';
import { useWizardForm } from './useWizardForm';

const FORM_OPTIONS = {
  schema: outlineSchema,
  createValues: () => ({ text: '' }),
  hasContent: ({ text }) => text.trim() !== '',
};

/** The state and actions of the wizard of a tree notation. `parameters` are those of the route. */
export function useOutlineWizard(parameters) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showToast } = useOverlays();
  const { form, model, selectedId, languageOrder, finishWizard } =
    useWizardForm(parameters, FORM_OPTIONS);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'text',
  });
  const { items, error } = useMemo(
    () => tryReadOutline(field.value),
    [field.value],
  );
  const parent = findOutlineParent(model, selectedId);
  const messageKey = error?.messageKey ?? fieldState.error?.message;

  const [pasteOutline] = useAsyncAction(async () => {
    const pastedText = await clipboard.readText();
    if (pastedText.trim() === '') {
      showToast({ message: t('wizard.paste.empty'), tone: 'info' });
      return;
    }
    const texts = [form.getValues('text').trimEnd(), pastedText];
    field.onChange(texts.filter(Boolean).join('\n'));
    Keyboard.dismiss();
  });

  const [language] = languageOrder;
  return {
    model,
    languageOrder,
    parent,
    field,
    items: omitRepeatedTitle(items, parent),
    errorMessage: messageKey && t(messageKey, error?.values),
    pasteOutline,
    finishOutline: form.handleSubmit(({ text }) =>
      finishWizard(draft =>
        insertOutline(draft, {
          items: tryReadOutline(text).items,
          selectedId,
          language,
        }),
      ),
    ),
  };
}
