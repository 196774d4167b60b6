import { getPointKey } from './gridLines';

/* A heading is a direction on the grid. `sign` is its step along its axis. */

export const RIGHT = { index: 0, isHorizontal: true, sign: 1 };
export const DOWN = { index: 1, isHorizontal: false, sign: 1 };
export const LEFT = { index: 2, isHorizontal: true, sign: -1 };
export const UP = { index: 3, isHorizontal: false, sign: -1 };
export const HEADINGS = [RIGHT, DOWN, LEFT, UP];

export function getBoundaryHeading(boundary) {
  return boundary.isOnTopBorder ? UP : DOWN;
}

/** Returns the key in `grid.sides` of the edge ends at one grid point and heading. */
export function getSideKey(grid, x, y, heading) {
  return getPointKey(grid, x, y) * HEADINGS.length + heading.index;
}
