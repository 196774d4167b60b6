// In a nested graph elkjs cannot keep the model's order, and routes edges through container titles.
// So each container is laid out by a call of its own, and then counts as one node with fixed ports.
import { SPACING } from '../../spacing';
import { computeElkLayout } from '../computeElkLayout';
import { getLayoutBounds, translateLayout } from '../coordinates';
import { buildElkGraph } from './buildElkGraph';
import { getTitleSize } from './obstacles';
import { readElkLayout } from './readElkLayout';
import { removeJogs } from './removeJogs';
import { splitIntoLevels } from './splitIntoLevels';

/** Removes the border nodes and the route points on them. Returns a { part, isSource, isFirst, y } for each point. */
function detachBorderNodes(level, layout) {
  const borderIds = level.nodes
    .filter(node => node.layerConstraint)
    .map(node => node.id);
  borderIds.forEach(id => layout.nodes.delete(id));
  return level.edges
    .filter(
      part =>
        borderIds.includes(part.sourceId) || borderIds.includes(part.targetId),
    )
    .map(part => {
      const { points } = layout.edges.get(part.id);
      const isSource = borderIds.includes(part.sourceId);
      const { y } = isSource ? points.shift() : points.pop();
      return { part, isSource, isFirst: isSource !== part.isBackward, y };
    });
}

/** Returns the size of `container` around `bounds`, and the offset that moves its content inside. */
function measureContainer(container, bounds, crossings) {
  const { padding } = container;
  const margin = SPACING.containerMargin;
  // With the header on the left, the edges that enter there must pass below the title.
  const titleBottom =
    padding.left > 0 ? getTitleSize(container).height + SPACING.edge : 0;
  const top = Math.max(
    padding.top + margin,
    ...crossings
      .filter(({ isFirst }) => isFirst)
      .map(({ y }) => titleBottom - y + bounds.y),
  );
  const width = padding.left + bounds.width + 2 * margin + padding.right;
  const height = top + bounds.height + margin + padding.bottom;
  const size = {
    width: Math.max(container.width, width),
    height: Math.max(container.height, height),
  };
  const offset = {
    x: padding.left + margin + (size.width - width) / 2 - bounds.x,
    y: top + (size.height - height) / 2 - bounds.y,
  };
  return { size, offset };
}

/** Returns `container` at its final size, with its `content` and the `portOffsets` of edges that leave it. */
function encloseLevel(container, level, layout) {
  const crossings = detachBorderNodes(level, layout);
  const { size, offset } = measureContainer(
    container,
    getLayoutBounds(layout),
    crossings,
  );
  const content = translateLayout(layout, offset);
  const portOffsets = new Map();
  for (const { part, isSource, isFirst, y } of crossings) {
    const point = { x: isFirst ? 0 : size.width, y: y + offset.y };
    const { points } = content.edges.get(part.id);
    if ([part.edge.sourceId, part.edge.targetId].includes(container.id)) {
      points.splice(isSource ? 0 : points.length, 0, point);
    }
    portOffsets.set(part.id, point.y);
  }
  return { ...container, ...size, content, portOffsets };
}

/** Adds the content of `container` to `layout`, and joins the inner and outer part of each edge. */
function insertContent(container, level, layout) {
  const content = translateLayout(
    container.content,
    layout.nodes.get(container.id),
  );
  content.nodes.forEach((frame, nodeId) => layout.nodes.set(nodeId, frame));
  content.edges.forEach((inner, edgeId) => {
    const outer = layout.edges.get(edgeId);
    if (!outer) {
      layout.edges.set(edgeId, inner);
    } else if (
      level.edges.find(({ id }) => id === edgeId).sourceId === container.id
    ) {
      outer.points = [...inner.points, ...outer.points.slice(1)];
      outer.sourceLabel = inner.sourceLabel;
    } else {
      outer.points = [...outer.points.slice(0, -1), ...inner.points];
      outer.targetLabel = inner.targetLabel;
    }
  });
}

function* computeLevel(levels, parentId) {
  const level = levels.get(parentId);
  const nodes = [];
  for (const node of level.nodes) {
    nodes.push(
      levels.has(node.id)
        ? encloseLevel(
            node,
            levels.get(node.id),
            yield* computeLevel(levels, node.id),
          )
        : node,
    );
  }
  const graph = { ...level, nodes };
  const layout = readElkLayout(
    graph,
    yield* computeElkLayout(buildElkGraph(graph)),
  );
  nodes
    .filter(node => node.content)
    .forEach(container => insertContent(container, level, layout));
  return layout;
}

/** Returns { nodes, edges }. It recurses over containers, whose number ELK_MAX_NODE_COUNT limits. */
export function* computeNestedLayout(graph) {
  const layout = yield* computeLevel(splitIntoLevels(graph), null);
  removeJogs(graph, layout);
  return layout;
}
