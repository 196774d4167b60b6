import { bpmnCollaboration } from '../../../../src/diagram/notations/bpmn/bpmnCollaboration';
import { createBpmnModel, validateConnection } from './bpmnModels';

const model = createBpmnModel(
  'bpmnCollaboration',
  {
    pool: ['bpmnPool'],
    otherPool: ['bpmnPool'],
    blackBox: ['bpmnPool', { isBlackBox: true }],
    lane: ['bpmnLane', {}, 'pool'],
    otherLane: ['bpmnLane', {}, 'pool'],
    task: ['bpmnTask', {}, 'lane'],
    receiveTask: ['bpmnTask', { taskType: 'receive' }, 'otherLane'],
    compensationTask: ['bpmnTask', { isForCompensation: true }, 'lane'],
    otherPoolTask: ['bpmnTask', {}, 'otherPool'],
    poollessTask: ['bpmnTask'],
    subprocess: ['bpmnSubprocess', {}, 'lane'],
    nestedTask: ['bpmnTask', {}, 'subprocess'],
    eventSubprocess: ['bpmnSubprocess', { subprocessType: 'event' }, 'lane'],
    start: ['bpmnStartEvent', { eventDefinition: 'message' }, 'lane'],
    end: ['bpmnEndEvent', { eventDefinition: 'message' }, 'lane'],
    timer: ['bpmnIntermediateEvent', { eventDefinition: 'timer' }, 'lane'],
    linkThrow: [
      'bpmnIntermediateEvent',
      { eventDefinition: 'link', isThrowing: true },
      'lane',
    ],
    compensationEvent: [
      'bpmnBoundaryEvent',
      { eventDefinition: 'compensate', hostId: 'task' },
      'lane',
    ],
    eventGateway: ['bpmnGateway', { gatewayType: 'eventBased' }, 'lane'],
    data: ['bpmnDataObject', {}, 'lane'],
    input: ['bpmnDataObject', { dataKind: 'input' }, 'lane'],
    store: ['bpmnDataStore', {}, 'lane'],
    annotation: ['bpmnAnnotation'],
    group: ['bpmnGroup'],
    nestedGroup: ['bpmnGroup', {}, 'subprocess'],
  },
  [['data', 'task', 'dataAssociation']],
);

test.each([
  ['sequence', 'task', 'receiveTask'],
  ['sequence', 'eventGateway', 'timer'],
  ['sequence', 'eventGateway', 'receiveTask'],
  ['message', 'task', 'otherPoolTask'],
  ['message', 'blackBox', 'start'],
  ['message', 'end', 'blackBox'],
  ['message', 'poollessTask', 'nestedTask'],
  ['dataAssociation', 'task', 'data'],
  ['dataAssociation', 'input', 'nestedTask'],
  ['dataAssociation', 'store', 'otherPoolTask'],
  ['association', 'task', 'annotation'],
  ['association', 'compensationEvent', 'compensationTask'],
])('accepts %s from %s to %s', (edgeType, sourceId, targetId) => {
  expect(validateConnection(model, sourceId, targetId, edgeType)).toBeNull();
});

test.each([
  ['sequence', 'task', 'otherPoolTask', 'bpmn.refusals.sequenceCrossesPools'],
  ['sequence', 'task', 'nestedTask', 'flows.refusals.leavesScope'],
  ['sequence', 'task', 'start', 'flows.refusals.entersStart'],
  ['sequence', 'end', 'task', 'flows.refusals.leavesEnd'],
  ['sequence', 'task', 'eventSubprocess', 'bpmn.refusals.eventSubprocessFlow'],
  ['sequence', 'task', 'compensationTask', 'bpmn.refusals.compensationFlow'],
  ['sequence', 'linkThrow', 'task', 'bpmn.refusals.linkFlow'],
  ['sequence', 'eventGateway', 'task', 'bpmn.refusals.eventGatewayTarget'],
  ['message', 'task', 'receiveTask', 'bpmn.refusals.messageInsidePool'],
  ['message', 'pool', 'task', 'bpmn.refusals.messageInsidePool'],
  ['message', 'eventGateway', 'blackBox', 'bpmn.refusals.cannotSend'],
  ['message', 'start', 'blackBox', 'bpmn.refusals.cannotSend'],
  ['message', 'blackBox', 'timer', 'bpmn.refusals.cannotReceive'],
  ['dataAssociation', 'data', 'store', 'bpmn.refusals.dataNeedsActivity'],
  ['dataAssociation', 'data', 'start', 'bpmn.refusals.dataDirection'],
  ['dataAssociation', 'task', 'input', 'bpmn.refusals.parameterDirection'],
  ['dataAssociation', 'data', 'otherPoolTask', 'bpmn.refusals.dataOutOfScope'],
  ['dataAssociation', 'data', 'task', 'flows.refusals.alreadyConnected'],
  ['association', 'task', 'data', 'bpmn.refusals.associationNeedsAnnotation'],
])('rejects %s from %s to %s', (edgeType, sourceId, targetId, reasonKey) => {
  expect(validateConnection(model, sourceId, targetId, edgeType)).toBe(
    reasonKey,
  );
});

test.each([
  ['otherLane', 'lane', null],
  ['task', 'subprocess', null],
  ['otherPool', 'pool', 'bpmn.refusals.nestedPool'],
  ['otherLane', 'subprocess', 'bpmn.refusals.laneInSubprocess'],
  ['task', 'blackBox', 'bpmn.refusals.blackBox'],
  ['group', 'subprocess', 'bpmn.refusals.groupHasNoParent'],
  ['timer', 'task', 'bpmn.refusals.notContainer'],
  ['input', 'subprocess', 'bpmn.refusals.parameterInSubprocess'],
])('judges %s inside %s as %s', (objectId, parentId, reasonKey) => {
  expect(
    bpmnCollaboration.validateParent(
      model,
      model.objects[objectId],
      model.objects[parentId],
    ),
  ).toBe(reasonKey);
});

test.each([
  ['start', { objectType: 'bpmnTask' }],
  [
    'eventGateway',
    {
      objectType: 'bpmnIntermediateEvent',
      builtIn: { eventDefinition: 'message' },
    },
  ],
  [
    'compensationEvent',
    { objectType: 'bpmnTask', builtIn: { isForCompensation: true } },
  ],
])('follows %s with %j', (objectId, fields) => {
  expect(
    bpmnCollaboration.getSuccessorItem(model, model.objects[objectId]).fields,
  ).toEqual(fields);
});

test.each([
  ['task', ['group']],
  ['nestedTask', ['nestedGroup', 'group']],
])('lets %s join the groups %j', (objectId, groupIds) => {
  const field = bpmnCollaboration.objectTypes.bpmnTask.fields.find(
    ({ key }) => key === 'groupId',
  );
  expect(
    field.listCandidates(model.objects[objectId], model).map(({ id }) => id),
  ).toEqual(groupIds);
});

test('offers an error start event only in an event subprocess', () => {
  const [field] = bpmnCollaboration.objectTypes.bpmnStartEvent.fields;
  const offersError = parentId =>
    field
      .listOptions({ ...model.objects.start, parentId }, model)
      .some(({ value }) => value === 'error');
  expect(['lane', 'eventSubprocess'].map(offersError)).toEqual([false, true]);
});
