import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { useTheme } from '../../context/ThemeContext';
import { Text } from './Text';

const TONES = {
  neutral: { background: 'controlTint', foreground: 'controlFill' },
  accent: { background: 'accentTint', foreground: 'accentText' },
};

export function Badge({ label, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      <Text
        variant="captionBold"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: 6 },
});
