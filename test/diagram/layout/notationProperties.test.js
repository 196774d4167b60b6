import fc from 'fast-check';
import { computeLayout } from '../../../src/diagram/layout/computeLayout';
import { ELK_MAX_NODE_COUNT } from '../../../src/diagram/layout/elk/runElk';
import { copyModel } from '../../../src/diagram/model/copy';
import { createModel } from '../../../src/diagram/model/entities';
import { NOTATIONS } from '../../../src/diagram/notations/registry';
import { buildLayoutGraph } from '../../../src/diagram/scene/buildLayoutGraph';
import { measureModel } from '../../../src/diagram/scene/measureModel';
import { listLayoutDefects } from '../../helpers/listLayoutDefects';
import { createModelArbitrary } from '../../helpers/modelArbitraries';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_FACTOR = Number(process.env.PROPERTY_RUN_FACTOR ?? 1);
const SIZES = [
  {
    name: 'below the elkjs limit',
    runCount: 12,
    counts: { maxObjectCount: 16 },
  },
  {
    name: 'above the elkjs limit',
    runCount: 3,
    // Twice the limit, since it applies to each side of a mind map.
    counts: {
      minObjectCount: 2 * ELK_MAX_NODE_COUNT + 5,
      maxObjectCount: 3 * ELK_MAX_NODE_COUNT,
    },
  },
];

async function layOutModel(model) {
  const graph = buildLayoutGraph(measureModel(model, ['en']));
  return { graph, layout: await computeLayout(graph) };
}

async function listGeometry(model) {
  const { graph, layout } = await layOutModel(model);
  return [
    ...graph.nodes.map(({ id }) => layout.nodes.get(id)),
    ...graph.edges.map(({ id }) => layout.edges.get(id)),
  ];
}

/** Returns a copy with new ids, whose records hold their entities in reverse. */
function createReversedCopy(model) {
  const { diagram, objects, edges } = copyModel(model, {
    projectId: 'otherProject',
    diagramId: 'otherDiagram',
    diagramIds: new Map(),
    definitionIds: new Map(),
  });
  return createModel(
    diagram,
    Object.values(objects).reverse(),
    Object.values(edges).reverse(),
  );
}

describe.each(NOTATIONS)('$type', notation => {
  describe.each(SIZES)('$name', ({ runCount, counts }) => {
    const arbitraryModel = createModelArbitrary(notation, counts);

    test('a valid model lays out without defects', () =>
      fc.assert(
        fc.asyncProperty(arbitraryModel, async model => {
          const { graph, layout } = await layOutModel(model);
          expect(listLayoutDefects(graph, layout)).toEqual([]);
        }),
        { seed: SEED, numRuns: runCount * RUN_FACTOR },
      ));

    test('a copy lays out like its original', () =>
      fc.assert(
        fc.asyncProperty(arbitraryModel, async model => {
          expect(await listGeometry(createReversedCopy(model))).toEqual(
            await listGeometry(model),
          );
        }),
        { seed: SEED, numRuns: (runCount / 3) * RUN_FACTOR },
      ));
  });
});
