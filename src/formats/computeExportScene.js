import { computeSceneInSlices } from '../diagram/scene/computeSceneInSlices';
import { assertNotAborted } from './steps';

/** Resolves the scene of `model`, and yields while a large one is laid out. Rejects once `signal` is aborted. */
export async function computeExportScene(model, languageOrder, signal) {
  const scene = await computeSceneInSlices(model, languageOrder, signal);
  assertNotAborted(signal);
  return scene;
}
