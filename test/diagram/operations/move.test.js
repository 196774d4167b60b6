import { addNext } from '../../../src/diagram/operations/adding/addNext';
import { moveAfter } from '../../../src/diagram/operations/hierarchy/moveAfter';
import {
  listParentCandidates,
  moveToParent,
} from '../../../src/diagram/operations/hierarchy/moveToParent';
import { moveAmongSiblings } from '../../../src/diagram/operations/hierarchy/reorder';
import {
  applyOperation,
  BRANCHED_FLOW,
  buildDiagram,
  BUSINESS_MAP,
  COLLABORATION,
  formatEdges,
  LINEAR_FLOW,
  listChildIds,
  MIND_MAP,
  SUBPROCESS_FLOW,
} from './operationTestKit';

describe('moveToParent', () => {
  test('takes boundary events and notes along to the other lane', () => {
    const model = applyOperation(COLLABORATION, addNext, 'a', {
      id: 'note',
      objectType: 'bpmnAnnotation',
    });
    expect(
      listChildIds(
        applyOperation(model, moveToParent, 'a', 'finance'),
        'finance',
      ),
    ).toEqual(['a', 'timer', 'gateway', 'note']);
  });

  test('converts a sequence flow to a message flow', () => {
    expect(
      applyOperation(COLLABORATION, moveToParent, 'a', 'customer').edges[
        'a > b'
      ].edgeType,
    ).toBe('message');
  });

  test('refuses when an edge would fit no type', () => {
    expect(() =>
      applyOperation(COLLABORATION, moveToParent, 'gateway', 'customer'),
    ).toThrow('sequenceCrossesPools');
  });

  test('is not blocked by an edge that was already invalid', () => {
    const model = buildDiagram(
      'flowChart',
      { lane: 'flowLane', end: 'flowEnd', a: 'flowStep' },
      ['end > a'],
    );
    expect(
      applyOperation(model, moveToParent, 'a', 'lane').objects.a.parentId,
    ).toBe('lane');
  });

  test('makes a tree node the last child', () => {
    expect(
      listChildIds(applyOperation(MIND_MAP, moveToParent, 'b', 'a'), 'a'),
    ).toEqual(['leaf', 'b']);
  });

  test('refuses a descendant as the parent', () => {
    expect(() => applyOperation(MIND_MAP, moveToParent, 'a', 'leaf')).toThrow(
      'ownDescendant',
    );
  });

  test('offers neither the object nor its descendants as a parent', () => {
    expect(listParentCandidates(MIND_MAP, 'a').map(({ id }) => id)).toEqual([
      'root',
      'b',
    ]);
  });
});

describe('moveAmongSiblings', () => {
  test.each([
    ['lanes', COLLABORATION, 'shop', ['finance', 'sales']],
    ['pools', COLLABORATION, null, ['customer', 'shop']],
    ['tree nodes', MIND_MAP, 'root', ['b', 'a']],
    ['grid items', BUSINESS_MAP, 'group', ['b', 'a']],
  ])('reorders %s', (title, model, parentId, expectedIds) => {
    expect(
      listChildIds(
        applyOperation(model, moveAmongSiblings, expectedIds[0], -1),
        parentId,
      ),
    ).toEqual(expectedIds);
  });

  test('reorders branches', () => {
    expect(
      formatEdges(
        applyOperation(BRANCHED_FLOW, moveAmongSiblings, 'question > a', 1),
      ),
    ).toEqual(['question > b: No', 'a > end', 'question > a: Yes']);
  });

  test('stops at the first position', () => {
    expect(applyOperation(MIND_MAP, moveAmongSiblings, 'a', -1)).toEqual(
      MIND_MAP,
    );
  });
});

describe('moveAfter', () => {
  const listEdgesAfterMove = (model, objectId, targetId) =>
    formatEdges(applyOperation(model, moveAfter, objectId, targetId)).sort();

  test('closes the gap and inserts at the new position', () => {
    expect(listEdgesAfterMove(LINEAR_FLOW, 'b', 'c')).toEqual([
      'a > c',
      'b > end',
      'c > b',
    ]);
  });

  test('moves a first step', () => {
    expect(listEdgesAfterMove(LINEAR_FLOW, 'a', 'b')).toEqual([
      'a > c',
      'b > a',
      'c > end',
    ]);
  });

  test('moves a step into another branch and keeps both labels', () => {
    expect(listEdgesAfterMove(BRANCHED_FLOW, 'a', 'question > b')).toEqual([
      'a > b',
      'question > a: No',
      'question > end: Yes',
    ]);
  });

  test('keeps the label of the outgoing flow', () => {
    const model = buildDiagram(
      'flowChart',
      { a: 'flowStep', b: 'flowStep', c: 'flowStep' },
      ['a > b', 'b > c: Signed'],
    );
    expect(listEdgesAfterMove(model, 'b', 'c')).toEqual([
      'a > c: Signed',
      'c > b',
    ]);
  });

  test('refuses to drop a labeled branch', () => {
    expect(() => listEdgesAfterMove(BRANCHED_FLOW, 'b', 'a')).toThrow(
      'losesLabeledEdge',
    );
  });

  test('refuses an end as the target', () => {
    expect(() => listEdgesAfterMove(LINEAR_FLOW, 'b', 'end')).toThrow(
      'nothingFollows',
    );
  });

  test('keeps the lane of the step', () => {
    expect(
      applyOperation(COLLABORATION, moveAfter, 'b', 'gateway').objects.b
        .parentId,
    ).toBe('sales');
  });

  test('moves a step out of its subprocess', () => {
    expect(
      applyOperation(SUBPROCESS_FLOW, moveAfter, 'y', 'a').objects.y.parentId,
    ).toBeNull();
  });

  test('makes a grid item the next sibling of the target', () => {
    expect(
      listChildIds(applyOperation(BUSINESS_MAP, moveAfter, 'c', 'a'), 'group'),
    ).toEqual(['a', 'c', 'b']);
  });
});
