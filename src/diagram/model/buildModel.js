import {
  createDiagram,
  createEdge,
  createModel,
  createObject,
} from './entities';

function toLocalizedText(text = {}) {
  return typeof text === 'string' ? { en: text } : text;
}

/**
 * Builds a model from literals that carry their own ids, in array order. A string given as `name`,
 * `label` or `description` is English. Pass the result through copyBundle to give it unique ids.
 */
export function buildModel({
  objects = [],
  edges = [],
  name,
  ...diagramFields
}) {
  const diagram = createDiagram({
    ...diagramFields,
    name: toLocalizedText(name),
  });
  const completeFields = (fields, order) => ({
    diagramId: diagram.id,
    order,
    ...fields,
    label: toLocalizedText(fields.label),
    description: toLocalizedText(fields.description),
  });
  return createModel(
    diagram,
    objects.map(completeFields).map(createObject),
    edges.map(completeFields).map(createEdge),
  );
}
