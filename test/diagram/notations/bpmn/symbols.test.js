import { bpmnCollaboration } from '../../../../src/diagram/notations/bpmn/bpmnCollaboration';
import { drawSymbol } from '../../../../src/diagram/scene/drawSymbol';
import { measureModel } from '../../../../src/diagram/scene/measureModel';
import { createBpmnModel } from './bpmnModels';

const type = 'bpmnCollaboration';
const drawPrimitives = (objectType, builtIn) =>
  drawSymbol(type, { objectType, builtIn }).primitives;

test('gives every variant in the palette a symbol of its own', () => {
  const variants = bpmnCollaboration
    .listPaletteItems()
    .filter(item => !item.isCommon);
  const symbols = variants.map(({ fields }) =>
    JSON.stringify(drawSymbol(type, fields)),
  );
  expect(new Set(symbols).size).toBe(variants.length);
});

test.each([
  [{ eventDefinition: 'signal', isThrowing: true }, 'blue.stroke'],
  [{ eventDefinition: 'signal', isThrowing: false }, 'blue.fill'],
  [{ eventDefinition: 'escalation', isThrowing: false }, 'blue.stroke'],
  [{ eventDefinition: 'timer', isThrowing: true }, 'blue.fill'],
])('fills the glyph of the event %j with %s', (builtIn, fill) => {
  const [, , glyph] = drawPrimitives('bpmnIntermediateEvent', builtIn);
  expect(glyph.fill).toBe(fill);
});

test('dashes a non-interrupting boundary event, except for an error, which always interrupts', () => {
  const isDashed = eventDefinition =>
    drawPrimitives('bpmnBoundaryEvent', {
      eventDefinition,
      isInterrupting: false,
    }).some(({ dash }) => dash);
  expect(['timer', 'error'].map(isDashed)).toEqual([true, false]);
});

test.each([
  ['default', ['bpmnGateway'], 'slash'],
  ['default', ['bpmnGateway', { gatewayType: 'parallel' }], undefined],
  ['conditional', ['bpmnTask'], 'hollowDiamond'],
  ['conditional', ['bpmnGateway'], undefined],
])(
  'starts a %s flow from %j with the marker %s',
  (flowType, source, marker) => {
    const model = createBpmnModel(type, { source, target: ['bpmnTask'] }, [
      ['source', 'target', 'sequence', { builtIn: { flowType } }],
    ]);
    expect(measureModel(model, ['en']).edges[0].style.sourceMarker).toBe(
      marker,
    );
  },
);

test('shows the state of a data object in brackets', () => {
  const model = createBpmnModel(type, {
    data: ['bpmnDataObject', { state: 'paid' }],
  });
  expect(measureModel(model, ['en']).objects[0].metrics.label.lines).toEqual([
    '[paid]',
  ]);
});

test('draws the participants and messages of a choreography task from top to bottom', () => {
  const builtIn = {
    initiator: 'Buyer',
    recipient: 'Seller',
    initiatingMessage: 'Order',
    replyMessage: 'Receipt',
  };
  const model = createBpmnModel('bpmnChoreography', {
    task: ['choreographyTask', builtIn],
  });
  const [{ shape, metrics, content }] = measureModel(model, ['en']).objects;
  const texts = shape
    .draw(metrics, metrics, content)
    .filter(({ kind }) => kind === 'text');
  expect(texts.sort((a, b) => a.y - b.y).map(({ text }) => text)).toEqual([
    'Order',
    'Buyer',
    'Seller',
    'Receipt',
  ]);
});
