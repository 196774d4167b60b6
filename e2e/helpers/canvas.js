// Touches the canvas with real touch events. Points are in page coordinates.
import { expect } from '@playwright/test';
import { getCenter } from '../../src/diagram/geometry';

const MOVE_STEP_COUNT = 16;
const FRAME_DURATION_MS = 16;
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
  // Explicit timestamps make the velocity independent of the machine's load.
  let timeMs = Date.now();
  const dispatchTouch = (type, points, delayMs) => {
    timeMs += delayMs;
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
      timestamp: timeMs / 1000,
    });
  };
  await dispatchTouch('touchStart', frames[0], 0);
  for (const points of frames.slice(1)) {
    // The velocity is estimated from moves alone, so the last one carries the rest.
    const restMs = points === frames.at(-1) ? holdDurationMs : 0;
    await dispatchTouch('touchMove', points, FRAME_DURATION_MS + restMs);
  }
  await page.waitForTimeout(holdDurationMs);
  await dispatchTouch('touchEnd', [], holdDurationMs);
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
  const session = await page.context().newCDPSession(page);
  const tap = [
    { type: 'touchStart', touchPoints: [point] },
    { type: 'touchEnd', touchPoints: [] },
  ];
  // Waiting for each event's reply could outlast the delay allowed between the taps.
  await Promise.all(
    [...tap, ...tap].map(event =>
      session.send('Input.dispatchTouchEvent', event),
    ),
  );
  await session.detach();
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

/** Drags one finger, which rests before it lifts. With `isFling` it lifts in motion. */
export function dragBetween(page, start, end, { isFling = false } = {}) {
  const frames = listFrames(ratio => [
    {
      x: start.x + (end.x - start.x) * ratio,
      y: start.y + (end.y - start.y) * ratio,
    },
  ]);
  return performTouches(page, frames, isFling ? 0 : REST_DURATION_MS);
}

/** Drags by `x` and `y` through the middle of the canvas. */
export async function panCanvas(page, { x = 0, y = 0, isFling }) {
  const center = getCenter(await getSettledBox(getCanvas(page)));
  await dragBetween(
    page,
    { x: center.x - x / 2, y: center.y - y / 2 },
    { x: center.x + x / 2, y: center.y + y / 2 },
    { isFling },
  );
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
