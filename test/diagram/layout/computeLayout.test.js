import { computeLayout } from '../../../src/diagram/layout/computeLayout';
import { listLayoutDefects } from '../../helpers/listLayoutDefects';
import { countCrossings } from './countCrossings';
import { createGraph } from './createGraph';
import { HARD_CASES } from './hardCases';
import { layOutGraph } from './layOutGraph';

function createChain(nodeCount) {
  const ids = Array.from({ length: nodeCount }, (_, index) => `n${index}`);
  return createGraph({ paths: [ids.join(' ')] });
}

describe.each(['right', 'down'])('direction %s', direction => {
  describe.each(Object.entries(HARD_CASES))('%s', (name, description) => {
    const graph = createGraph({ ...description, direction });

    test('has no defect', async () => {
      expect(listLayoutDefects(graph, await computeLayout(graph))).toEqual([]);
    });

    test('has no avoidable crossing', async () => {
      expect(countCrossings(await computeLayout(graph))).toBe(
        description.crossingCount ?? 0,
      );
    });
  });
});

test('lays out an empty graph', async () => {
  expect(await computeLayout(createGraph({}))).toEqual({
    width: 0,
    height: 0,
    nodes: new Map(),
    edges: new Map(),
  });
});

test('ends an edge on the outline rather than the bounding box', async () => {
  const outline = [
    { x: 20, y: 0 },
    { x: 110, y: 0 },
    { x: 90, y: 60 },
    { x: 0, y: 60 },
  ];
  const result = await layOutGraph({
    nodes: { b: { outline } },
    paths: ['a b'],
  });
  expect(result['a-b'].points[1].x).toBeCloseTo(result.b.x + 10);
});

describe('a large graph', () => {
  test('may be one path of 5,000 nodes', async () => {
    const layout = await computeLayout(createChain(5000));
    expect(layout).toMatchObject({ width: 5000 * 110 + 4999 * 36, height: 60 });
  });

  test('resolves to null when a timer aborts its layout', async () => {
    const graph = createChain(501);
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);
    expect(
      await computeLayout(graph, { signal: controller.signal }),
    ).toBeNull();
  });
});
