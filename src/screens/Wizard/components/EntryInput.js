import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/common/TextField';
import { MAX_FONT_SCALE } from '../../../constants/fonts';
import { needsLabel } from '../../../diagram/wizard/steps';
import { getRowName } from '../../../features/wizard/getRowName';
import { LIMITS_BY_MESSAGE_KEY } from '../../../features/wizard/schemas';
import { isEditingBranch } from '../../../features/wizard/entryModes';

const PARTICIPANT_PROMPT_KEYS = {
  who: 'wizard.who.fromPlaceholder',
  recipient: 'wizard.who.toPlaceholder',
};

function getStepPromptKey({ point }, { kind, steps }) {
  if (kind === 'decision') {
    return 'wizard.entry.decisionPlaceholder';
  }
  if (kind && !needsLabel(kind)) {
    return 'wizard.entry.optionalPlaceholder';
  }
  return steps.length === 0 && point.position === 'newFlow'
    ? 'wizard.entry.firstPlaceholder'
    : 'wizard.entry.nextPlaceholder';
}

/** Returns { name, placeholder } of the input in its current mode. */
function describeInput(t, wizard, values) {
  const { nameField, editedId, steps } = values;
  if (nameField) {
    const name = wizard.mapping.participantKeys
      ? t(PARTICIPANT_PROMPT_KEYS[nameField])
      : t('editor.labelBar.firstLaneHint');
    return { name, placeholder: name };
  }
  return {
    name: isEditingBranch(values)
      ? t('editor.labelBar.branchLabel')
      : t('wizard.entry.step'),
    placeholder: editedId
      ? getRowName(t, steps, editedId)
      : t(getStepPromptKey(wizard, values)),
  };
}

export function EntryInput({ wizard, values, style }) {
  const { t } = useTranslation();
  const { control, inputRef, actions } = wizard;
  const { errors } = useFormState({ control });
  const messageKey = (errors.input ?? errors.steps)?.message;
  const { name, placeholder } = describeInput(t, wizard, values);
  const isAdding = !values.nameField && !values.editedId;
  return (
    <View style={[styles.row, style]}>
      <TextField
        ref={inputRef}
        aria-label={name}
        placeholder={placeholder}
        error={
          messageKey &&
          t(messageKey, { limit: LIMITS_BY_MESSAGE_KEY[messageKey] })
        }
        value={values.input.text}
        onChangeText={actions.changeText}
        onSubmitEditing={actions.submitText}
        submitBehavior="submit"
        enterKeyHint="next"
        autoComplete="off"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        autoFocus
        style={styles.input}
      />
      <View style={styles.buttonCell}>
        <Button
          isCompact
          label={isAdding ? t('wizard.entry.add') : t('common.done')}
          onPress={actions.acceptInput}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: 12 },
  input: { flex: 1 },
  buttonCell: { maxWidth: '40%' },
  button: { minHeight: 48, minWidth: 88 },
});
