import { listEdges } from '../../../../src/diagram/model/queries';
import {
  addAfter,
  addNext,
} from '../../../../src/diagram/operations/adding/addNext';
import {
  addNewObject,
  applyOperation,
  BRANCHED_FLOW,
  buildDiagram,
  COLLABORATION,
  formatEdges,
  LINEAR_FLOW,
  listEdgeTypes,
  SUBPROCESS_FLOW,
} from '../operationTestKit';

describe('in a flow', () => {
  test('appends to a step without a successor', () => {
    expect(formatEdges(addNewObject(BRANCHED_FLOW, 'b', 'flowStep'))).toContain(
      'b > new',
    );
  });

  test('inserts between a step and its one successor', () => {
    expect(formatEdges(addNewObject(LINEAR_FLOW, 'a', 'flowStep'))).toEqual([
      'a > new',
      'b > c',
      'c > end',
      'new > b',
    ]);
  });

  test('adds a branch to a decision that has one', () => {
    const model = buildDiagram(
      'flowChart',
      { question: 'flowDecision', a: 'flowStep' },
      ['question > a'],
    );
    expect(formatEdges(addNewObject(model, 'question', 'flowStep'))).toEqual([
      'question > a',
      'question > new',
    ]);
  });

  test('splits an edge and keeps its label on the first half', () => {
    expect(
      formatEdges(addNewObject(BRANCHED_FLOW, 'question > a', 'flowStep')),
    ).toEqual([
      'question > new: Yes',
      'a > end',
      'question > b: No',
      'new > a',
    ]);
  });

  test('gives an end a branch of its own, so the successor stays connected', () => {
    expect(formatEdges(addNewObject(LINEAR_FLOW, 'a', 'flowEnd'))).toEqual([
      'a > b',
      'b > c',
      'c > end',
      'a > new',
    ]);
  });

  test('refuses to split an edge with an end', () => {
    expect(() => addNewObject(LINEAR_FLOW, 'a > b', 'flowEnd')).toThrow(
      'leavesEnd',
    );
  });

  test('inserts a step before a selected end', () => {
    expect(formatEdges(addNewObject(LINEAR_FLOW, 'end', 'flowStep'))).toEqual([
      'a > b',
      'b > c',
      'c > new',
      'new > end',
    ]);
  });

  test('puts a start before the first step', () => {
    expect(formatEdges(addNewObject(LINEAR_FLOW, 'c', 'flowStart'))).toContain(
      'new > a',
    );
  });

  test('converts both halves when the inserted object needs another edge type', () => {
    const model = buildDiagram(
      'umlActivity',
      { a: 'umlAction', b: 'umlAction' },
      ['a > b'],
    );
    expect(listEdgeTypes(addNewObject(model, 'a', 'umlObjectNode'))).toEqual([
      'objectFlow',
      'objectFlow',
    ]);
  });

  test('adds no edge when nothing is selected', () => {
    expect(addNewObject(LINEAR_FLOW, null, 'flowStep').edges).toEqual(
      LINEAR_FLOW.edges,
    );
  });

  test('adds an object that no flow may enter without an edge', () => {
    const model = addNewObject(COLLABORATION, 'b', 'bpmnSubprocess', {
      subprocessType: 'event',
    });
    expect([model.objects.new.parentId, model.edges]).toEqual([
      'sales',
      COLLABORATION.edges,
    ]);
  });

  test('refuses an object that cannot follow the selection', () => {
    const model = buildDiagram('bpmnCollaboration', {
      gateway: {
        objectType: 'bpmnGateway',
        builtIn: { gatewayType: 'eventBased' },
      },
    });
    expect(() => addNewObject(model, 'gateway', 'bpmnTask')).toThrow(
      'eventGatewayTarget',
    );
  });
});

describe('the parent of a new step', () => {
  test.each([
    ['the lane of the selected step', 'b', 'sales'],
    ['the selected lane', 'finance', 'finance'],
    ['the first lane of the selected pool', 'shop', 'sales'],
    ['the lane of the newest step when nothing is selected', null, 'finance'],
  ])('is %s', (title, elementId, expectedParentId) => {
    expect(
      addNewObject(COLLABORATION, elementId, 'bpmnTask').objects.new.parentId,
    ).toBe(expectedParentId);
  });

  test('is the selected subprocess while that is expanded', () => {
    expect(
      addNewObject(SUBPROCESS_FLOW, 'subprocess', 'bpmnTask').objects.new
        .parentId,
    ).toBe('subprocess');
  });

  test('is outside the subprocess with addAfter', () => {
    const model = applyOperation(
      SUBPROCESS_FLOW,
      addAfter,
      SUBPROCESS_FLOW.objects.subprocess,
      { id: 'new', objectType: 'bpmnTask' },
    );
    expect(formatEdges(model)).toContain('subprocess > new');
  });

  test('is never a black box', () => {
    const model = buildDiagram('bpmnCollaboration', {
      pool: { objectType: 'bpmnPool', builtIn: { isBlackBox: true } },
    });
    expect(() => addNewObject(model, 'pool', 'bpmnTask')).toThrow('blackBox');
  });
});

describe('objects that belong to the selection', () => {
  test('attaches a note without entering the flow', () => {
    const model = addNewObject(LINEAR_FLOW, 'a', 'flowNote');
    expect(listEdges(model)[3]).toMatchObject({
      sourceId: 'a',
      targetId: 'new',
      edgeType: 'association',
    });
  });

  test('points a data input at its task', () => {
    const model = addNewObject(COLLABORATION, 'a', 'bpmnDataObject', {
      dataKind: 'input',
    });
    expect(formatEdges(model)).toContain('new > a');
  });

  test('continues from the owner of a selected note', () => {
    const model = applyOperation(BRANCHED_FLOW, addNext, 'b', {
      id: 'note',
      objectType: 'flowNote',
    });
    expect(formatEdges(addNewObject(model, 'note', 'flowStep'))).toContain(
      'b > new',
    );
  });

  test('puts a boundary event on the selected task', () => {
    expect(
      addNewObject(COLLABORATION, 'b', 'bpmnBoundaryEvent').objects.new,
    ).toMatchObject({ parentId: 'sales', builtIn: { hostId: 'b' } });
  });

  test.each([null, 'gateway', 'sales'])(
    'refuses a boundary event on %s',
    elementId => {
      expect(() =>
        addNewObject(COLLABORATION, elementId, 'bpmnBoundaryEvent'),
      ).toThrow('boundaryNeedsHost');
    },
  );

  test('draws a new group around the selection', () => {
    expect(
      addNewObject(COLLABORATION, 'b', 'bpmnGroup').objects.b.builtIn.groupId,
    ).toBe('new');
  });
});
