import { groupItems } from '../../../collections';
import { SPACING } from '../../spacing';
import { createPort, fitPorts, positionPort } from './ports';

// Two arrow heads do not fit side by side on a symbol of this size, so its incoming edges merge.
const MAX_SHARED_PORT_NODE_SIZE = 32;

const LAYOUT_OPTIONS = {
  'elk.algorithm': 'layered',
  'elk.direction': 'RIGHT',
  'elk.json.shapeCoords': 'ROOT',
  'elk.separateConnectedComponents': false,
  // Further sweeps start from a random order, which costs time and may swap branches.
  'elk.layered.thoroughness': 1,
  'elk.layered.considerModelOrder.strategy': 'PREFER_EDGES',
  'elk.layered.nodePlacement.bk.fixedAlignment': 'BALANCED',
  'elk.spacing.nodeNode': SPACING.node,
  'elk.spacing.edgeEdge': SPACING.edge,
  'elk.spacing.edgeNode': SPACING.edgeToNode,
  'elk.spacing.edgeLabel': SPACING.label,
  'elk.spacing.labelNode': SPACING.label,
  'elk.spacing.nodeSelfLoop': SPACING.node,
  'elk.spacing.portPort': 0,
  'elk.layered.spacing.edgeEdgeBetweenLayers': SPACING.edge,
  // Leaves a straight segment for the longest marker.
  'elk.layered.spacing.edgeNodeBetweenLayers': SPACING.edgeToNode + 4,
};

/** elkjs ignores a label without text. */
function createLabels(ownerId, size) {
  return size ? [{ ...size, id: `${ownerId}.label`, text: 'label' }] : [];
}

function createElkNode(node, index) {
  return {
    id: `n${index}`,
    width: node.width,
    height: node.height,
    labels: createLabels(`n${index}`, node.label),
    ports: [],
    layoutOptions: {
      'elk.portConstraints': node.portOffsets ? 'FIXED_POS' : 'FIXED_SIDE',
      ...(node.label && {
        'elk.nodeLabels.placement': 'OUTSIDE V_BOTTOM H_CENTER',
      }),
      ...(node.layerConstraint && {
        'elk.layered.layering.layerConstraint': node.layerConstraint,
      }),
    },
  };
}

/** An edge that ends on `container` itself takes the middle of the widest gap between its other ports. */
function reservePortOffset({ portOffsets, height }, edgeId) {
  if (!portOffsets.has(edgeId)) {
    const offsets = [0, ...portOffsets.values(), height].sort((a, b) => a - b);
    const gaps = offsets
      .slice(1)
      .map((offset, index) => offset - offsets[index]);
    const index = gaps.indexOf(Math.max(...gaps));
    portOffsets.set(edgeId, offsets[index] + gaps[index] / 2);
  }
  return portOffsets.get(edgeId);
}

/** Returns the side of each self loop by edge id. A node's loops take turns, unless its label is below it. */
function assignLoopSides(nodes, edges) {
  return new Map(
    nodes.flatMap(({ id, label }) =>
      edges
        .filter(edge => edge.sourceId === id && edge.targetId === id)
        .map((edge, index) => [
          edge.id,
          index % 2 === 0 || label ? 'NORTH' : 'SOUTH',
        ]),
    ),
  );
}

/** Loops on one side enclose each other, so their labels all go outside the last. */
function moveLoopLabels(edges, elkEdges, loopSides) {
  const loopIndices = [...edges.keys()].filter(index =>
    loopSides.has(edges[index].id),
  );
  const getSideKey = index =>
    edges[index].sourceId + loopSides.get(edges[index].id);
  for (const indices of groupItems(loopIndices, getSideKey).values()) {
    const labels = indices.flatMap(index => elkEdges[index].labels.splice(0));
    elkEdges[indices[indices.length - 1]].labels = labels;
  }
}

/** Adds `port` to the node at `nodeIndex`, unless another edge has added it. Returns its id. */
function addPort({ nodes, elkNodes }, nodeIndex, port, edgeId) {
  const node = nodes[nodeIndex];
  const { ports } = elkNodes[nodeIndex];
  if (node.portOffsets) {
    positionPort(port, node, reservePortOffset(node, edgeId));
  }
  if (!ports.some(({ id }) => id === port.id)) {
    ports.push(port);
  }
  return port.id;
}

function createElkEdge(edge, index, context) {
  const { nodes, loopSides } = context;
  const { isBackward } = edge;
  const getSide = isFirst =>
    loopSides.get(edge.id) ?? (isFirst ? 'EAST' : 'WEST');
  const sourceIndex = nodes.findIndex(({ id }) => id === edge.sourceId);
  const targetIndex = nodes.findIndex(({ id }) => id === edge.targetId);
  const { outline, height } = nodes[targetIndex];
  const targetSide = getSide(isBackward);
  const isPortShared =
    outline &&
    height <= MAX_SHARED_PORT_NODE_SIZE &&
    targetSide === 'WEST' &&
    !edge.targetLabel;
  const sourcePort = createPort(
    `s${index}`,
    getSide(!isBackward),
    edge.sourceLabel,
  );
  const targetPort = createPort(
    isPortShared ? `n${targetIndex}.in` : `t${index}`,
    targetSide,
    edge.targetLabel,
  );
  const sources = [addPort(context, sourceIndex, sourcePort, edge.id)];
  const targets = [addPort(context, targetIndex, targetPort, edge.id)];
  return {
    id: `e${index}`,
    sources: isBackward ? targets : sources,
    targets: isBackward ? sources : targets,
    labels: createLabels(`e${index}`, edge.label),
  };
}

/** Returns the elkjs input for one level. Ids are indices: `n0` a node, `e0` an edge, `s0` and `t0` its ports. */
export function buildElkGraph({ nodes, edges, options }) {
  const elkNodes = nodes.map(createElkNode);
  const loopSides = assignLoopSides(nodes, edges);
  const elkEdges = edges.map((edge, index) =>
    createElkEdge(edge, index, { nodes, elkNodes, loopSides }),
  );
  moveLoopLabels(edges, elkEdges, loopSides);
  elkNodes.forEach((elkNode, index) => fitPorts(elkNode, nodes[index]));
  return {
    id: 'root',
    layoutOptions: {
      ...LAYOUT_OPTIONS,
      'elk.layered.spacing.nodeNodeBetweenLayers':
        options?.layerSpacing ?? SPACING.layer,
    },
    children: elkNodes,
    edges: elkEdges,
  };
}
