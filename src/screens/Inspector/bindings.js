// A binding ties one input of the form to one value of an element:
// { name, storedInput, schema, writeValue(element, value) }. `schema` turns an input into the value.
import { z } from 'zod';
import { getElementType } from '../../diagram/notations/registry';
import { isDeepEqual } from '../../diagram/isDeepEqual';
import {
  createInputSchema,
  formatInput,
  getAttributeValue,
  setAttributeValue,
} from '../../features/attributes/attributeValues';
import { localizedTextSchema } from '../../features/attributes/localizedTextSchema';

const optionalStringSchema = z.string().nullable();
const PROPERTY_SCHEMAS = {
  label: localizedTextSchema,
  description: localizedTextSchema,
  color: optionalStringSchema,
  shape: optionalStringSchema,
  iconId: optionalStringSchema,
  arrowHead: optionalStringSchema,
  linkedDiagramId: optionalStringSchema,
};
const BUILT_IN_SCHEMAS = {
  text: z.string().trim(),
  lines: z.string().transform(text =>
    text
      .split(/[\r\n]/)
      .map(line => line.trim())
      .filter(Boolean),
  ),
  boolean: z.boolean(),
  choice: z.string(),
  object: optionalStringSchema,
};

export const getBuiltInName = key => `builtIn:${key}`;
export const getAttributeName = definitionId => `attribute:${definitionId}`;

export function listOwnDefinitions(definitions, element) {
  return definitions.filter(
    ({ objectType }) => objectType === element.objectType,
  );
}

function bindProperty(element, name) {
  return {
    name,
    storedInput: element[name] ?? null,
    schema: PROPERTY_SCHEMAS[name],
    writeValue: (target, value) => ({ ...target, [name]: value }),
  };
}

function bindBuiltInField(element, { key, type, defaultValue }) {
  const storedValue = element.builtIn[key] ?? defaultValue;
  return {
    name: getBuiltInName(key),
    storedInput: type === 'lines' ? storedValue.join('\n') : storedValue,
    schema: BUILT_IN_SCHEMAS[type],
    writeValue: (target, value) =>
      isDeepEqual(value, storedValue)
        ? target
        : { ...target, builtIn: { ...target.builtIn, [key]: value } },
  };
}

function bindAttribute(object, definition, locale) {
  return {
    name: getAttributeName(definition.id),
    storedInput: formatInput(
      definition,
      getAttributeValue(object, definition),
      locale,
    ),
    schema: createInputSchema(definition, locale),
    writeValue: (target, value) => ({
      ...target,
      attributes: setAttributeValue(target.attributes, definition.id, value),
    }),
  };
}

/** `definitions` are those of the whole project. */
export function listBindings(model, element, definitions, locale) {
  return [
    ...Object.keys(PROPERTY_SCHEMAS)
      .filter(name => name in element)
      .map(name => bindProperty(element, name)),
    ...getElementType(model, element).fields.map(field =>
      bindBuiltInField(element, field),
    ),
    ...listOwnDefinitions(definitions, element).map(definition =>
      bindAttribute(element, definition, locale),
    ),
  ];
}

export function getStoredInputs(bindings) {
  return Object.fromEntries(
    bindings.map(({ name, storedInput }) => [name, storedInput]),
  );
}

export function createFormSchema(bindings) {
  return z.object(
    Object.fromEntries(bindings.map(({ name, schema }) => [name, schema])),
  );
}

/** Returns { editedElement, hasInvalidInput }. Only inputs that the user changed are read. */
export function applyInputs(element, bindings, inputs) {
  let editedElement = element;
  let hasInvalidInput = false;
  for (const { name, storedInput, schema, writeValue } of bindings) {
    if (!isDeepEqual(inputs[name], storedInput)) {
      const { success, data } = schema.safeParse(inputs[name]);
      if (success) {
        editedElement = writeValue(editedElement, data);
      } else {
        hasInvalidInput = true;
      }
    }
  }
  return { editedElement, hasInvalidInput };
}
