import { layOutGraph, sortIds } from '../layOutGraph';

test('reverses the edge that returns toward the start, whatever the node order', async () => {
  const result = await layOutGraph({
    nodes: { c: 'step', b: 'step', start: 'start' },
    paths: ['c a', 'start a b c'],
  });
  expect(sortIds(result, 'c b a start', 'x')).toBe('start a b c');
});

test('opens a cycle without a start at its first node', async () => {
  const result = await layOutGraph({
    nodes: { b: 'step' },
    paths: ['a b c a'],
  });
  expect(sortIds(result, 'a b c', 'x')).toBe('b c a');
});

test('keeps the content of a container in order when a loop returns to the container', async () => {
  const result = await layOutGraph({
    nodes: {
      a: { role: 'start', parentId: 'box' },
      b: { parentId: 'box' },
      box: 'container',
    },
    paths: ['a b', 'box next box'],
  });
  expect(sortIds(result, 'next b a', 'x')).toBe('a b next');
});

test('orders a container that is entered at a child and again through a loop', async () => {
  const inBox = { parentId: 'box' };
  const result = await layOutGraph({
    nodes: { box: 'container', split: inBox, open: inBox, join: inBox },
    paths: ['first split join', 'split open', 'split join', 'box next box'],
  });
  expect(sortIds(result, 'next join split first', 'x')).toBe(
    'first split join next',
  );
});
