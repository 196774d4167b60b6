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

/** Returns 'down' for vertical pools, or for a flow without pools that mostly runs downward. */
export function readDirection(drawing, nodes, connections) {
  const swimlaneFigure = nodes
    .filter(({ object }) => isSwimlane(object))
    .map(({ figureId }) => drawing.figuresById.get(figureId))
    .find(Boolean);
  if (swimlaneFigure) {
    return readBoolean(swimlaneFigure.element, 'isHorizontal', true)
      ? 'right'
      : 'down';
  }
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
  assignOrder(
    connections.map(({ edge, sourceNode, targetNode }) => {
      const start = getDrawnCenter(drawing, sourceNode)[crossAxis];
      const end = getDrawnCenter(drawing, targetNode)[crossAxis];
      const isStraight = Math.abs(end - start) <= STRAIGHT_TOLERANCE;
      return {
        entity: edge,
        keys: [
          sourceNode.object.order,
          isStraight ? Number.MIN_SAFE_INTEGER : end,
        ],
      };
    }),
  );
}
