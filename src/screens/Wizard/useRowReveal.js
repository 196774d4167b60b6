import { useEffect, useRef } from 'react';

// Leaves room below the row for a glimpse of the next one.
const BOTTOM_CLEARANCE = 28;
// Rows report their positions one after another.
const LAYOUT_DELAY_MS = 50;

/** Returns props for a list that keep its row `index` in view while rows arrive or the keyboard opens. */
export function useRowReveal(index) {
  const listRef = useRef(null);
  const timer = useRef(null);
  const latestIndex = useRef(index);

  function revealRow() {
    clearTimeout(timer.current);
    timer.current = setTimeout(
      () =>
        listRef.current?.scrollToIndex({
          index: latestIndex.current,
          viewPosition: 1,
          viewOffset: -BOTTOM_CLEARANCE,
        }),
      LAYOUT_DELAY_MS,
    );
  }

  useEffect(() => {
    latestIndex.current = index;
    revealRow();
    return () => clearTimeout(timer.current);
  }, [index]);

  return {
    ref: listRef,
    onLayout: revealRow,
    onScrollToIndexFailed({ averageItemLength }) {
      listRef.current.scrollToOffset({
        offset: averageItemLength * index,
        animated: false,
      });
      revealRow();
    },
  };
}
