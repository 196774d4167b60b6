import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Text } from '../../../components/common/Text';

export function TranslationProgress({ translatedCount, totalCount, style }) {
  const { t } = useTranslation();
  const label = t('languages.progress', { translatedCount, totalCount });
  return (
    <View style={[styles.column, style]}>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <ProgressBar
        label={label}
        ratio={totalCount > 0 ? translatedCount / totalCount : 0}
      />
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: 6 } });
