// What happens to stored values when their definition changes.
import { listObjects } from '../../diagram/model/queries';
import { foldText } from '../../diagram/text/foldText';
import { getAttributeValue } from './attributeValues';
import { parseDate } from './dateText';
import { formatNumber, parseNumber } from './numberText';

/** `format` is { locale, yesText, noText }. */
export function convertToText(value, { locale, yesText, noText }) {
  if (typeof value === 'boolean') {
    return value ? yesText : noText;
  }
  return typeof value === 'number' ? formatNumber(value, locale) : value.trim();
}

function parseBoolean(text, { yesText, noText }) {
  const isAmong = words => words.map(foldText).includes(foldText(text));
  if (isAmong([yesText, 'yes', 'true', '1'])) {
    return true;
  }
  return isAmong([noText, 'no', 'false', '0']) ? false : null;
}

/** A value follows its own row first, so that two options can swap their texts. */
function findOption(text, optionRows) {
  const row =
    optionRows.find(({ storedText }) => storedText?.trim() === text) ??
    optionRows.find(option => option.text === text) ??
    optionRows.find(option => option.text.toLowerCase() === text.toLowerCase());
  return row?.text ?? null;
}

/** Returns `value` as a value of `dataType`, or null when it has no equivalent. `optionRows` is [{ storedText, text }]. */
export function convertValue(value, { dataType, optionRows }, format) {
  const text = convertToText(value, format);
  switch (dataType) {
    case 'number':
      return typeof value === 'boolean'
        ? Number(value)
        : (parseNumber(text, format.locale).value ?? null);
    case 'boolean':
      return parseBoolean(text, format);
    case 'date':
      return parseDate(text);
    case 'choice':
      return findOption(text, optionRows);
    default:
      return text;
  }
}

/**
 * Returns [{ diagram, object, value }] with `mapValue` applied to each stored value of `definition`.
 * An object keeps its values when its type changes, so objects of every type are searched.
 */
export function listValueUpdates(models, definition, mapValue) {
  return models.flatMap(model =>
    listObjects(model)
      .filter(object => getAttributeValue(object, definition) !== null)
      .map(object => ({
        diagram: model.diagram,
        object,
        value: mapValue(getAttributeValue(object, definition)),
      })),
  );
}
