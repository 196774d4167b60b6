import { visitInBatches } from '../../../runSteps';

/** Stacks the subtrees of `slot`'s children, and returns how far its own subtree reaches from its center. */
function centerOnChildren({ children, height }, subtrees) {
  let bottom = 0;
  for (const { index } of children) {
    const subtree = subtrees[index];
    subtree.offset = bottom + subtree.extentAbove;
    bottom = subtree.offset + subtree.extentBelow;
  }
  const middle =
    children.length > 0
      ? (subtrees[children[0].index].offset +
          subtrees[children[children.length - 1].index].offset) /
        2
      : 0;
  return {
    // From the top of the stack of siblings to this slot's center.
    offset: 0,
    // From the top of the stack of children to this slot's center.
    middle,
    extentAbove: Math.max(height / 2, middle),
    extentBelow: Math.max(height / 2, bottom - middle),
  };
}

/**
 * Returns the center of each of `slots`, in which a parent precedes its children. Subtrees lie one
 * below the other, and each parent is centered between its first and last child.
 */
export function* stackSubtrees(slots) {
  const subtrees = new Array(slots.length);
  yield* visitInBatches([...slots].reverse(), slot => {
    subtrees[slot.index] = centerOnChildren(slot, subtrees);
  });
  const centers = [subtrees[0].extentAbove];
  for (const { index, parent } of slots.slice(1)) {
    const stackTop = centers[parent.index] - subtrees[parent.index].middle;
    centers[index] = stackTop + subtrees[index].offset;
  }
  return centers;
}
