import { useCallback } from 'react';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useLanguageOrder } from '../languages/useLanguageOrder';
import { useBundle } from '../storage/useBundle';
import { buildSearchIndex } from './searchIndex';

/** Returns { index, error, reloadIndex }. `index` is null until the project is read and indexed. */
export function useSearchIndex(projectId) {
  const { bundle, error: readError, reloadBundle } = useBundle(projectId);
  const languageOrder = useLanguageOrder(projectId);
  const { value: index, error: buildError } = useAsyncValue(
    useCallback(
      async () => bundle && buildSearchIndex(bundle, languageOrder),
      [bundle, languageOrder],
    ),
  );
  return { index, error: readError ?? buildError, reloadIndex: reloadBundle };
}
