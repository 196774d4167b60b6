import { occupiesCells } from '../graph/buildFlowGraph';
import { visitInBatches } from '../../../runSteps';

const MIN_ISOLATED_ROW_LENGTH = 3;

function createVertex(node) {
  return {
    pendingCount: 0,
    flowCount: 0,
    visitState: 0,
    isLeading: true,
    isSender: false,
    isScheduled: false,
    group: null,
    node,
    outgoing: [],
    column: node.marginColumnCount,
  };
}

/** Requires `to` to lie at least `distance` columns after `from`, margins aside. */
export function addConstraint(from, to, distance, edge) {
  const length =
    distance + from.node.marginColumnCount + to.node.marginColumnCount;
  from.outgoing.push({ isBack: false, to, length, edge });
  to.pendingCount++;
  to.flowCount += edge ? 1 : 0;
}

function joinsTwoPools({ role, source, target, tail, head }) {
  return (
    role === 'message' &&
    source.pool !== target.pool &&
    occupiesCells(tail) &&
    occupiesCells(head)
  );
}

function markConnectedEnd(end) {
  for (
    let node = end;
    node && !node.isConnected;
    node = node.host ?? node.scope
  ) {
    node.isConnected = true;
  }
}

/** Marks the nodes whose column depends on another node. */
export function markConnectedNodes({ edges }) {
  for (const edge of edges) {
    if (edge.isOrdering || joinsTwoPools(edge)) {
      markConnectedEnd(edge.source);
      markConnectedEnd(edge.target);
    }
  }
}

/** Arranges the unconnected children of `parent` in rows instead of one column. */
function chainIsolatedNodes(parent) {
  const nodes = parent.children.filter(
    node => !node.isConnected && !node.isBand && !node.owner,
  );
  const rowLength = Math.max(
    MIN_ISOLATED_ROW_LENGTH,
    Math.ceil(Math.sqrt(nodes.length)),
  );
  nodes.forEach((node, index) => {
    if (index % rowLength > 0) {
      nodes[index - 1].nextIsolated = node;
      addConstraint(nodes[index - 1].exit, node.entry, 1, null);
    }
  });
}

function encloseChildren(container) {
  const children = container.children.filter(node => !node.owner);
  const isSource = node => node.entry.pendingCount === 0;
  [
    ...children.filter(isSource),
    ...children.filter(node => !isSource(node)),
  ].forEach(child => {
    addConstraint(container.entry, child.entry, 0, null);
    addConstraint(child.exit, container.exit, 0, null);
  });
}

/** Groups the sender and the receiver, unless a pool would be in the group twice. */
function groupMessageEnds({ source, target }) {
  const sender = (source.host ?? source).entry;
  const receiver = (target.host ?? target).entry;
  const group = [
    ...(sender.group ?? [sender]),
    ...(receiver.group ?? [receiver]),
  ];
  if (new Set(group.map(vertex => vertex.node.pool)).size === group.length) {
    sender.isSender = true;
    group.forEach(vertex => {
      vertex.group = group;
    });
  }
}

/**
 * Builds the graph of column constraints and returns its vertices. A container
 * has an entry and an exit vertex around its children; any other node has one
 * vertex. Vertices of one `group` should share a column.
 */
export function* buildConstraints({
  root,
  cellNodes,
  bands,
  containers,
  edges,
}) {
  const vertices = [];
  yield* visitInBatches(cellNodes, node => {
    if (!node.owner) {
      node.entry = createVertex(node);
      node.exit = node.isFrame ? createVertex(node) : node.entry;
      vertices.push(node.entry);
    }
  });
  containers.forEach(container => vertices.push(container.exit));
  yield* visitInBatches(edges, edge => {
    if (edge.isOrdering) {
      const { source, target } = edge;
      addConstraint(
        (source.host ?? source).exit,
        (target.host ?? target).entry,
        1,
        edge,
      );
    }
  });
  [root, ...bands, ...containers].forEach(chainIsolatedNodes);
  containers.forEach(encloseChildren);

  const messages = edges.filter(joinsTwoPools);
  const startsProcess = edge => edge.target.role === 'start';
  messages.filter(startsProcess).forEach(groupMessageEnds);
  messages.filter(edge => !startsProcess(edge)).forEach(groupMessageEnds);
  return vertices;
}
