import { adjustBranches, isForwardEdge } from './adjustBranches';
import { assignOwners, listOwnedAttachments } from './assignOwners';
import { buildConstraints, markConnectedNodes } from './buildConstraints';
import { markBackEdges } from './markBackEdges';
import { separateOverlay } from './separateOverlay';

/**
 * Assigns longest-path columns and returns the vertices in topological order.
 * A vertex waits for the rest of its group, so that messages run straight. If
 * groups wait for each other, one sender goes ahead alone.
 */
function scheduleVertices(vertices) {
  const order = [];
  const waiting = new Set();
  const scheduleVertex = vertex => {
    vertex.isScheduled = true;
    order.push(vertex);
  };
  const scheduleGroupMember = vertex => {
    vertex.column = Math.max(...vertex.group.map(member => member.column));
    waiting.delete(vertex);
    scheduleVertex(vertex);
  };
  const releaseVertex = vertex => {
    if (!vertex.group) {
      scheduleVertex(vertex);
    } else if (vertex.group.some(member => member.pendingCount > 0)) {
      waiting.add(vertex);
    } else {
      vertex.group
        .filter(member => !member.isScheduled)
        .forEach(scheduleGroupMember);
    }
  };

  vertices.filter(vertex => vertex.pendingCount === 0).forEach(releaseVertex);
  for (let position = 0; position < vertices.length; position++) {
    if (position === order.length) {
      const candidates = Array.from(waiting);
      scheduleGroupMember(
        candidates.find(vertex => vertex.isSender) ?? candidates[0],
      );
    }
    const { outgoing, column } = order[position];
    for (let index = 0; index < outgoing.length; index++) {
      const { to, length, isBack } = outgoing[index];
      if (!isBack) {
        to.column = Math.max(to.column, column + length);
        if (--to.pendingCount === 0) {
          releaseVertex(to);
        }
      }
    }
  }
  return order;
}

/** Moves each unbranched path from a source up to the node that it leads to. */
function tightenLeadingPaths(order) {
  for (const vertex of order) {
    if (vertex.flowCount > 1 || vertex.group) {
      vertex.isLeading = false;
    }
    const continuesPath =
      vertex.isLeading && vertex.outgoing.filter(isForwardEdge).length === 1;
    for (const constraint of vertex.outgoing) {
      if (!continuesPath && isForwardEdge(constraint)) {
        constraint.to.isLeading = false;
      }
    }
  }
  order
    .filter(vertex => vertex.isLeading && !vertex.node.isFrame)
    .reverse()
    .forEach(vertex => {
      const constraints = vertex.outgoing.filter(({ isBack }) => !isBack);
      if (constraints.some(isForwardEdge)) {
        vertex.column = constraints.reduce(
          (column, { to, length }) => Math.min(column, to.column - length),
          Infinity,
        );
      }
    });
}

function fitContainerColumns(container) {
  container.column = Infinity;
  container.lastColumn = 0;
  container.children.forEach(child => {
    if (!child.owner) {
      container.column = Math.min(
        container.column,
        child.column - child.marginColumnCount,
      );
      container.lastColumn = Math.max(
        container.lastColumn,
        child.lastColumn + child.marginColumnCount,
      );
    }
  });
}

/**
 * Sets `column` and `lastColumn` of every node in the flow, `isForward` of the
 * edges that follow the direction, and the `owner` of every attachment.
 */
export function* assignColumns(flowGraph) {
  const { root, containers, overlays } = flowGraph;
  markConnectedNodes(flowGraph);
  const attachments = listOwnedAttachments(flowGraph);
  const vertices = yield* buildConstraints(flowGraph);
  markBackEdges(vertices);
  for (const vertex of vertices) {
    adjustBranches(vertex);
  }
  overlays.forEach(overlay => separateOverlay(overlay, vertices));
  yield;
  const order = scheduleVertices(vertices);
  tightenLeadingPaths(order);

  flowGraph.sortedNodes = [];
  for (const vertex of order) {
    const { node, column, outgoing } = vertex;
    if (vertex === node.entry) {
      node.column = column;
      node.lastColumn = column;
      root.lastColumn = Math.max(
        root.lastColumn,
        column + node.marginColumnCount,
      );
      flowGraph.sortedNodes.push(node);
    }
    for (const { edge, isBack } of outgoing) {
      if (edge && !isBack) {
        edge.isForward = true;
        edge.tail.forwardExitCount++;
        edge.head.forwardEntryCount++;
      }
    }
  }
  [...containers].reverse().forEach(fitContainerColumns);
  assignOwners(attachments);
}
