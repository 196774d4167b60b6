import { computeLayout } from '../layout/computeLayout';
import { buildLayoutGraph } from './buildLayoutGraph';
import { buildScene } from './buildScene';
import { measureModel } from './measureModel';

/** Measures and lays out `model`, with its labels in `languageOrder`. */
export async function computeScene(model, languageOrder) {
  const measurements = measureModel(model, languageOrder);
  return buildScene(
    measurements,
    await computeLayout(buildLayoutGraph(measurements)),
  );
}
