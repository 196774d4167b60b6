import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Text } from '../../../components/common/Text';
import { MAX_FONT_SCALE } from '../../../constants/fonts';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useToastOffset } from '../../../hooks/useToastOffset';

const FOOTER_HEIGHT = 72;

/** Cancel appears above the Export button, not in its place, so that a double tap cannot hit it. */
export function ExportFooter({ format, progress, onExport, onCancel }) {
  const { t } = useTranslation();
  useToastOffset(FOOTER_HEIGHT);
  useAnnouncement(progress?.label);
  return (
    <>
      {progress && (
        <View style={styles.progressRow}>
          <View style={styles.progress}>
            <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
              {progress.label}
            </Text>
            <ProgressBar {...progress} />
          </View>
          <Button
            variant="tonal"
            isCompact
            label={t('common.cancel')}
            onPress={onCancel}
          />
        </View>
      )}
      <Button
        label={t('exports.submit', { format: t(format.labelKey) })}
        isBusy={progress !== null}
        onPress={onExport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingBottom: 12,
  },
  progress: { flex: 1, gap: 6 },
});
