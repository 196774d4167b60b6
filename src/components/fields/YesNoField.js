import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../common/Chip';
import { Field } from '../common/Field';

const ANSWERS = [
  { answer: true, nameKey: 'inspector.fields.yes' },
  { answer: false, nameKey: 'inspector.fields.no' },
];

/** Unlike a switch, this tells `false` from null. Pressing the chosen answer clears it. */
export function YesNoField({
  label,
  'aria-label': name = label,
  value,
  onChange,
  ...fieldProps
}) {
  const { t } = useTranslation();
  return (
    <Field label={label} {...fieldProps}>
      <View style={styles.answers}>
        {ANSWERS.map(({ answer, nameKey }) => (
          <Chip
            key={nameKey}
            label={t(nameKey)}
            aria-label={t('inspector.fields.value', {
              name,
              value: t(nameKey),
            })}
            isSelected={value === answer}
            onPress={() => onChange(value === answer ? null : answer)}
            style={styles.answer}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: 8 },
  answer: { minWidth: 62 },
});
