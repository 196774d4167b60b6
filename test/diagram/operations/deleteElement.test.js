import { deleteElement } from '../../../src/diagram/operations/deleteElement';
import {
  addBypassEdge,
  findBypassEdge,
} from '../../../src/diagram/operations/edges/reconnect';
import {
  applyOperation,
  BRANCHED_FLOW,
  buildDiagram,
  COLLABORATION,
  formatEdges,
  LINEAR_FLOW,
  listChildIds,
  MIND_MAP,
} from './operationTestKit';

describe('deleteElement', () => {
  test('deletes an edge alone', () => {
    expect(
      formatEdges(applyOperation(LINEAR_FLOW, deleteElement, 'b > c')),
    ).toEqual(['a > b', 'c > end']);
  });

  test('deletes the edges of an object', () => {
    expect(
      formatEdges(applyOperation(LINEAR_FLOW, deleteElement, 'b')),
    ).toEqual(['c > end']);
  });

  test('deletes descendants', () => {
    expect(
      Object.keys(applyOperation(COLLABORATION, deleteElement, 'shop').objects),
    ).toEqual(['customer']);
  });

  test('deletes boundary events with their host', () => {
    expect(
      listChildIds(applyOperation(COLLABORATION, deleteElement, 'a'), 'sales'),
    ).toEqual(['b']);
  });

  test('keeps the members of a group and clears their reference', () => {
    const model = buildDiagram('bpmnCollaboration', {
      group: 'bpmnGroup',
      a: {
        objectType: 'bpmnTask',
        builtIn: { groupId: 'group', taskType: 'user' },
      },
    });
    expect(
      applyOperation(model, deleteElement, 'group').objects.a.builtIn,
    ).toEqual({ taskType: 'user' });
  });

  test('refuses the root of a mind map', () => {
    expect(() => applyOperation(MIND_MAP, deleteElement, 'root')).toThrow(
      'rootDeletion',
    );
  });
});

describe('reconnecting', () => {
  test('keeps the label and position of a branch', () => {
    const edge = findBypassEdge(BRANCHED_FLOW, 'a');
    const model = applyOperation(BRANCHED_FLOW, deleteElement, 'a');
    expect(formatEdges(applyOperation(model, addBypassEdge, edge))).toEqual([
      'question > end: Yes',
      'question > b: No',
    ]);
  });

  test.each(['question', 'b', 'question > a'])(
    'is not offered for %s',
    elementId => {
      expect(findBypassEdge(BRANCHED_FLOW, elementId)).toBeNull();
    },
  );

  test('is not offered when the neighbors are already connected', () => {
    const model = buildDiagram(
      'flowChart',
      { a: 'flowStep', b: 'flowStep', c: 'flowStep' },
      ['a > b > c', 'a > c'],
    );
    expect(findBypassEdge(model, 'b')).toBeNull();
  });
});
