import { editModel } from '../../../../src/diagram/model/patches';
import { addNext } from '../../../../src/diagram/operations/adding/addNext';
import { removeLane } from '../../../../src/diagram/operations/hierarchy/removeLane';
import { findOrCreateLane } from '../../../../src/diagram/operations/hierarchy/swimlanes';
import {
  applyOperation,
  buildDiagram,
  COLLABORATION,
  createChild,
  LINEAR_FLOW,
  listChildIds,
  SUBPROCESS_FLOW,
} from '../operationTestKit';

function addSwimlane(model, objectType, builtIn = {}) {
  return applyOperation(model, addNext, null, {
    id: 'new',
    objectType,
    builtIn,
  });
}

describe('adding', () => {
  test('the first lane wraps the flow', () => {
    expect(listChildIds(addSwimlane(LINEAR_FLOW, 'flowLane'), 'new')).toEqual([
      'a',
      'b',
      'c',
      'end',
    ]);
  });

  test('the first pool wraps the flow', () => {
    expect(
      listChildIds(addSwimlane(SUBPROCESS_FLOW, 'bpmnPool'), 'new'),
    ).toEqual(['a', 'subprocess']);
  });

  test('a black box leaves the flow outside', () => {
    expect(
      listChildIds(
        addSwimlane(SUBPROCESS_FLOW, 'bpmnPool', { isBlackBox: true }),
        'new',
      ),
    ).toEqual([]);
  });

  test('a further pool is empty', () => {
    expect(listChildIds(addSwimlane(COLLABORATION, 'bpmnPool'), 'new')).toEqual(
      [],
    );
  });

  test('the first BPMN lane also gets a pool', () => {
    const { objects } = addSwimlane(SUBPROCESS_FLOW, 'bpmnLane');
    expect(objects[objects.new.parentId].objectType).toBe('bpmnPool');
  });

  test('a further lane comes last in the pool that has the steps', () => {
    expect(
      listChildIds(addSwimlane(COLLABORATION, 'bpmnLane'), 'shop'),
    ).toEqual(['sales', 'finance', 'new']);
  });
});

describe('findOrCreateLane', () => {
  const flow = buildDiagram('flowChart', {
    office: {
      objectType: 'flowLane',
      label: { en: 'Back office', de: 'Büro' },
    },
    a: createChild('office', 'flowStep'),
  });
  const getLane = name =>
    editModel(flow, draft => findOrCreateLane(draft, { name, language: 'en' }))
      .result;

  test.each([' back  OFFICE ', 'buro'])('finds the lane for "%s"', name => {
    expect(getLane(name).id).toBe('office');
  });

  test('creates a lane for a new name', () => {
    expect(getLane(' Sales ')).toMatchObject({
      objectType: 'flowLane',
      label: { en: 'Sales' },
    });
  });
});

describe('removeLane', () => {
  test('moves the steps to the neighboring lane', () => {
    expect(
      listChildIds(
        applyOperation(COLLABORATION, removeLane, 'sales'),
        'finance',
      ),
    ).toEqual(['a', 'timer', 'b', 'gateway']);
  });

  test('leaves the steps of the last lane in the pool', () => {
    const model = applyOperation(COLLABORATION, removeLane, 'sales');
    expect(
      listChildIds(applyOperation(model, removeLane, 'finance'), 'shop'),
    ).toEqual(['a', 'timer', 'b', 'gateway']);
  });

  test('puts nested lanes at its position', () => {
    const model = buildDiagram('bpmnCollaboration', {
      outer: 'bpmnLane',
      last: 'bpmnLane',
      first: createChild('outer', 'bpmnLane'),
      second: createChild('outer', 'bpmnLane'),
    });
    expect(
      listChildIds(applyOperation(model, removeLane, 'outer'), null),
    ).toEqual(['first', 'second', 'last']);
  });
});
