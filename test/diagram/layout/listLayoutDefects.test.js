import { computeLayout } from '../../../src/diagram/layout/computeLayout';
import { listLayoutDefects } from '../../helpers/listLayoutDefects';
import { createGraph } from './createGraph';

const graph = createGraph({
  nodes: {
    a: { label: { width: 40, height: 16 } },
    lane: 'lane',
    inner: { parentId: 'lane' },
  },
  paths: ['a b', 'c d'],
});

function moveTo(bounds, { x, y }) {
  Object.assign(bounds, { x: x + 5, y: y - 5 });
}

test.each([
  [
    'node a overlaps node c',
    ({ nodes }) => moveTo(nodes.get('c'), nodes.get('a')),
  ],
  [
    'node inner is outside lane',
    ({ nodes }) => moveTo(nodes.get('inner'), nodes.get('d')),
  ],
  [
    'node c overlaps edge a-b',
    ({ nodes, edges }) => moveTo(nodes.get('c'), edges.get('a-b').points[0]),
  ],
  [
    'edge a-b ends off the outline of b',
    ({ nodes }) => moveTo(nodes.get('b'), nodes.get('b')),
  ],
  [
    'edge a-b overlaps edge c-d',
    ({ edges }) => edges.set('c-d', edges.get('a-b')),
  ],
  [
    'node d overlaps label of a',
    ({ nodes }) => moveTo(nodes.get('a').label, nodes.get('d')),
  ],
  [
    'label of a overlaps edge c-d',
    ({ nodes, edges }) =>
      moveTo(nodes.get('a').label, edges.get('c-d').points[0]),
  ],
  [
    'label of a is outside the diagram',
    ({ nodes }) => moveTo(nodes.get('a').label, { x: 0, y: 0 }),
  ],
  [
    'label of a is missing or clipped',
    ({ nodes }) => Object.assign(nodes.get('a'), { label: null }),
  ],
  ['c-d has no geometry', ({ edges }) => edges.delete('c-d')],
])('reports that %s', async (expected, damageLayout) => {
  const layout = await computeLayout(graph);
  damageLayout(layout);
  expect(listLayoutDefects(graph, layout)).toContain(expected);
});
