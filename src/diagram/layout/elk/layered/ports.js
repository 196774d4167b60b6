// elkjs lets end labels collide with neighboring edges. A port as large as the label reserves its space.
import { SPACING } from '../../spacing';

// Keeps a label clear of the widest marker on its edge.
const MARKER_CLEARANCE = 9;
const PORT_SPACING = 20;

/** On side `NORTH` the label lies before the edge; on `EAST` and `WEST`, above it. */
export function createPort(id, side, label) {
  const layoutOptions = { 'elk.port.side': side };
  if (!label) {
    return { id, width: 0, height: 0, layoutOptions };
  }
  const isNorth = side === 'NORTH';
  const width = label.width + (isNorth ? MARKER_CLEARANCE : SPACING.label);
  const height = label.height + (isNorth ? SPACING.label : MARKER_CLEARANCE);
  const anchor = `(${side === 'WEST' ? 0 : width},${isNorth ? 0 : height})`;
  return {
    id,
    width,
    height,
    layoutOptions: { ...layoutOptions, 'elk.port.anchor': anchor },
  };
}

const getSide = port => port.layoutOptions['elk.port.side'];

/** Enlarges `elkNode` until its ports fit side by side. */
export function fitPorts(elkNode) {
  const measureSide = (side, sizeKey) =>
    elkNode.ports
      .filter(port => getSide(port) === side)
      .reduce(
        (length, port) => length + port[sizeKey] + PORT_SPACING,
        PORT_SPACING,
      );
  elkNode.width = Math.max(elkNode.width, measureSide('NORTH', 'width'));
  elkNode.height = Math.max(
    elkNode.height,
    measureSide('EAST', 'height'),
    measureSide('WEST', 'height'),
  );
}

/** Moves an edge's `end` from the outer side of `port` to the border of the node at `frame`. */
export function getBorderPoint(end, port, frame) {
  const side = getSide(port);
  return side === 'NORTH'
    ? { x: end.x, y: frame.y }
    : { x: side === 'WEST' ? frame.x : frame.x + frame.width, y: end.y };
}

export function getEndLabelFrame(port, label) {
  const x = port.x + (getSide(port) === 'EAST' ? SPACING.label : 0);
  return label && { ...label, x, y: port.y };
}
