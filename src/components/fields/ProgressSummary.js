import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

/** A ProgressBar below its `label`. */
export function ProgressSummary({ label, ratio, style }) {
  return (
    <View style={[styles.column, style]}>
      <Text
        variant="secondary"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      >
        {label}
      </Text>
      <ProgressBar label={label} ratio={ratio} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: 6 } });
