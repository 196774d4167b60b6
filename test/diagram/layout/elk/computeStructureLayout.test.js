import { computeLayout } from '../../../../src/diagram/layout/computeLayout';
import { createGraph } from '../createGraph';
import { createIds, getRight, layOutGraph } from './layOutGraph';

const KINDS = ['layered', 'tree', 'mindMap', 'grid'];

test.each(KINDS)('an empty %s graph has no size', async kind => {
  expect(await computeLayout(createGraph({ kind }))).toMatchObject({
    width: 0,
    height: 0,
  });
});

describe.each([3, 1200])('with %i nodes', nodeCount => {
  test.each(KINDS)('an aborted %s layout resolves to null', async kind => {
    const graph = createGraph({
      kind,
      paths: [createIds('n', nodeCount).join(' ')],
    });
    const layout = await computeLayout(
      { ...graph, options: { tileAspectRatio: 3 } },
      { signal: AbortSignal.abort() },
    );
    expect(layout).toBeNull();
  });
});

test.each(['tree', 'mindMap'])(
  'lays out a %s that is 5,000 levels deep',
  async kind => {
    const { frames } = await layOutGraph({
      kind,
      paths: [createIds('n', 5000).join(' ')],
    });
    expect(frames.n4999.x).toBeGreaterThan(getRight(frames.n4998));
  },
);

test('importing the layout does not load elkjs', () => {
  const loadElk = jest.fn();
  jest.isolateModules(() => {
    jest.doMock('elkjs/lib/elk.bundled.js', loadElk);
    require('../../../../src/diagram/layout/computeLayout');
  });
  jest.dontMock('elkjs/lib/elk.bundled.js');
  expect(loadElk).not.toHaveBeenCalled();
});
