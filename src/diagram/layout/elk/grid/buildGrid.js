// On both axes, odd grid lines hold tiles or a group's border, and even ones are the gaps between them.
import { groupItems, splitIntoRows } from '../../../collections';
import { computeElkLayout } from '../computeElkLayout';
import { SIZE_KEYS } from '../coordinates';
import { formatPadding } from '../runElk';

export const GRID_GAP = 16;
// Further cells add rows but no columns, which bounds the time of the elkjs call.
const MAX_PACKED_CELL_COUNT = 200;
const PADDING_KEYS = { x: ['left', 'right'], y: ['top', 'bottom'] };

/** A section is a group with its tiles, or a run of tiles outside any group. Groups do not nest. */
function listSections(nodes) {
  const isGroup = node => node.role === 'container';
  const tilesByParentId = groupItems(
    nodes.filter(node => !isGroup(node)),
    node => node.parentId,
  );
  const sections = [];
  for (const node of nodes) {
    const lastSection = sections[sections.length - 1];
    if (isGroup(node)) {
      sections.push({ group: node, tiles: tilesByParentId.get(node.id) ?? [] });
    } else if (!node.parentId && lastSection?.group === null) {
      lastSection.tiles.push(node);
    } else if (!node.parentId) {
      sections.push({ group: null, tiles: [node] });
    }
  }
  return sections;
}

/**
 * Packs `cellCount` cells toward `aspectRatio`, in columns per row, and evens out the rows.
 * `box` sorts by size, so it keeps `order` only for cells of equal size.
 */
function* countColumns(cellCount, aspectRatio) {
  if (cellCount <= 1) {
    return 1;
  }
  const { children } = yield* computeElkLayout({
    id: 'root',
    layoutOptions: {
      'elk.algorithm': 'box',
      'elk.aspectRatio': aspectRatio,
      'elk.spacing.nodeNode': 0,
      'elk.padding': formatPadding({}),
    },
    children: Array.from(
      { length: Math.min(cellCount, MAX_PACKED_CELL_COUNT) },
      (_, index) => ({
        id: `n${index}`,
        width: 1,
        height: 1,
      }),
    ),
  });
  const rowCount = new Set(children.map(child => child.y)).size;
  return Math.ceil(children.length / rowCount);
}

function getMaxTileCount(sections) {
  return sections.reduce((max, { tiles }) => Math.max(max, tiles.length), 1);
}

/** Returns the lines from the border at `first` to the border after `cellCount` cells. */
function createSpan(first, cellCount) {
  return { first, last: first + 2 * (cellCount + 1) };
}

function buildTileRows(section, columnCount, isCentered) {
  return splitIntoRows(section.tiles, columnCount).map((nodes, rowIndex) => {
    const indent = isCentered
      ? Math.floor((columnCount - nodes.length) / 2)
      : 0;
    const y = section.y.first + 2 * (rowIndex + 1);
    return nodes.map((node, columnIndex) => {
      const x = section.x.first + 2 * (indent + columnIndex + 1);
      return {
        node,
        section,
        x: { first: x, last: x },
        y: { first: y, last: y },
      };
    });
  });
}

/** Returns the least size of each line along `axis`. All tile columns get the same width. */
function measureLines(sections, axis) {
  const lineCount =
    sections.reduce((max, section) => Math.max(max, section[axis].last), 0) + 2;
  const sizes = Array.from({ length: lineCount }, (_, index) =>
    index % 2 === 0 ? GRID_GAP : 0,
  );
  const growLine = (index, size) => {
    sizes[index] = Math.max(sizes[index], size);
  };
  const sizeKey = SIZE_KEYS[axis];
  const tileLines = [];
  for (const { group, rows, [axis]: span } of sections) {
    const [before, after] = PADDING_KEYS[axis].map(
      key => group?.padding[key] ?? 0,
    );
    const cellCount = (span.last - span.first) / 2 - 1;
    const innerSize =
      (group?.[sizeKey] ?? 0) - before - after - (cellCount + 1) * GRID_GAP;
    growLine(span.first, before);
    growLine(span.last, after);
    for (let index = span.first + 2; index < span.last; index += 2) {
      growLine(index, Math.ceil(innerSize / cellCount));
      tileLines.push(index);
    }
    for (const tile of rows.flat()) {
      growLine(tile[axis].first, tile.node[sizeKey]);
    }
  }
  if (axis === 'x') {
    const width = tileLines.reduce(
      (max, index) => Math.max(max, sizes[index]),
      0,
    );
    tileLines.forEach(index => growLine(index, width));
  }
  return sizes;
}

/**
 * Returns { sections, items, lineSizes }. `items` maps a node's id to { node, section, x, y },
 * where `x` and `y` are the { first, last } lines that it covers. A group's `section` is null.
 */
export function* buildGrid({ nodes, options }) {
  const { tileAspectRatio, groupAspectRatio, isCentered } = options;
  const sections = listSections(nodes);
  const columnCount = yield* countColumns(
    getMaxTileCount(sections),
    tileAspectRatio,
  );
  const sectionsPerRow = groupAspectRatio
    ? yield* countColumns(sections.length, groupAspectRatio)
    : 1;

  const items = new Map();
  let top = 1;
  for (const sectionRow of splitIntoRows(sections, sectionsPerRow)) {
    const y = createSpan(
      top,
      Math.ceil(getMaxTileCount(sectionRow) / columnCount),
    );
    let left = 1;
    for (const section of sectionRow) {
      const x = createSpan(left, columnCount);
      Object.assign(section, { x, y });
      section.rows = buildTileRows(section, columnCount, isCentered);
      if (section.group) {
        items.set(section.group.id, {
          node: section.group,
          section: null,
          x,
          y,
        });
      }
      section.rows.flat().forEach(tile => items.set(tile.node.id, tile));
      left = x.last + 2;
    }
    top = y.last + 2;
    yield;
  }
  const lineSizes = {
    x: measureLines(sections, 'x'),
    y: measureLines(sections, 'y'),
  };
  return { sections, items, lineSizes };
}
