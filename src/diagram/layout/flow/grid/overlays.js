import { containsGridPoint } from '../routes/terminals';

/** Fits `overlay` around the cells of its members, just outside the outermost one. */
export function fitOverlay(overlay, index) {
  const { members } = overlay;
  overlay.column = Math.min(...members.map(node => node.column));
  overlay.lastColumn = Math.max(...members.map(node => node.lastColumn));
  overlay.row = Math.min(...members.map(node => node.row - node.rowsAbove));
  overlay.rowsBelow =
    Math.max(...members.map(node => node.row + node.rowsBelow)) - overlay.row;
  // The fraction gives the borders of each overlay lines of their own.
  overlay.depth =
    Math.min(...members.map(node => node.depth)) - 1 / (index + 2);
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
