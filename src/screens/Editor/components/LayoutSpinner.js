import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePillStyles } from '../../../components/common/Pill';
import { Text } from '../../../components/common/Text';
import { useTheme } from '../../../context/ThemeContext';

/** Floats over the previous layout, and lets touches through to it. */
export function LayoutSpinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pillStyles = usePillStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('editor.layingOut')}
      style={[pillStyles.pill, styles.position]}
    >
      <ActivityIndicator aria-hidden color={colors.iconForeground} />
      <Text variant="label">{t('editor.layingOut')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    top: 68,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
