// Readers and writers are generators, which src/diagram/runSteps.js runs at once or in time slices.
import { runStepsInSlices } from '../diagram/runSteps';

/** Runs the generator `mapItem(item, index)` for each of `items`, and returns the results. */
export function* mapInSteps(items, mapItem) {
  const results = [];
  for (const [index, item] of items.entries()) {
    results.push(yield* mapItem(item, index));
  }
  return results;
}

export function assertNotAborted(signal) {
  if (signal?.aborted) {
    throw new Error('signal is aborted');
  }
}

/** Resolves the result of `steps`, which run in time slices. Rejects once `signal` is aborted. */
export async function runUntilAborted(steps, signal) {
  const result = await runStepsInSlices(steps, signal);
  assertNotAborted(signal);
  return result;
}
