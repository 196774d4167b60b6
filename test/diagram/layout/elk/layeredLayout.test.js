import { createIds, getBottom, layOutGraph } from './layOutGraph';

const LABEL = { width: 100, height: 34 };

function layOutLayers(paths, fields) {
  return layOutGraph({ kind: 'layered', direction: 'down', paths, ...fields });
}

test('puts a superclass first, even against an earlier association', async () => {
  const { frames } = await layOutLayers([
    'subclass superclass',
    ['subclass superclass', { isReversed: true }],
  ]);
  expect(getBottom(frames.superclass)).toBeLessThan(frames.subclass.y);
});

test('an edge that closes a cycle keeps the order of the layers', async () => {
  const { frames } = await layOutLayers(['a b c', 'c a']);
  expect(frames.a.y).toBeLessThan(frames.b.y);
  expect(frames.b.y).toBeLessThan(frames.c.y);
});

test('keeps branches in order inside a container', async () => {
  const childIds = createIds('child', 5);
  const nodes = Object.fromEntries(
    childIds.map(id => [id, { parentId: 'system' }]),
  );
  const { frames } = await layOutLayers(
    childIds.map(id => `actor ${id}`),
    { nodes: { system: 'container', ...nodes } },
  );
  expect([...childIds].sort((a, b) => frames[a].x - frames[b].x)).toEqual(
    childIds,
  );
});

describe('nested containers', () => {
  const nodes = {
    outer: { role: 'container', width: 300 },
    inner: { role: 'container', parentId: 'outer' },
    child: { parentId: 'inner' },
  };

  test.each([0, 50])(
    'an edge enters beside the title, with %i other nodes',
    async nodeCount => {
      const { frames, routes } = await layOutLayers(
        ['actor child', ...createIds('other', nodeCount)],
        { nodes },
      );
      const entry = routes['actor-child'].points.find(
        ({ y }) => y > frames.outer.y,
      );
      expect(entry.x).toBeGreaterThan(frames.outer.x + 300);
    },
  );

  test.each([
    ['edges across two borders', ['a child b', 'b child']],
    ['edges that end on a container', ['a outer b', 'a inner', 'a child']],
    [
      'edges between a container and its content',
      ['outer child', 'child inner'],
    ],
  ])('lays out %s without defects', async (_, paths) => {
    const { listDefects } = await layOutLayers(
      paths.map(path => [path, { label: LABEL }]),
      { nodes },
    );
    expect(listDefects()).toEqual([]);
  });
});

describe.each(['right', 'down'])('in direction %s', direction => {
  test.each([
    ['self loops', 'a a a a a'],
    ['parallel edges', 'a b a b'],
  ])('reserves space for all labels of %s', async (_, path) => {
    const { listDefects } = await layOutLayers(
      [[path, { label: LABEL, sourceLabel: LABEL, targetLabel: LABEL }]],
      { direction },
    );
    expect(listDefects()).toEqual([]);
  });

  test('a self loop with end labels ends on the outline of a diamond', async () => {
    const { listDefects } = await layOutLayers(
      [['a a', { sourceLabel: LABEL, targetLabel: LABEL }]],
      { direction, nodes: { a: 'decision' } },
    );
    expect(listDefects()).toEqual([]);
  });
});

test('edges into a small symbol share one arrow head', async () => {
  const outline = [
    { x: 15, y: 0 },
    { x: 30, y: 30 },
    { x: 0, y: 30 },
  ];
  const { routes } = await layOutLayers(['a final', 'b final'], {
    nodes: { final: { width: 30, height: 30, outline } },
  });
  expect(routes['a-final'].points.at(-1)).toEqual(
    routes['b-final'].points.at(-1),
  );
});

describe('with hasStraightEdges', () => {
  const options = { hasStraightEdges: true };

  test('an unobstructed edge is one segment', async () => {
    const { routes } = await layOutLayers(['actor a', 'actor b'], { options });
    expect(Object.values(routes).map(({ points }) => points.length)).toEqual([
      2, 2,
    ]);
  });

  test('an edge reaches an outline that is narrower than its node', async () => {
    const outline = [
      { x: 150, y: 0 },
      { x: 170, y: 60 },
      { x: 130, y: 60 },
    ];
    const { listDefects } = await layOutLayers(createIds('actor useCase', 4), {
      options,
      direction: 'right',
      nodes: { actor: { width: 300, outline } },
    });
    expect(listDefects()).toEqual([]);
  });

  test('an edge still bends around a node in its way', async () => {
    const { routes } = await layOutLayers(['a wide c', 'a c'], {
      options,
      nodes: { wide: { width: 600 } },
    });
    expect(routes['a-c'].points.length).toBeGreaterThan(2);
  });
});
