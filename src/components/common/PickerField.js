import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { RADII } from '../../constants/dimensions';
import { FONTS } from '../../constants/fonts';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { Field } from './Field';

/** The platform's picker: a wheel on iOS, a dialog on Android. `options` is [{ value, label }] with string values. */
export function PickerField({
  label,
  value,
  options,
  onChange,
  ...fieldProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Field label={label} {...fieldProps}>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={selectedValue => onChange(selectedValue)}
          dropdownIconColor={colors.textMuted}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map(option => (
            <Picker.Item
              key={option.value}
              value={option.value}
              label={option.label}
            />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    paddingHorizontal: 8,
    borderWidth: 1,
    borderColor: colors.inputStroke,
    borderRadius: RADII.input,
    overflow: 'hidden',
    backgroundColor: colors.surfaceBackground,
  },
  picker: {
    minHeight: 48,
    borderWidth: 0,
    backgroundColor: colors.surfaceBackground,
    color: colors.textDefault,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  wheel: {
    height: 132,
    color: colors.textDefault,
    fontFamily: FONTS.regular,
    fontSize: 18,
  },
}));
