import fc from 'fast-check';
import { mapValues } from '../../../src/diagram/collections';
import { listEdges, listObjects } from '../../../src/diagram/model/queries';
import { bpmnCollaboration } from '../../../src/diagram/notations/bpmn/bpmnCollaboration';
import { isFlowNode } from '../../../src/diagram/notations/bpmn/predicates';
import { createTestBundle } from '../../helpers/bundles';
import { createModelArbitrary } from '../../helpers/modelArbitraries';
import { exportXml, importXml, readFixture } from './bpmnFiles';
import { listDocumentDefects } from './listDocumentDefects';

const PARAMETERS = { seed: 1, numRuns: Number(process.env.RUN_COUNT ?? 40) };
const arbitraryModel = createModelArbitrary(bpmnCollaboration, {
  maxObjectCount: 40,
});

async function exportModel(model) {
  return (await exportXml({ ...createTestBundle(), models: [model] })).xml;
}

function summarizeModel(model) {
  const describeObject = object => {
    const { nameKey, getNameKey } =
      bpmnCollaboration.objectTypes[object.objectType];
    return `${getNameKey?.(object) ?? nameKey} "${object.label.en}"`;
  };
  const describeId = id => (id ? describeObject(model.objects[id]) : 'diagram');
  return [
    ...listObjects(model).map(
      object =>
        `${describeObject(object)} in ${describeId(isFlowNode(object) && object.parentId)}`,
    ),
    ...listEdges(model).map(
      edge =>
        `${edge.edgeType} "${edge.label.en}" from ${describeId(edge.sourceId)} to ${describeId(edge.targetId)}`,
    ),
  ].sort();
}

/** Gives each object and edge the sourceData of an unrelated imported one, most of them several times. */
function assignStaleSourceData(model, imported, offset) {
  let index = offset;
  const assignFrom = importedElements => entity => ({
    ...entity,
    sourceData: importedElements[index++ % importedElements.length].sourceData,
  });
  return {
    diagram: { ...model.diagram, sourceData: imported.diagram.sourceData },
    objects: mapValues(model.objects, assignFrom(listObjects(imported))),
    edges: mapValues(model.edges, assignFrom(listEdges(imported))),
  };
}

test('exports any model that the rules allow as a valid document', async () => {
  const documents = await Promise.all(
    fc.sample(arbitraryModel, PARAMETERS).map(exportModel),
  );
  expect(await listDocumentDefects(...documents)).toEqual([]);
});

test('exports a valid document whatever sourceData the elements carry', async () => {
  const importedModels = ['executable', 'drawn'].map(
    name => importXml(readFixture(name)).model,
  );
  const models = fc
    .sample(arbitraryModel, PARAMETERS)
    .map((model, index) =>
      assignStaleSourceData(model, importedModels[index % 2], index),
    );
  expect(
    await listDocumentDefects(...(await Promise.all(models.map(exportModel)))),
  ).toEqual([]);
});

test('imports its own export as the same objects and edges', () =>
  fc.assert(
    fc.asyncProperty(arbitraryModel, async model => {
      const { bundle, skipped } = importXml(await exportModel(model));
      expect(skipped).toEqual([]);
      expect(bundle.models.map(summarizeModel)).toEqual([
        summarizeModel(model),
      ]);
    }),
    PARAMETERS,
  ));
