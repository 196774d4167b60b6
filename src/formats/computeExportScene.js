import { createSceneUpdater } from '../diagram/scene/createSceneUpdater';
import { assertNotAborted } from './steps';

/** Resolves the scene of `model`, and yields while a large one is laid out. Rejects once `signal` is aborted. */
export async function computeExportScene(model, languageOrder, signal) {
  assertNotAborted(signal);
  const { updateScene, abortUpdate } = createSceneUpdater();
  signal?.addEventListener('abort', abortUpdate);
  try {
    const scene = await updateScene(model, languageOrder);
    assertNotAborted(signal);
    return scene;
  } finally {
    signal?.removeEventListener('abort', abortUpdate);
  }
}
