// elkjs lets end labels collide with neighboring edges. A port as large as the label reserves its space.
import { SPACING } from '../../spacing';

// Keeps a label clear of the widest marker on its edge.
const MARKER_CLEARANCE = 9;
const PORT_SPACING = 20;
// An outline loses its proportions when it grows, so its edges move closer together first.
const OUTLINE_PORT_SPACING = 2;

const getSide = port => port.layoutOptions['elk.port.side'];
const isFlowSide = side => side === 'EAST' || side === 'WEST';

/** The label lies above a horizontal edge, and to the left of a vertical one. */
export function createPort(id, side, label) {
  const layoutOptions = { 'elk.port.side': side };
  if (!label) {
    return { id, width: 0, height: 0, layoutOptions };
  }
  const width =
    label.width + (isFlowSide(side) ? SPACING.label : MARKER_CLEARANCE);
  const height =
    label.height + (isFlowSide(side) ? MARKER_CLEARANCE : SPACING.label);
  const anchor = `(${side === 'WEST' ? 0 : width},${side === 'NORTH' ? 0 : height})`;
  return {
    id,
    width,
    height,
    layoutOptions: { ...layoutOptions, 'elk.port.anchor': anchor },
  };
}

/** Enlarges `elkNode` until its ports fit side by side. */
export function fitPorts(elkNode, { outline }) {
  const spacing = outline ? OUTLINE_PORT_SPACING : PORT_SPACING;
  for (const side of new Set(elkNode.ports.map(getSide))) {
    const sizeKey = isFlowSide(side) ? 'height' : 'width';
    const sideLength = elkNode.ports
      .filter(port => getSide(port) === side)
      .reduce((length, port) => length + port[sizeKey] + spacing, spacing);
    elkNode[sizeKey] = Math.max(elkNode[sizeKey], sideLength);
  }
}

/** Puts `port` on the east or west side of `node`, with its edge at `y`. */
export function positionPort(port, node, y) {
  port.x = getSide(port) === 'WEST' ? -port.width : node.width;
  port.y = y - port.height;
}

/** Moves an edge's `end` from the outer side of `port` to the border of the node at `frame`. */
export function getBorderPoint(end, port, frame) {
  const side = getSide(port);
  return isFlowSide(side)
    ? { x: frame.x + (side === 'EAST' ? frame.width : 0), y: end.y }
    : { x: end.x, y: frame.y + (side === 'SOUTH' ? frame.height : 0) };
}

export function getEndLabelFrame(port, label) {
  const x = port.x + (getSide(port) === 'EAST' ? SPACING.label : 0);
  const y = port.y + (getSide(port) === 'SOUTH' ? SPACING.label : 0);
  return label && { ...label, x, y };
}
