import { layOutGraph } from '../layOutGraph';

const splitAndJoin = {
  nodes: { split: 'decision', join: 'decision' },
  paths: ['first split a join last', 'split b join'],
};

test('leads a branch from the corner of a gateway into the side of a step', async () => {
  const { split, b, 'split-b': edge } = await layOutGraph(splitAndJoin);
  expect(edge.points).toEqual([
    { x: split.center.x, y: split.bottom },
    { x: split.center.x, y: b.center.y },
    { x: b.x, y: b.center.y },
  ]);
});

test('joins a branch at the corner of a gateway', async () => {
  const { join, b, 'b-join': edge } = await layOutGraph(splitAndJoin);
  expect(edge.points).toEqual([
    { x: b.right, y: b.center.y },
    { x: join.center.x, y: b.center.y },
    { x: join.center.x, y: join.bottom },
  ]);
});

test('leads a loop along the channel below its row', async () => {
  const { 'c-a': edge } = await layOutGraph({ paths: ['a b c a'] });
  expect(edge.points).toEqual([
    { x: 347, y: 60 },
    { x: 347, y: 80 },
    { x: 55, y: 80 },
    { x: 55, y: 60 },
  ]);
});

test('draws a request and its response as two straight lines', async () => {
  const result = await layOutGraph({
    nodes: { partner: 'pool', pool: 'pool', a: { parentId: 'pool' } },
    paths: [['a partner a', { role: 'message' }]],
  });
  const offsets = [
    ...result['a-partner'].points,
    ...result['partner-a'].points,
  ].map(point => point.x - result.a.center.x);
  expect(offsets).toEqual([-10, -10, 10, 10]);
});

test('ends an edge on the frame of an overlay', async () => {
  const { group, 'note-group': edge } = await layOutGraph({
    nodes: { group: 'overlay', a: { overlayId: 'group' }, note: 'attachment' },
    paths: [['note group', { role: 'attachment' }]],
  });
  const end = edge.points[edge.points.length - 1];
  expect(Math.min(group.right - end.x, group.bottom - end.y)).toBe(0);
});
