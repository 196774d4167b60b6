import { CROSS_AXES, SIZE_KEYS } from '../coordinates';

const OUTSIDE = -1;
const BLOCKED = -2;

/** Lists the grid points of the header that a group's title may cover. */
function listTitlePoints(section, lineSizes) {
  const axis = section.group.padding.top > 0 ? 'x' : 'y';
  const crossAxis = CROSS_AXES[axis];
  const points = [];
  let remainingLength = section.group[SIZE_KEYS[axis]];
  for (let index = section[axis].first; remainingLength > 0; index++) {
    points.push({ [axis]: index, [crossAxis]: section[crossAxis].first });
    remainingLength -= lineSizes[axis][index];
  }
  return points;
}

/** Records what lies at each grid point: a tile or title, the free part of a section, or a route. */
export function createOccupancy({ sections, lineSizes }) {
  const columnCount = lineSizes.x.length;
  const pointCount = columnCount * lineSizes.y.length;
  const getIndex = (x, y) => y * columnCount + x;
  const sectionIndices = new Int32Array(pointCount).fill(OUTSIDE);
  const routeFlags = new Uint8Array(pointCount);

  sections.forEach((section, sectionIndex) => {
    const { x, y, rows, group } = section;
    for (let row = y.first; row <= y.last; row++) {
      sectionIndices.fill(
        sectionIndex,
        getIndex(x.first, row),
        getIndex(x.last + 1, row),
      );
    }
    for (const tile of rows.flat()) {
      sectionIndices[getIndex(tile.x.first, tile.y.first)] = BLOCKED;
    }
    for (const point of group ? listTitlePoints(section, lineSizes) : []) {
      sectionIndices[getIndex(point.x, point.y)] = BLOCKED;
    }
  });

  return {
    /** An edge may enter only the sections of the tiles that it joins. */
    isPassable(x, y, source, target) {
      const sectionIndex = sectionIndices[getIndex(x, y)];
      if (sectionIndex < 0) {
        return sectionIndex === OUTSIDE;
      }
      const section = sections[sectionIndex];
      return section === source.section || section === target.section;
    },
    markSegment(start, end) {
      const left = Math.min(start.x, end.x);
      const right = Math.max(start.x, end.x);
      for (
        let y = Math.min(start.y, end.y);
        y <= Math.max(start.y, end.y);
        y++
      ) {
        routeFlags.fill(1, getIndex(left, y), getIndex(right + 1, y));
      }
    },
    hasRoute: (firstX, lastX, y) =>
      routeFlags
        .subarray(getIndex(firstX, y), getIndex(lastX + 1, y))
        .includes(1),
  };
}
