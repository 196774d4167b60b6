import { foldText } from './foldText';

/** Returns a function that tells whether a result of foldText contains every word of `query`. */
export function createQueryMatcher(query) {
  const terms = foldText(query).split(' ');
  return foldedText => terms.every(term => foldedText.includes(term));
}

/** Returns the `items` whose text contains every word of `query`, ignoring case and accents. */
export function filterByQuery(items, query, getItemText) {
  const matchesQuery = createQueryMatcher(query);
  return items.filter(item => matchesQuery(foldText(getItemText(item))));
}
