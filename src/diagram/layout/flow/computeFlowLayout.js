import { SPACING } from '../spacing';

const FRAME_ROLES = ['pool', 'lane', 'container'];

function assignColumns(graph) {
  const columns = new Map(graph.nodes.map(node => [node.id, 0]));
  const hosts = new Map(
    graph.nodes.map(node => [node.id, node.hostId ?? node.id]),
  );
  const flows = graph.edges.filter(edge => edge.role === 'flow');
  const finishedIds = new Set();
  const enteredIds = new Set();
  const listTargets = id =>
    flows
      .filter(edge => hosts.get(edge.sourceId) === id)
      .map(edge => edge.targetId);
  const visitNode = id => {
    if (!enteredIds.has(id)) {
      enteredIds.add(id);
      listTargets(id).forEach(visitNode);
      finishedIds.add(id);
    }
  };
  graph.nodes.forEach(node => visitNode(node.id));
  [...finishedIds].reverse().forEach(id => {
    finishedIds.delete(id);
    listTargets(id)
      .filter(targetId => finishedIds.has(targetId))
      .forEach(targetId =>
        columns.set(
          targetId,
          Math.max(columns.get(targetId), columns.get(id) + 1),
        ),
      );
  });
  return columns;
}

/** Lays out `graph` on a grid of columns and rows. */
export async function computeFlowLayout(graph) {
  const isDown = graph.direction === 'down';
  const orientBox = (x, y, width, height) =>
    isDown
      ? { x: y, y: x, width: height, height: width }
      : { x, y, width, height };
  const columns = assignColumns(graph);
  const columnPitch = (isDown ? 80 : 150) + SPACING.layer;
  const rowPitch = (isDown ? 160 : 90) + SPACING.node;
  const length = (Math.max(0, ...columns.values()) + 2) * columnPitch;
  const nodes = new Map();
  const addNode = (node, center) =>
    nodes.set(node.id, {
      x: center.x - node.width / 2,
      y: center.y - node.height / 2,
      width: node.width,
      height: node.height,
      label: node.label && {
        ...node.label,
        x: center.x - node.label.width / 2,
        y: center.y + node.height / 2 + SPACING.label,
      },
    });
  const addChildren = (parentId, top, left) => {
    const children = graph.nodes.filter(
      node => node.parentId === parentId && !node.hostId,
    );
    const rowCounts = new Map();
    children
      .filter(node => !FRAME_ROLES.includes(node.role))
      .forEach(node => {
        const column = columns.get(node.id);
        const row = rowCounts.get(column) ?? 0;
        rowCounts.set(column, row + 1);
        addNode(
          node,
          orientBox(
            left + (column + 0.5) * columnPitch,
            top + (row + 0.5) * rowPitch,
          ),
        );
      });
    let bottom = top + Math.max(0, ...rowCounts.values()) * rowPitch;
    children
      .filter(node => FRAME_ROLES.includes(node.role))
      .forEach(node => {
        const frameBottom = Math.max(
          bottom + 60,
          addChildren(
            node.id,
            bottom,
            left + (node.padding?.[isDown ? 'top' : 'left'] ?? 0),
          ),
        );
        nodes.set(node.id, {
          ...orientBox(left, bottom, length - left, frameBottom - bottom),
          label: null,
        });
        bottom = frameBottom + (node.role === 'pool' ? SPACING.pool : 0);
      });
    return bottom;
  };
  const { width, height } = orientBox(0, 0, length, addChildren(null, 0, 0));
  graph.nodes
    .filter(node => node.hostId)
    .forEach(node => {
      const host = nodes.get(node.hostId);
      addNode(node, { x: host.x + host.width * 0.75, y: host.y + host.height });
    });
  const edges = new Map(
    graph.edges.map(edge => {
      const [source, target] = [edge.sourceId, edge.targetId]
        .map(id => nodes.get(id))
        .map(box => orientBox(box.x, box.y, box.width, box.height));
      const [sourceY, targetY] = [source, target].map(
        box => box.y + box.height / 2,
      );
      const bendX = target.x - SPACING.edgeToNode;
      const points = [
        [source.x + source.width, sourceY],
        ...(sourceY === targetY
          ? []
          : [
              [bendX, sourceY],
              [bendX, targetY],
            ]),
        [target.x, targetY],
      ].map(([x, y]) => (isDown ? { x: y, y: x } : { x, y }));
      const anchorLabel = (size, point) =>
        size ? { ...size, ...point } : null;
      return [
        edge.id,
        {
          points,
          label: anchorLabel(edge.label, points[points.length - 2]),
          sourceLabel: anchorLabel(edge.sourceLabel, points[0]),
          targetLabel: anchorLabel(edge.targetLabel, points[points.length - 1]),
        },
      ];
    }),
  );
  return { width, height, nodes, edges };
}
