import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '../common/SearchField';
import { Sheet, SHEET_PADDING } from './Sheet';

/** A search field above the items of `listMatches(query)`, or above `emptyState` when there are none. */
export function SearchableListSheet({
  title,
  searchLabel,
  listMatches,
  getItemKey,
  renderRow,
  emptyState,
  onClose,
}) {
  const [query, setQuery] = useState('');
  const matches = listMatches(query);
  return (
    <Sheet title={title} hasOwnList onClose={onClose}>
      <SearchField
        label={searchLabel}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {matches.length === 0 ? (
        emptyState
      ) : (
        <FlashList
          data={matches}
          keyExtractor={getItemKey}
          renderItem={({ item }) => renderRow(item)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SHEET_PADDING, marginBottom: 8 },
});
