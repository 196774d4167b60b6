import { createStepChain, createTestBundle } from './bundles';

function createDefinition(id, name, dataType, fields) {
  return {
    id,
    objectType: 'flowStep',
    name: { en: name },
    dataType,
    ...fields,
  };
}

/** One definition of each data type, for the steps of a flow chart. */
export const STEP_DEFINITIONS = [
  createDefinition('owner', 'Owner', 'text'),
  createDefinition('duration', 'Duration (min)', 'number'),
  createDefinition('review', 'Next review', 'date'),
  createDefinition('audit', 'Audit relevant', 'boolean'),
  createDefinition('risk', 'Risk', 'choice', {
    options: ['Low', 'Medium', 'High'],
  }),
];

/**
 * Builds a project with STEP_DEFINITIONS and the steps Inspect, Repair and Ship. `values` maps a
 * step to its attributes. `diagrams` and `attributeDefinitions` are appended.
 */
export function createAttributeBundle({
  values = {},
  requiredIds = [],
  diagrams = [],
  attributeDefinitions = [],
  ...projectFields
} = {}) {
  const { objects, edges } = createStepChain(['Inspect', 'Repair', 'Ship']);
  return createTestBundle({
    ...projectFields,
    attributeDefinitions: [
      ...STEP_DEFINITIONS.map(definition => ({
        ...definition,
        required: requiredIds.includes(definition.id),
      })),
      ...attributeDefinitions,
    ],
    diagrams: [
      {
        objects: objects.map(object => ({
          ...object,
          attributes: values[object.id] ?? {},
        })),
        edges,
      },
      ...diagrams,
    ],
  });
}
