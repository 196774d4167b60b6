import { createExampleBundle } from '../../src/diagram/examples/createExampleBundle';
import { createFolder } from '../../src/diagram/model/entities';
import { getPastTimestamp } from '../../test/helpers/getPastTimestamp';

export const LONG_NAME =
  'Harmonization of the purchase-to-pay processes of all European subsidiaries after the merger in 2027';

/** Returns a project with the example's diagrams of `types`, in that order. */
function createSampleBundle({ types, ageInDays, ...fields }) {
  const { project, attributeDefinitions, models } = createExampleBundle();
  return {
    project: { ...project, updatedAt: getPastTimestamp(ageInDays), ...fields },
    attributeDefinitions,
    models: models
      .filter(({ diagram }) => types.includes(diagram.type))
      .map(({ diagram, ...content }) => ({
        ...content,
        diagram: { ...diagram, order: types.indexOf(diagram.type) },
      })),
  };
}

/** Returns the seed of a library in use, with nested folders, long names and deleted items. */
export function createLibrarySeed() {
  const deletedAt = getPastTimestamp(3);
  const folders = [
    { id: 'clients', name: 'Clients' },
    { id: 'hospital', name: 'City hospital', parentId: 'clients' },
    { id: 'merger', name: LONG_NAME, parentId: 'hospital' },
    { id: 'quality', name: 'Quality manual' },
    { id: 'archive', name: 'Archive', deletedAt },
  ].map(createFolder);
  const bundles = [
    {
      name: 'Order to cash',
      languages: ['en', 'de'],
      ageInDays: 0,
      types: ['bpmnCollaboration', 'processLandscape', 'epc', 'flowChart'],
    },
    {
      name: 'Reorganization 2027',
      ageInDays: 1,
      types: ['orgChart', 'epcOrgChart'],
    },
    {
      name: 'Strategy workshop',
      languages: ['en', 'fr'],
      ageInDays: 5,
      types: ['mindMap', 'umlActivity'],
    },
    {
      name: LONG_NAME,
      languages: ['en', 'de', 'fr', 'es', 'it'],
      ageInDays: 400,
      types: ['flowChart', 'epc'],
    },
    { name: 'Kick-off notes', folderId: 'clients', ageInDays: 8, types: [] },
    {
      name: 'Hip replacement',
      folderId: 'hospital',
      ageInDays: 2,
      types: ['clinicalPathway'],
    },
    {
      name: 'Audit 2024',
      folderId: 'archive',
      deletedAt,
      ageInDays: 700,
      types: ['epc'],
    },
    { name: 'Onboarding draft', deletedAt, ageInDays: 9, types: ['flowChart'] },
  ].map(createSampleBundle);
  bundles[0].models[bundles[0].models.length - 1].diagram.deletedAt =
    getPastTimestamp(20);
  bundles[3].models[0].diagram.name = { en: LONG_NAME };
  bundles[3].models[1].diagram.name = { de: 'Rechnungsprüfung' };
  return { folders, bundles };
}
