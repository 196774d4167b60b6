import { bpmnChoreography } from '../../../../src/diagram/notations/bpmn/bpmnChoreography';
import {
  createBpmnModel,
  listWarnings,
  validateConnection,
} from './bpmnModels';

const createModel = (objects, edges) =>
  createBpmnModel('bpmnChoreography', objects, edges);
const createTask = (initiator, recipient, parentId) => [
  'choreographyTask',
  { initiator, recipient },
  parentId,
];
const order = createTask('Buyer', 'Seller');

test('accepts an initiator that received the previous message, in any case', () => {
  expect(
    listWarnings(
      createModel({ order, ship: createTask('seller ', 'Carrier') }, [
        ['order', 'ship'],
      ]),
    ),
  ).toEqual([]);
});

test('names an initiator that took no part in the previous task', () => {
  const model = createModel(
    { order, deliver: createTask('Carrier', 'Buyer') },
    [['order', 'deliver']],
  );
  expect(bpmnChoreography.listWarnings(model)).toEqual([
    {
      elementId: 'deliver',
      messageKey: 'bpmn.warnings.initiatorNotInvolved',
      values: { participant: 'Carrier' },
    },
  ]);
});

test('checks the initiator against every task before a gateway', () => {
  const model = createModel(
    {
      order,
      ship: createTask('Seller', 'Carrier'),
      merge: ['choreographyGateway'],
      pay: createTask('Buyer', 'Seller'),
    },
    [
      ['order', 'merge'],
      ['ship', 'merge'],
      ['merge', 'merge'],
      ['merge', 'pay'],
    ],
  );
  expect(listWarnings(model)).toContainEqual([
    'pay',
    'bpmn.warnings.initiatorNotInvolved',
  ]);
});

test.each([
  ['', 'bpmn.warnings.missingParticipant'],
  ['Buyer', 'bpmn.warnings.sameParticipant'],
])('warns of a task from Buyer to "%s"', (recipient, messageKey) => {
  expect(
    listWarnings(createModel({ task: createTask('Buyer', recipient) })),
  ).toEqual([['task', messageKey]]);
});

test('suggests each participant that is already used once', () => {
  const model = createModel({
    order,
    ship: createTask('Seller', 'Carrier'),
    blank: createTask(),
  });
  const [initiatorField] = bpmnChoreography.objectTypes.choreographyTask.fields;
  expect(initiatorField.listSuggestions(model)).toEqual([
    'Buyer',
    'Seller',
    'Carrier',
  ]);
});

test('lets the recipient initiate the next task', () => {
  const model = createModel({ order });
  expect(
    bpmnChoreography.getSuccessorItem(model, model.objects.order).fields
      .builtIn,
  ).toEqual({ initiator: 'Seller', recipient: 'Buyer' });
});

test('rejects a sequence flow into a sub-choreography', () => {
  const model = createModel({
    order,
    shipping: ['subChoreography'],
    ship: createTask('Seller', 'Carrier', 'shipping'),
  });
  expect(validateConnection(model, 'order', 'ship', 'sequence')).toBe(
    'flows.refusals.leavesScope',
  );
});

test('rejects a task as a parent', () => {
  const model = createModel({ order, end: ['choreographyEndEvent'] });
  expect(
    bpmnChoreography.validateParent(
      model,
      model.objects.end,
      model.objects.order,
    ),
  ).toBe('bpmn.refusals.notSubChoreography');
});
