// Touches the canvas with real touch events. Points are in page coordinates.
import { expect } from '@playwright/test';
import { getCenter } from '../../src/diagram/geometry';

const MOVE_STEP_COUNT = 16;
const LONG_PRESS_DURATION_MS = 700;
// A finger that rests this long before lifting starts no inertia.
const REST_DURATION_MS = 150;
const PINCH_SPAN = 240;

export function getCanvas(page) {
  return page.getByTestId('canvas').filter({ visible: true }).last();
}

/** Locates the drawn object or edge with `label`, wherever its lines break. */
export function getElement(page, label) {
  const characters = [...label.replace(/\s/g, '')].map(character =>
    character.replace(/[$()*+./?[\\\]^{|}]/, '\\$&'),
  );
  return getCanvas(page)
    .getByTestId(/^canvas-item-/)
    .filter({ hasText: new RegExp(`^${characters.join('\\s*')}$`) });
}

/** Returns the bounding box of `locator` once no animation changes it. */
export async function getSettledBox(locator) {
  let box = null;
  await expect(async () => {
    const previousBox = box;
    box = await locator.boundingBox();
    expect(box).not.toBeNull();
    expect(box).toEqual(previousBox);
  }).toPass({ intervals: [120], timeout: 15000 });
  return box;
}

export async function getLabelCenter(page, label) {
  const firstLine = getElement(page, label).locator('text').first();
  return getCenter(await getSettledBox(firstLine));
}

export async function getZoomPercent(page) {
  const text = await getCanvas(page).getByTestId('canvas-zoom').innerText();
  return parseInt(text, 10);
}

/** Puts fingers down at `frames[0]`, moves them through the other frames, waits and lifts them. */
async function performTouches(page, frames, holdDurationMs) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  await dispatchTouch('touchStart', frames[0]);
  for (const points of frames.slice(1)) {
    await dispatchTouch('touchMove', points);
  }
  await page.waitForTimeout(holdDurationMs);
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

function listFrames(getPoints) {
  return Array.from({ length: MOVE_STEP_COUNT + 1 }, (_, index) =>
    getPoints(index / MOVE_STEP_COUNT),
  );
}

export function tapPoint(page, { x, y }) {
  return page.touchscreen.tap(x, y);
}

export async function tapElement(page, label) {
  await tapPoint(page, await getLabelCenter(page, label));
}

export async function doubleTapElement(page, label) {
  const point = await getLabelCenter(page, label);
  await tapPoint(page, point);
  await tapPoint(page, point);
}

export async function longPressElement(page, label) {
  const point = await getLabelCenter(page, label);
  await performTouches(page, [[point]], LONG_PRESS_DURATION_MS);
}

/** Taps halfway between two objects of one size that a straight edge joins. */
export async function tapEdge(page, sourceLabel, targetLabel) {
  const source = getCenter(await getSettledBox(getElement(page, sourceLabel)));
  const target = getCenter(await getSettledBox(getElement(page, targetLabel)));
  await tapPoint(page, {
    x: (source.x + target.x) / 2,
    y: (source.y + target.y) / 2,
  });
}

/** Taps the top left corner of the canvas, which a fitted diagram leaves free. */
export async function tapBackground(page) {
  const { x, y } = await getSettledBox(getCanvas(page));
  await tapPoint(page, { x: x + 2, y: y + 2 });
}

/** Drags by `x` and `y` through the middle of the canvas. With `isFling` the finger lifts in motion. */
export async function panCanvas(page, { x = 0, y = 0, isFling = false }) {
  const center = getCenter(await getSettledBox(getCanvas(page)));
  const frames = listFrames(timeRatio => {
    const ratio = isFling ? timeRatio : 1 - (1 - timeRatio) ** 4;
    return [
      { x: center.x + x * (ratio - 0.5), y: center.y + y * (ratio - 0.5) },
    ];
  });
  await performTouches(page, frames, isFling ? 0 : REST_DURATION_MS);
}

/** Changes the distance of two fingers by `factor`, about `focalPoint` or the middle of the canvas. */
export async function pinchCanvas(page, factor, focalPoint) {
  const { x, y } =
    focalPoint ?? getCenter(await getSettledBox(getCanvas(page)));
  const startSpan = PINCH_SPAN / Math.max(1, factor);
  const frames = listFrames(ratio => {
    const offset = (startSpan * factor ** ratio) / 2;
    return [
      { x: x - offset, y },
      { x: x + offset, y },
    ];
  });
  await performTouches(page, frames, REST_DURATION_MS);
}
