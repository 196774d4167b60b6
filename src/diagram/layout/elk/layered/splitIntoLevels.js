import { groupItems, indexById } from '../../../collections';
import { findBackwardEdges, listPathIds } from './orientEdges';

/** Stands for `outerId` on the border of a container, so that the edges to one neighbor stay together. */
function getBorderNodeId(level, outerId, isFirst) {
  const id = `border:${isFirst}:${outerId}`;
  if (!level.nodes.some(node => node.id === id)) {
    const layerConstraint = isFirst ? 'FIRST_SEPARATE' : 'LAST_SEPARATE';
    level.nodes.push({ id, width: 0, height: 0, layerConstraint });
  }
  return id;
}

/**
 * Returns a Map from each container's id, and null for the top level, to a flat graph of its children.
 * An edge has a part in every level that it passes, between the children that are or contain its ends,
 * or a border node. A part also has `edge` and `isBackward`, which puts its target first.
 */
export function splitIntoLevels({ nodes, edges, options }) {
  const nodesById = indexById(nodes);
  const backwardEdges = findBackwardEdges(nodesById, edges);
  const levels = new Map();
  groupItems(nodes, node => node.parentId).forEach((children, parentId) =>
    levels.set(parentId, { nodes: children, edges: [], options }),
  );
  for (const edge of edges) {
    const isBackward = backwardEdges.has(edge);
    const sourcePath = listPathIds(nodesById, edge.sourceId);
    const targetPath = listPathIds(nodesById, edge.targetId);
    levels.forEach((level, parentId) => {
      const isChild = id => nodesById[id].parentId === parentId;
      const sourceId = sourcePath.find(isChild);
      const targetId = targetPath.find(isChild);
      const hasSource = sourceId === edge.sourceId;
      const hasTarget = targetId === edge.targetId;
      const isOutermost =
        parentId === null ||
        (sourcePath.includes(parentId) && targetPath.includes(parentId));
      if (sourceId !== targetId || (hasSource && hasTarget)) {
        level.edges.push({
          id: edge.id,
          edge,
          isBackward,
          sourceId:
            sourceId ?? getBorderNodeId(level, edge.sourceId, !isBackward),
          targetId:
            targetId ?? getBorderNodeId(level, edge.targetId, isBackward),
          label: isOutermost ? edge.label : null,
          sourceLabel: hasSource ? edge.sourceLabel : null,
          targetLabel: hasTarget ? edge.targetLabel : null,
        });
      }
    });
  }
  return levels;
}
