import { getPopoverPosition } from '../../src/components/modals/getPopoverPosition';

const LAYER_SIZE = { width: 1000, height: 800 };
const INSETS = { top: 24, right: 0, bottom: 20, left: 0 };

function getPosition(anchor) {
  return getPopoverPosition(
    { width: 44, height: 44, ...anchor },
    LAYER_SIZE,
    INSETS,
  );
}

test('opens below an icon button, and ends where it does', () => {
  expect(getPosition({ x: 600, y: 100 })).toEqual({
    left: 344,
    width: 300,
    top: 148,
    maxHeight: 620,
  });
});

test('starts where a field does', () => {
  expect(getPosition({ x: 600, y: 100, width: 180 }).left).toBe(600);
});

test('opens above a button near the bottom', () => {
  expect(getPosition({ x: 600, y: 700 })).toMatchObject({
    bottom: 104,
    maxHeight: 660,
  });
});

test.each([
  ['left', { x: 0 }, 12],
  ['right', { x: 900, width: 100 }, 688],
])('keeps a margin at the %s edge', (edge, anchor, expectedLeft) => {
  expect(getPosition({ y: 100, ...anchor }).left).toBe(expectedLeft);
});

test('stays in the window when its anchor lies below it', () => {
  expect(getPosition({ x: 600, y: 1100 })).toMatchObject({
    bottom: 32,
    maxHeight: 732,
  });
});
