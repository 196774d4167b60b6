import { filterByQuery } from '../../diagram/text/filterByQuery';

/** Returns `baseName`, numbered from 2 on when it is among `existingNames`. */
export function suggestName(baseName, existingNames) {
  const names = new Set(existingNames);
  let name = baseName;
  for (let number = 2; names.has(name); number++) {
    name = `${baseName} ${number}`;
  }
  return name;
}

/** Returns the entities whose `name` contains each word of `query`, ignoring case and accents. */
export function filterByName(entities, query) {
  return filterByQuery(entities, query, ({ name }) => name);
}

export function getCopySuffix(t) {
  return ` ${t('library.copySuffix')}`;
}
