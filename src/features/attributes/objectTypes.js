import { groupItems } from '../../diagram/collections';
import { listObjects } from '../../diagram/model/queries';
import { NOTATIONS } from '../../diagram/notations/registry';

const OBJECT_TYPE_ENTRIES = NOTATIONS.flatMap(notation =>
  Object.entries(notation.objectTypes).map(([objectType, { nameKey }]) => ({
    objectType,
    nameKey,
    notation,
  })),
);

/** Returns a name that is unique across notations, such as "Org chart · Position". */
export function getObjectTypeName(t, objectType) {
  const { nameKey, notation } = OBJECT_TYPE_ENTRIES.find(
    entry => entry.objectType === objectType,
  );
  return t('attributes.typeName', {
    notation: t(notation.nameKey),
    type: t(nameKey),
  });
}

/** Returns a list of `definitions` for each object type that has any, in the order of the notations. */
export function groupByObjectType(definitions) {
  const groups = groupItems(definitions, ({ objectType }) => objectType);
  return OBJECT_TYPE_ENTRIES.map(({ objectType }) =>
    groups.get(objectType),
  ).filter(Boolean);
}

/**
 * Returns [{ objectType, nameKey, notation, objectCount }] for every object type: the most used
 * in `models` first, then the other types of their notations.
 */
export function rankObjectTypes(models) {
  const objectsByType = groupItems(
    models.flatMap(model => listObjects(model)),
    ({ objectType }) => objectType,
  );
  const diagramTypes = new Set(models.map(({ diagram }) => diagram.type));
  const getScore = ({ objectCount, notation }) =>
    objectCount + (diagramTypes.has(notation.type) ? 1 : 0);
  return OBJECT_TYPE_ENTRIES.map(entry => ({
    ...entry,
    objectCount: objectsByType.get(entry.objectType)?.length ?? 0,
  })).sort((a, b) => getScore(b) - getScore(a));
}

/** Returns the object type of the last of `definitions`, or else the most used one, or null without a diagram. */
export function suggestObjectType(models, definitions) {
  if (definitions.length > 0) {
    return definitions[definitions.length - 1].objectType;
  }
  return models.length > 0 ? rankObjectTypes(models)[0].objectType : null;
}
