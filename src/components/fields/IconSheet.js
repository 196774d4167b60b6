import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_FORM_WIDTH } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { ICON_CATEGORIES } from '../../diagram/icons/iconLibrary';
import { useWindowClass } from '../../hooks/useWindowClass';
import { Chip } from '../common/Chip';
import { FittedText } from '../common/FittedText';
import { SearchField } from '../common/SearchField';
import { SectionHeading } from '../common/SectionHeading';
import { Sheet, SHEET_PADDING } from '../modals/Sheet';
import {
  buildIconIndex,
  getCategoryName,
  getIconName,
  listIconRows,
  listIconSections,
} from './iconSections';
import { LibraryIcon } from './LibraryIcon';
import { NoMatchState } from './NoMatchState';
import { Tile } from './TileField';

const MIN_CELL_WIDTH = 86;
const CELL_PADDING = 3;

function CategoryChips({ selectedId, onSelect }) {
  const { t } = useTranslation();
  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[{ id: null }, ...ICON_CATEGORIES].map(({ id }) => (
          <Chip
            key={id}
            label={id ? getCategoryName(t, id) : t('inspector.icon.all')}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function NamedIcon({ iconId, ...tileProps }) {
  const { t } = useTranslation();
  const name = getIconName(t, iconId);
  return (
    <Tile label={name} style={styles.tile} {...tileProps}>
      <LibraryIcon iconId={iconId} size={30} />
      <FittedText
        variant="caption"
        align="center"
        numberOfLines={2}
        style={styles.name}
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      >
        {name}
      </FittedText>
    </Tile>
  );
}

function IconRow({ iconIds, columnCount, selectedId, onSelect }) {
  return (
    <View style={styles.row}>
      {iconIds.map((iconId, columnIndex) => (
        <View
          key={columnIndex}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}
        >
          <NamedIcon
            iconId={iconId}
            isSelected={iconId === selectedId}
            onPress={() => onSelect(iconId)}
          />
        </View>
      ))}
    </View>
  );
}

/** The icon library, with search and categories. Calls `onClose(iconId)`. */
export function IconSheet({ title, selectedId, recentIconIds, onClose }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowClass();
  const [query, setQuery] = useState('');
  const [categoryId, setCategoryId] = useState(null);
  const iconIndex = useMemo(() => buildIconIndex(t), [t]);
  const gridWidth = Math.min(width, MAX_FORM_WIDTH) - 2 * SHEET_PADDING;
  const columnCount = Math.max(
    2,
    Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale)),
  );
  const rows = listIconRows(
    listIconSections(t, iconIndex, { query, categoryId, recentIconIds }),
    columnCount,
  );

  function renderRow({ item }) {
    return item.iconIds ? (
      <IconRow
        iconIds={item.iconIds}
        columnCount={columnCount}
        selectedId={selectedId}
        onSelect={onClose}
      />
    ) : (
      <SectionHeading title={item.title} style={styles.heading} />
    );
  }

  return (
    <Sheet title={title} hasOwnList onClose={onClose}>
      <SearchField
        label={t('inspector.icon.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {query.trim() === '' && (
        <CategoryChips selectedId={categoryId} onSelect={setCategoryId} />
      )}
      {rows.length === 0 ? (
        <NoMatchState />
      ) : (
        <FlashList
          // A new key returns the list to its top.
          key={`${categoryId} ${query}`}
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.key}
          getItemType={row => (row.iconIds ? 'icons' : 'heading')}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SHEET_PADDING, marginBottom: 6 },
  chips: { gap: 8, paddingHorizontal: SHEET_PADDING },
  list: { paddingBottom: SHEET_PADDING },
  heading: { marginHorizontal: SHEET_PADDING, paddingTop: 14 },
  row: {
    flexDirection: 'row',
    paddingHorizontal: SHEET_PADDING - CELL_PADDING,
  },
  name: { alignSelf: 'stretch' },
  cell: { padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: 4,
    paddingHorizontal: 1,
    paddingVertical: 10,
  },
});
