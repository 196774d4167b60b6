import {
  changeEdgeEnds,
  reverseEdge,
} from '../../../src/diagram/operations/edges/changeEdgeEnds';
import {
  connectObjects,
  listFittingEdgeItems,
} from '../../../src/diagram/operations/edges/connect';
import {
  applyOperation,
  BRANCHED_FLOW,
  buildDiagram,
  COLLABORATION,
  formatEdges,
  LINEAR_FLOW,
  listEdgeTypes,
  MIND_MAP,
} from './operationTestKit';

describe('listFittingEdgeItems', () => {
  test('lists every type that fits', () => {
    const model = buildDiagram('umlUseCase', {
      a: 'umlUseCase',
      b: 'umlUseCase',
    });
    expect(
      listFittingEdgeItems(model, 'a', 'b').items.map(({ id }) => id),
    ).toEqual(['include', 'extend', 'generalization']);
  });

  test('gives the reason of the flow inside a pool', () => {
    expect(listFittingEdgeItems(COLLABORATION, 'b', 'timer').refusalKey).toBe(
      'flows.refusals.entersBoundary',
    );
  });

  test('gives the reason of the message flow between pools', () => {
    expect(
      listFittingEdgeItems(COLLABORATION, 'gateway', 'customer').refusalKey,
    ).toBe('bpmn.refusals.cannotSend');
  });

  test('says that an annotation is already connected', () => {
    const model = buildDiagram(
      'bpmnCollaboration',
      { a: 'bpmnTask', note: 'bpmnAnnotation' },
      ['a > note'],
      'association',
    );
    expect(listFittingEdgeItems(model, 'note', 'a').refusalKey).toBe(
      'flows.refusals.alreadyConnected',
    );
  });

  test('says that a tree has no edges', () => {
    expect(listFittingEdgeItems(MIND_MAP, 'a', 'b').refusalKey).toBe(
      'structures.refusals.treeHasNoConnections',
    );
  });
});

describe('connectObjects', () => {
  test('creates a message flow across pools', () => {
    expect(
      listEdgeTypes(
        applyOperation(COLLABORATION, connectObjects, 'a', 'customer'),
      ),
    ).toEqual(['sequence', 'sequence', 'message']);
  });

  test('refuses a requested type that does not fit', () => {
    expect(() =>
      applyOperation(COLLABORATION, connectObjects, 'b', 'a', {
        edgeType: 'message',
      }),
    ).toThrow('messageInsidePool');
  });
});

describe('changing the ends of an edge', () => {
  test('keeps the label and position of a branch', () => {
    const model = applyOperation(
      BRANCHED_FLOW,
      changeEdgeEnds,
      'question > a',
      { targetId: 'end' },
    );
    expect(formatEdges(model)[0]).toBe('question > end: Yes');
  });

  test('changes the source', () => {
    expect(
      formatEdges(
        applyOperation(LINEAR_FLOW, changeEdgeEnds, 'b > c', { sourceId: 'a' }),
      ),
    ).toEqual(['a > b', 'a > c', 'c > end']);
  });

  test('converts a sequence flow that now leaves its pool', () => {
    const model = applyOperation(COLLABORATION, changeEdgeEnds, 'a > b', {
      targetId: 'customer',
    });
    expect(model.edges['a > b'].edgeType).toBe('message');
  });

  test('reverses an inheritance without taking it for a cycle', () => {
    const model = buildDiagram(
      'umlClass',
      { a: 'umlClass', b: 'umlClass' },
      ['a > b'],
      'inheritance',
    );
    expect(
      applyOperation(model, reverseEdge, 'a > b').edges['a > b'],
    ).toMatchObject({ sourceId: 'b', targetId: 'a', edgeType: 'inheritance' });
  });

  test('refuses to reverse a flow into an end', () => {
    expect(() => applyOperation(LINEAR_FLOW, reverseEdge, 'c > end')).toThrow(
      'leavesEnd',
    );
  });

  test('refuses rather than guesses when several other types would fit', () => {
    const model = buildDiagram(
      'umlClass',
      { a: 'umlClass', b: 'umlInterface' },
      ['a > b'],
      'realization',
    );
    expect(() => applyOperation(model, reverseEdge, 'a > b')).toThrow(
      'realizationNeedsInterface',
    );
  });
});
