import { useEffect, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';

/**
 * Returns a ref for a row. When the label bar or the target prompt closes, the screen reader moves
 * to the selected row, and not to the top of the screen.
 */
export function useFocusReturn({ isSelected, isInMode }) {
  const { screenReader } = useServices();
  const rowRef = useRef(null);
  const wasInMode = useRef(isInMode);
  useEffect(() => {
    if (wasInMode.current && !isInMode && isSelected) {
      screenReader.moveFocus(rowRef.current);
    }
    wasInMode.current = isInMode;
  }, [screenReader, isSelected, isInMode]);
  return rowRef;
}
