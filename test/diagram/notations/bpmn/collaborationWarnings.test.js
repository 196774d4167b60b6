import { createBpmnModel, listWarnings } from './bpmnModels';

/** Lists the warnings of start → task → end with further objects and edges. */
function listWarningsWith(objects, edges = []) {
  return listWarnings(
    createBpmnModel(
      'bpmnCollaboration',
      {
        start: ['bpmnStartEvent'],
        task: ['bpmnTask'],
        end: ['bpmnEndEvent'],
        ...objects,
      },
      [['start', 'task'], ['task', 'end'], ...edges],
    ),
  );
}

function listSplitWarnings(
  gatewayType,
  firstFields,
  secondFields = { label: 'No' },
) {
  return listWarningsWith({ split: ['bpmnGateway', { gatewayType }] }, [
    ['task', 'split'],
    ['split', 'end', 'sequence', firstFields],
    ['split', 'task', 'sequence', secondFields],
  ]);
}

const defaultFlow = { builtIn: { flowType: 'default' } };

test('warns of an unreachable task', () => {
  expect(listWarningsWith({ a: ['bpmnTask'] }, [['a', 'end']])).toEqual([
    ['a', 'flows.warnings.unreachable'],
  ]);
});

test('warns of a dead end', () => {
  expect(listWarningsWith({ a: ['bpmnTask'] }, [['task', 'a']])).toEqual([
    ['a', 'flows.warnings.deadEnd'],
  ]);
});

test('warns of an unlabeled decision branch', () => {
  expect(listSplitWarnings('exclusive')).toEqual([
    ['split>end', 'flows.warnings.unlabeledBranch'],
  ]);
});

test('needs no label on a parallel branch', () => {
  expect(listSplitWarnings('parallel')).toEqual([]);
});

test('needs no label on a default flow', () => {
  expect(listSplitWarnings('exclusive', defaultFlow)).toEqual([]);
});

test('warns of two default flows', () => {
  expect(listSplitWarnings('exclusive', defaultFlow, defaultFlow)).toEqual([
    ['split', 'bpmn.warnings.severalDefaults'],
  ]);
});

test.each([
  ['an event subprocess', ['bpmnSubprocess', { subprocessType: 'event' }]],
  ['a compensation task', ['bpmnTask', { isForCompensation: true }]],
])('accepts %s outside the flow', (description, object) => {
  expect(listWarningsWith({ object })).toEqual([]);
});

test('accepts a flow that continues through link events', () => {
  const objects = {
    a: ['bpmnIntermediateEvent', { eventDefinition: 'link', isThrowing: true }],
    b: ['bpmnIntermediateEvent', { eventDefinition: 'link' }],
  };
  expect(
    listWarningsWith(objects, [
      ['task', 'a'],
      ['b', 'end'],
    ]),
  ).toEqual([]);
});

test('warns of an error start event outside an event subprocess', () => {
  expect(
    listWarningsWith({
      start: ['bpmnStartEvent', { eventDefinition: 'error' }],
    }),
  ).toEqual([['start', 'bpmn.warnings.eventNotAllowed']]);
});

test('warns of an event subprocess that starts without a trigger', () => {
  const objects = {
    a: ['bpmnSubprocess', { subprocessType: 'event' }],
    b: ['bpmnStartEvent', {}, 'a'],
  };
  expect(listWarningsWith(objects)).toEqual([
    ['b', 'bpmn.warnings.missingTrigger'],
  ]);
});

test('warns of a cancel event outside a transaction', () => {
  expect(
    listWarningsWith({ end: ['bpmnEndEvent', { eventDefinition: 'cancel' }] }),
  ).toEqual([['end', 'bpmn.warnings.cancelOutsideTransaction']]);
});

test('warns of a boundary event without a host', () => {
  expect(
    listWarningsWith(
      { a: ['bpmnBoundaryEvent', { eventDefinition: 'timer' }] },
      [['a', 'end']],
    ),
  ).toEqual([['a', 'bpmn.warnings.missingHost']]);
});

test('asks for a message event where a message flow ends', () => {
  expect(
    listWarningsWith({ pool: ['bpmnPool'] }, [['pool', 'start', 'message']]),
  ).toEqual([['start', 'bpmn.warnings.messageEventNeeded']]);
});

test('warns of a message flow whose ends are now in one pool', () => {
  expect(listWarningsWith({}, [['task', 'task', 'message']])).toEqual([
    ['task>task', 'bpmn.refusals.messageInsidePool'],
  ]);
});
