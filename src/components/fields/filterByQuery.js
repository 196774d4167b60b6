import { foldText } from '../../diagram/text/foldText';

/** Returns the `items` whose text contains every word of `query`, ignoring case and accents. */
export function filterByQuery(items, query, getItemText) {
  const terms = foldText(query).split(' ').filter(Boolean);
  return items.filter(item =>
    terms.every(term => foldText(getItemText(item)).includes(term)),
  );
}
