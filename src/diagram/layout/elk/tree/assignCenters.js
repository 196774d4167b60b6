import { computeFlowLayout } from '../../flow/computeFlowLayout';
import { SPACING } from '../../spacing';
import { computeElkLayout } from '../computeElkLayout';
import { ELK_MAX_NODE_COUNT } from '../runElk';

const SLOT_WIDTH = 40;
// A parent this near to a child's center moves onto it, which removes a small step from their line.
const SNAP_DISTANCE = 3;

async function computeElkFrames(slots, options) {
  const elkGraph = {
    id: 'root',
    layoutOptions: {
      'elk.algorithm': 'mrtree',
      'elk.direction': 'RIGHT',
      'elk.spacing.nodeNode': SPACING.node,
      'elk.mrtree.weighting': 'MODEL_ORDER',
      'elk.mrtree.edgeRoutingMode': 'MIDDLE_TO_MIDDLE',
    },
    children: slots.map(({ index, height }) => ({
      id: `n${index}`,
      width: SLOT_WIDTH,
      height: height - SPACING.node,
    })),
    edges: slots.slice(1).map(({ index, parent }) => ({
      id: `e${index}`,
      sources: [`n${parent.index}`],
      targets: [`n${index}`],
    })),
  };
  const { children } = await computeElkLayout(elkGraph, options);
  return new Map(children.map(child => [child.id, child]));
}

async function computeFlowFrames(slots, options) {
  const nodes = slots.map(({ index, height }) => ({
    id: `n${index}`,
    parentId: null,
    role: 'step',
    width: SLOT_WIDTH,
    height: height - SPACING.node,
    outline: null,
    label: null,
    padding: null,
    hostId: null,
    overlayId: null,
  }));
  const edges = slots.slice(1).map(({ index, parent }) => ({
    id: `e${index}`,
    sourceId: `n${parent.index}`,
    targetId: `n${index}`,
    role: 'flow',
    isReversed: false,
    label: null,
    sourceLabel: null,
    targetLabel: null,
  }));
  const layout = await computeFlowLayout(
    { kind: 'tree', direction: 'right', options: null, nodes, edges },
    options,
  );
  return layout?.nodes;
}

/** Appends a slot: the space that a tree reserves at one level. `fields.height` includes its margins. */
export function addSlot(slots, parent, fields) {
  const slot = {
    index: slots.length,
    parent,
    level: parent ? parent.level + 1 : 0,
    centerY: 0,
    ...fields,
  };
  slots.push(slot);
  return slot;
}

/** Sets the `centerY` of each of `slots`, whose first is the root, unless `options.signal` aborts. */
export async function assignCenters(slots, options) {
  const frames =
    slots.length > ELK_MAX_NODE_COUNT
      ? await computeFlowFrames(slots, options)
      : await computeElkFrames(slots, options);
  if (!frames) {
    return;
  }
  const centers = slots.map(({ index }) => {
    const { y, height } = frames.get(`n${index}`);
    return Math.round(y + height / 2);
  });
  for (const slot of slots) {
    slot.centerY = centers[slot.index];
  }
  for (let index = slots.length - 1; index > 0; index--) {
    const { parent, centerY } = slots[index];
    if (Math.abs(centerY - centers[parent.index]) <= SNAP_DISTANCE) {
      parent.centerY = centerY;
    }
  }
}
