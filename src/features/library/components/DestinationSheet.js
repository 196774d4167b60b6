import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { SearchField } from '../../../components/common/SearchField';
import { Text } from '../../../components/common/Text';
import { Sheet, SHEET_PADDING } from '../../../components/modals/Sheet';
import { getIndentWidth } from '../folderTree';
import { filterByName } from '../itemNames';

// A longer list is virtualized and gets a filter.
const MAX_PLAIN_ROW_COUNT = 10;

/** `destinations` is [{ id, name, subtitle, icon, depth, disabled }]. Calls `onClose(destination)`. */
export function DestinationSheet({ title, destinations, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const renderRow = (destination, key) => (
    <ListRow
      key={key}
      aria-label={destination.name}
      accessibilityHint={destination.subtitle}
      icon={destination.icon}
      title={destination.name}
      subtitle={destination.subtitle}
      disabled={destination.disabled}
      onPress={() => onClose(destination)}
      style={{
        paddingLeft: SHEET_PADDING + getIndentWidth(destination.depth ?? 0),
      }}
    />
  );
  if (destinations.length <= MAX_PLAIN_ROW_COUNT) {
    return (
      <Sheet title={title} onClose={onClose} contentStyle={styles.rows}>
        {destinations.map(renderRow)}
      </Sheet>
    );
  }
  return (
    <Sheet title={title} hasOwnList onClose={onClose}>
      <SearchField
        label={t('library.filterByName')}
        value={query}
        onChangeText={setQuery}
        style={styles.filter}
      />
      <FlashList
        data={filterByName(destinations, query)}
        renderItem={({ item }) => renderRow(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text color="textMuted" align="center" style={styles.noResult}>
            {t('library.noResultTitle')}
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: 0 },
  filter: { marginHorizontal: SHEET_PADDING, marginBottom: 8 },
  noResult: { padding: 32 },
});
