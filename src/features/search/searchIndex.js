import { getText, resolveText } from '../../diagram/model/localizedText';
import { listEdges, listObjects } from '../../diagram/model/queries';
import { getEdgeType, getObjectType } from '../../diagram/notations/registry';
import { foldText } from '../../diagram/text/foldText';

const TEXT_DATA_TYPES = ['text', 'choice'];
const TEXT_FIELD_TYPES = ['text', 'lines'];

/** Returns the searchable texts of `element` other than its label, each with the `name` or `nameKey` of its field. */
function listDetails(element, elementType, definitions, languageOrder) {
  const details = [
    {
      nameKey: 'search.description',
      text: getText(element.description, languageOrder),
    },
  ];
  for (const { id, name } of definitions) {
    details.push({
      name: getText(name, languageOrder),
      text: element.attributes?.[id],
    });
  }
  for (const { key, nameKey, type } of elementType.fields) {
    if (TEXT_FIELD_TYPES.includes(type) && element.builtIn[key]) {
      details.push({ nameKey, text: [element.builtIn[key]].flat().join(', ') });
    }
  }
  return details.filter(({ text }) => text);
}

/** Folds every text of a project once, so that a keystroke costs one substring search for each entry. */
export function buildSearchIndex(
  { models, attributeDefinitions },
  languageOrder,
) {
  const definitions = attributeDefinitions.filter(({ dataType }) =>
    TEXT_DATA_TYPES.includes(dataType),
  );
  return models.flatMap(model => {
    const { diagram } = model;
    const section = { title: getText(diagram.name, languageOrder) };

    function buildEntry(element, elementType, typeNameKey) {
      const label = resolveText(element.label, languageOrder);
      const ownDefinitions = definitions.filter(
        ({ objectType }) => objectType === element.objectType,
      );
      const details = listDetails(
        element,
        elementType,
        ownDefinitions,
        languageOrder,
      );
      // A folded query has no line break, so it cannot match across two texts.
      const foldedText = [label]
        .concat(details)
        .map(({ text }) => text && foldText(text))
        .join('\n');
      return {
        key: element.id,
        section,
        diagram,
        element,
        typeNameKey,
        label,
        details,
        foldedText,
      };
    }

    const objectEntries = listObjects(model).map(object => {
      const objectType = getObjectType(model, object);
      return buildEntry(object, objectType, objectType.getNameKey(object));
    });
    const edgeEntries = listEdges(model).map(edge => {
      const edgeType = getEdgeType(model, edge);
      return buildEntry(edge, edgeType, edgeType.nameKey);
    });
    return objectEntries
      .concat(edgeEntries)
      .filter(({ foldedText }) => foldedText);
  });
}

export function searchEntries(index, query) {
  const foldedQuery = foldText(query).trim();
  return foldedQuery
    ? index.filter(entry => entry.foldedText.includes(foldedQuery))
    : [];
}
