import { layOutGraph } from '../layOutGraph';

const message = { role: 'message' };
const poolNodes = {
  first: 'pool',
  second: 'pool',
  a: { parentId: 'first' },
  b: { parentId: 'first' },
  c: { parentId: 'first' },
  x: { parentId: 'second' },
  y: { parentId: 'second' },
};

test('begins a short and a long branch in the same column', async () => {
  const { short, long } = await layOutGraph({
    paths: ['split short join', 'split long b c join'],
  });
  expect(short.x).toBe(long.x);
});

test('moves a second start up to the node that it leads to', async () => {
  const { c, late } = await layOutGraph({ paths: ['a b c d', 'late d'] });
  expect(late.x).toBe(c.x);
});

test.each(['c y', 'y c'])('lines up the ends of the message %s', async path => {
  const { c, y } = await layOutGraph({
    nodes: poolNodes,
    paths: ['a b c', 'x y', [path, message]],
  });
  expect(y.x).toBe(c.x);
});

test('lines up one of two messages that contradict each other', async () => {
  const { c, x } = await layOutGraph({
    nodes: poolNodes,
    paths: ['a b c', 'x y', ['a y', message], ['c x', message]],
  });
  expect(x.x).toBe(c.x);
});

test('puts a single rework step into the column of its decision', async () => {
  const { check, fix } = await layOutGraph({
    nodes: { check: 'decision' },
    paths: ['first write check publish', 'check fix write'],
  });
  expect(fix.center.x).toBe(check.center.x);
});

test('wraps unconnected nodes into rows', async () => {
  const { a, c, d } = await layOutGraph({ paths: ['a', 'b', 'c', 'd'] });
  expect({ x: d.x, y: c.y }).toEqual({ x: a.x, y: a.y });
});

test('puts the target of a reversed edge first, and keeps the direction of its points', async () => {
  const result = await layOutGraph({
    paths: [['sub super', { isReversed: true }]],
  });
  expect(result['sub-super'].points).toEqual([
    { x: 146, y: 30 },
    { x: 110, y: 30 },
  ]);
});

test('puts a join after the handlers of its branches', async () => {
  const { join, handler } = await layOutGraph({
    nodes: {
      fork: 'parallel',
      join: 'parallel',
      error: { role: 'boundary', hostId: 'a' },
    },
    paths: ['fork a join', 'fork b join', 'error handler'],
  });
  expect(join.x).toBeGreaterThan(handler.right);
});

test('keeps predecessors and successors out of an overlay that spans lanes', async () => {
  const inUpperLane = { parentId: 'upper' };
  const lowerMember = { parentId: 'lower', overlayId: 'group' };
  const { group, before, after } = await layOutGraph({
    nodes: {
      upper: 'lane',
      lower: 'lane',
      group: 'overlay',
      before: inUpperLane,
      a: { ...inUpperLane, overlayId: 'group' },
      after: inUpperLane,
      b: lowerMember,
      c: lowerMember,
      d: lowerMember,
    },
    paths: ['before a after', 'b c d'],
  });
  expect(before.right).toBeLessThan(group.x);
  expect(after.x).toBeGreaterThan(group.right);
});
