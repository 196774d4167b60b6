import { groupItems } from '../../diagram/collections';
import { listEdges, listObjects } from '../../diagram/model/queries';

/**
 * Returns every non-empty LocalizedText of a project as { key, diagram, table, entity, field, text }.
 * `diagram` is null for the name of an attribute.
 */
export function listProjectTexts({ models, attributeDefinitions }) {
  const listTexts = (diagram, table, entities, fields) =>
    entities.flatMap(entity =>
      fields
        .filter(field => Object.keys(entity[field]).length > 0)
        .map(field => ({
          key: `${entity.id}/${field}`,
          diagram,
          table,
          entity,
          field,
          text: entity[field],
        })),
    );
  return [
    ...models.flatMap(model => [
      ...listTexts(model.diagram, 'diagrams', [model.diagram], ['name']),
      ...listTexts(model.diagram, 'objects', listObjects(model), [
        'label',
        'description',
      ]),
      ...listTexts(model.diagram, 'edges', listEdges(model), [
        'label',
        'description',
      ]),
    ]),
    ...listTexts(null, 'attributeDefinitions', attributeDefinitions, ['name']),
  ];
}

/**
 * Like listProjectTexts, but lists texts that are equal in every language once, such as each "Yes".
 * An entry is the first of them, with all of them in `occurrences`.
 */
export function listDistinctTexts(bundle) {
  const groups = groupItems(listProjectTexts(bundle), ({ field, text }) =>
    JSON.stringify([field === 'description', Object.entries(text).sort()]),
  );
  return [...groups.values()].map(occurrences => ({
    ...occurrences[0],
    occurrences,
  }));
}
