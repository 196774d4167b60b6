// A value is what `object.attributes` stores, and null stands for an absent key. An input is what a form
// control holds: a string for the typed data types, and otherwise the value itself.
import { z } from 'zod';
import { groupItems } from '../../diagram/collections';
import { listObjects } from '../../diagram/model/queries';
import { isAttributeFilled } from '../../diagram/operations/listDiagramWarnings';
import { formatNumber, parseNumber } from './numberText';

export const DATA_TYPES = {
  text: { nameKey: 'attributes.dataTypes.text', icon: 'short-text' },
  number: { nameKey: 'attributes.dataTypes.number', icon: 'tag' },
  boolean: { nameKey: 'attributes.dataTypes.boolean', icon: 'toggle-on' },
  date: { nameKey: 'attributes.dataTypes.date', icon: 'event' },
  choice: { nameKey: 'attributes.dataTypes.choice', icon: 'list' },
};

function hasTextInput({ dataType }) {
  return dataType === 'text' || dataType === 'number';
}

export function getAttributeValue(object, definition) {
  return object.attributes[definition.id] ?? null;
}

/** Returns a copy of `attributes`. A `value` of null removes the key. */
export function setAttributeValue(attributes, definitionId, value) {
  const result = { ...attributes, [definitionId]: value };
  if (value === null) {
    delete result[definitionId];
  }
  return result;
}

export function formatInput(definition, value, locale) {
  if (value === null) {
    return hasTextInput(definition) ? '' : null;
  }
  return definition.dataType === 'number' ? formatNumber(value, locale) : value;
}

/** Returns { value } or { errorKey }, and ignores `definition.required`. */
export function parseInput({ dataType }, input, locale) {
  if (!isAttributeFilled(input)) {
    return { value: null };
  }
  if (dataType === 'number') {
    return parseNumber(input, locale);
  }
  return { value: dataType === 'text' ? input.trim() : input };
}

/** Returns a schema from an input to its value. Messages are translation keys. */
export function createInputSchema(definition, locale) {
  return z.any().transform((input, context) => {
    const { value, errorKey } = parseInput(definition, input, locale);
    if (errorKey || (definition.required && value === null)) {
      context.addIssue({
        code: 'custom',
        message: errorKey ?? 'attributes.errors.required',
      });
    }
    return value;
  });
}

export function listObjectsOfType(models, objectType) {
  return models
    .flatMap(model => listObjects(model))
    .filter(object => object.objectType === objectType);
}

/** Returns the value, or null, of each object to which `definition` applies. */
export function listAttributeValues(models, definition) {
  return listObjectsOfType(models, definition.objectType).map(object =>
    getAttributeValue(object, definition),
  );
}

/** Returns the distinct non-empty `values`, the most frequent first. */
export function rankValues(values) {
  return [...groupItems(values.filter(isAttributeFilled), value => value)]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([value]) => value);
}
