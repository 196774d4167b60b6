import { buildModel } from '../../../src/diagram/model/buildModel';
import { listEdges } from '../../../src/diagram/model/queries';
import {
  addNewObject,
  buildDiagram,
  BUSINESS_MAP,
  formatEdges,
  listChildIds,
  MIND_MAP,
  USE_CASES,
} from './operationTestKit';

describe('in a tree', () => {
  test('adds a last child', () => {
    expect(listChildIds(addNewObject(MIND_MAP, 'a', 'mindNode'), 'a')).toEqual([
      'leaf',
      'new',
    ]);
  });

  test('expands a collapsed parent', () => {
    expect(
      addNewObject(MIND_MAP, 'a', 'mindNode').objects.a.builtIn.isCollapsed,
    ).toBe(false);
  });

  test('adds below the only allowed root when nothing is selected', () => {
    expect(addNewObject(MIND_MAP, null, 'mindNode').objects.new.parentId).toBe(
      'root',
    );
  });
});

describe('in a grid', () => {
  test('adds a tile directly after the selected one', () => {
    expect(
      listChildIds(addNewObject(BUSINESS_MAP, 'a', 'businessTile'), 'group'),
    ).toEqual(['a', 'new', 'b']);
  });

  test('adds a group after the selected group, which cannot hold it', () => {
    expect(
      listChildIds(addNewObject(BUSINESS_MAP, 'group', 'businessGroup'), null),
    ).toEqual(['group', 'new', 'c']);
  });
});

describe('in a layered diagram', () => {
  test.each(['actor', 'order'])(
    'joins a use case after %s to the actor',
    elementId => {
      expect(
        formatEdges(addNewObject(USE_CASES, elementId, 'umlUseCase')),
      ).toEqual(['actor > order', 'actor > new']);
    },
  );

  test('draws both halves of a split edge in its style', () => {
    const model = buildModel({
      type: 'nodesEdges',
      objects: ['a', 'b'].map(id => ({ id, objectType: 'node' })),
      edges: [
        {
          id: 'edge',
          edgeType: 'edge',
          sourceId: 'a',
          targetId: 'b',
          arrowHead: 'open',
          builtIn: { isDashed: true },
        },
      ],
    });
    expect(listEdges(addNewObject(model, 'edge', 'node'))[1]).toMatchObject({
      arrowHead: 'open',
      builtIn: { isDashed: true },
    });
  });

  test('puts a use case into the system boundary', () => {
    expect(
      addNewObject(USE_CASES, 'actor', 'umlUseCase').objects.new.parentId,
    ).toBe('system');
  });

  test('does not make a second actor a generalization of the first', () => {
    expect(formatEdges(addNewObject(USE_CASES, 'actor', 'umlActor'))).toEqual([
      'actor > order',
    ]);
  });

  test('moves existing use cases into the first system boundary', () => {
    const model = buildDiagram('umlUseCase', {
      actor: 'umlActor',
      order: 'umlUseCase',
    });
    expect(listChildIds(addNewObject(model, null, 'umlSystem'), 'new')).toEqual(
      ['order'],
    );
  });
});
