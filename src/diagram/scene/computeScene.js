import { computeLayout } from '../layout/computeLayout';
import { runStepsAtOnce } from '../runSteps';
import { buildLayoutGraph } from './buildLayoutGraph';
import { buildScene } from './buildScene';
import { measureModel } from './measureModel';

/** Measures and lays out `model`, with its labels in `languageOrder`. */
export async function computeScene(model, languageOrder) {
  const measurements = measureModel(model, languageOrder);
  const layout = await computeLayout(buildLayoutGraph(measurements));
  return runStepsAtOnce(buildScene(measurements, layout));
}
