import { getIconPath } from '../../../../src/diagram/icons/iconLibrary';
import { buildModel } from '../../../../src/diagram/model/buildModel';
import { nodesEdges } from '../../../../src/diagram/notations/structure/nodesEdges';
import { getSwatchColor } from '../../../../src/diagram/shapes/paints';
import { createStructureTestKit, drawObject } from './structureTestKit';

const { buildDiagram, createDiagram } = createStructureTestKit(nodesEdges);

const RED_TRUCK = {
  objectType: 'node',
  shape: 'cloud',
  color: getSwatchColor('red'),
  iconId: 'truck',
};

function listCommonItems(model) {
  return nodesEdges.listPaletteItems(model).filter(item => item.isCommon);
}

test.each([
  ['blank', 'box', 'arrow'],
  ['network', 'internet', 'cable'],
  ['conceptMap', 'mainConcept', 'link'],
  ['decisionTree', 'decision', 'branch'],
  ['stateMachine', 'initialState', 'transition'],
])(
  'template %s offers %s and %s first',
  (templateId, nodeItemId, edgeItemId) => {
    const model = createDiagram(templateId);
    expect([
      nodesEdges.getFirstItem(model).id,
      nodesEdges.listEdgeItems(model)[0].id,
    ]).toEqual([nodeItemId, edgeItemId]);
  },
);

test('a state follows the start of a state machine', () => {
  const model = createDiagram('stateMachine');
  expect(
    nodesEdges.getSuccessorItem(model, nodesEdges.getFirstItem(model).fields)
      .id,
  ).toBe('state');
});

test('a node style used in the diagram joins the palette once', () => {
  const items = listCommonItems(buildDiagram({ a: RED_TRUCK, b: RED_TRUCK }));
  expect(items.slice(4).map(item => item.fields)).toEqual([RED_TRUCK]);
});

test('an edge style used in the diagram joins the edge items', () => {
  const model = buildModel({
    type: 'nodesEdges',
    objects: [{ id: 'a', objectType: 'node' }],
    edges: [
      { edgeType: 'edge', sourceId: 'a', targetId: 'a', arrowHead: 'diamond' },
    ],
  });
  expect(
    nodesEdges.listEdgeItems(model).map(item => item.fields.arrowHead),
  ).toEqual(['filled', 'none', 'diamond']);
});

test('Add next repeats a style that no template has', () => {
  const model = buildDiagram({ a: RED_TRUCK });
  expect(nodesEdges.getSuccessorItem(model, model.objects.a).fields).toEqual(
    RED_TRUCK,
  );
});

test('draws the icon and the label of a node', () => {
  const { primitives } = drawObject(
    buildDiagram({ a: { ...RED_TRUCK, label: 'Carrier' } }),
    'a',
  );
  expect(primitives.slice(1)).toMatchObject([
    { text: 'Carrier' },
    { d: getIconPath('truck') },
  ]);
});

test('draws an unknown shape as the default one', () => {
  const model = buildDiagram({
    a: { objectType: 'node', shape: 'unknown' },
    b: 'node',
  });
  expect(drawObject(model, 'a').primitives).toEqual(
    drawObject(model, 'b').primitives,
  );
});
