import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { FORM_COLUMN_STYLE } from '../../constants/dimensions';
import { SectionHeading } from '../common/SectionHeading';
import { RowCardSegment } from './RowCard';

const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list of cards. `rows` is [{ key, section: { title } }]; adjacent rows with one `section` share a card. */
export function SectionedList({ rows, renderRow, ...props }) {
  function renderItem({ item: row, index }) {
    const isFirst = rows[index - 1]?.section !== row.section;
    return (
      <View style={styles.cell}>
        {isFirst && <SectionHeading title={row.section.title} />}
        <RowCardSegment
          isFirst={isFirst}
          isLast={rows[index + 1]?.section !== row.section}
        >
          {renderRow(row, index)}
        </RowCardSegment>
      </View>
    );
  }
  return (
    <FlashList
      data={rows}
      renderItem={renderItem}
      keyExtractor={row => row.key}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 24 },
  cell: FORM_COLUMN_STYLE,
});
