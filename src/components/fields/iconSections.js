import { splitIntoRows } from '../../diagram/collections';
import { getIconPath, ICON_CATEGORIES } from '../../diagram/icons/iconLibrary';
import { foldText } from '../../diagram/text/foldText';
import { createQueryMatcher } from '../../diagram/text/filterByQuery';

function getNameAndSynonyms(t, iconId) {
  return t(`icons.names.${iconId}`);
}

export function getIconName(t, iconId) {
  return getNameAndSynonyms(t, iconId).split(',')[0];
}

export function getCategoryName(t, categoryId) {
  return t(`icons.categories.${categoryId}`);
}

/** Translates and folds each icon's name, synonyms and category once, not on each keystroke. */
export function buildIconIndex(t) {
  return ICON_CATEGORIES.flatMap(({ id, iconIds }) => {
    const categoryName = getCategoryName(t, id);
    return iconIds.map(iconId => ({
      iconId,
      foldedText: foldText(`${getNameAndSynonyms(t, iconId)} ${categoryName}`),
    }));
  });
}

/** Icons whose name starts with `query` come first. */
function searchIcons(iconIndex, query) {
  const matchesQuery = createQueryMatcher(query);
  const matches = iconIndex.filter(({ foldedText }) =>
    matchesQuery(foldedText),
  );
  const prefix = foldText(query.trim());
  const bestMatches = matches.filter(({ foldedText }) =>
    foldedText.startsWith(prefix),
  );
  return [...new Set([...bestMatches, ...matches].map(({ iconId }) => iconId))];
}

/** Returns the non-empty sections, [{ id, title, iconIds }]. A `query` searches every category. */
export function listIconSections(
  t,
  iconIndex,
  { query, categoryId, recentIconIds },
) {
  if (query.trim()) {
    const iconIds = searchIcons(iconIndex, query);
    const title = t('inspector.icon.results', { count: iconIds.length });
    return iconIds.length > 0 ? [{ id: 'results', title, iconIds }] : [];
  }
  return [
    {
      id: 'recent',
      title: t('inspector.icon.recent'),
      iconIds: recentIconIds.filter(getIconPath),
    },
    ...ICON_CATEGORIES.map(category => ({
      ...category,
      title: getCategoryName(t, category.id),
    })),
  ].filter(
    ({ id, iconIds }) =>
      iconIds.length > 0 && (!categoryId || id === categoryId),
  );
}

/** Flattens `sections` into list rows: { key, title } for a heading, { key, iconIds } for icons. */
export function listIconRows(sections, columnCount) {
  return sections.flatMap(({ id, title, iconIds }) => [
    { key: id, title },
    ...splitIntoRows(iconIds, columnCount).map((row, rowIndex) => ({
      key: `${id}-${rowIndex}`,
      iconIds: row,
    })),
  ]);
}
