import { SEGMENT_LABEL_GAP } from '../labels/labelAnchors';
import { getEndLabel } from '../routes/terminals';

const MAX_PORT_PITCH = 20;
const MIN_PORT_PITCH = 4;
const CORNER_MARGIN = 4;
const BOUNDARY_GAP = 6;
/** Added to the height of a host, so that boundary nodes do not cover its text. */
const HOST_GROWTH = 24;
/** The room in the middle of a host's bottom side that its markers take. */
const MARKER_WIDTH = 40;

/*
 * A side is a sequence of slots: a boundary node with its ports, or one port.
 * A slot is { boundary, ports, labels, sortKey, index, offset }.
 */

/**
 * Returns a key that orders ports so that their edges do not cross: those that
 * turn away first lie outermost, and a straight one has key 0.
 */
function getSortKey(port, side) {
  if (port.straightSpan) {
    return 0;
  }
  const { indices, spans } = port.edge.route;
  const last = spans.length - 1;
  const bendLine = spans[port.isSource ? 1 : last - 1].line;
  const turn = indices[port.isSource ? 3 : last - 1] - side.line.index;
  const distance = Math.abs(bendLine.order - side.crossLine.order);
  return (turn < 0 ? -1 : 1) / distance;
}

function createPortSlot(port, side) {
  return {
    boundary: null,
    ports: [port],
    labels: [getEndLabel(port.edge, port.isSource)],
    sortKey: getSortKey(port, side),
    index: (port.straightSpan?.edge ?? port.edge).index,
    offset: 0,
  };
}

function compareSlots(a, b) {
  return a.sortKey - b.sortKey || a.index - b.index;
}

function listSlots(side) {
  const portSlots = side.ports
    .map(port => createPortSlot(port, side))
    .sort(compareSlots);
  if (!side.hasBoundaries) {
    return portSlots;
  }
  const boundaries = side.node.boundaries.filter(
    boundary => boundary.isOnTopBorder === side.sign < 0,
  );
  const boundarySlots = boundaries.map(boundary => {
    const slots = portSlots.filter(slot => slot.ports[0].node === boundary);
    const keySlot = slots.find(slot => slot.sortKey === 0) ?? slots[0];
    boundary.width = Math.max(
      boundary.width,
      (slots.length + 1) * MIN_PORT_PITCH,
    );

    const ports = slots.map(slot => slot.ports[0]);
    return {
      boundary,
      ports,
      labels: [
        boundary.label,
        ...ports.map(port => (port.isSource ? port.edge.label : null)),
      ],
      sortKey: keySlot?.sortKey ?? -2,
      index: boundary.index,
      offset: 0,
    };
  });
  return portSlots
    .filter(slot => !slot.ports[0].node.host)
    .concat(boundarySlots)
    .sort(compareSlots);
}

function getSideLength({ node, isHorizontal }) {
  if (node.isFrame) {
    return Infinity;
  }
  return isHorizontal ? node.height : node.width;
}

/** Returns the distance between ports at which all of `side` fit on either half of it. */
function getPortPitch(side) {
  const gapCount = Math.max(1, 2 * side.ports.length - 1);
  const pitch = Math.floor(getSideLength(side) / gapCount / 2) * 2;
  return Math.max(
    MIN_PORT_PITCH,
    side.node.isBar ? pitch : Math.min(MAX_PORT_PITCH, pitch),
  );
}

function getSlotRadius({ boundary }) {
  return boundary ? boundary.width / 2 : 0;
}

function getSlotPitch(slot) {
  return Math.floor((2 * getSlotRadius(slot)) / (slot.ports.length + 1));
}

/** Returns the distance from the middle of `slot` to its outermost port. */
function getPortSpread(slot) {
  return (Math.max(0, slot.ports.length - 1) / 2) * getSlotPitch(slot);
}

/** Returns the distance between two consecutive slots, with room for the labels of the first. */
function getSlotDistance(side, slots, index) {
  const [slot, next] = [slots[index], slots[index + 1]];
  if (slot.sortKey === 0 && next.sortKey === 0) {
    // Both ends of two straight edges must agree on their distance.
    const span = slot.ports[0].straightSpan;
    return Math.min(span.side.portPitch, span.oppositeSide.portPitch);
  }
  const radii = getSlotRadius(slot) + getSlotRadius(next);
  const distance = radii > 0 ? radii + BOUNDARY_GAP : side.portPitch;
  // The label of the first slot lies before it, where nothing limits it.
  if (index === 0) {
    return distance;
  }
  const clearance =
    getPortSpread(slot) + getPortSpread(next) + 2 * SEGMENT_LABEL_GAP;
  const dimension = side.isHorizontal ? 'height' : 'width';
  return slot.labels.reduce(
    (max, label) => (label ? Math.max(max, label[dimension] + clearance) : max),
    distance,
  );
}

function setPortOffset(port, offset) {
  port.offset = offset;
  if (port.span) {
    port.span.offset = offset;
  }
  if (port.straightSpan) {
    port.straightSpan.offset = offset;
  }
}

function getPortOffset(slot, index) {
  return slot.offset - getPortSpread(slot) + index * getSlotPitch(slot);
}

/** Returns the offset that must lie on the line: of the straight edges, the only flow, or the middle. */
function findCenterOffset(slots) {
  const straightOffsets = slots.flatMap(slot =>
    slot.ports.flatMap((port, index) =>
      port.straightSpan ? [getPortOffset(slot, index)] : [],
    ),
  );
  if (straightOffsets.length > 0) {
    return (
      (straightOffsets[0] + straightOffsets[straightOffsets.length - 1]) / 2
    );
  }
  const flowSlots = slots.filter(
    ({ boundary, ports }) => !boundary && ports[0].edge.role === 'flow',
  );
  if (flowSlots.length === 1) {
    return flowSlots[0].offset;
  }
  const last = slots[slots.length - 1];
  return (last.offset + getSlotRadius(last) - getSlotRadius(slots[0])) / 2;
}

/** Moves the slots apart until no boundary node covers the middle of the side. */
function uncoverMarkers(slots) {
  const straightIndex = slots.findIndex(slot => slot.sortKey === 0);
  const middleIndex =
    straightIndex < 0
      ? Math.min(Math.ceil(slots.length / 2), slots.length - 1)
      : straightIndex;
  [-1, 1].forEach(sign => {
    const half = slots.filter(
      (slot, index) => slot.sortKey !== 0 && index < middleIndex === sign < 0,
    );
    const shift = half.reduce(
      (max, slot) =>
        Math.max(
          max,
          MARKER_WIDTH / 2 + getSlotRadius(slot) - sign * slot.offset,
        ),
      0,
    );
    half.forEach(slot => {
      slot.offset += sign * shift;
    });
  });
}

function spreadSide(side, isTransposed) {
  const { node, line, isHorizontal } = side;
  const slots = listSlots(side);
  for (let index = 1; index < slots.length; index++) {
    slots[index].offset =
      slots[index - 1].offset +
      Math.ceil(getSlotDistance(side, slots, index - 1));
  }
  const centerOffset = findCenterOffset(slots);
  slots.forEach(slot => {
    slot.offset -= centerOffset;
  });
  if (side.hasBoundaries && !node.isFrame && !isTransposed) {
    uncoverMarkers(slots);
  }
  slots.forEach(slot => {
    slot.ports.forEach((port, index) =>
      setPortOffset(port, getPortOffset(slot, index)),
    );
    if (slot.boundary) {
      slot.boundary.offset = slot.offset;
      slot.boundary.portSpread = getPortSpread(slot);
    }
    const radius = getSlotRadius(slot);
    line.extentBefore = Math.max(line.extentBefore, radius - slot.offset);
    line.extentAfter = Math.max(line.extentAfter, radius + slot.offset);
    if (!node.isFrame) {
      const dimension = isHorizontal ? 'height' : 'width';
      const minLength = 2 * (Math.abs(slot.offset) + radius + CORNER_MARGIN);
      node[dimension] = Math.max(node[dimension], minLength);
    }
  });
  side.firstOffset = slots.length > 1 ? slots[0].offset : null;
}

function enlargeHost(host) {
  host.height = Math.max(
    host.height + HOST_GROWTH,
    ...host.boundaries.map(boundary => boundary.height),
  );
}

/**
 * Spreads the ports and boundary nodes of each side along it, and enlarges a
 * node whose side is too short for them.
 */
export function assignPorts({ isTransposed }, grid) {
  const crowdedSides = [];
  grid.sides.forEach(side => {
    if (side.ports.length > 1 || side.hasBoundaries) {
      side.portPitch = getPortPitch(side);
      crowdedSides.push(side);
    }
  });
  const hosts = crowdedSides
    .filter(side => side.hasBoundaries && !side.node.isFrame)
    .map(side => side.node);
  new Set(hosts).forEach(enlargeHost);
  crowdedSides.forEach(side => spreadSide(side, isTransposed));
}
