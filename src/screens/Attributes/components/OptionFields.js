import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Field } from '../../../components/common/Field';
import { IconButton } from '../../../components/common/IconButton';
import { TextField } from '../../../components/common/TextField';
import { FormField } from '../../../components/fields/FormField';
import { BLANK_OPTION_ROW } from '../../../features/attributes/definitionForm';

function OptionInput({ onChange, ...props }) {
  return (
    <TextField
      enterKeyHint="next"
      submitBehavior="submit"
      onChangeText={onChange}
      {...props}
    />
  );
}

/** Edits the form's `optionRows`; `fieldArray` is their useFieldArray. Return adds a row. */
export function OptionFields({ fieldArray }) {
  const { t } = useTranslation();
  const { fields, insert, remove, swap } = fieldArray;
  const [addedIndex, setAddedIndex] = useState(null);

  function addRow(index) {
    setAddedIndex(index);
    insert(index, BLANK_OPTION_ROW, { shouldFocus: false });
  }

  return (
    <Field label={t('attributes.options.label')} style={styles.field}>
      {fields.map(({ id }, index) => {
        const position = index + 1;
        return (
          <View key={id} style={styles.row}>
            <FormField
              name={`optionRows.${index}.text`}
              component={OptionInput}
              aria-label={t('attributes.options.option', { position })}
              placeholder={t('attributes.options.option', { position })}
              autoFocus={index === addedIndex}
              onSubmitEditing={() => addRow(index + 1)}
            />
            <IconButton
              icon="arrow-upward"
              size={20}
              label={t('attributes.options.moveUp', { position })}
              disabled={index === 0}
              onPress={() => swap(index, index - 1)}
              style={styles.button}
            />
            <IconButton
              icon="close"
              size={20}
              label={t('attributes.options.remove', { position })}
              disabled={fields.length === 1}
              onPress={() => remove(index)}
              style={styles.button}
            />
          </View>
        );
      })}
      <Chip
        icon="add"
        label={t('attributes.options.add')}
        onPress={() => addRow(fields.length)}
        style={styles.add}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { width: '100%' },
  row: { flexDirection: 'row', marginRight: -10 },
  button: { marginTop: 2 },
  add: { alignSelf: 'flex-start' },
});
