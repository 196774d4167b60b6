import { computeElkLayout } from '../../../../src/diagram/layout/elk/computeElkLayout';
import { runElk } from '../../../../src/diagram/layout/elk/runElk';
import { runSteps } from '../../../../src/diagram/runSteps';

jest.mock('../../../../src/diagram/layout/elk/runElk', () => ({
  runElk: jest.fn(
    jest.requireActual('../../../../src/diagram/layout/elk/runElk').runElk,
  ),
}));

function layOutBox(width, signal) {
  const elkGraph = {
    id: 'root',
    layoutOptions: { 'elk.algorithm': 'box' },
    children: [{ id: 'box', width, height: 10 }],
  };
  return runSteps(computeElkLayout(elkGraph), signal);
}

beforeEach(() => runElk.mockClear());

test('runs elkjs once for equal inputs', async () => {
  expect(await layOutBox(1)).toEqual(await layOutBox(1));
  expect(runElk).toHaveBeenCalledTimes(1);
});

test('gives each caller a result of its own', async () => {
  const { children } = await layOutBox(2);
  children[0].width = 99;
  expect((await layOutBox(2)).children[0].width).toBe(2);
});

test('does not run elkjs when the signal aborts in the same task', async () => {
  const controller = new AbortController();
  const layoutPromise = layOutBox(3, controller.signal);
  controller.abort();
  expect(await layoutPromise).toBeNull();
  expect(runElk).not.toHaveBeenCalled();
});

test('evicts the oldest of 33 results', async () => {
  for (let width = 100; width < 133; width++) {
    await layOutBox(width);
  }
  await layOutBox(100);
  expect(runElk).toHaveBeenCalledTimes(34);
});
