import { indexById, mapValues } from '../../../collections';
import { SPACING } from '../../spacing';
import { formatPadding } from '../runElk';
import { getTitleSize } from './obstacles';
import { findBackwardEdges } from './orientEdges';
import { createPort, fitPorts } from './ports';

const ROOT_OPTIONS = {
  'elk.algorithm': 'layered',
  'elk.direction': 'RIGHT',
  'elk.json.shapeCoords': 'ROOT',
  'elk.json.edgeCoords': 'ROOT',
  'elk.layered.thoroughness': 3,
};

const FLAT_GRAPH_OPTIONS = {
  'elk.separateConnectedComponents': false,
  'elk.layered.considerModelOrder.strategy': 'PREFER_EDGES',
};

const NESTED_GRAPH_OPTIONS = { 'elk.hierarchyHandling': 'INCLUDE_CHILDREN' };

/** elkjs does not pass these options from a graph on to its containers. */
function getLevelOptions(layerSpacing) {
  return {
    'elk.spacing.nodeNode': SPACING.node,
    'elk.spacing.edgeEdge': SPACING.edge,
    'elk.spacing.edgeNode': SPACING.edgeToNode,
    'elk.spacing.edgeLabel': SPACING.label,
    'elk.spacing.labelNode': SPACING.label,
    'elk.spacing.nodeSelfLoop': SPACING.node,
    'elk.spacing.portPort': 0,
    'elk.layered.spacing.nodeNodeBetweenLayers': layerSpacing,
    'elk.layered.spacing.edgeEdgeBetweenLayers': SPACING.edge,
    // Leaves a straight segment for the longest marker.
    'elk.layered.spacing.edgeNodeBetweenLayers': SPACING.edgeToNode + 4,
    'elk.layered.nodePlacement.bk.fixedAlignment': 'BALANCED',
  };
}

/** elkjs ignores a label without text. */
function createLabels(size) {
  return size ? [{ ...size, text: 'label' }] : [];
}

function createElkNode(node, index) {
  return {
    id: `n${index}`,
    width: node.width,
    height: node.height,
    labels: createLabels(node.label),
    ports: [],
    children: [],
    layoutOptions: {
      'elk.portConstraints': 'FIXED_SIDE',
      'elk.nodeLabels.placement': 'OUTSIDE V_BOTTOM H_CENTER',
    },
  };
}

function getContainerOptions(node, { width, height }, isIndented) {
  const padding = mapValues(
    node.padding,
    size => size + SPACING.containerMargin,
  );
  if (isIndented) {
    padding.top = getTitleSize(node).height + SPACING.label;
  }
  return {
    ...getLevelOptions(SPACING.layer),
    'elk.padding': formatPadding(padding),
    'elk.nodeSize.constraints': 'MINIMUM_SIZE',
    'elk.nodeSize.minimum': `(${width},${height})`,
  };
}

function createElkEdge(edge, index, isBackward, elkNodes) {
  const isLoop = edge.sourceId === edge.targetId;
  const addPort = (portId, nodeId, label, isFirst) => {
    const flowSide = isFirst ? 'EAST' : 'WEST';
    const port = createPort(portId, isLoop ? 'NORTH' : flowSide, label);
    elkNodes.get(nodeId).ports.push(port);
    return [portId];
  };
  const sources = addPort(
    `s${index}`,
    edge.sourceId,
    edge.sourceLabel,
    !isBackward,
  );
  const targets = addPort(
    `t${index}`,
    edge.targetId,
    edge.targetLabel,
    isBackward,
  );
  return {
    id: `e${index}`,
    sources: isBackward ? targets : sources,
    targets: isBackward ? sources : targets,
    labels: createLabels(edge.label),
  };
}

/**
 * Returns the elkjs input for `graph`. Ids are indices: `n0` a node, `e0` an edge, `s0` and `t0` its
 * ports. The content of the containers in `indentedIds` starts past their title.
 */
export function buildElkGraph(graph, indentedIds) {
  const { nodes, edges, options } = graph;
  const elkNodes = new Map(
    nodes.map((node, index) => [node.id, createElkNode(node, index)]),
  );
  const backwardEdges = findBackwardEdges(indexById(nodes), edges);
  const isNested = nodes.some(node => node.parentId);
  const root = {
    id: 'root',
    layoutOptions: {
      ...ROOT_OPTIONS,
      ...(isNested ? NESTED_GRAPH_OPTIONS : FLAT_GRAPH_OPTIONS),
      ...getLevelOptions(options?.layerSpacing ?? SPACING.layer),
    },
    children: [],
    edges: edges.map((edge, index) =>
      createElkEdge(edge, index, backwardEdges.has(edge), elkNodes),
    ),
  };
  for (const node of nodes) {
    (elkNodes.get(node.parentId) ?? root).children.push(elkNodes.get(node.id));
  }
  for (const node of nodes) {
    const elkNode = elkNodes.get(node.id);
    // Other outlines would lose their proportions, so their edges move closer together instead.
    if (!node.outline || node.padding) {
      fitPorts(elkNode);
    }
    if (elkNode.children.length > 0) {
      Object.assign(
        elkNode.layoutOptions,
        getContainerOptions(node, elkNode, indentedIds.has(node.id)),
      );
    }
  }
  return root;
}
