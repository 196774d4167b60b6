const LANE_HEADER_SIZE = 30;

const SIZES = {
  step: [110, 60],
  start: [36, 36],
  end: [36, 36],
  boundary: [36, 36],
  decision: [48, 48],
  parallel: [48, 48],
  attachment: [40, 50],
  container: [120, 80],
  overlay: [80, 60],
  pool: [200, 60],
  lane: [200, 90],
};
const DIAMOND = [
  { x: 24, y: 0 },
  { x: 48, y: 24 },
  { x: 24, y: 48 },
  { x: 0, y: 24 },
];
const CIRCLE = Array.from({ length: 16 }, (_, index) => ({
  x: 18 + 18 * Math.cos((index * Math.PI) / 8),
  y: 18 + 18 * Math.sin((index * Math.PI) / 8),
}));
const OUTLINES = {
  start: CIRCLE,
  end: CIRCLE,
  boundary: CIRCLE,
  decision: DIAMOND,
  parallel: DIAMOND,
};

function getPadding(role, direction) {
  const padding = { top: 0, right: 0, bottom: 0, left: 0 };
  if (role === 'pool' || role === 'lane') {
    return {
      ...padding,
      [direction === 'down' ? 'top' : 'left']: LANE_HEADER_SIZE,
    };
  }
  return role === 'container' || role === 'overlay'
    ? { ...padding, top: 20 }
    : null;
}

function createNode(id, fields, direction) {
  const { role = 'step' } = fields;
  const [width, height] = SIZES[role];
  return {
    id,
    parentId: null,
    role,
    width,
    height,
    outline: OUTLINES[role] ?? null,
    label: null,
    padding: getPadding(role, direction),
    hostId: null,
    overlayId: null,
    ...fields,
  };
}

/**
 * Builds a layout graph. Each of `paths` is 'a b c', or ['a b c', edgeFields],
 * and gives the edges 'a-b' and 'b-c'. `nodes` maps an id to a role or to node
 * fields; any other id is a step.
 */
export function createGraph({
  paths = [],
  nodes = {},
  direction = 'right',
  kind = 'flow',
}) {
  const nodeIds = new Set(Object.keys(nodes));
  const edgesById = new Map();
  paths.forEach(path => {
    const [text, fields] = typeof path === 'string' ? [path] : path;
    const ids = text.split(' ');
    ids.forEach(id => nodeIds.add(id));
    ids.slice(1).forEach((targetId, index) => {
      const pairId = `${ids[index]}-${targetId}`;
      const id = edgesById.has(pairId) ? `${pairId}-${edgesById.size}` : pairId;
      edgesById.set(id, {
        id,
        sourceId: ids[index],
        targetId,
        role: 'flow',
        isReversed: false,
        label: null,
        sourceLabel: null,
        targetLabel: null,
        ...fields,
      });
    });
  });
  return {
    kind,
    direction,
    nodes: [...nodeIds].map(id =>
      createNode(
        id,
        typeof nodes[id] === 'string' ? { role: nodes[id] } : (nodes[id] ?? {}),
        direction,
      ),
    ),
    edges: [...edgesById.values()],
  };
}
