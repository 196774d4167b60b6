import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../common/Chip';
import { TextField } from '../common/TextField';
import { filterByQuery } from '../../diagram/text/filterByQuery';

const MAX_SUGGESTION_COUNT = 8;

/** A TextField that, once it has had the focus, offers the `suggestions` that match its text. */
export function SuggestingTextField({
  value,
  suggestions = [],
  onChange,
  onFocus,
  onSuggestionUsed,
  ...props
}) {
  const { t } = useTranslation();
  const [hasHadFocus, setHasHadFocus] = useState(false);
  const matches = filterByQuery(hasHadFocus ? suggestions : [], value, String)
    .filter(text => text !== value.trim())
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View>
      <TextField
        value={value}
        onChangeText={onChange}
        onFocus={() => {
          setHasHadFocus(true);
          onFocus?.();
        }}
        {...props}
      />
      {matches.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {matches.map(text => (
            <Chip
              key={text}
              icon="history"
              label={text}
              aria-label={t('inspector.fields.useSuggestion', { text })}
              onPress={() => {
                onChange(text);
                onSuggestionUsed?.();
              }}
              style={styles.chip}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: 8, paddingTop: 4 },
  chip: { maxWidth: 240 },
});
