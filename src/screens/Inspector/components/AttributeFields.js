import { memo, useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { AttributeField } from '../../../components/fields/AttributeField';
import { FieldGrid, FormField } from '../../../components/fields/FormField';
import { SwitchField } from '../../../components/fields/SwitchField';
import { getText } from '../../../diagram/model/localizedText';
import { loadSuggestions } from '../../../features/attributes/attributesThunks';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { getAttributeName } from '../bindings';

const COMPACT_DATA_TYPES = ['number', 'date'];

export const AttributeFields = memo(function AttributeFields({
  projectId,
  definitions,
  languageOrder,
}) {
  const dispatch = useDispatch();
  // Reading the whole project waits until a text field has the focus.
  const [needsSuggestions, setNeedsSuggestions] = useState(false);
  const { value: suggestionsById } = useAsyncValue(
    useCallback(
      async () =>
        needsSuggestions ? dispatch(loadSuggestions(projectId)) : null,
      [dispatch, needsSuggestions, projectId],
    ),
  );
  return (
    <FieldGrid>
      {definitions.map(definition => {
        const { id, name, dataType, required } = definition;
        return (
          <FormField
            key={id}
            name={getAttributeName(id)}
            // A switch cannot show that a required answer is still missing.
            component={
              dataType === 'boolean' && !required ? SwitchField : AttributeField
            }
            label={getText(name, languageOrder)}
            definition={definition}
            isRequired={required}
            isCompact={COMPACT_DATA_TYPES.includes(dataType)}
            suggestions={suggestionsById?.[id]}
            inputProps={
              dataType === 'text'
                ? { onFocus: () => setNeedsSuggestions(true) }
                : null
            }
          />
        );
      })}
    </FieldGrid>
  );
});
