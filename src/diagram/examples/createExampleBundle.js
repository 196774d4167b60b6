import { buildModel } from '../model/buildModel';
import { copyBundle } from '../model/copy';
import { createAttributeDefinition, createProject } from '../model/entities';
import { EXAMPLES } from './index';

const ATTRIBUTE_DEFINITIONS = [
  {
    id: 'duration',
    objectType: 'flowStep',
    name: { en: 'Duration (min)' },
    dataType: 'number',
  },
  {
    id: 'auditRelevant',
    objectType: 'epcFunction',
    name: { en: 'Audit relevant' },
    dataType: 'boolean',
  },
];

/** Returns the example project as a bundle with fresh ids. Its content is in English. */
export function createExampleBundle() {
  return copyBundle({
    project: createProject({
      name: 'Example: Fernway online shop',
      languages: ['en'],
    }),
    attributeDefinitions: ATTRIBUTE_DEFINITIONS.map(createAttributeDefinition),
    models: EXAMPLES.map((example, order) => buildModel({ ...example, order })),
  });
}
