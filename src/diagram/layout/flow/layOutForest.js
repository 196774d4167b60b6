import { SPACING } from '../spacing';
import { createBounds } from './geometry/buildResult';

function listSubtreesBreadthFirst(graph, isTransposed) {
  const subtreesById = new Map();
  const subtrees = graph.nodes.map(({ id, width, height }) => {
    const subtree = {
      id,
      width: isTransposed ? height : width,
      height: isTransposed ? width : height,
      parent: null,
      children: [],
      depth: 0,
      // Relative to the parent's center until placeSubtrees.
      centerY: 0,
      extentAbove: 0,
      extentBelow: 0,
    };
    subtreesById.set(id, subtree);
    return subtree;
  });
  graph.edges.forEach(({ sourceId, targetId }) => {
    const child = subtreesById.get(targetId);
    child.parent = subtreesById.get(sourceId);
    child.parent.children.push(child);
  });
  const queue = subtrees.filter(({ parent }) => !parent);
  for (let index = 0; index < queue.length; index++) {
    const { children, depth } = queue[index];
    children.forEach(child => {
      child.depth = depth + 1;
      queue.push(child);
    });
  }
  return { subtrees: queue, subtreesById };
}

/** Stacks `siblings` from 0 downward and returns their total height. */
function stackSubtrees(siblings) {
  let bottom = -SPACING.node;
  siblings.forEach(subtree => {
    subtree.centerY = bottom + SPACING.node + subtree.extentAbove;
    bottom = subtree.centerY + subtree.extentBelow;
  });
  return Math.max(0, bottom);
}

function centerOnChildren(subtree) {
  const { children, height } = subtree;
  const stackHeight = stackSubtrees(children);
  const centerY =
    children.length > 0
      ? (children[0].centerY + children[children.length - 1].centerY) / 2
      : 0;
  children.forEach(child => {
    child.centerY -= centerY;
  });
  subtree.extentAbove = Math.max(height / 2, centerY);
  subtree.extentBelow = Math.max(height / 2, stackHeight - centerY);
}

/** Returns the left edge of each depth, and of the one after the last. */
function listDepthOffsets(subtrees) {
  const offsets = [0];
  subtrees.forEach(({ depth, width }) => {
    offsets[depth + 1] = Math.max(
      offsets[depth + 1] ?? 0,
      offsets[depth] + width + SPACING.layer,
    );
  });
  return offsets;
}

function listConnectorPoints(
  { parent, depth, centerY },
  offsets,
  isTransposed,
) {
  const createPoint = (x, y) => (isTransposed ? { x: y, y: x } : { x, y });
  const start = createPoint(
    offsets[parent.depth] + parent.width,
    parent.centerY,
  );
  const end = createPoint(offsets[depth], centerY);
  const bendX = offsets[depth] - SPACING.layer / 2;
  return parent.centerY === centerY
    ? [start, end]
    : [
        start,
        createPoint(bendX, parent.centerY),
        createPoint(bendX, centerY),
        end,
      ];
}

/**
 * Lays out a forest of plain nodes without labels, each parent centered between
 * its first and last child. Yields after each phase.
 */
export function* layOutForest(graph) {
  const isTransposed = graph.direction === 'down';
  const { subtrees, subtreesById } = listSubtreesBreadthFirst(
    graph,
    isTransposed,
  );
  yield;
  [...subtrees].reverse().forEach(centerOnChildren);
  const offsets = listDepthOffsets(subtrees);
  const { width, height } = createBounds(
    0,
    0,
    Math.max(0, offsets[offsets.length - 1] - SPACING.layer),
    stackSubtrees(subtrees.filter(({ parent }) => !parent)),
    isTransposed,
  );
  yield;
  const nodes = new Map();
  subtrees.forEach(subtree => {
    subtree.centerY += subtree.parent?.centerY ?? 0;
    const bounds = createBounds(
      offsets[subtree.depth],
      subtree.centerY - subtree.height / 2,
      subtree.width,
      subtree.height,
      isTransposed,
    );
    bounds.label = null;
    nodes.set(subtree.id, bounds);
  });
  yield;
  const edges = new Map();
  graph.edges.forEach(({ id, targetId }) =>
    edges.set(id, {
      points: listConnectorPoints(
        subtreesById.get(targetId),
        offsets,
        isTransposed,
      ),
      label: null,
      sourceLabel: null,
      targetLabel: null,
    }),
  );
  return { width, height, nodes, edges };
}
