const TIMESTAMP_COLUMNS = { modified: 'updatedAt', created: 'createdAt' };

/** Returns a sorted copy. `sortOrder` is 'name', or 'modified' or 'created' for the newest first. */
export function sortEntities(entities, sortOrder, locale) {
  if (sortOrder === 'name') {
    const collator = new Intl.Collator(locale, { numeric: true });
    return [...entities].sort((a, b) => collator.compare(a.name, b.name));
  }
  const column = TIMESTAMP_COLUMNS[sortOrder];
  return entities
    .map(entity => ({ entity, time: Date.parse(entity[column]) }))
    .sort((a, b) => b.time - a.time)
    .map(({ entity }) => entity);
}
