import { useMemo, useState } from 'react';
import { groupItems } from '../../diagram/collections';
import { isDeepEqual } from '../../diagram/isDeepEqual';
import { hasLabel } from '../../diagram/model/localizedText';
import { buildOutline } from '../../diagram/reading/buildOutline';
import { getReadingGraph } from '../../diagram/reading/getReadingGraph';

const omitLabel = element => ({ ...element, label: null });

function isEqualExceptLabels(previousElements, elements) {
  if (previousElements === elements) {
    return true;
  }
  const ids = Object.keys(elements);
  return (
    ids.length === Object.keys(previousElements).length &&
    ids.every(
      id =>
        previousElements[id] === elements[id] ||
        isDeepEqual(omitLabel(previousElements[id]), omitLabel(elements[id])),
    )
  );
}

/** Returns `model`, or an earlier version that differs from it only in labels. */
function useStructureModel(model) {
  const [state, setState] = useState({ model, structureModel: model });
  if (state.model === model) {
    return state.structureModel;
  }
  const hasSameStructure =
    isEqualExceptLabels(state.model.edges, model.edges) &&
    isEqualExceptLabels(state.model.objects, model.objects);
  const structureModel = hasSameStructure ? state.structureModel : model;
  setState({ model, structureModel });
  return structureModel;
}

/**
 * Returns { rows, warningsById, readingGraph }. Typing a label does not rebuild the outline.
 * The order of two rows already shows the edge between them, so that edge has a row only while it
 * is selected or has a label or a warning.
 */
export function useOutlineRows({ model, warnings, selectedId }) {
  const structureModel = useStructureModel(model);
  const { edges } = model;
  const allRows = useMemo(() => buildOutline(structureModel), [structureModel]);
  const warningsById = useMemo(
    () => groupItems(warnings, ({ elementId }) => elementId),
    [warnings],
  );
  const selectedEdgeId = edges[selectedId]?.id;
  const rows = useMemo(
    () =>
      allRows.filter(
        ({ kind, elementId }) =>
          kind !== 'next' ||
          elementId === selectedEdgeId ||
          warningsById.has(elementId) ||
          hasLabel(edges[elementId]),
      ),
    [allRows, edges, warningsById, selectedEdgeId],
  );
  return { rows, warningsById, readingGraph: getReadingGraph(structureModel) };
}
