import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { getText } from '../../diagram/model/localizedText';
import { saveAttributeValue } from '../../features/attributes/attributesThunks';
import {
  formatInput,
  getAttributeValue,
  listObjectsOfType,
  parseInput,
} from '../../features/attributes/attributeValues';
import { useAutoSave } from '../../hooks/useAutoSave';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';

function buildRows(models, definition, languageOrder, locale) {
  return models.flatMap(model => {
    const section = { title: getText(model.diagram.name, languageOrder) };
    return listObjectsOfType([model], definition.objectType).map(object => {
      const initialValue = getAttributeValue(object, definition);
      const initialInput = formatInput(definition, initialValue, locale);
      return {
        key: object.id,
        section,
        model,
        object,
        initialValue,
        initialInput,
      };
    });
  });
}

/** The rows of the Fill in list and their inputs, which are saved on each change. */
export function useFillIn(models, definition, languageOrder) {
  const dispatch = useDispatch();
  const locale = useFormatLocale();
  const rows = useMemo(
    () => buildRows(models, definition, languageOrder, locale),
    [models, definition, languageOrder, locale],
  );
  const autoSave = useAutoSave(({ model, object, initialValue }, input) => {
    // Invalid input restores the initial value, since its valid prefixes were saved while it was typed.
    const { value = initialValue } = parseInput(definition, input, locale);
    return dispatch(
      saveAttributeValue(definition.id, {
        diagram: model.diagram,
        object,
        value,
      }),
    );
  });
  const getInput = row => autoSave.getValue(row, row.initialInput);
  const parseRow = row => parseInput(definition, getInput(row), locale);
  const getErrorKey = row => parseRow(row).errorKey;

  // After a failed write, useAutoSave asks.
  useLeaveConfirmation(!autoSave.hasFailed && rows.some(getErrorKey));

  return {
    rows,
    blankRows: rows.filter(row => (parseRow(row).value ?? null) === null),
    getInput,
    getErrorKey,
    autoSave,
  };
}
