import { useMemo } from 'react';
import { groupItems } from '../../diagram/collections';
import { hasLabel } from '../../diagram/model/localizedText';
import { buildOutline } from '../../diagram/reading/buildOutline';

/**
 * Returns { rows, warningsById }. The order of two rows already shows the edge between them, so
 * that edge has a row only while it is selected or has a label or a warning.
 */
export function useOutlineRows({ model, warnings, selectedId }) {
  const allRows = useMemo(() => buildOutline(model), [model]);
  return useMemo(() => {
    const warningsById = groupItems(warnings, ({ elementId }) => elementId);
    const rows = allRows.filter(
      ({ kind, elementId }) =>
        kind !== 'next' ||
        elementId === selectedId ||
        warningsById.has(elementId) ||
        hasLabel(model.edges[elementId]),
    );
    return { rows, warningsById };
  }, [allRows, model, warnings, selectedId]);
}
