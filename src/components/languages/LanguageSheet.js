import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getLanguageName, searchLanguages } from '../../i18n/modelLanguages';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { Sheet, SHEET_PADDING } from '../modals/Sheet';
import { LanguageBadge } from './LanguageBadge';

/** A searchable list of the languages not in `excludedLanguages`. Calls `onClose(code)`. */
export function LanguageSheet({ excludedLanguages, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const codes = searchLanguages(query).filter(
    code => !excludedLanguages.includes(code),
  );
  return (
    <Sheet title={t('languages.add')} hasOwnList onClose={onClose}>
      <SearchField
        label={t('languages.find')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {codes.length === 0 ? (
        <EmptyState
          icon="search-off"
          title={t('languages.noMatchTitle')}
          message={t('languages.noMatchMessage')}
        />
      ) : (
        <FlashList
          data={codes}
          keyExtractor={code => code}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: code }) => (
            <ListRow
              aria-label={getLanguageName(code)}
              title={getLanguageName(code)}
              leading={<LanguageBadge language={code} />}
              style={styles.row}
              onPress={() => onClose(code)}
            />
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SHEET_PADDING, marginBottom: 8 },
  row: { paddingHorizontal: SHEET_PADDING },
});
