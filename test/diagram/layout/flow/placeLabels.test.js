import { layOutGraph } from '../layOutGraph';

const label = { width: 40, height: 16 };

test.each(['right', 'down'])(
  'centers the label of an end below it, for direction %s',
  async direction => {
    const { end } = await layOutGraph({
      direction,
      nodes: { end: { role: 'end', label } },
      paths: ['a end'],
    });
    expect(end.label).toEqual({
      ...label,
      x: end.center.x - 20,
      y: end.bottom + 5,
    });
  },
);

test('moves the label of a gateway above it when a branch leaves below', async () => {
  const { split } = await layOutGraph({
    nodes: { split: { role: 'decision', label } },
    paths: ['first split a', 'split b'],
  });
  expect(split.label.y).toBe(split.y - 21);
});

test('puts a branch label beside the first segment', async () => {
  const { split, 'split-b': edge } = await layOutGraph({
    nodes: { split: 'decision' },
    paths: ['split a', ['split b', { label }]],
  });
  expect(edge.label).toEqual({
    ...label,
    x: split.center.x + 10,
    y: split.bottom + 5,
  });
});

test('puts the label of a branch that shares its first segment after the bend', async () => {
  const {
    split,
    d,
    'split-d': edge,
  } = await layOutGraph({
    nodes: { split: 'decision' },
    paths: ['split a', 'split b', 'split c', ['split d', { label }]],
  });
  expect(edge.label).toEqual({
    ...label,
    x: split.center.x + 5,
    y: d.center.y - 26,
  });
});

test('puts a message label into the gap between the pools', async () => {
  const { pool, 'a-partner': edge } = await layOutGraph({
    nodes: { pool: 'pool', partner: 'pool', a: { parentId: 'pool' } },
    paths: [['a partner', { role: 'message', label }]],
  });
  expect(edge.label.y).toBe(pool.bottom + 10);
});

test('keeps each label at its boundary node when these have several edges', async () => {
  const boundary = {
    role: 'boundary',
    hostId: 'host',
    label: { width: 130, height: 80 },
  };
  const { b1, b2, b3 } = await layOutGraph({
    nodes: {
      host: 'step',
      b1: boundary,
      b2: boundary,
      b3: boundary,
      note: 'attachment',
    },
    paths: ['b1 a', 'b2 b', 'b3 c', ['b2 note', { role: 'attachment' }]],
  });
  expect([b1, b2, b3].map(node => node.label.y - node.bottom)).toEqual([
    2.5, 2.5, 2.5,
  ]);
});

test('keeps the labels of two branches apart', async () => {
  const result = await layOutGraph({
    nodes: { split: { role: 'decision', label } },
    paths: [
      'first split',
      ...['a', 'b', 'c'].map(id => [`split ${id}`, { label }]),
    ],
  });
  const upperBottom = result['split-c'].label.y + label.height;
  expect(result['split-a'].label.y - upperBottom).toBe(12);
});

test('puts a label after the bend when other edges flank the first segment', async () => {
  const ids = ['b', 'c', 'd', 'e', 'f', 'g', 'h', 'i', 'j'];
  const result = await layOutGraph({
    nodes: { a: { width: 400, height: 400 } },
    paths: ids.map(id => [`a ${id}`, { label: id === 'f' ? label : null }]),
  });
  const edge = result['a-f'];
  expect(edge.label).toMatchObject({
    x: edge.points[1].x + 5,
    y: edge.points[1].y - 26,
  });
});
