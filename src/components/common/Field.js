import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

const REQUIRED_MARK = ' *';

/** Puts a label above a control and its error below. `accessory` sits at the end of the label's row. */
export function Field({
  label,
  isRequired,
  accessory,
  error,
  maxFontSizeMultiplier = MAX_FONT_SCALE.content,
  style,
  children,
  ...props
}) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]} {...props}>
      {label ? (
        <View style={styles.row}>
          <Text variant="label" style={styles.text}>
            {label}
            {isRequired && (
              <Text variant="label" color="errorForeground">
                {REQUIRED_MARK}
              </Text>
            )}
          </Text>
          {accessory}
        </View>
      ) : null}
      {children}
      {error ? (
        <View style={styles.row}>
          <Icon name="error" size={16} color="errorForeground" />
          <Text
            role="alert"
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            variant="secondary"
            color="errorForeground"
            style={styles.text}
          >
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flex: 1 },
});
