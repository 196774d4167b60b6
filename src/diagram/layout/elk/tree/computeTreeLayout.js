import { visitInBatches } from '../../../runSteps';
import { SPACING } from '../../spacing';
import { addSlot, assignCenters } from './assignCenters';
import { buildForest } from './buildForest';

const SIBLING_GAP = 20;
const STAFF_DISTANCE = 28;
const STACK_INDENT = 28;
const MIN_STACK_SIZE = 3;
// The gap before a slot of each kind.
const LEVEL_GAPS = { line: SPACING.layer + 8, staff: 20, stack: 14 };

const isLeaf = vertex => vertex.children.length === 0;
const isStaff = vertex => vertex.node.role === 'attachment' && isLeaf(vertex);

function getMaxHeight(vertices) {
  return vertices.reduce((max, { node }) => Math.max(max, node.height), 0);
}

function addLineSlots(slots, parent, vertices) {
  for (const vertex of vertices) {
    const height = vertex.node.height + SIBLING_GAP;
    addSlot(slots, parent, { kind: 'line', vertices: [vertex], height });
  }
}

/** Each slot holds a staff position on either side of the line. Returns the slot where the line goes on. */
function addStaffSlots(slots, parent, staff) {
  let slot = parent;
  for (let index = 0; index < staff.length; index += 2) {
    const vertices = staff.slice(index, index + 2);
    const height = 2 * (STAFF_DISTANCE + getMaxHeight(vertices)) + SIBLING_GAP;
    slot = addSlot(slots, slot, { kind: 'staff', vertices, height });
  }
  return slot;
}

/** A chain of slots lists `leaves` one after another, indented from the side of `parentNode`. */
function addStackSlots(slots, parent, parentNode, leaves) {
  const overhang = STACK_INDENT + getMaxHeight(leaves) - parentNode.height;
  const height = parentNode.height + 2 * Math.max(0, overhang) + SIBLING_GAP;
  let slot = parent;
  for (const leaf of leaves) {
    slot = addSlot(slots, slot, { kind: 'stack', vertices: [leaf], height });
  }
}

function addChildSlots(slots, parent, direction) {
  const { node, edge, children } = parent.vertices[0];
  const slot = addStaffSlots(slots, parent, children.filter(isStaff));
  const members = children.filter(child => !isStaff(child));
  const isStacked =
    direction === 'down' &&
    edge !== null &&
    members.length === children.length &&
    members.length >= MIN_STACK_SIZE &&
    members.every(isLeaf);
  if (isStacked) {
    addStackSlots(slots, slot, node, members);
  } else {
    addLineSlots(slots, slot, members);
  }
}

function* buildSlots(graph) {
  const slots = [];
  // An empty root joins a forest into one tree, which keeps the trees in order.
  const root = addSlot(slots, null, { height: 2 * SPACING.node });
  addLineSlots(slots, root, yield* buildForest(graph));
  // The visit includes the slots that it adds.
  yield* visitInBatches(slots, slot => {
    if (slot.kind === 'line') {
      addChildSlots(slots, slot, graph.direction);
    }
  });
  return slots;
}

/** Returns the x at which each level starts. */
function computeLevelOffsets(slots) {
  const levels = [];
  for (const { level, kind, vertices } of slots) {
    levels[level] ??= { gap: 0, width: 0 };
    const size = levels[level];
    size.gap = Math.max(size.gap, LEVEL_GAPS[kind]);
    for (const { node } of vertices) {
      size.width = Math.max(size.width, node.width);
    }
  }
  let right = 0;
  return levels.map(({ gap, width }) => {
    right += gap + width;
    return right - width;
  });
}

function getTop({ kind, centerY, vertices }, vertex, parentFrame) {
  const { height } = vertex.node;
  if (kind === 'stack') {
    return parentFrame.y + STACK_INDENT;
  }
  if (kind === 'staff') {
    return vertex === vertices[0]
      ? centerY + STAFF_DISTANCE
      : centerY - STAFF_DISTANCE - height;
  }
  return centerY - height / 2;
}

/** A stack is packed tightly from its first node, whatever else its levels hold. */
function getLeft({ kind, level, parent }, levelOffsets, frames) {
  if (kind === 'stack' && parent.kind === 'stack') {
    const previous = frames.get(parent.vertices[0].node.id);
    return previous.x + previous.width + LEVEL_GAPS.stack;
  }
  return levelOffsets[level];
}

function routeConnector(kind, parentFrame, frame) {
  const start = {
    x: parentFrame.x + parentFrame.width,
    y:
      parentFrame.y +
      (kind === 'stack' ? STACK_INDENT : parentFrame.height) / 2,
  };
  if (kind !== 'line') {
    const x = frame.x + frame.width / 2;
    const y = frame.y > start.y ? frame.y : frame.y + frame.height;
    return [start, { x, y: start.y }, { x, y }];
  }
  const end = { x: frame.x, y: frame.y + frame.height / 2 };
  const busX = frame.x - LEVEL_GAPS.line / 2;
  return start.y === end.y
    ? [start, end]
    : [start, { x: busX, y: start.y }, { x: busX, y: end.y }, end];
}

/** Lays out an organizational chart: children on a bus, staff beside the line, and teams as lists. */
export function* computeTreeLayout(graph) {
  const allSlots = yield* buildSlots(graph);
  yield* assignCenters(allSlots);
  const slots = allSlots.slice(1);
  const levelOffsets = computeLevelOffsets(slots);
  const nodes = new Map();
  const edges = new Map();
  yield* visitInBatches(slots, slot => {
    for (const vertex of slot.vertices) {
      const { node, edge } = vertex;
      const parentFrame = nodes.get(edge?.sourceId);
      const frame = {
        x: getLeft(slot, levelOffsets, nodes),
        y: getTop(slot, vertex, parentFrame),
        width: node.width,
        height: node.height,
      };
      nodes.set(node.id, frame);
      if (edge) {
        const points = routeConnector(slot.kind, parentFrame, frame);
        edges.set(edge.id, { points });
      }
    }
  });
  return { nodes, edges };
}
