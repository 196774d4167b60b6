import {
  getClearArea,
  measureOverhang,
  zoomCamera,
} from '../../../src/diagram/scene/camera';
import { keepSceneVisible } from '../../../src/diagram/scene/framing';
import { getOverscan } from '../../../src/diagram/scene/getOverscan';
import {
  drawSilhouettes,
  splitByDetail,
} from '../../../src/diagram/scene/levelOfDetail';
import { createStepScene } from './sceneFixtures';

const ORIGIN = { x: 0, y: 0 };

describe('camera', () => {
  test('does not jump when a pinch starts below the lower bound', () => {
    const camera = { ...ORIGIN, scale: 0.1 };
    expect(zoomCamera(camera, ORIGIN, 0.9, 0.25)).toEqual(camera);
  });

  test.each([
    ['a pan', { x: -70, y: 20, scale: 1 }, 70],
    ['zooming out', { x: 100, y: 150, scale: 0.5 }, 300],
    ['zooming in', { x: -200, y: -300, scale: 2 }, -100],
  ])('measures the overhang after %s', (_, camera, expected) => {
    const size = { width: 400, height: 600 };
    expect(measureOverhang(camera, { ...ORIGIN, scale: 1 }, size)).toBe(
      expected,
    );
  });

  test('ignores insets that would leave no room', () => {
    const insets = { top: 60, right: 0, bottom: 70, left: 80 };
    expect(getClearArea({ width: 800, height: 100 }, insets)).toEqual({
      x: 80,
      y: 0,
      width: 720,
      height: 100,
    });
  });

  test('leaves an empty corner of the diagram for the nearest object', () => {
    const view = {
      scene: createStepScene({ a: [0, 0], b: [3000, 3000] }),
      clearArea: { ...ORIGIN, width: 400, height: 400 },
    };
    expect(keepSceneVisible(view, { x: -1500, y: 100, scale: 1 })).toEqual({
      x: 36,
      y: 100,
      scale: 1,
    });
  });
});

describe('overscan', () => {
  test('is 200 points on a phone', () => {
    expect(getOverscan({ width: 390, height: 650 }, 3)).toBe(200);
  });

  test.each([
    [1480, 924, 2],
    [1280, 800, 3],
    [411, 960, 4],
  ])(
    'keeps the bitmap of %i x %i at density %i in bounds',
    (width, height, density) => {
      const overscan = getOverscan({ width, height }, density);
      const sides = [width, height].map(
        side => (side + 2 * overscan) * density,
      );
      expect(Math.max(...sides)).toBeLessThanOrEqual(4096);
      expect(sides[0] * sides[1] * 4).toBeLessThan(50e6);
    },
  );
});

describe('level of detail', () => {
  const { items } = createStepScene(
    Array.from({ length: 1000 }, (_, index) => [0, index * 100]),
  );

  test('spends the element budget on the items nearest to the center', () => {
    const { detailedItems } = splitByDetail(items, { x: 50, y: 50000 }, 0.5);
    expect([detailedItems[0].id, detailedItems.at(-1).id]).toEqual([
      '325',
      '674',
    ]);
  });

  test.each([
    ['none of a few items', 10, 0.2, 0],
    [
      'all items when they exceed the budget at an unreadable zoom',
      1000,
      0.2,
      1000,
    ],
    ['even a few items below 10 percent', 10, 0.09, 10],
  ])('simplifies %s', (_, itemCount, scale, expectedCount) => {
    const { simplifiedItems } = splitByDetail(
      items.slice(0, itemCount),
      ORIGIN,
      scale,
    );
    expect(simplifiedItems).toHaveLength(expectedCount);
  });

  test('merges objects of one color into one path', () => {
    expect(drawSilhouettes(items.slice(0, 2), 0.05)).toMatchObject([
      { d: 'M0 0h100v60h-100ZM0 100h100v60h-100Z', strokeWidth: 10 },
    ]);
  });
});
