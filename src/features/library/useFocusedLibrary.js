import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

const selectLibrary = state => state.library;

/**
 * Returns `state.library`, frozen while the calling screen is covered. Each edit in the editor
 * changes an `updatedAt`, and would otherwise render the screens below it.
 */
export function useFocusedLibrary() {
  const isFocused = useIsFocused();
  return useSelector(
    selectLibrary,
    (previous, next) => !isFocused || previous === next,
  );
}
