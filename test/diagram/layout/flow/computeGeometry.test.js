import { layOutGraph } from '../layOutGraph';

test('spaces the nodes of a path evenly, whatever their widths', async () => {
  const { a, b, c } = await layOutGraph({
    nodes: { a: 'start', b: { width: 200 } },
    paths: ['a b c'],
  });
  expect([b.x - a.right, c.x - b.right]).toEqual([36, 36]);
});

test('lengthens an edge to fit its label', async () => {
  const { a, b } = await layOutGraph({
    paths: [['a b', { label: { width: 100, height: 16 } }]],
  });
  expect(b.x - a.right).toBe(117);
});

test('centers the content of a lane that is taller than it needs', async () => {
  const { a } = await layOutGraph({
    nodes: { lane: { role: 'lane', height: 300 }, a: { parentId: 'lane' } },
  });
  expect(a.center.y).toBe(150);
});
