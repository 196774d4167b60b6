import { layOutGraph, sortIds } from '../layOutGraph';

const attachment = { role: 'attachment' };

test('keeps the first path that reaches an end straight', async () => {
  const { split, b, end } = await layOutGraph({
    nodes: { split: 'decision', end: 'end' },
    paths: ['split a', 'split b end'],
  });
  expect([b.center.y, end.center.y]).toEqual([split.center.y, split.center.y]);
});

test('keeps an earlier branch above the main path', async () => {
  const result = await layOutGraph({
    nodes: { split: 'decision', end: 'end' },
    paths: ['split a', 'split b end', 'split c'],
  });
  expect(sortIds(result, 'c b a', 'y')).toBe('a b c');
});

test('puts a nested branch closer to the main path', async () => {
  const result = await layOutGraph({
    nodes: { s1: 'decision', s2: 'decision' },
    paths: ['s1 s2 main j2 j1', 's1 outer j1', 's2 inner j2'],
  });
  expect(sortIds(result, 'outer inner main', 'y')).toBe('main inner outer');
});

test('puts a branch that joins again above when it would cross a message below', async () => {
  const inPool = { parentId: 'pool' };
  const { main, branch } = await layOutGraph({
    nodes: {
      pool: 'pool',
      partner: 'pool',
      split: inPool,
      main: inPool,
      branch: inPool,
      join: inPool,
    },
    paths: [
      'split main join',
      'split branch join',
      ['main partner', { role: 'message' }],
    ],
  });
  expect(branch.bottom).toBeLessThan(main.y);
});

test('centers a fork on its branches', async () => {
  const { fork, a, c } = await layOutGraph({
    nodes: { fork: 'parallel' },
    paths: ['fork a join', 'fork b join', 'fork c join'],
  });
  expect(fork.center.y).toBe((a.center.y + c.center.y) / 2);
});

test('puts a handler directly below its host, also in a branch above the main path', async () => {
  const result = await layOutGraph({
    nodes: {
      split: 'decision',
      end: 'end',
      timer: { role: 'boundary', hostId: 'host' },
    },
    paths: ['split host next', 'split main later end', 'timer handler'],
  });
  expect(sortIds(result, 'main handler host', 'y')).toBe('host handler main');
});

test('moves an attachment of the whole pool next to its owner', async () => {
  const { task, note } = await layOutGraph({
    nodes: {
      pool: 'pool',
      first: { role: 'lane', parentId: 'pool' },
      second: { role: 'lane', parentId: 'pool' },
      task: { parentId: 'first' },
      note: { role: 'attachment', parentId: 'pool' },
    },
    paths: [['note task', attachment]],
  });
  expect({ x: note.center.x, gap: task.y - note.bottom }).toEqual({
    x: task.center.x,
    gap: 28,
  });
});

test('keeps the attachments of one node away from its neighbors', async () => {
  const result = await layOutGraph({
    nodes: {
      p: 'attachment',
      q: 'attachment',
      r: 'attachment',
      s: 'attachment',
    },
    paths: [
      'before owner after',
      ['p owner q', attachment],
      ['r owner s', attachment],
    ],
  });
  const isBetweenNeighbors = id =>
    result[id].x > result.before.right && result[id].right < result.after.x;
  expect(['p', 'q', 'r', 's'].filter(isBetweenNeighbors)).toHaveLength(4);
});

test('stretches a bar over its branches', async () => {
  const { fork, a, b } = await layOutGraph({
    nodes: { fork: { role: 'parallel', width: 8, height: 60, outline: null } },
    paths: ['fork a', 'fork b'],
  });
  expect([fork.y, fork.bottom]).toEqual([a.y, b.bottom]);
});
