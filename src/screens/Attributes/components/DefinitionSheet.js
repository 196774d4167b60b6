import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PickerField } from '../../../components/common/PickerField';
import { Text } from '../../../components/common/Text';
import { FieldGrid, FormField } from '../../../components/fields/FormField';
import { FormSheet } from '../../../components/fields/FormSheet';
import { LocalizedTextField } from '../../../components/fields/LocalizedTextField';
import { SwitchField } from '../../../components/fields/SwitchField';
import { DATA_TYPES } from '../../../features/attributes/attributeValues';
import { getObjectTypeName } from '../../../features/attributes/objectTypes';
import { useLanguageOrder } from '../../../features/languages/useLanguageOrder';
import { useDefinitionForm } from '../useDefinitionForm';
import { DefinitionActions } from './DefinitionActions';
import { ObjectTypeField } from './ObjectTypeField';
import { OptionFields } from './OptionFields';

/**
 * Edits `definition`, whose objects hold `values`, or adds it if it has no id. Calls `onClose` with
 * nothing, with { type: 'added', definition }, or with { type: 'fillIn', definition }.
 */
export function DefinitionSheet({
  project,
  definition,
  values,
  objectTypeEntries,
  onClose,
}) {
  const { t } = useTranslation();
  const [activeLanguage] = useLanguageOrder(project.id);
  const [language, setLanguage] = useState(activeLanguage);
  const definitionForm = useDefinitionForm(
    project.id,
    definition,
    values,
    onClose,
  );
  const isNew = !definition.id;
  return (
    <FormSheet
      title={isNew ? t('attributes.newTitle') : t('attributes.editTitle')}
      form={definitionForm.form}
      hasChanges={definitionForm.hasChanges}
      isSaving={definitionForm.isSaving}
      onSave={definitionForm.saveAndClose}
      onClose={onClose}
    >
      {!isNew && (
        <Text variant="secondary" color="textMuted" style={styles.objectType}>
          {getObjectTypeName(t, definition.objectType)}
        </Text>
      )}
      <FieldGrid>
        <FormField
          name="name"
          component={LocalizedTextField}
          label={t('common.name')}
          project={project}
          language={language}
          onLanguageChange={setLanguage}
          autoFocus={isNew}
        />
        {isNew && (
          <FormField
            name="objectType"
            component={ObjectTypeField}
            label={t('attributes.objectType')}
            entries={objectTypeEntries}
          />
        )}
        <FormField
          name="dataType"
          component={PickerField}
          label={t('attributes.dataType')}
          options={Object.entries(DATA_TYPES).map(([value, { nameKey }]) => ({
            value,
            label: t(nameKey),
          }))}
          onChange={definitionForm.changeDataType}
        />
        {definitionForm.dataType === 'choice' && (
          <OptionFields fieldArray={definitionForm.optionArray} />
        )}
        <FormField
          name="required"
          component={SwitchField}
          label={t('attributes.required')}
          hint={t('attributes.requiredHint')}
        />
      </FieldGrid>
      {!isNew && (
        <DefinitionActions
          values={values}
          onFillIn={() =>
            definitionForm.saveAndClose({ type: 'fillIn', definition })
          }
          onDelete={definitionForm.deleteAndClose}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  objectType: { marginTop: -10, marginBottom: 16 },
});
