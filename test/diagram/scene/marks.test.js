import { getHandleAnchor } from '../../../src/diagram/scene/itemGeometry';
import { buildRingPath } from '../../../src/diagram/scene/markPaths';
import { createStepScene, createTestScene } from './sceneFixtures';

describe('add handle', () => {
  test.each([
    ['down', { x: 50, y: 60, normalX: 0, normalY: 1 }],
    ['right', { x: 100, y: 30, normalX: 1, normalY: 0 }],
  ])('follows the layout direction %s', (direction, expected) => {
    const scene = createStepScene({ a: [0, 0] });
    expect(getHandleAnchor(scene, scene.items[0], direction)).toMatchObject(
      expected,
    );
  });

  test('is on the side of an edge that its label leaves free', () => {
    const edge = {
      kind: 'edge',
      points: [
        { x: 50, y: 0 },
        { x: 50, y: 80 },
      ],
      labelFrame: { x: 56, y: 10, width: 24, height: 17 },
    };
    expect(getHandleAnchor(null, edge, 'down')).toMatchObject({
      x: 50,
      y: 40,
      normalX: -1,
    });
  });

  test('is on the left of a topic in the left half of a mind map', () => {
    const scene = createTestScene({
      type: 'mindMap',
      objects: [
        { id: 'root', objectType: 'mindNode', frame: [300, 0, 100, 60] },
        {
          id: 'topic',
          objectType: 'mindNode',
          parentId: 'root',
          frame: [20, 0, 80, 60],
        },
      ],
      connectors: [
        {
          id: 'connector:topic',
          points: [
            [300, 30],
            [100, 30],
          ],
        },
      ],
    });
    const anchor = getHandleAnchor(
      scene,
      scene.itemsById.get('topic'),
      'right',
    );
    expect(anchor).toMatchObject({ x: 20, y: 30, normalX: -1 });
  });
});

describe('selection ring', () => {
  const size = { width: 40, height: 30 };
  const triangle = [
    { x: 0, y: 0 },
    { x: 40, y: 0 },
    { x: 0, y: 30 },
  ];

  test.each([
    ['clockwise', triangle, 'M95 95L155 95L95 140Z'],
    ['counterclockwise', [...triangle].reverse(), 'M95 140L155 95L95 95Z'],
  ])('runs outside a %s outline', (_, outline, expected) => {
    const item = {
      frame: { x: 100, y: 100, ...size },
      measurement: { metrics: { ...size, outline } },
    };
    expect(buildRingPath(item, 5)).toBe(expected);
  });
});
