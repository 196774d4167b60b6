import { SPACING } from '../../spacing';
import { computeElkLayout } from '../computeElkLayout';
import { ELK_MAX_NODE_COUNT } from '../runElk';
import { stackSubtrees } from './stackSubtrees';

const SLOT_WIDTH = 40;
// A parent this near to a child's center moves onto it, which removes a small step from their line.
const SNAP_DISTANCE = 3;

function* computeElkCenters(slots) {
  const { children } = yield* computeElkLayout({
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
  });
  return children.map(({ y, height }) => y + height / 2);
}

/** Appends a slot: the space that a tree reserves at one level. `fields.height` includes its margins. */
export function addSlot(slots, parent, fields) {
  const slot = {
    centerY: 0,
    index: slots.length,
    parent,
    children: [],
    level: parent ? parent.level + 1 : 0,
    ...fields,
  };
  slots.push(slot);
  parent?.children.push(slot);
  return slot;
}

/** Sets the `centerY` of each of `slots`, whose first is the root. */
export function* assignCenters(slots) {
  const computeCenters =
    slots.length > ELK_MAX_NODE_COUNT ? stackSubtrees : computeElkCenters;
  const centers = (yield* computeCenters(slots)).map(Math.round);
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
