import { createIds, getRight, layOutGraph } from './layOutGraph';

const MAIN_PATHS = ['root a', 'root b', 'root c', 'root d'];

async function listSides(paths, direction = 'right') {
  const { frames } = await layOutGraph({ kind: 'mindMap', paths, direction });
  const axis = direction === 'right' ? 'x' : 'y';
  return ['a', 'b', 'c', 'd'].map(id =>
    Math.sign(frames[id][axis] - frames.root[axis]),
  );
}

test.each(['right', 'down'])(
  'main topics fill one side and then the other in direction %s',
  async direction => {
    expect(await listSides(MAIN_PATHS, direction)).toEqual([1, 1, -1, -1]);
  },
);

test.each([0, 1, 2, 3, 4])(
  'a main topic inserted at index %i moves at most one other across',
  async index => {
    const previousSides = await listSides(MAIN_PATHS);
    const sides = await listSides([
      ...MAIN_PATHS.slice(0, index),
      'root e',
      ...MAIN_PATHS.slice(index),
    ]);
    const changedSides = sides.filter(
      (side, topicIndex) => side !== previousSides[topicIndex],
    );
    expect(changedSides.length).toBeLessThanOrEqual(1);
  },
);

test('subtopics past the elkjs limit move no main topic to the opposite side', async () => {
  const subtopicPaths = createIds('a subtopic', 60);
  expect(await listSides([...MAIN_PATHS, ...subtopicPaths])).toEqual([
    1, 1, -1, -1,
  ]);
});

test('a branch passes a wider neighbor before it curves', async () => {
  const { frames, routes } = await layOutGraph({
    kind: 'mindMap',
    paths: [...MAIN_PATHS, ...createIds('a subtopic', 5)],
    nodes: { b: { width: 400 } },
  });
  expect(routes['a-subtopic4'].points[1].x).toBe(getRight(frames.b));
});

test('a root without topics fills the diagram', async () => {
  const { frames } = await layOutGraph({ kind: 'mindMap', paths: ['root'] });
  expect(frames.root).toEqual({
    x: 0,
    y: 0,
    width: 110,
    height: 60,
    label: null,
  });
});

test('a second root overlaps nothing', async () => {
  const { listDefects } = await layOutGraph({
    kind: 'mindMap',
    paths: [...MAIN_PATHS, 'other e'],
  });
  expect(listDefects()).toEqual([]);
});
