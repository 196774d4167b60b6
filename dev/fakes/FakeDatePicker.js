import { TextInput } from 'react-native';

/** Tests pick a date with `changeText` and dismiss the picker with `blur`. */
export function FakeDatePicker({ value, onChange, onDismiss }) {
  return (
    <TextInput
      testID="date-picker"
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={() => onDismiss()}
    />
  );
}
