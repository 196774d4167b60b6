// Reads what write/writeExtensions.js writes. docs/bpmn.md lists the elements.
import { z } from 'zod';
import { mapValues } from '../../../diagram/collections';
import { createAttributeDefinition } from '../../../diagram/model/entities';
import { fitName } from '../../../diagram/model/names';
import { ATTRIBUTE_VALUE_SCHEMAS, dataTypeSchema } from '../../valueSchemas';
import { findChild, findChildren, getTextContent } from '../../xml/xmlTree';
import { normalizeText, readBoolean, readText } from '../elements';
import { listElementNames } from '../elementTypes';
import { describeSkipped } from './describeSkipped';

const languageSchema = z.string().regex(/^[a-z]{2,3}(-[A-Za-z\d]{2,8})*$/);
const definitionSchema = z.object({
  key: z.string(),
  objectType: z
    .string()
    .refine(objectType => listElementNames(objectType).length > 0),
  dataType: dataTypeSchema,
});

function parseOptional(schema, value) {
  return value ? schema.safeParse(value).data : undefined;
}

export function findExtensions(element, name) {
  const container = findChild(element, 'extensionElements');
  return container ? findChildren(container, name) : [];
}

/** Returns { language, languages }: the language of the `name` attributes, and all of the project's, default first. */
export function readLanguages({ attributes }, fallbackLanguage) {
  const language =
    parseOptional(languageSchema, attributes['laneway:language']) ??
    fallbackLanguage;
  const listed = (attributes['laneway:languages'] ?? '')
    .split(' ')
    .filter(code => parseOptional(languageSchema, code));
  return { language, languages: new Set([...listed, language]) };
}

/** Joins `standardText`, which other tools see and may have changed, with its `translations` into a LocalizedText. */
export function readLocalizedText(source, standardText, translations) {
  const text = normalizeText(standardText);
  const localizedText = {};
  let isFallback = false;
  for (const translation of translations) {
    const language = parseOptional(
      languageSchema,
      translation.attributes.language,
    );
    if (language && readText(translation)) {
      localizedText[language] = readText(translation);
      source.languages.add(language);
      isFallback ||=
        readBoolean(translation, 'isFallback') &&
        localizedText[language] === text;
    }
  }
  return text && !isFallback
    ? { ...localizedText, [source.language]: text }
    : localizedText;
}

/** Returns a Map from the key that the file uses to a new attribute definition. */
export function readAttributeDefinitions(source) {
  const definitionsByKey = new Map();
  for (const element of source.definitions.children.flatMap(root =>
    findExtensions(root, 'laneway:attributeDefinition'),
  )) {
    const { data } = definitionSchema.safeParse(element.attributes);
    const name = readLocalizedText(
      source,
      element.attributes.name,
      findChildren(element, 'laneway:label'),
    );
    if (!data || Object.keys(name).length === 0) {
      source.skipped.push(
        describeSkipped(element, 'exchange.skipped.invalidValue'),
      );
    } else if (!definitionsByKey.has(data.key)) {
      const definition = createAttributeDefinition({
        projectId: source.projectId,
        objectType: data.objectType,
        dataType: data.dataType,
        name: mapValues(name, text => fitName(text)),
        options: findChildren(element, 'laneway:option').map(readText),
        required: readBoolean(element, 'required'),
        order: definitionsByKey.size,
      });
      definitionsByKey.set(data.key, definition);
    }
  }
  return definitionsByKey;
}

export function readAttributeValues(source, element) {
  const values = {};
  for (const extension of findExtensions(element, 'laneway:attribute')) {
    const definition = source.definitionsByKey.get(extension.attributes.key);
    const result = ATTRIBUTE_VALUE_SCHEMAS[definition?.dataType]?.safeParse(
      getTextContent(extension),
    );
    if (result?.success) {
      values[definition.id] = result.data;
    } else {
      source.skipped.push(
        describeSkipped(extension, 'exchange.skipped.invalidValue'),
      );
    }
  }
  return values;
}
