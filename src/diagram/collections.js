export function indexById(entities) {
  const entitiesById = {};
  for (const entity of entities) {
    entitiesById[entity.id] = entity;
  }
  return entitiesById;
}

/** Returns a Map from each key to its items, in the order of `items`. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function mapValues(record, mapValue) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

export function splitIntoRows(items, columnCount) {
  return Array.from(
    { length: Math.ceil(items.length / columnCount) },
    (_, rowIndex) =>
      items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
