import { waitForTimeout } from './waitForTimeout';

const TIME_SLICE_MS = 12;
const BATCH_SIZE = 250;

/** Calls `visit(item, index)` for each of `items`, and yields after each batch. */
export function* visitInBatches(items, visit) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    visitRange(items, visit, start, Math.min(items.length, start + BATCH_SIZE));
    yield;
  }
}

function visitRange(items, visit, start, end) {
  for (let index = start; index < end; index++) {
    visit(items[index], index);
  }
}

/** Runs the generator `steps` to its end and returns its result. */
export function runStepsAtOnce(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/**
 * Runs the generator `steps` in time slices, between which the event loop runs.
 * Resolves to its result, or to null once `signal` is aborted.
 */
export async function runStepsInSlices(steps, signal) {
  for (;;) {
    await waitForTimeout(0);
    if (signal?.aborted) {
      return null;
    }
    const deadline = Date.now() + TIME_SLICE_MS;
    while (Date.now() < deadline) {
      const step = steps.next();
      if (step.done) {
        return step.value;
      }
    }
  }
}
