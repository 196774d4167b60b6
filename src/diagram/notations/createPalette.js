/**
 * Builds palette items from `groups`, which is [{ groupKey, items }]. An item is an object type's
 * name, or a variant { id, nameKey, fields }. The items in `commonIds` come first, in that order.
 */
export function createPalette(objectTypes, { commonIds, groups }) {
  const expandItem = item =>
    typeof item === 'string'
      ? {
          id: item,
          nameKey: objectTypes[item].nameKey,
          fields: { objectType: item },
        }
      : item;
  const palette = groups.flatMap(({ groupKey, items }) =>
    items.map(expandItem).map(item => ({
      ...item,
      groupKey,
      isCommon: commonIds.includes(item.id),
    })),
  );
  return [
    ...commonIds.map(itemId => findPaletteItem(palette, itemId)),
    ...palette.filter(item => !item.isCommon),
  ];
}

export function findPaletteItem(palette, itemId) {
  return palette.find(item => item.id === itemId);
}
