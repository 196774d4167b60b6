import fc from 'fast-check';
import { clipEdgeEnds } from '../../../../src/diagram/layout/clipEdgeEnds';
import { computeFlowLayout } from '../../../../src/diagram/layout/flow/computeFlowLayout';
import { runSteps } from '../../../../src/diagram/runSteps';
import { listLayoutDefects } from '../../../helpers/listLayoutDefects';
import { arbitraryGraph } from '../arbitraryGraph';

describe('random graphs', () => {
  test('have no defect', () =>
    fc.assert(
      fc.asyncProperty(arbitraryGraph, async graph => {
        const layout = await runSteps(computeFlowLayout(graph));
        await runSteps(clipEdgeEnds(graph, layout));
        expect(listLayoutDefects(graph, layout)).toEqual([]);
      }),
      { seed: 1, numRuns: 200 },
    ));

  test('lay out like a copy with other ids', () =>
    fc.assert(
      fc.asyncProperty(arbitraryGraph, async graph => {
        const copy = JSON.parse(
          JSON.stringify(graph).replace(
            /n(\d+)/g,
            (_, index) => `copy${99 - index}`,
          ),
        );
        const expected = await runSteps(computeFlowLayout(graph));
        const actual = await runSteps(computeFlowLayout(copy));
        expect([...actual.nodes.values(), ...actual.edges.values()]).toEqual([
          ...expected.nodes.values(),
          ...expected.edges.values(),
        ]);
      }),
      { seed: 2, numRuns: 50 },
    ));

  test('are not modified', () =>
    fc.assert(
      fc.asyncProperty(arbitraryGraph, async graph => {
        const expected = JSON.stringify(graph);
        await runSteps(computeFlowLayout(graph));
        expect(JSON.stringify(graph)).toBe(expected);
      }),
      { seed: 3, numRuns: 50 },
    ));
});
