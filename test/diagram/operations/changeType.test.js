import {
  changeNewObjectType,
  changeObjectType,
  listReplacementItems,
} from '../../../src/diagram/operations/changeType';
import { connectObjects } from '../../../src/diagram/operations/edges/connect';
import { findMatchingItem } from '../../../src/diagram/operations/paletteItems';
import {
  applyOperation,
  buildDiagram,
  COLLABORATION,
  LINEAR_FLOW,
  listEdgeTypes,
  SUBPROCESS_FLOW,
  USE_CASES,
} from './operationTestKit';

const USER_TASK_MODEL = buildDiagram('bpmnCollaboration', {
  a: {
    objectType: 'bpmnTask',
    label: 'Check',
    color: '#FDE8E8',
    builtIn: { taskType: 'user', loopType: 'standard' },
  },
});

function changeType(model, objectId, objectType) {
  return applyOperation(model, changeObjectType, objectId, { objectType });
}

test('keeps the label and the chosen color', () => {
  expect(
    changeType(USER_TASK_MODEL, 'a', 'bpmnGateway').objects.a,
  ).toMatchObject({
    objectType: 'bpmnGateway',
    label: { en: 'Check' },
    color: '#FDE8E8',
  });
});

test('keeps valid edges unchanged', () => {
  expect(changeType(LINEAR_FLOW, 'b', 'flowDecision').edges).toEqual(
    LINEAR_FLOW.edges,
  );
});

test('resets the variant and keeps other built-in values', () => {
  expect(
    changeType(USER_TASK_MODEL, 'a', 'bpmnTask').objects.a.builtIn,
  ).toEqual({ loopType: 'standard' });
});

test('converts edges to the type that fits', () => {
  const model = buildDiagram(
    'umlActivity',
    { a: 'umlAction', b: 'umlAction' },
    ['a > b'],
  );
  expect(listEdgeTypes(changeType(model, 'b', 'umlObjectNode'))).toEqual([
    'objectFlow',
  ]);
});

test('moves an object out of a container that its new type cannot be in', () => {
  expect(
    changeType(USE_CASES, 'order', 'umlActor').objects.order.parentId,
  ).toBeNull();
});

test('drops the automatic edge of a new object when it no longer fits', () => {
  const model = applyOperation(
    USE_CASES,
    changeNewObjectType,
    'order',
    'actor',
    { objectType: 'umlActor' },
  );
  expect(model.edges).toEqual({});
});

test.each([
  ['leavesEnd', LINEAR_FLOW, 'b', 'flowEnd'],
  ['differentFamily', LINEAR_FLOW, 'b', 'flowLane'],
  ['notContainer', SUBPROCESS_FLOW, 'subprocess', 'bpmnTask'],
  ['hasBoundaryObjects', COLLABORATION, 'a', 'bpmnGateway'],
])('refuses with %s', (expectedKey, model, objectId, objectType) => {
  expect(() => changeType(model, objectId, objectType)).toThrow(expectedKey);
});

test('refuses when two branches would become the same flow twice', () => {
  const model = buildDiagram(
    'flowChart',
    { question: 'flowDecision', a: 'flowStep' },
    ['question > a'],
  );
  const branchedModel = applyOperation(model, connectObjects, 'question', 'a');
  expect(() => changeType(branchedModel, 'question', 'flowStep')).toThrow(
    'alreadyConnected',
  );
});

test('offers an end as a replacement only for a step without successor', () => {
  const listIds = objectId =>
    listReplacementItems(SUBPROCESS_FLOW, objectId).map(({ id }) => id);
  expect(listIds('y')).toContain('bpmnEndEvent');
  expect(listIds('x')).not.toContain('bpmnEndEvent');
});

test('matches the most specific palette item', () => {
  expect(findMatchingItem(USER_TASK_MODEL, USER_TASK_MODEL.objects.a).id).toBe(
    'bpmnTask.user',
  );
});
