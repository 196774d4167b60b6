import { groupItems } from '../collections';
import { getText } from '../model/localizedText';
import { listObjects } from '../model/queries';
import { createWarning } from '../notations/flowWarnings';
import { getModelNotation } from './roles';

/** True when an attribute value satisfies "required". `0` and `false` do; blank text does not. */
export function isAttributeFilled(value) {
  return String(value ?? '').trim() !== '';
}

/** Returns the notation's warnings and one for each missing required attribute, named in `languageOrder`. */
export function listDiagramWarnings(
  model,
  attributeDefinitions,
  languageOrder = [],
) {
  const requiredDefinitionsByType = groupItems(
    attributeDefinitions.filter(({ required }) => required),
    ({ objectType }) => objectType,
  );
  const notationWarnings = getModelNotation(model).listWarnings(model);
  if (requiredDefinitionsByType.size === 0) {
    return notationWarnings;
  }
  const attributeWarnings = listObjects(model).flatMap(object =>
    (requiredDefinitionsByType.get(object.objectType) ?? [])
      .filter(({ id }) => !isAttributeFilled(object.attributes[id]))
      .map(({ name }) =>
        createWarning(object, 'editor.warnings.missingAttribute', {
          name: getText(name, languageOrder),
        }),
      ),
  );
  return notationWarnings.concat(attributeWarnings);
}
