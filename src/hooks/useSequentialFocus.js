import { useRef } from 'react';

/** Makes Return move to the next input of a FlashList of `rows`. Spread `getInputProps(index)` on each input. */
export function useSequentialFocus(rows) {
  const listRef = useRef(null);
  const inputsByKey = useRef(new Map());

  async function focusRow(index) {
    const { key } = rows[index];
    const scrolling = listRef.current.scrollToIndex({
      index,
      viewPosition: 0.5,
      animated: true,
    });
    if (!inputsByKey.current.get(key)) {
      await scrolling;
    }
    inputsByKey.current.get(key)?.focus();
  }

  function getInputProps(index) {
    const isLast = index === rows.length - 1;
    return {
      ref: input => {
        inputsByKey.current.set(rows[index].key, input);
      },
      enterKeyHint: isLast ? 'done' : 'next',
      submitBehavior: isLast ? 'blurAndSubmit' : 'submit',
      onSubmitEditing: () => !isLast && focusRow(index + 1),
    };
  }

  return { listRef, getInputProps };
}
