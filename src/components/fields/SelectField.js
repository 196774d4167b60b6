import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { Field } from '../common/Field';
import { FittedText } from '../common/FittedText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

/**
 * Looks like an input, shows `text` and opens a picker. Without `label`, pass `aria-label`.
 * With `onClear` and `text`, a clear button replaces `icon`. `action` sits beside the box.
 */
export function SelectField({
  ref,
  label,
  'aria-label': name = label,
  text,
  placeholder,
  leading,
  icon = 'expand-more',
  action,
  isRequired,
  error,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const canClear = Boolean(onClear && text);
  return (
    <Field label={label} isRequired={isRequired} error={error}>
      <View style={styles.row}>
        <View ref={ref} style={[styles.box, error && styles.invalid]}>
          <Touchable
            aria-label={
              text ? t('inspector.fields.value', { name, value: text }) : name
            }
            onPress={onPress}
            style={[styles.target, canClear && styles.besideClear]}
          >
            {leading}
            <FittedText
              color={text ? 'textDefault' : 'textMuted'}
              numberOfLines={2}
              style={styles.text}
            >
              {text || (placeholder ?? t('inspector.fields.choose'))}
            </FittedText>
            {!canClear && <Icon name={icon} size={22} color="textMuted" />}
          </Touchable>
          {canClear && (
            <IconButton
              icon="close"
              size={20}
              label={t('inspector.fields.clear', { name })}
              onPress={onClear}
            />
          )}
        </View>
        {action}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputStroke,
    borderRadius: RADII.input,
  },
  invalid: { borderColor: colors.errorForeground },
  target: {
    minHeight: 46,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 10,
  },
  besideClear: { paddingRight: 0 },
  text: { flex: 1 },
}));
