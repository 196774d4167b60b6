import { computeLayout } from '../../../src/diagram/layout/computeLayout';
import {
  createDraft,
  removeEdge,
  updateObject,
} from '../../../src/diagram/model/draft';
import { createSceneUpdater } from '../../../src/diagram/scene/createSceneUpdater';
import { createStepChain, createTestModel } from '../../helpers/bundles';

jest.mock('../../../src/diagram/layout/computeLayout', () => ({
  computeLayout: jest.fn(
    jest.requireActual('../../../src/diagram/layout/computeLayout')
      .computeLayout,
  ),
}));

const MODEL = createTestModel(createStepChain(['A', 'B']));

async function updateAfterEdit(editDraft) {
  const { updateScene } = createSceneUpdater();
  await updateScene(MODEL, ['en']);
  const draft = createDraft(MODEL);
  editDraft(draft);
  computeLayout.mockClear();
  return updateScene(draft, ['en']);
}

test('shows a new label without a layout when the size is unchanged', async () => {
  const scene = await updateAfterEdit(draft =>
    updateObject(draft, 'A', { label: { en: 'Pack' } }),
  );
  expect(scene.itemsById.get('A').measurement.content.text).toBe('Pack');
  expect(computeLayout).not.toHaveBeenCalled();
});

test('lays out again when a label enlarges its shape', async () => {
  await updateAfterEdit(draft =>
    updateObject(draft, 'A', { label: { en: 'Pack the order '.repeat(9) } }),
  );
  expect(computeLayout).toHaveBeenCalledTimes(1);
});

test('lays out again when a connection changes', async () => {
  await updateAfterEdit(draft => removeEdge(draft, 'A>B'));
  expect(computeLayout).toHaveBeenCalledTimes(1);
});

test('resolves a superseded update to null', async () => {
  const { updateScene } = createSceneUpdater();
  const [staleScene, scene] = await Promise.all([
    updateScene(MODEL, ['en']),
    updateScene(createTestModel(createStepChain(['C'])), ['en']),
  ]);
  expect(staleScene).toBeNull();
  expect([...scene.itemsById.keys()]).toEqual(['C']);
});

test('stops measuring a large model when it is aborted', async () => {
  const labels = Array.from({ length: 600 }, (_, index) => `Step ${index}`);
  const { updateScene, abortUpdate } = createSceneUpdater();
  computeLayout.mockClear();
  const scenePromise = updateScene(createTestModel(createStepChain(labels)), [
    'en',
  ]);
  abortUpdate();
  expect(await scenePromise).toBeNull();
  expect(computeLayout).not.toHaveBeenCalled();
});

test('signals a running layout to stop', async () => {
  const { updateScene, abortUpdate } = createSceneUpdater();
  const scenePromise = updateScene(MODEL, ['en']);
  abortUpdate();
  await scenePromise;
  expect(computeLayout.mock.lastCall[1].signal.aborted).toBe(true);
});
