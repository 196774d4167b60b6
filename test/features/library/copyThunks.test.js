import { listObjects } from '../../../src/diagram/model/queries';
import {
  copyDiagram,
  copyProject,
} from '../../../src/features/library/copyThunks';
import { createTestBundle } from '../../helpers/bundles';
import { createTestStore } from '../../helpers/createTestServices';

const RISK = {
  id: 'risk',
  objectType: 'flowStep',
  name: { en: 'Risk' },
  dataType: 'choice',
  options: ['High'],
};

function createSource(fields) {
  const step = {
    objectType: 'flowStep',
    linkedDiagramId: 'details',
    attributes: { risk: 'High' },
  };
  return createTestBundle({
    languages: ['en', 'de'],
    attributeDefinitions: [
      RISK,
      { ...RISK, id: 'unused', objectType: 'bpmnTask' },
    ],
    diagrams: [{ objects: [step] }, { id: 'details', name: 'Details' }],
    ...fields,
  });
}

/** Copies the diagram into `projectId`, and returns that project's bundle and the copied `object`. */
async function copyInto(projectId, targetFields) {
  const target = createTestBundle({ id: 'target', ...targetFields });
  const { store, database } = await createTestStore({
    bundles: [createSource(), target],
  });
  await store.dispatch(copyDiagram('diagram', projectId));
  const bundle = await database.readBundle(projectId);
  return { ...bundle, object: listObjects(bundle.models.at(-1))[0] };
}

describe('copyDiagram', () => {
  test('brings the attribute definitions of its object types', async () => {
    const { attributeDefinitions, object } = await copyInto('target');

    expect(attributeDefinitions).toMatchObject([
      { objectType: 'flowStep', name: { en: 'Risk' } },
    ]);
    expect(object.attributes).toEqual({ [attributeDefinitions[0].id]: 'High' });
  });

  test('reuses an equal definition, and adds the missing options', async () => {
    const { attributeDefinitions, object } = await copyInto('target', {
      attributeDefinitions: [{ ...RISK, id: 'existing', options: ['Low'] }],
    });

    expect(attributeDefinitions).toMatchObject([{ options: ['Low', 'High'] }]);
    expect(object.attributes).toEqual({ existing: 'High' });
  });

  test('does not reuse a definition of another data type', async () => {
    const { attributeDefinitions } = await copyInto('target', {
      attributeDefinitions: [{ ...RISK, id: 'existing', dataType: 'number' }],
    });

    expect(attributeDefinitions.map(({ dataType }) => dataType)).toEqual([
      'number',
      'choice',
    ]);
  });

  test("adds its languages and keeps the target's default", async () => {
    const { project } = await copyInto('target', { languages: ['fr'] });

    expect(project).toMatchObject({
      languages: ['fr', 'en', 'de'],
      defaultLanguage: 'fr',
    });
  });

  test('drops a link that would leave the target project', async () => {
    const { object } = await copyInto('target');

    expect(object.linkedDiagramId).toBeNull();
  });

  test('keeps links and definitions within its own project', async () => {
    const { object } = await copyInto('project');

    expect(object).toMatchObject({
      linkedDiagramId: 'details',
      attributes: { risk: 'High' },
    });
  });
});

describe('copyProject', () => {
  test('shortens a name so that the suffix fits 100 characters', async () => {
    const { store } = await createTestStore({
      bundles: [createSource({ name: 'x'.repeat(100) })],
    });

    const { name } = await store.dispatch(copyProject('project', ' (copy)'));

    expect(name).toBe(`${'x'.repeat(93)} (copy)`);
  });

  test('links the copied diagrams to each other', async () => {
    const { store, database } = await createTestStore({
      bundles: [createSource()],
    });

    const { id } = await store.dispatch(copyProject('project', ' (copy)'));

    const { models } = await database.readBundle(id);
    expect(listObjects(models[0])[0].linkedDiagramId).toBe(
      models[1].diagram.id,
    );
  });
});
