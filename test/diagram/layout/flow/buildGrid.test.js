import { layOutGraph } from '../layOutGraph';

const nodes = {
  pool: 'pool',
  first: { role: 'lane', parentId: 'pool' },
  second: { role: 'lane', parentId: 'pool' },
  blackBox: 'pool',
};

test('fills a pool with its lanes, in their order', async () => {
  expect(await layOutGraph({ nodes })).toMatchObject({
    pool: { x: 0, y: 0, width: 230, height: 180 },
    first: { x: 30, y: 0, width: 200, height: 90 },
    second: { x: 30, y: 90, width: 200, height: 90 },
  });
});

test('gives all pools one length, with a gap between them', async () => {
  const { blackBox } = await layOutGraph({ nodes });
  expect(blackBox).toMatchObject({ x: 0, y: 220, width: 230, height: 60 });
});

test('turns lanes into columns for direction down', async () => {
  const { second } = await layOutGraph({ nodes, direction: 'down' });
  expect(second).toMatchObject({ x: 200, y: 30 });
});

test('fits a container around its content and its header', async () => {
  const { box, a } = await layOutGraph({
    nodes: { box: 'container', a: { parentId: 'box' } },
  });
  expect({ box, a }).toMatchObject({
    box: { width: 150, height: 120 },
    a: { x: 20, y: 40 },
  });
});

test('keeps a node that is no member out of an overlay', async () => {
  const member = { overlayId: 'group' };
  const { group, b } = await layOutGraph({
    nodes: { group: 'overlay', a: member, c: member },
    paths: ['a b c'],
  });
  expect(b.y).toBeGreaterThan(group.bottom);
});

test('leads the frame of an overlay with an edge around a container, not through it', async () => {
  const member = { overlayId: 'group' };
  const child = { parentId: 'box' };
  const { group, box } = await layOutGraph({
    nodes: {
      ...nodes,
      group: 'overlay',
      note: 'attachment',
      a: { ...member, parentId: 'first' },
      box: { role: 'container', parentId: 'first' },
      b: { ...member, parentId: 'second' },
      c: child,
      d: child,
    },
    paths: ['a x', 'b y', 'c d', ['note group', { role: 'attachment' }]],
  });
  expect(group.right).toBeGreaterThan(box.right);
});
