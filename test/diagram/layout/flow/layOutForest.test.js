import { computeFlowLayout } from '../../../../src/diagram/layout/flow/computeFlowLayout';
import { listLayoutDefects } from '../../../helpers/listLayoutDefects';
import { createGraph } from '../createGraph';

test('centers a parent between its first and last child', async () => {
  const { nodes } = await computeFlowLayout(
    createGraph({ kind: 'tree', paths: ['root a a1', 'a a2', 'root b'] }),
  );
  expect(['a1', 'a', 'a2', 'root', 'b'].map(id => nodes.get(id).y)).toEqual([
    0, 44, 88, 110, 176,
  ]);
});

test.each(['right', 'down'])(
  'makes room for a parent larger than its subtree, for direction %s',
  async direction => {
    const graph = createGraph({
      kind: 'tree',
      direction,
      nodes: { a: { width: 400, height: 400 } },
      paths: ['root a a1', 'root b b1', 'other c'],
    });
    expect(listLayoutDefects(graph, await computeFlowLayout(graph))).toEqual(
      [],
    );
  },
);
