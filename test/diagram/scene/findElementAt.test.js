import { findElementAt } from '../../../src/diagram/scene/findElementAt';
import { createTestScene } from './sceneFixtures';

const SCENE = createTestScene({
  type: 'bpmnCollaboration',
  objects: [
    ['pool', 'bpmnPool', null, [0, 0, 800, 400]],
    ['sales', 'bpmnLane', 'pool', [32, 0, 768, 250]],
    ['emptyLane', 'bpmnLane', 'pool', [32, 250, 768, 150]],
    ['start', 'bpmnStartEvent', 'sales', [102, 82, 36, 36], [90, 122, 60, 17]],
    ['task', 'bpmnTask', 'sales', [400, 70, 100, 60]],
  ].map(([id, objectType, parentId, frame, labelFrame]) => ({
    id,
    label: id,
    objectType,
    parentId,
    frame,
    labelFrame,
  })),
  edges: [
    {
      id: 'edge',
      edgeType: 'sequence',
      sourceId: 'start',
      targetId: 'task',
      label: 'Yes',
      points: [
        [138, 100],
        [400, 100],
      ],
      labelFrame: [250, 70, 24, 17],
    },
  ],
});

test.each([
  ['inside a node', 450, 100, 'task'],
  ['within 44 points around a small node', 120, 79, 'start'],
  ['past the hit area of a small node', 120, 77, null],
  ['on the label below a node', 92, 130, 'start'],
  ['where a node and an edge are both in reach', 141, 100, 'start'],
  ['21 points beside an edge', 330, 121, 'edge'],
  ['23 points beside an edge', 330, 123, null],
  ['within 44 points around an edge label', 262, 58, 'edge'],
  ['on a pool header', 16, 120, 'pool'],
  ['on a lane header', 48, 120, 'sales'],
  ['just inside a lane border', 600, 240, 'sales'],
  ['just outside a pool border', 600, -10, 'pool'],
  ['on the body of an empty lane', 400, 325, 'emptyLane'],
  ['on free space in a filled lane', 650, 150, null],
  ['outside the diagram', 900, 100, null],
])('a touch %s (%i, %i) finds %s', (_, x, y, expectedId) => {
  expect(findElementAt(SCENE, { x, y }, 44)).toBe(expectedId);
});

test('widens the hit area of an edge at 25% zoom', () => {
  expect(findElementAt(SCENE, { x: 300, y: 185 }, 176)).toBe('edge');
});

test('leaves free space in a filled lane at 25% zoom', () => {
  expect(findElementAt(SCENE, { x: 650, y: 190 }, 176)).toBeNull();
});

test('does not find a tree connector', () => {
  const scene = createTestScene({
    type: 'mindMap',
    objects: [
      { id: 'a', objectType: 'mindNode', frame: [0, 0, 100, 60] },
      {
        id: 'b',
        objectType: 'mindNode',
        frame: [300, 0, 100, 60],
        parentId: 'a',
      },
    ],
    connectors: [
      {
        id: 'connector:b',
        points: [
          [100, 30],
          [300, 30],
        ],
      },
    ],
  });
  expect(findElementAt(scene, { x: 200, y: 30 }, 44)).toBeNull();
});

test('finds nothing in an empty scene', () => {
  const scene = createTestScene({ objects: [] });
  expect(findElementAt(scene, { x: 0, y: 0 }, 44)).toBeNull();
});
