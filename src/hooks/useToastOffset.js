import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useOverlays } from '../context/OverlayContext';

/** Keeps toasts `offset` points above the bottom inset while the calling screen has focus. */
export function useToastOffset(offset) {
  const { addToastOffset } = useOverlays();
  useFocusEffect(
    useCallback(() => addToastOffset(offset), [addToastOffset, offset]),
  );
}
