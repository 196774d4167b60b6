// Long computations are generators ("steps"). Each `yield` is a point where the event loop may run.
import { waitForTimeout } from './waitForTimeout';

const TIME_SLICE_MS = 12;
const BATCH_SIZE = 250;

/** Calls `visit(item, index)` for each of `items`, also those that it appends, and yields after each batch. */
export function* visitInBatches(items, visit) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    visitRange(items, visit, start, start + BATCH_SIZE);
    yield;
  }
}

function visitRange(items, visit, start, end) {
  for (let index = start; index < end && index < items.length; index++) {
    visit(items[index], index);
  }
}

/** Like `items.map(mapItem)`, but yields after each batch. */
export function* mapInBatches(items, mapItem) {
  const results = new Array(items.length);
  yield* visitInBatches(items, (item, index) => {
    results[index] = mapItem(item, index);
  });
  return results;
}

/** Runs `steps`, which must not yield a promise, to their end and returns their result. */
export function runStepsAtOnce(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/**
 * Resolves to the result of `steps`, or to null once `signal` is aborted. A step that yields a
 * promise receives its value. The event loop runs there, and after each `timeSliceMs`.
 */
export async function runSteps(steps, signal, timeSliceMs = Infinity) {
  let resolvedValue;
  while (!signal?.aborted) {
    const deadline = Date.now() + timeSliceMs;
    let step = steps.next(resolvedValue);
    while (!step.done && !step.value && Date.now() < deadline) {
      step = steps.next();
    }
    if (step.done) {
      return step.value;
    }
    resolvedValue = await (step.value ?? waitForTimeout(0));
  }
  return null;
}

/** Like runSteps, but the event loop runs first and then between short time slices. */
export async function runStepsInSlices(steps, signal) {
  await waitForTimeout(0);
  return runSteps(steps, signal, TIME_SLICE_MS);
}
