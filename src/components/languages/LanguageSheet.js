import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getLanguageName, searchLanguages } from '../../i18n/modelLanguages';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { SearchableListSheet } from '../modals/SearchableListSheet';
import { SHEET_PADDING } from '../modals/Sheet';
import { LanguageBadge } from './LanguageBadge';

/** A searchable list of the languages not in `excludedLanguages`. Calls `onClose(code)`. */
export function LanguageSheet({ excludedLanguages, onClose }) {
  const { t } = useTranslation();
  const listMatches = query =>
    searchLanguages(query).filter(code => !excludedLanguages.includes(code));
  return (
    <SearchableListSheet
      title={t('languages.add')}
      searchLabel={t('languages.find')}
      listMatches={listMatches}
      getItemKey={code => code}
      renderRow={code => (
        <ListRow
          aria-label={getLanguageName(code)}
          title={getLanguageName(code)}
          leading={<LanguageBadge language={code} />}
          style={styles.row}
          onPress={() => onClose(code)}
        />
      )}
      emptyState={
        <EmptyState
          icon="search-off"
          title={t('languages.noMatchTitle')}
          message={t('languages.noMatchMessage')}
        />
      }
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SHEET_PADDING },
});
