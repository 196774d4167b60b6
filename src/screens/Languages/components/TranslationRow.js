import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { TextField } from '../../../components/common/TextField';
import { MAX_NAME_LENGTH } from '../../../diagram/model/names';
import { useWindowClass } from '../../../hooks/useWindowClass';

function getCaptionKey({ table, field }) {
  if (field === 'description') {
    return 'languages.description';
  }
  return table === 'diagrams' ? 'languages.diagramName' : null;
}

/** The source text with the input for its translation: beside it on a wide window, otherwise below. */
export function TranslationRow({ row, ...inputProps }) {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const captionKey = getCaptionKey(row);
  const isName = row.occurrences.some(({ field }) => field === 'name');
  return (
    <View style={[styles.row, isWide && styles.wideRow]}>
      <View style={isWide && styles.half}>
        {captionKey && (
          <Text variant="caption" color="textMuted">
            {t(captionKey)}
          </Text>
        )}
        <Text variant="bodyMedium" selectable>
          {row.sourceText}
        </Text>
      </View>
      <TextField
        aria-label={t('languages.translationOf', { text: row.sourceText })}
        maxLength={isName ? MAX_NAME_LENGTH : undefined}
        multiline={row.field === 'description'}
        style={isWide && styles.half}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: 14, paddingVertical: 12 },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  half: { flex: 1 },
});
