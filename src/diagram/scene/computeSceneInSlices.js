import { createSceneUpdater } from './createSceneUpdater';

/** Resolves the scene of `model`, or null once `signal` is aborted. A large one yields to the event loop. */
export async function computeSceneInSlices(model, languageOrder, signal) {
  if (signal?.aborted) {
    return null;
  }
  const { updateScene, abortUpdate } = createSceneUpdater();
  signal?.addEventListener('abort', abortUpdate);
  try {
    return await updateScene(model, languageOrder);
  } finally {
    signal?.removeEventListener('abort', abortUpdate);
  }
}
