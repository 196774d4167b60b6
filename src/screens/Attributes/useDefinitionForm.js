import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { addDefinition } from '../../features/attributes/attributesThunks';
import { rankValues } from '../../features/attributes/attributeValues';
import { convertToText } from '../../features/attributes/convertValues';
import {
  createOptionRows,
  definitionSchema,
  getDefinitionInputs,
} from '../../features/attributes/definitionForm';
import { useDefinitionChanges } from '../../features/attributes/useDefinitionChanges';
import { useValueFormat } from '../../features/attributes/useValueFormat';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const MAX_PROPOSED_OPTION_COUNT = 50;
const resolver = zodResolver(definitionSchema);

/** The state and actions of DefinitionSheet. A failed write leaves the sheet open with its input. */
export function useDefinitionForm(projectId, definition, values, onClose) {
  const dispatch = useDispatch();
  const format = useValueFormat();
  const { requestUpdate, requestDeletion } = useDefinitionChanges(projectId);
  const form = useForm({
    defaultValues: getDefinitionInputs(definition),
    resolver,
  });
  const { control } = form;
  const optionArray = useFieldArray({ control, name: 'optionRows' });
  const dataType = useWatch({ control, name: 'dataType' });
  const hasChanges = form.formState.isDirty;

  /** The values in use are proposed as the options of a new choice, so that they convert. */
  function changeDataType(newDataType) {
    form.setValue('dataType', newDataType, { shouldDirty: true });
    const hasOptions = form.getValues('optionRows').some(({ text }) => text);
    if (newDataType === 'choice' && !hasOptions) {
      const texts = rankValues(values).map(value =>
        convertToText(value, format),
      );
      optionArray.replace(
        createOptionRows(texts.slice(0, MAX_PROPOSED_OPTION_COUNT)),
      );
    }
  }

  async function saveFields({ optionRows, ...fields }, followUp) {
    if (!definition.id) {
      onClose({
        type: 'added',
        definition: await dispatch(addDefinition(projectId, fields)),
      });
    } else if (
      !hasChanges ||
      (await requestUpdate(definition, fields, optionRows))
    ) {
      onClose(followUp);
    }
  }

  const [saveAndClose, isSaving] = useAsyncAction(followUp =>
    form.handleSubmit(fields => saveFields(fields, followUp))(),
  );
  const [deleteAndClose] = useAsyncAction(async () => {
    if (await requestDeletion(definition)) {
      onClose();
    }
  });

  return {
    form,
    optionArray,
    dataType,
    hasChanges,
    isSaving,
    changeDataType,
    saveAndClose,
    deleteAndClose,
  };
}
