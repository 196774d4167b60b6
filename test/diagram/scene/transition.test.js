import {
  createPlacement,
  placeScene,
} from '../../../src/diagram/scene/placeScene';
import {
  interpolateItems,
  planTransition,
} from '../../../src/diagram/scene/transition';
import { createStepScene, createTestScene } from './sceneFixtures';

const AREA = { x: 0, y: 0, width: 1000, height: 1000 };

function planChange(previousScene, scene, selectedId = 'a') {
  const focus = { selectedId, center: { x: 0, y: 0 } };
  return planTransition(
    placeScene(createPlacement(previousScene), scene, focus),
    AREA,
  );
}

function getHalfwayItem(transition, itemId) {
  return interpolateItems(transition, 0.5).find(({ id }) => id === itemId);
}

test('moves an object from its old position to its new one', () => {
  const transition = planChange(
    createStepScene({ a: [0, 0], b: [0, 100] }),
    createStepScene({ a: [0, 0], b: [200, 300] }),
  );
  expect(getHalfwayItem(transition, 'b').frame).toMatchObject({
    x: 100,
    y: 200,
  });
});

test('holds the selection still and moves the others around it', () => {
  const transition = planChange(
    createStepScene({ a: [0, 0], b: [0, 100] }),
    createStepScene({ a: [0, 0], b: [0, 300] }),
    'b',
  );
  expect(getHalfwayItem(transition, 'b').frame.y).toBe(300);
  expect(getHalfwayItem(transition, 'a').frame.y).toBe(100);
});

test('holds the object nearest to the center still when nothing is selected', () => {
  const transition = planChange(
    createStepScene({ a: [0, 0], b: [0, 100] }),
    createStepScene({ a: [0, 200], b: [0, 100] }),
    null,
  );
  expect(getHalfwayItem(transition, 'a').frame.y).toBe(200);
});

test('follows an object that leaves the drawn area', () => {
  const transition = planChange(
    createStepScene({ a: [0, 0], b: [0, 100] }),
    createStepScene({ a: [0, 0], b: [0, 1500] }),
  );
  expect(getHalfwayItem(transition, 'b').frame.y).toBe(800);
});

test('keeps an edge on both objects while it gains a bend', () => {
  const createScene = (targetX, points) =>
    createTestScene({
      objects: [
        { id: 'a', frame: [0, 0, 100, 60] },
        { id: 'b', frame: [targetX, 100, 100, 60] },
      ],
      edges: [{ id: 'edge', sourceId: 'a', targetId: 'b', points }],
    });
  const start = [50, 60];
  const transition = planChange(
    createScene(0, [start, [50, 100]]),
    createScene(200, [start, [50, 80], [250, 80], [250, 100]]),
  );
  const { points } = getHalfwayItem(transition, 'edge');
  expect([points[0], points.at(-1)]).toEqual([
    { x: 50, y: 60 },
    { x: 150, y: 100 },
  ]);
});

test('plans nothing when no item moves', () => {
  const positions = { a: [0, 0], b: [0, 100] };
  expect(
    planChange(createStepScene(positions), createStepScene(positions)),
  ).toBeNull();
});

test('plans nothing for 200 items in the drawn area', () => {
  const positions = Array.from({ length: 200 }, (_, index) => [index, index]);
  expect(
    planChange(createStepScene({ a: [0, 0] }), createStepScene(positions)),
  ).toBeNull();
});
