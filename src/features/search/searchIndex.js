import { groupItems } from '../../diagram/collections';
import { runStepsInSlices, visitInBatches } from '../../diagram/runSteps';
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

function* listEntries({ models, attributeDefinitions }, languageOrder) {
  const definitionsByType = groupItems(
    attributeDefinitions.filter(({ dataType }) =>
      TEXT_DATA_TYPES.includes(dataType),
    ),
    ({ objectType }) => objectType,
  );
  const entries = [];
  for (const model of models) {
    const { diagram } = model;
    const section = { title: getText(diagram.name, languageOrder) };

    const addEntry = (element, elementType, typeNameKey) => {
      const label = resolveText(element.label, languageOrder);
      const details = listDetails(
        element,
        elementType,
        definitionsByType.get(element.objectType) ?? [],
        languageOrder,
      );
      if (!label.text && details.length === 0) {
        return;
      }
      // A folded query has no line break, so it cannot match across two texts.
      const foldedText = [label]
        .concat(details)
        .map(({ text }) => foldText(text))
        .join('\n');
      entries.push({
        key: element.id,
        section,
        diagram,
        element,
        typeNameKey,
        label,
        details,
        foldedText,
      });
    };

    yield* visitInBatches(listObjects(model), object => {
      const objectType = getObjectType(model, object);
      addEntry(object, objectType, objectType.getNameKey(object));
    });
    yield* visitInBatches(listEdges(model), edge => {
      const edgeType = getEdgeType(model, edge);
      addEntry(edge, edgeType, edgeType.nameKey);
    });
  }
  return entries;
}

/**
 * Folds every text of a project once, so that a keystroke costs one substring search for each entry.
 * It works in time slices, and resolves the index.
 */
export function buildSearchIndex(bundle, languageOrder) {
  return runStepsInSlices(listEntries(bundle, languageOrder));
}

export function searchEntries(index, query) {
  const foldedQuery = foldText(query).trim();
  return foldedQuery
    ? index.filter(entry => entry.foldedText.includes(foldedQuery))
    : [];
}
