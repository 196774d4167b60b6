import { businessMap } from '../../../../src/diagram/notations/structure/businessMap';
import { processLandscape } from '../../../../src/diagram/notations/structure/processLandscape';
import { createIds, getCenterX, getRight, layOutGraph } from './layOutGraph';

const CHEVRON_OUTLINE = [
  { x: 0, y: 0 },
  { x: 110, y: 30 },
  { x: 0, y: 60 },
];

/** `tileCounts` maps a group's id to its number of tiles. The tiles of group `a` are `a0`, `a1`, … */
function layOutGrid(notation, tileCounts, { tileFields, ...graphFields } = {}) {
  const nodes = Object.fromEntries(
    Object.entries(tileCounts).flatMap(([parentId, tileCount]) => [
      [parentId, 'container'],
      ...createIds(parentId, tileCount).map(id => [
        id,
        { parentId, ...tileFields?.[id] },
      ]),
    ]),
  );
  return layOutGraph({
    kind: 'grid',
    options: notation.layoutOptions,
    nodes,
    ...graphFields,
  });
}

test('keeps tiles of different sizes in order', async () => {
  const { frames } = await layOutGrid(
    businessMap,
    { a: 6 },
    { tileFields: { a4: { width: 200, height: 120 } } },
  );
  const tileIds = createIds('a', 6);
  expect(
    [...tileIds].sort(
      (a, b) => frames[a].y - frames[b].y || frames[a].x - frames[b].x,
    ),
  ).toEqual(tileIds);
});

test('puts four groups in two rows of two', async () => {
  const { frames } = await layOutGrid(businessMap, { a: 5, b: 0, c: 1, d: 2 });
  expect(
    ['a', 'b', 'c', 'd'].map(id => [frames[id].x > 0, frames[id].y > 0]),
  ).toEqual([
    [false, false],
    [true, false],
    [false, true],
    [true, true],
  ]);
});

test.each([businessMap, processLandscape])(
  'gives the groups of a $type one width',
  async notation => {
    const { frames } = await layOutGrid(notation, { a: 3, b: 0, c: 1 });
    expect([frames.a.width, frames.b.width, frames.c.width]).toEqual([
      394, 394, 394,
    ]);
  },
);

test('centers a short row of a landscape', async () => {
  const { frames } = await layOutGrid(processLandscape, { a: 1, b: 4 });
  expect(getCenterX(frames.a0)).toBe(getCenterX(frames.a));
});

test('keeps tiles below the header in direction down', async () => {
  const { frames } = await layOutGrid(
    processLandscape,
    { a: 3 },
    { direction: 'down' },
  );
  expect(frames.a0.y).toBe(36);
});

test('joins chevrons into a chain', async () => {
  const chevron = { outline: CHEVRON_OUTLINE };
  const { frames } = await layOutGrid(
    processLandscape,
    { a: 2 },
    { tileFields: { a0: chevron, a1: chevron } },
  );
  expect(frames.a1.x).toBe(getRight(frames.a0));
});

test('joins neighbors with a straight edge', async () => {
  const { routes } = await layOutGrid(
    processLandscape,
    { a: 2 },
    { paths: ['a0 a1'] },
  );
  expect(routes['a0-a1'].points).toHaveLength(2);
});

test('widens a gap for the label of its edge', async () => {
  const paths = [['a0 a1', { label: { width: 90, height: 17 } }]];
  const { frames } = await layOutGrid(processLandscape, { a: 2 }, { paths });
  expect(frames.a1.x - getRight(frames.a0)).toBeGreaterThan(90);
});

test('routes an edge around an unrelated group', async () => {
  const { listDefects } = await layOutGrid(
    processLandscape,
    { a: 3, b: 3, c: 3 },
    { paths: ['a1 c1'] },
  );
  expect(listDefects()).toEqual([]);
});

test('routes an edge around the title of the group that it enters', async () => {
  const { frames, routes } = await layOutGrid(
    processLandscape,
    { a: 1, b: 1 },
    { paths: ['a0 b0'] },
  );
  const maxX = Math.max(...routes['a0-b0'].points.map(({ x }) => x));
  expect(maxX).toBeGreaterThan(frames.b.x + 120);
});

test.each([
  ['a self loop', ['a0 a0']],
  ['parallel edges', ['a0 a2', 'a0 a2', 'a2 a0']],
  ['edges between a tile and its own group', ['a0 a', 'a a1']],
])('lays out %s without defects', async (_, paths) => {
  const { listDefects } = await layOutGrid(businessMap, { a: 3 }, { paths });
  expect(listDefects()).toEqual([]);
});
