import fc from 'fast-check';
import { createProcessGraph } from '../../../../bench/createProcessGraph';
import { groupItems } from '../../../../src/diagram/collections';
import { getCenter } from '../../../../src/diagram/geometry';
import { computeLayout } from '../../../../src/diagram/layout/computeLayout';
import { layOutGraph, sortIds } from '../layOutGraph';

/** Lists, for each split, the first nodes of its branches from top to bottom. */
async function listBranchOrders(graph) {
  const { nodes } = await computeLayout(graph);
  const edgesByTargetId = groupItems(graph.edges, edge => edge.targetId);
  return [...groupItems(graph.edges, edge => edge.sourceId).values()]
    .filter(exits => exits.length > 1)
    .map(exits =>
      exits
        .map(edge => edge.targetId)
        .filter(id => edgesByTargetId.get(id).length === 1)
        .sort((a, b) => getCenter(nodes.get(a)).y - getCenter(nodes.get(b)).y),
    );
}

function insertStepAfter(graph, step) {
  const exit = graph.edges.find(edge => edge.sourceId === step.id);
  return {
    ...graph,
    nodes: [...graph.nodes, { ...step, id: 'inserted' }],
    edges: [
      ...graph.edges.map(edge =>
        edge === exit ? { ...exit, targetId: 'inserted' } : edge,
      ),
      { ...exit, id: 'insertedEdge', sourceId: 'inserted' },
    ],
  };
}

test('keeps the order of branches when one of them gains a step', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record({
          length: fc.integer({ min: 1, max: 4 }),
          joins: fc.boolean(),
        }),
        { minLength: 2, maxLength: 6 },
      ),
      fc.nat(),
      fc.constantFrom('decision', 'parallel'),
      async (branches, editedIndex, role) => {
        const sortBranches = async longerIndex => {
          const paths = branches.map(({ length, joins }, index) => {
            const stepCount = index === longerIndex ? length + 1 : length;
            const ids = Array.from(
              { length: stepCount },
              (_, step) => `b${index}.${step}`,
            );
            return ['split', ...ids, ...(joins ? ['join'] : [])].join(' ');
          });
          const result = await layOutGraph({
            nodes: { split: role, join: role, end: 'end' },
            paths: [...paths, 'join end'],
          });
          return sortIds(
            result,
            branches.map((_, index) => `b${index}.0`).join(' '),
            'y',
          );
        };
        expect(await sortBranches(editedIndex % branches.length)).toBe(
          await sortBranches(-1),
        );
      },
    ),
    { seed: 4, numRuns: 300 },
  ));

test.each([1, 2, 3, 4, 23, 37])(
  'swaps no branches of process %i, with lanes, wherever a step is inserted',
  async seed => {
    const graph = createProcessGraph({ nodeCount: 25, seed });
    const expected = await listBranchOrders(graph);
    for (const step of graph.nodes.filter(node => node.role === 'step')) {
      expect(await listBranchOrders(insertStepAfter(graph, step))).toEqual(
        expected,
      );
    }
  },
);

describe('beside another pool', () => {
  const inPool = { parentId: 'pool' };
  const steps = { split: inPool, main: inPool, branch: inPool };
  const paths = ['split main', 'split branch'];

  test('puts a branch on the side to which its own message leads', async () => {
    const result = await layOutGraph({
      nodes: { partner: 'pool', pool: 'pool', ...steps },
      paths: [...paths, ['branch partner', { role: 'message' }]],
    });
    expect(sortIds(result, 'main branch', 'y')).toBe('branch main');
  });

  test('keeps an open branch below when the main path gains a message', async () => {
    const result = await layOutGraph({
      nodes: { pool: 'pool', partner: 'pool', ...steps },
      paths: [...paths, ['main partner', { role: 'message' }]],
    });
    expect(sortIds(result, 'branch main', 'y')).toBe('main branch');
  });
});
