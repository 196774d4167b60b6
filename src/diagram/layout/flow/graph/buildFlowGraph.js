import { visitInBatches } from '../../../runSteps';
import { createNode, transposeSize } from './createNode';

const MIN_BAR_ASPECT_RATIO = 3;

function hasBandRole(node) {
  return node.role === 'pool' || node.role === 'lane';
}

function canHostBoundary(node) {
  return (
    !hasBandRole(node) && node.role !== 'boundary' && node.role !== 'overlay'
  );
}

/** Resolves `hostId`, `overlayId` and `parentId` to nodes. */
function linkNodes(inputs, nodes, nodesById, root) {
  for (const node of nodes) {
    const { hostId, overlayId } = inputs[node.index];
    const host = node.role === 'boundary' && nodesById.get(hostId);
    if (host && canHostBoundary(host)) {
      node.host = host;
      host.boundaries = [...host.boundaries, node];
    }
    const overlay = overlayId && nodesById.get(overlayId);
    if (overlay && !hasBandRole(node) && node.role !== 'overlay') {
      node.overlay = overlay;
      overlay.isFrame = true;
      overlay.members ??= [];
      overlay.members.push(node.host ?? node);
    }
  }
  for (const node of nodes) {
    if (!node.host && !node.isFrame) {
      const parent = nodesById.get(inputs[node.index].parentId) ?? root;
      if (parent.children.length === 0) {
        parent.children = [];
      }
      parent.children.push(node);
    }
  }
}

/** Makes `node` a member of the band or container `parent`. */
export function setParent(node, parent) {
  node.parent = parent;
  node.scope = parent.isBand ? parent.scope : parent;
  node.depth = node.scope.depth + 1;
  node.pool = parent.pool;
  node.bandIndex = parent.bandIndex;
}

export function isAncestor(ancestor, node) {
  let current = node.parent;
  while (current && current !== ancestor) {
    current = current.parent;
  }
  return current === ancestor;
}

/** Classifies the descendants of `parent`, and lists frames outermost first. */
function classifyChildren(parent, flowGraph) {
  for (const node of parent.children) {
    setParent(node, parent);
    node.isBand = hasBandRole(node) && node.scope === flowGraph.root;
    node.isFrame = node.isBand || node.children.length > 0;
    node.isBar =
      node.role === 'parallel' &&
      node.height >= MIN_BAR_ASPECT_RATIO * node.width;
    if (node.isBand) {
      node.bandIndex = flowGraph.bands.push(node);
      node.pool = parent.pool ?? (node.role === 'pool' ? node : null);
    } else if (node.isFrame) {
      flowGraph.containers.push(node);
    }
    for (let index = 0; index < node.boundaries.length; index++) {
      setParent(node.boundaries[index], parent);
    }
    if (node.isFrame) {
      classifyChildren(node, flowGraph);
    }
  }
}

/** Whether `node` takes cells of the grid; other nodes follow those that do. */
export function occupiesCells(node) {
  return (
    !node.host && !node.isBand && !(node.isFrame && node.role === 'overlay')
  );
}

function createEdge(input, index, nodesById, isTransposed) {
  const { isReversed } = input;
  const source = nodesById.get(isReversed ? input.targetId : input.sourceId);
  const target = nodesById.get(isReversed ? input.sourceId : input.targetId);
  const sourceLabel = isReversed ? input.targetLabel : input.sourceLabel;
  const targetLabel = isReversed ? input.sourceLabel : input.targetLabel;
  let tail = source.host ?? source;
  let head = target.host ?? target;
  while (tail.scope !== head.scope) {
    if (tail.depth > head.depth) {
      tail = tail.scope;
    } else {
      head = head.scope;
    }
  }
  // A compensation handler follows its boundary event as an error handler does.
  const isHandlerLink =
    input.role === 'attachment' &&
    source.host !== null &&
    (target.role === 'step' || target.role === 'container');
  return {
    isForward: false,
    isInsideRun: false,
    isDuplicate: false,
    route: null,
    placedLabel: null,
    placedSourceLabel: null,
    placedTargetLabel: null,
    index,
    id: input.id,
    role: input.role,
    isReversed: Boolean(isReversed),
    source,
    target,
    // The source and the target, or their hosts and ancestors, in one scope.
    tail,
    head,
    label: isTransposed ? transposeSize(input.label) : input.label,
    sourceLabel: isTransposed ? transposeSize(sourceLabel) : sourceLabel,
    targetLabel: isTransposed ? transposeSize(targetLabel) : targetLabel,
    isOrdering:
      (input.role === 'flow' || isHandlerLink) &&
      tail !== head &&
      occupiesCells(tail) &&
      occupiesCells(head),
  };
}

function linkEdges(edges, nodeCount) {
  const pairKeys = new Set();
  for (const edge of edges) {
    const { source, target, tail, head } = edge;
    const pairKey = source.index * nodeCount + target.index;
    edge.isDuplicate = pairKeys.has(pairKey);
    pairKeys.add(pairKey);
    if (tail !== head) {
      tail.edges.push(edge);
      head.edges.push(edge);
    }
  }
}

/**
 * Converts the input of computeLayout to linked nodes and edges that run left
 * to right. The later phases write their results into them.
 */
export function* buildFlowGraph(graph) {
  const isTransposed = graph.direction === 'down';
  const root = createNode({ role: 'root', width: 0, height: 0 }, -1, false);
  const nodesById = new Map();
  const nodes = [];
  yield* visitInBatches(graph.nodes, (input, index) => {
    const node = createNode(input, index, isTransposed);
    nodesById.set(node.id, node);
    nodes[index] = node;
  });
  linkNodes(graph.nodes, nodes, nodesById, root);

  const flowGraph = {
    isTransposed,
    isProcess: graph.kind === 'flow',
    root,
    nodes,
    overlays: nodes.filter(node => node.isFrame),
    bands: [],
    containers: [],
    edges: [],
  };
  flowGraph.overlays.forEach(overlay => setParent(overlay, root));
  classifyChildren(root, flowGraph);
  flowGraph.cellNodes = nodes.filter(occupiesCells);
  yield* visitInBatches(graph.edges, (input, index) => {
    flowGraph.edges[index] = createEdge(input, index, nodesById, isTransposed);
  });
  linkEdges(flowGraph.edges, nodes.length);
  return flowGraph;
}
