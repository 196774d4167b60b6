import { groupItems } from '../../../diagram/collections';
import { getCenter } from '../../../diagram/geometry';
import { isSwimlane } from '../../../diagram/notations/bpmn/predicates';
import { readBoolean } from '../elements';

// A branch whose ends are offset by no more than this many pixels counts as straight.
const STRAIGHT_TOLERANCE = 12;
const UNDRAWN_CENTER = {
  x: Number.MAX_SAFE_INTEGER,
  y: Number.MAX_SAFE_INTEGER,
};

function getDrawnCenter({ figuresById }, { figureId }) {
  const bounds = figuresById.get(figureId)?.bounds;
  return bounds ? getCenter(bounds) : UNDRAWN_CENTER;
}

function readFlowDirection(drawing, connections) {
  let downwardBalance = 0;
  for (const { edge, sourceNode, targetNode } of connections) {
    if (edge.edgeType === 'sequence') {
      const start = getDrawnCenter(drawing, sourceNode);
      const end = getDrawnCenter(drawing, targetNode);
      downwardBalance += end.y - start.y > Math.abs(end.x - start.x) ? 1 : -1;
    }
  }
  return downwardBalance > 0 ? 'down' : 'right';
}

/** Returns 'down' for vertical pools, or for a flow without pools that mostly runs downward. */
export function readDirection(drawing, nodes, connections) {
  const swimlaneFigure = nodes
    .filter(({ object }) => isSwimlane(object))
    .map(({ figureId }) => drawing.figuresById.get(figureId))
    .find(Boolean);
  const flowDirection = readFlowDirection(drawing, connections);
  if (!swimlaneFigure) {
    return flowDirection;
  }
  const { element, bounds } = swimlaneFigure;
  const looksVertical =
    flowDirection === 'down' && bounds && bounds.height > bounds.width;
  return readBoolean(element, 'isHorizontal', !looksVertical)
    ? 'right'
    : 'down';
}

function assignOrder(rows) {
  rows
    .sort(
      (a, b) =>
        a.keys[0] - b.keys[0] ||
        a.keys[1] - b.keys[1] ||
        a.entity.order - b.entity.order,
    )
    .forEach(({ entity }, order) => {
      entity.order = order;
    });
}

/**
 * The layout draws a gateway's first branch straight, the third above it and the
 * others below. Returns `branches`, sorted from the top, in that order.
 */
function sortByCorner(branches) {
  const main = branches.find(({ offset }) => offset === 0) ?? branches[1];
  const others = branches.filter(branch => branch !== main);
  const [upper, lower, ...rest] = others;
  return main === branches[0] ? branches : [main, lower, upper, ...rest];
}

/** Returns the `connections` that leave one node as { edge }, in the order that lays them out as drawn. */
function sortExits(drawing, connections, crossAxis) {
  const exits = connections
    .map(({ edge, sourceNode, targetNode }) => {
      const offset =
        getDrawnCenter(drawing, targetNode)[crossAxis] -
        getDrawnCenter(drawing, sourceNode)[crossAxis];
      return {
        edge,
        offset: Math.abs(offset) <= STRAIGHT_TOLERANCE ? 0 : offset,
        isLocalBranch:
          edge.edgeType === 'sequence' &&
          sourceNode.object.objectType === 'bpmnGateway' &&
          sourceNode.object.parentId === targetNode.object.parentId,
      };
    })
    .sort((a, b) => a.offset - b.offset || a.edge.order - b.edge.order);
  const branches = exits.filter(exit => exit.isLocalBranch);
  const leadingExits =
    branches.length > 2
      ? sortByCorner(branches)
      : exits.filter(({ offset }) => offset === 0);
  return [...new Set([...leadingExits, ...exits])];
}

/**
 * Orders pools and lanes across the flow and other objects along it. Of an object's branches, the one
 * drawn straight comes first, which makes it the main path. Undrawn elements keep document order.
 */
export function orderAsDrawn(drawing, nodes, connections, direction) {
  const [mainAxis, crossAxis] = direction === 'right' ? ['x', 'y'] : ['y', 'x'];
  assignOrder(
    nodes.map(node => {
      const center = getDrawnCenter(drawing, node);
      const mainPosition = isSwimlane(node.object)
        ? Number.MIN_SAFE_INTEGER
        : center[mainAxis];
      return { entity: node.object, keys: [mainPosition, center[crossAxis]] };
    }),
  );
  const exitsByNode = groupItems(connections, ({ sourceNode }) => sourceNode);
  assignOrder(
    [...exitsByNode].flatMap(([{ object }, exits]) =>
      sortExits(drawing, exits, crossAxis).map(({ edge }, index) => ({
        entity: edge,
        keys: [object.order, index],
      })),
    ),
  );
}
