import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { listDiagramWarnings } from '../../diagram/operations/listDiagramWarnings';
import { selectAttributeDefinitions } from '../library/librarySelectors';

const NO_WARNINGS = [];

/**
 * Returns { warnings, listCurrentWarnings }. `warnings` is empty while the label bar is open,
 * since a flow that is being typed is incomplete by nature.
 */
export function useWarnings({ model, languageOrder, labelMode, getModel }) {
  const definitions = useSelector(state =>
    selectAttributeDefinitions(state, model.diagram.projectId),
  );
  const isLabeling = labelMode !== null;
  const warnings = useMemo(
    () =>
      isLabeling
        ? NO_WARNINGS
        : listDiagramWarnings(model, definitions, languageOrder),
    [isLabeling, model, definitions, languageOrder],
  );
  return {
    warnings,
    listCurrentWarnings: () =>
      listDiagramWarnings(getModel(), definitions, languageOrder),
  };
}
