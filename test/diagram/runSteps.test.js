import {
  mapInBatches,
  runSteps,
  runStepsAtOnce,
  runStepsInSlices,
  visitInBatches,
} from '../../src/diagram/runSteps';

function* yieldForever() {
  for (;;) {
    yield;
  }
}

test('maps every item of several batches', () => {
  const items = Array.from({ length: 600 }, (_, index) => index);
  expect(runStepsAtOnce(mapInBatches(items, item => 2 * item))).toEqual(
    items.map(item => 2 * item),
  );
});

test('visits the items that a visit appends', () => {
  const items = [0];
  runStepsAtOnce(
    visitInBatches(items, item => item < 599 && items.push(item + 1)),
  );
  expect(items).toHaveLength(600);
});

test('resumes a step with the value of the promise that it yielded', async () => {
  function* addOne() {
    return 1 + (yield Promise.resolve(2));
  }
  expect(await runSteps(addOne())).toBe(3);
});

test('rejects when a yielded promise rejects', async () => {
  function* yieldRejection() {
    yield Promise.reject(new Error('elkjs failed'));
  }
  await expect(runSteps(yieldRejection())).rejects.toThrow('elkjs failed');
});

test('lets a timer abort steps that never end', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 30);
  expect(await runStepsInSlices(yieldForever(), controller.signal)).toBeNull();
});
