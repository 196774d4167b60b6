import { isAncestor } from '../graph/buildFlowGraph';
import { containsGridPoint } from '../routes/terminals';

function encloseNodes(overlay, nodes) {
  overlay.column = Math.min(...nodes.map(node => node.column));
  overlay.lastColumn = Math.max(...nodes.map(node => node.lastColumn));
  overlay.row = Math.min(...nodes.map(node => node.row - node.rowsAbove));
  overlay.rowsBelow =
    Math.max(...nodes.map(node => node.row + node.rowsBelow)) - overlay.row;
}

function sharesCells(overlay, node) {
  return (
    node.column <= overlay.lastColumn &&
    node.lastColumn >= overlay.column &&
    node.row - node.rowsAbove <= overlay.row + overlay.rowsBelow &&
    node.row + node.rowsBelow >= overlay.row
  );
}

/** Fits `overlay` around its members, and around those of `obstacles` that its frame would cut. */
function fitOverlay(overlay, index, obstacles) {
  const nodes = [];
  const isCut = node =>
    sharesCells(overlay, node) &&
    !nodes.includes(node) &&
    !nodes.every(each => isAncestor(node, each));
  for (
    let addedNodes = overlay.members;
    addedNodes.length > 0;
    addedNodes = obstacles.filter(isCut)
  ) {
    nodes.push(...addedNodes);
    encloseNodes(overlay, nodes);
  }
  // The fraction gives the borders of each overlay lines of their own.
  overlay.depth = Math.min(...nodes.map(node => node.depth)) - 1 / (index + 2);
}

/** Sets the cells of each overlay. A frame on which an edge ends passes through no container or bar. */
export function fitOverlays({ overlays, cellNodes, edges }) {
  if (overlays.length === 0) {
    return;
  }
  const obstacles = cellNodes.filter(node => node.isFrame || node.isBar);
  const edgeEnds = new Set(edges.flatMap(edge => [edge.source, edge.target]));
  overlays.forEach((overlay, index) =>
    fitOverlay(overlay, index, edgeEnds.has(overlay) ? obstacles : []),
  );
}

/** Lists the overlays whose members share a parent, and whose frame takes in another node. */
export function listIntrudedOverlays({ overlays }) {
  return overlays.filter(overlay => {
    const { parent } = overlay.members[0];
    return (
      overlay.members.every(
        node => node.parent === parent && node.overlay === overlay,
      ) &&
      parent.children.some(
        node =>
          node.overlay !== overlay &&
          node.owner?.overlay !== overlay &&
          containsGridPoint(overlay, node.x, node.y),
      )
    );
  });
}

/** Returns `graph` with each of `overlays` as a container, which admits only its members. */
export function convertOverlaysToContainers(graph, overlays) {
  const parentIds = new Map(
    overlays.map(({ id, members }) => [id, members[0].parent.id]),
  );
  const convertNode = node => {
    if (parentIds.has(node.id)) {
      return {
        ...node,
        role: 'container',
        parentId: parentIds.get(node.id),
        overlayId: null,
      };
    }
    return parentIds.has(node.overlayId)
      ? { ...node, parentId: node.overlayId, overlayId: null }
      : node;
  };
  return { ...graph, nodes: graph.nodes.map(convertNode) };
}
