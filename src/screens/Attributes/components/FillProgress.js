import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Text } from '../../../components/common/Text';

export function FillProgress({ filledCount, totalCount }) {
  const { t } = useTranslation();
  const label = t('attributes.fillIn.progress', { filledCount, totalCount });
  return (
    <View style={styles.column}>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <ProgressBar label={label} ratio={filledCount / totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 6, marginRight: 8 },
});
