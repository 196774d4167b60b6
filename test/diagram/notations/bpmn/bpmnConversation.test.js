import { bpmnConversation } from '../../../../src/diagram/notations/bpmn/bpmnConversation';
import {
  createBpmnModel,
  listWarnings,
  validateConnection,
} from './bpmnModels';

const model = createBpmnModel(
  'bpmnConversation',
  {
    buyer: ['conversationParticipant'],
    seller: ['conversationParticipant'],
    ordering: ['conversation'],
    returns: ['conversation'],
    annotation: ['conversationAnnotation'],
  },
  [
    ['buyer', 'ordering', 'conversationLink'],
    ['ordering', 'seller', 'conversationLink'],
    ['buyer', 'returns', 'conversationLink'],
    ['returns', 'annotation', 'association'],
  ],
);

test('accepts a link between a conversation and a participant', () => {
  expect(
    validateConnection(model, 'returns', 'seller', 'conversationLink'),
  ).toBeNull();
});

test.each([
  ['buyer', 'seller', 'bpmn.refusals.linkEnds'],
  ['ordering', 'returns', 'bpmn.refusals.linkEnds'],
  ['buyer', 'annotation', 'bpmn.refusals.linkEnds'],
  ['seller', 'ordering', 'flows.refusals.alreadyConnected'],
])('rejects a link from %s to %s', (sourceId, targetId, reasonKey) => {
  expect(
    validateConnection(model, sourceId, targetId, 'conversationLink'),
  ).toBe(reasonKey);
});

test('rejects an association without an annotation', () => {
  expect(validateConnection(model, 'seller', 'returns', 'association')).toBe(
    'flows.refusals.associationNeedsNote',
  );
});

test('warns of a conversation with fewer than two participants', () => {
  expect(listWarnings(model)).toEqual([
    ['returns', 'bpmn.warnings.tooFewParticipants'],
  ]);
});

test.each([
  ['buyer', 'conversation'],
  ['ordering', 'conversationParticipant'],
])('follows %s with a %s', (objectId, objectType) => {
  expect(
    bpmnConversation.getSuccessorItem(model, model.objects[objectId]).fields,
  ).toEqual({ objectType });
});
