import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { SwitchRow } from '../common/SwitchRow';

export function SwitchField({ label, hint, value, onChange }) {
  return (
    <SwitchRow
      title={label}
      subtitle={hint}
      isOn={Boolean(value)}
      onChange={onChange}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
});
