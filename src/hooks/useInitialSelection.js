import { useState } from 'react';

/**
 * Returns the props that select all of `text` in an input with autoFocus, where iOS ignores
 * selectTextOnFocus. The selection is released on focus, so that the caret can move.
 */
export function useInitialSelection(text) {
  const [selection, setSelection] = useState({ start: 0, end: text.length });
  return { selection, onFocus: () => setSelection(undefined) };
}
