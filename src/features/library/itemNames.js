import { foldText } from '../../diagram/text/foldText';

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
  const words = foldText(query).split(/\s+/);
  return entities.filter(({ name }) => {
    const foldedName = foldText(name);
    return words.every(word => foldedName.includes(word));
  });
}

export function getCopySuffix(t) {
  return ` ${t('library.copySuffix')}`;
}
