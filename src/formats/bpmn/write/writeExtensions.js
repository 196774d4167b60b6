// Writes what BPMN has no place for as `laneway:` extension elements. docs/bpmn.md lists them.
import { getText } from '../../../diagram/model/localizedText';
import { createXmlElement } from '../../xml/serializeXml';
import { findChild } from '../../xml/xmlTree';
import { appendChild } from './editElements';

export function addExtensions(element, extensions) {
  if (extensions.length > 0) {
    const container =
      findChild(element, 'extensionElements') ??
      appendChild(element, createXmlElement('extensionElements'));
    container.children = container.children.concat(extensions);
  }
}

/** Returns an element for each language but the export's. `isFallback` marks the text that stands in for a missing one. */
export function buildTranslations(name, localizedText, languageOrder) {
  const fallbackText = localizedText[languageOrder[0]]
    ? null
    : getText(localizedText, languageOrder);
  return Object.entries(localizedText)
    .filter(([language]) => language !== languageOrder[0])
    .map(([language, text]) =>
      createXmlElement(
        name,
        { language, isFallback: text === fallbackText ? 'true' : null },
        [text],
      ),
    );
}

/** `attributeKeys` maps a definition's id to { key, definition }. */
export function buildAttributeDefinitions(attributeKeys, languageOrder) {
  return [...attributeKeys.values()].map(
    ({ key, definition: { name, objectType, dataType, required, options } }) =>
      createXmlElement(
        'laneway:attributeDefinition',
        {
          key,
          name: getText(name, languageOrder),
          objectType,
          dataType,
          required: String(required),
        },
        [
          ...buildTranslations('laneway:label', name, languageOrder),
          ...options.map(option =>
            createXmlElement('laneway:option', {}, [option]),
          ),
        ],
      ),
  );
}

export function buildEntityExtensions(
  { languageOrder, attributeKeys },
  { label, description, color, attributes = {} },
) {
  const attributeElements = Object.entries(attributes)
    .filter(
      ([definitionId, value]) =>
        attributeKeys.has(definitionId) && (value ?? '') !== '',
    )
    .map(([definitionId, value]) => {
      const { key, definition } = attributeKeys.get(definitionId);
      return createXmlElement(
        'laneway:attribute',
        { key, name: getText(definition.name, languageOrder) },
        [String(value)],
      );
    });
  return [
    ...buildTranslations('laneway:label', label, languageOrder),
    ...buildTranslations('laneway:description', description, languageOrder),
    ...(color ? [createXmlElement('laneway:color', {}, [color])] : []),
    ...attributeElements,
  ];
}
