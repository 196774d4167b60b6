import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutlineRow } from './OutlineRow';
import { useOutlineRows } from './useOutlineRows';

// The last visible rows may be cut off, or lie behind the action bar.
const COVERED_ROW_COUNT = 2;
// The list opens with this many rows above the selection.
const LEADING_ROW_COUNT = 3;
const END_PADDING = 8;

const getRowKey = ({ kind, elementId }) => `${kind}:${elementId}`;
const getRowKind = ({ kind }) => kind;
const findRowIndex = (rows, id) =>
  rows.findIndex(({ elementId }) => elementId === id);

/** scrollToIndex renders the rows on its way to measure them, which a row next to the visible ones does not need. */
async function centerRow(list, index, listHeight) {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index < startIndex - 1 || index > endIndex + 1) {
    await list.scrollToIndex({ index, viewPosition: 0.5 });
  } else {
    const { y, height } = list.getLayout(index);
    const offset = Math.max(0, y - (listHeight - height) / 2);
    list.scrollToOffset({ offset, animated: false });
  }
}

/** The diagram as a list that keeps the selection in view. `bottomInset` is the height that controls cover. */
export function OutlineList({ editor, elementActions, bottomInset }) {
  const { selectedId } = editor;
  const { rows, warningsById, readingGraph } = useOutlineRows(editor);
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [height, setHeight] = useState(0);

  // Starting at the selection is far cheaper than scrollToIndex, which renders rows on its way.
  const [initialScrollIndex] = useState(() => {
    const index = findRowIndex(rows, selectedId) - LEADING_ROW_COUNT;
    return index > 0 ? index : undefined;
  });

  const revealSelection = useEffectEvent(async () => {
    const index = findRowIndex(rows, selectedId);
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    const isInView =
      index > startIndex && index <= endIndex - COVERED_ROW_COUNT;
    if (index < 0 || isInView) {
      return;
    }
    await centerRow(listRef.current, index, height);
    // That stops short of the end padding, which lifts the last rows above the action bar.
    if (index >= rows.length - COVERED_ROW_COUNT) {
      listRef.current?.getNativeScrollRef().scrollToEnd({ animated: false });
    }
  });
  useEffect(() => {
    if (isLoaded && selectedId) {
      revealSelection();
    }
  }, [isLoaded, selectedId, height, bottomInset]);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.list}
    >
      <FlashList
        ref={listRef}
        data={rows}
        initialScrollIndex={initialScrollIndex}
        keyExtractor={getRowKey}
        getItemType={getRowKind}
        renderItem={({ item }) => (
          <OutlineRow
            editor={editor}
            elementActions={elementActions}
            readingGraph={readingGraph}
            row={item}
            warnings={warningsById.get(item.elementId)}
          />
        )}
        keyboardShouldPersistTaps="always"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingTop: END_PADDING,
          paddingBottom: bottomInset + END_PADDING,
        }}
        onLoad={() => setIsLoaded(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
