import { findBuiltInField, getModelNotation } from './roles';

export const STYLE_KEYS = ['shape', 'color', 'iconId'];

/** Returns the built-in keys by which palette or edge `items` differ. */
export function listVariantKeys(items) {
  return items.flatMap(({ fields }) => Object.keys(fields.builtIn ?? {}));
}

export function filterBuiltIn({ builtIn }, isKeptKey) {
  return Object.fromEntries(
    Object.entries(builtIn).filter(([key]) => isKeptKey(key)),
  );
}

/** Returns [expected, actual] for each value that `fields` prescribes for `object`. */
function listComparisons(model, object, fields) {
  return [
    [fields.objectType, object.objectType],
    ...STYLE_KEYS.filter(key => fields[key]).map(key => [
      fields[key],
      object[key],
    ]),
    ...Object.entries(fields.builtIn ?? {}).map(([key, value]) => [
      value,
      object.builtIn[key] ?? findBuiltInField(model, object, key)?.defaultValue,
    ]),
  ];
}

/** Returns the most specific of `items` that describes `object`, or null. */
export function findMatchingItem(
  model,
  object,
  items = getModelNotation(model).listPaletteItems(model),
) {
  const [match] = items
    .map(item => ({
      item,
      comparisons: listComparisons(model, object, item.fields),
    }))
    .filter(({ comparisons }) =>
      comparisons.every(([expected, actual]) => expected === actual),
    )
    .sort((a, b) => b.comparisons.length - a.comparisons.length);
  return match?.item ?? null;
}
