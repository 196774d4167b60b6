import { computeLayout } from '../layout/computeLayout';
import { runStepsAtOnce, runStepsInSlices } from '../runSteps';
import { listObjects } from '../model/queries';
import { buildLayoutGraph } from './buildLayoutGraph';
import { buildScene } from './buildScene';
import { isDeepEqual } from '../isDeepEqual';
import { measureModelInSteps } from './measureModel';

const MAX_UNINTERRUPTED_OBJECT_COUNT = 500;

/** Returns { updateScene, abortUpdate }, which compute the scenes of successive versions of a model. */
export function createSceneUpdater() {
  let previous = null;
  let abortController = null;
  let currentLanguageOrder = null;

  function abortUpdate() {
    abortController?.abort();
  }

  /**
   * Resolves to the scene, or to null if abortUpdate or a later call superseded this one.
   * The previous layout is reused when no size or connection changed.
   */
  async function updateScene(model, languageOrder) {
    abortUpdate();
    abortController = new AbortController();
    const { signal } = abortController;
    // Cached measurements compare this array, which is fastest by reference.
    if (!isDeepEqual(languageOrder, currentLanguageOrder)) {
      currentLanguageOrder = languageOrder;
    }
    const isLarge = listObjects(model).length > MAX_UNINTERRUPTED_OBJECT_COUNT;
    const measureSteps = measureModelInSteps(model, currentLanguageOrder);
    const measurements = isLarge
      ? await runStepsInSlices(measureSteps, signal)
      : runStepsAtOnce(measureSteps);
    if (signal.aborted) {
      return null;
    }
    const graph = buildLayoutGraph(measurements);
    const layout = isDeepEqual(graph, previous?.graph)
      ? previous.layout
      : await computeLayout(graph, { signal });
    if (signal.aborted) {
      return null;
    }
    previous = { graph, layout };
    const sceneSteps = buildScene(measurements, layout);
    const scene = isLarge
      ? await runStepsInSlices(sceneSteps, signal)
      : runStepsAtOnce(sceneSteps);
    return signal.aborted ? null : { ...scene, direction: graph.direction };
  }

  return { updateScene, abortUpdate };
}
