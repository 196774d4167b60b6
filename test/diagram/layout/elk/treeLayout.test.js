import {
  createIds,
  getBottom,
  getCenterX,
  getRight,
  layOutGraph,
} from './layOutGraph';

function layOutTree(paths, nodes) {
  return layOutGraph({ kind: 'tree', direction: 'down', paths, nodes });
}

describe.each([4, 60])('a parent with %i children', childCount => {
  const childIds = createIds('child', childCount);
  const paths = childIds.map(id => `head ${id}`);

  test('is centered above them', async () => {
    const { frames } = await layOutTree(paths);
    expect(getCenterX(frames.head)).toBe(
      (frames.child0.x + getRight(frames[childIds.at(-1)])) / 2,
    );
  });

  test('keeps them in order', async () => {
    const { frames } = await layOutTree(paths);
    expect([...childIds].sort((a, b) => frames[a].x - frames[b].x)).toEqual(
      childIds,
    );
  });

  test('reaches them by one bus', async () => {
    const { routes } = await layOutTree(paths);
    expect(
      new Set(Object.values(routes).map(({ points }) => points[1].y)).size,
    ).toBe(1);
  });
});

describe('staff positions', () => {
  const layOutStaff = () =>
    layOutTree(['head sales', 'head assistant', 'head auditor'], {
      assistant: 'attachment',
      auditor: 'attachment',
    });

  test('lie on both sides of the line', async () => {
    const { frames } = await layOutStaff();
    expect(frames.assistant.x).toBeGreaterThan(getCenterX(frames.head));
    expect(getRight(frames.auditor)).toBeLessThan(getCenterX(frames.head));
  });

  test('lie between the parent and its other children', async () => {
    const { frames } = await layOutStaff();
    expect(frames.assistant.y).toBeGreaterThan(getBottom(frames.head));
    expect(getBottom(frames.assistant)).toBeLessThan(frames.sales.y);
  });

  test('are not crossed by the lines to a team', async () => {
    const { listDefects } = await layOutTree(
      ['head team a', 'team b', 'team c', 'team assistant', 'team auditor'],
      { assistant: 'attachment', auditor: 'attachment' },
    );
    expect(listDefects()).toEqual([]);
  });
});

test('lists three leaves below their parent', async () => {
  const { frames } = await layOutTree(['head team a', 'team b', 'team c']);
  expect([frames.a.x, frames.b.x, frames.c.x]).toEqual([28, 28, 28]);
});

test('puts the trees of a forest side by side, in order', async () => {
  const { frames } = await layOutTree([
    'first',
    'second a',
    'second b',
    'third',
  ]);
  expect([frames.first.y, frames.second.y, frames.third.y]).toEqual([0, 0, 0]);
  expect(frames.first.x).toBeLessThan(frames.second.x);
  expect(frames.second.x).toBeLessThan(frames.third.x);
});
