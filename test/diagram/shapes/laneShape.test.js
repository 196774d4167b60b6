import { flowChart } from '../../../src/diagram/notations/flow/flowChart';
import { createFlowTestKit, drawObject } from '../notations/flow/flowTestKit';

const { buildFlow } = createFlowTestKit(flowChart);

function drawLanes(labels, direction) {
  const lanes = Object.fromEntries(
    labels.map(label => [label, { objectType: 'flowLane', label }]),
  );
  const model = buildFlow(lanes, [], direction);
  return labels.map(label => drawObject(model, label));
}

test.each([
  ['right', { top: 0, left: 32 }],
  ['down', { top: 32, left: 0 }],
])('the header precedes a flow that runs %s', (direction, expected) => {
  const [lane] = drawLanes(['Sales'], direction);
  expect(lane.metrics.padding).toMatchObject(expected);
});

test('the label of a horizontal lane reads upward', () => {
  const [lane] = drawLanes(['Sales'], 'right');
  expect(lane.primitives.find(({ kind }) => kind === 'text').transform).toMatch(
    /^rotate\(-90 /,
  );
});

test('a long label wraps', () => {
  const [lane] = drawLanes(['Customer service and complaints'], 'down');
  expect(lane.lines).toEqual(['Customer service and', 'complaints']);
});

test('sibling lanes share the thickest header', () => {
  const lanes = drawLanes(['Sales', 'Customer service and complaints'], 'down');
  expect(lanes.map(lane => lane.metrics.padding.top)).toEqual([50, 50]);
});

test('sibling lanes alternate their background', () => {
  const lanes = drawLanes(['Sales', 'Warehouse', 'Finance'], 'right');
  expect(lanes.map(lane => lane.primitives[0].fill)).toEqual([
    'surface',
    'surfaceAlternate',
    'surface',
  ]);
});
