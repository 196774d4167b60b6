import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { SearchableListSheet } from '../../../components/modals/SearchableListSheet';
import { Sheet, SHEET_PADDING } from '../../../components/modals/Sheet';
import { getIndentWidth } from '../folderTree';
import { filterByName } from '../itemNames';

// A longer list is virtualized and gets a filter.
const MAX_PLAIN_ROW_COUNT = 10;

/** `destinations` is [{ id, name, subtitle, icon, depth, disabled }]. Calls `onClose(destination)`. */
export function DestinationSheet({ title, destinations, onClose }) {
  const { t } = useTranslation();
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
    <SearchableListSheet
      title={title}
      searchLabel={t('library.filterByName')}
      listMatches={query => filterByName(destinations, query)}
      getItemKey={({ id }) => String(id)}
      renderRow={renderRow}
      emptyState={
        <Text color="textMuted" align="center" style={styles.noResult}>
          {t('library.noResultTitle')}
        </Text>
      }
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: 0 },
  noResult: { padding: 32 },
});
