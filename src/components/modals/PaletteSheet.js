import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { MAX_FORM_WIDTH, RADII } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { createThemedStyles } from '../../context/ThemeContext';
import { groupItems } from '../../diagram/collections';
import { getNotation } from '../../diagram/notations/registry';
import { useWindowClass } from '../../hooks/useWindowClass';
import { ObjectSymbol } from '../canvas/ObjectSymbol';
import { EmptyState } from '../common/EmptyState';
import { FittedText } from '../common/FittedText';
import { SearchField } from '../common/SearchField';
import { SectionHeading } from '../common/SectionHeading';
import { Touchable } from '../common/Touchable';
import { filterByQuery } from '../../diagram/text/filterByQuery';
import { Sheet, SHEET_PADDING } from './Sheet';

const MIN_TILE_WIDTH = 112;
const TILE_MARGIN = 4;
const ROLE_SYNONYMS_KEYS = {
  decision: 'editor.palette.synonyms.decision',
  lane: 'editor.palette.synonyms.lane',
  pool: 'editor.palette.synonyms.pool',
};

/** Includes synonyms, for users who do not know the notation's terms. */
function getSearchText(t, diagramType, item) {
  const { role } = getNotation(diagramType).objectTypes[item.fields.objectType];
  return [
    item.nameKey,
    item.groupKey,
    item.synonymsKey,
    ROLE_SYNONYMS_KEYS[role],
  ]
    .filter(Boolean)
    .map(key => t(key))
    .join(' ');
}

function PaletteTile({ diagramType, item, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowClass();
  const gridWidth = Math.min(width, MAX_FORM_WIDTH) - 2 * SHEET_PADDING;
  const columnCount = Math.max(
    2,
    Math.floor(gridWidth / (MIN_TILE_WIDTH * fontScale)),
  );
  return (
    <View style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>
      <Touchable
        aria-label={t(item.nameKey)}
        aria-selected={isSelected}
        onPress={onPress}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <ObjectSymbol diagramType={diagramType} fields={item.fields} />
        <FittedText
          variant="caption"
          align="center"
          numberOfLines={3}
          style={styles.name}
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        >
          {t(item.nameKey)}
        </FittedText>
      </Touchable>
    </View>
  );
}

/** Shows palette `items` by group, with a search field. Calls `onClose(item)`. */
export function PaletteSheet({
  title,
  diagramType,
  items,
  selectedId,
  onClose,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const matchingItems = filterByQuery(items, query, item =>
    getSearchText(t, diagramType, item),
  );
  const groups = [...groupItems(matchingItems, item => item.groupKey)];
  return (
    <Sheet title={title} hasOwnList onClose={onClose}>
      <SearchField
        label={t('editor.palette.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {groups.length === 0 ? (
        <EmptyState
          icon="search-off"
          title={t('editor.palette.noResultTitle')}
          message={t('editor.palette.noResultMessage')}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {groups.map(([groupKey, groupedItems]) => (
            <View key={groupKey}>
              <SectionHeading title={t(groupKey)} />
              <View style={styles.grid}>
                {groupedItems.map(item => (
                  <PaletteTile
                    key={item.id}
                    diagramType={diagramType}
                    item={item}
                    isSelected={item.id === selectedId}
                    onPress={() => onClose(item)}
                  />
                ))}
              </View>
            </View>
          ))}
        </ScrollView>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  search: { marginHorizontal: SHEET_PADDING, marginBottom: 4 },
  content: { paddingHorizontal: SHEET_PADDING, paddingBottom: 20 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    margin: TILE_MARGIN,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.previewBackground,
    borderRadius: RADII.card,
    backgroundColor: colors.previewBackground,
  },
  name: { alignSelf: 'stretch' },
  selectedTile: { borderColor: colors.selectionStroke },
}));
