import { getBoundingBox, getCenter } from '../../../geometry';
import { visitInBatches } from '../../../runSteps';
import { addSlot, assignCenters } from './assignCenters';
import { buildForest } from './buildForest';

const MAIN_TOPIC_MARGIN = 14;
const TOPIC_MARGIN = 5;
// Sets the first and the last of a topic's children apart from their cousins.
const OUTER_TOPIC_MARGIN = 12;
const MAIN_BRANCH_LENGTH = 56;
const BRANCH_LENGTH = 32;
// A taller fan of branches gets longer curves, up to MAX_BRANCH_GROWTH.
const BRANCH_GROWTH_RATIO = 0.08;
const MAX_BRANCH_GROWTH = 80;
const CONTOUR_RESOLUTION = 8;

function* buildSlots(root, mainTopics) {
  const slots = [];
  addSlot(slots, null, {
    vertex: { ...root, children: mainTopics },
    height: root.node.height + 2 * MAIN_TOPIC_MARGIN,
  });
  // The visit includes the slots that it adds.
  yield* visitInBatches(slots, parent => {
    const { children } = parent.vertex;
    const getMargin = isOuter => {
      const margin = isOuter ? OUTER_TOPIC_MARGIN : TOPIC_MARGIN;
      return parent.level === 0 ? MAIN_TOPIC_MARGIN : margin;
    };
    children.forEach((vertex, childIndex) => {
      const marginTop = getMargin(childIndex === 0);
      const marginBottom = getMargin(childIndex === children.length - 1);
      const height = marginTop + vertex.node.height + marginBottom;
      addSlot(slots, parent, { vertex, height, marginTop });
    });
  });
  return slots;
}

/** Records, for each y within `bounds`, how far to the right the topics and branches reach. */
function createContour(bounds) {
  const getIndex = y => Math.floor((y - bounds.y) / CONTOUR_RESOLUTION);
  const extents = new Float64Array(getIndex(bounds.y + bounds.height) + 1);
  return {
    getRight({ y, height }) {
      const lastIndex = getIndex(y + height);
      let right = 0;
      for (let index = getIndex(y); index <= lastIndex; index++) {
        right = extents[index] > right ? extents[index] : right;
      }
      return right;
    },
    setRight: ({ y, height }, right) =>
      extents.fill(right, getIndex(y), getIndex(y + height) + 1),
  };
}

/**
 * Sets the `frame` and the branch `points` of each slot, right of a root whose center is the origin.
 * Children follow their own parent, so a long label moves no other branch. A branch runs straight
 * until it has passed every topic beside it, and curves from there.
 */
function* positionTopics(slots) {
  const root = slots[0];
  const { width, height } = root.vertex.node;
  root.frame = { x: -width / 2, y: -height / 2, width, height };
  yield* visitInBatches(slots.slice(1), slot => {
    const { node } = slot.vertex;
    const y = slot.centerY - root.centerY - slot.height / 2 + slot.marginTop;
    slot.frame = { x: 0, y, width: node.width, height: node.height };
  });
  const contour = createContour(getBoundingBox(slots.map(slot => slot.frame)));
  contour.setRight(root.frame, width / 2);

  const parents = slots.filter(slot => slot.children.length > 0);
  yield* visitInBatches(parents, parent => {
    const start = {
      x: parent.frame.x + parent.frame.width,
      y: getCenter(parent.frame).y,
    };
    const fan = getBoundingBox([
      start,
      ...parent.children.map(slot => slot.frame),
    ]);
    const fork = { x: contour.getRight(fan), y: start.y };
    const left =
      fork.x +
      (parent === root ? MAIN_BRANCH_LENGTH : BRANCH_LENGTH) +
      Math.min(MAX_BRANCH_GROWTH, Math.round(fan.height * BRANCH_GROWTH_RATIO));
    contour.setRight(fan, left);
    for (const child of parent.children) {
      const end = { x: left, y: getCenter(child.frame).y };
      child.frame.x = left;
      child.points = fork.x > start.x ? [start, fork, end] : [start, end];
      contour.setRight(child.frame, left + child.frame.width);
    }
  });
}

/** Returns the slots of one side of `root`, mirrored when `isLeft`. */
function* computeSide(root, isLeft) {
  // Main topics run clockwise, so adding or deleting one moves at most one other across.
  const rightCount = Math.ceil(root.children.length / 2);
  const mainTopics = isLeft
    ? root.children.slice(rightCount).reverse()
    : root.children.slice(0, rightCount);
  const slots = yield* buildSlots(root, mainTopics);
  if (mainTopics.length > 0) {
    yield* assignCenters(slots);
  }
  yield* positionTopics(slots);
  if (isLeft) {
    yield* visitInBatches(slots.slice(1), slot => {
      slot.frame.x = -slot.frame.x - slot.frame.width;
      slot.points = slot.points.map(({ x, y }) => ({ x: -x, y }));
    });
  }
  return slots;
}

/** Lays out main topics on both sides of the root. Further roots, if any, follow below. */
export function* computeMindMapLayout(graph) {
  const nodes = new Map();
  const edges = new Map();
  let top = 0;
  for (const root of yield* buildForest(graph)) {
    const slots = [
      ...(yield* computeSide(root, false)),
      ...(yield* computeSide(root, true)),
    ];
    const bounds = getBoundingBox(slots.map(slot => slot.frame));
    const offsetY = top - bounds.y;
    const movePoint = ({ x, y }) => ({ x, y: y + offsetY });
    yield* visitInBatches(slots, ({ vertex, frame, points }) => {
      frame.y += offsetY;
      nodes.set(vertex.node.id, frame);
      if (vertex.edge) {
        edges.set(vertex.edge.id, { points: points.map(movePoint) });
      }
    });
    top += bounds.height + MAIN_BRANCH_LENGTH;
  }
  return { nodes, edges };
}
