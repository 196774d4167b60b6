import { NOTATIONS } from '../../diagram/notations/registry';

/** [{ objectType, nameKey, notation }] for every type that can have attributes. */
export const OBJECT_TYPE_ENTRIES = NOTATIONS.flatMap(notation =>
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
