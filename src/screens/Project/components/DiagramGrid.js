import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import {
  FLOATING_BUTTON_CLEARANCE,
  PAGE_MARGIN,
} from '../../../constants/dimensions';
import { splitIntoRows } from '../../../diagram/collections';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { DiagramCard } from './DiagramCard';

const CELL_PADDING = 6;
const MIN_CELL_WIDTHS = { narrow: 150, wide: 205 };

/** `header` scrolls with the grid. Other props reach each DiagramCard. */
export function DiagramGrid({ diagrams, header, ...cardProps }) {
  const { width, fontScale, isWide } = useWindowClass();
  const minCellWidth =
    MIN_CELL_WIDTHS[isWide ? 'wide' : 'narrow'] * Math.max(1, fontScale);
  const columnCount = Math.max(1, Math.floor(width / minCellWidth));
  return (
    <FlashList
      // With numColumns, rows overlap once a card changes its height.
      data={splitIntoRows(diagrams, columnCount)}
      keyExtractor={([firstDiagram]) => firstDiagram.id}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((diagram, columnIndex) => (
            <View
              key={columnIndex}
              style={[styles.cell, { width: `${100 / columnCount}%` }]}
            >
              <DiagramCard diagram={diagram} {...cardProps} />
            </View>
          ))}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: PAGE_MARGIN - CELL_PADDING,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  header: { marginHorizontal: CELL_PADDING - PAGE_MARGIN },
  row: { flexDirection: 'row' },
  cell: { padding: CELL_PADDING },
});
