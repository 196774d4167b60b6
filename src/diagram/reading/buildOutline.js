// A block is a run of rows at one depth: the content of a scope, or one branch.
// It has `tasks` for the object being written, and a stack of `objects` that follow it.
import { groupItems } from '../collections';
import { listEdges } from '../model/queries';
import { isBranch } from '../operations/edges/branches';
import { hasRole } from '../operations/roles';
import { getReadingGraph } from './getReadingGraph';

/** A relation is listed at its source, unless that is only a note or data. */
function getOwnerId(model, { sourceId, targetId }) {
  return hasRole(model, model.objects[sourceId], 'attachment')
    ? targetId
    : sourceId;
}

function findOpenBlock(block) {
  let openBlock = block;
  while (openBlock.isClosed) {
    openBlock = openBlock.parent;
  }
  return openBlock;
}

/**
 * Returns the diagram in reading order, as rows { kind, elementId, depth }. `kind` is:
 * - 'object', with `nextEdgeId` if a 'next' row leaves it
 * - 'next': the edge to the object of the following row
 * - 'branch': an edge that opens a branch, with its `branchNumber`
 * - 'join' or 'loop': an edge to an object that is listed later, or earlier; with `hasBranchRow`
 *   if the previous row shows the same edge
 * - 'relation': any other edge, with `isIncoming` if it is listed at its target
 */
export function buildOutline(model) {
  const graph = getReadingGraph(model);
  const relationsByOwnerId = groupItems(
    listEdges(model).filter(({ id }) => !graph.exitIds.has(id)),
    edge => getOwnerId(model, edge),
  );
  const arrivalsById = new Map();
  const rows = [];
  let block = null;

  function openBlock(objects = []) {
    block = {
      parent: block,
      depth: block ? block.depth + 1 : 0,
      objects: [...objects].reverse(),
      tasks: [],
      isClosed: false,
    };
  }

  function addRow(kind, element, fields) {
    const row = { kind, elementId: element.id, depth: block.depth, ...fields };
    rows.push(row);
    return row;
  }

  /**
   * An object follows its last entry, in the innermost block that holds all of its entries.
   * Returns true if that makes the target of `edge` the next row.
   */
  function followExit(edge, rowFields) {
    if (graph.loopEdgeIds.has(edge.id)) {
      addRow('loop', edge, rowFields);
      return false;
    }
    const { targetId } = edge;
    const { firstBlock = block, count = 0 } = arrivalsById.get(targetId) ?? {};
    arrivalsById.set(targetId, { firstBlock, count: count + 1 });
    const isLast = count + 1 === graph.listEntries(targetId).length;
    const targetBlock = isLast ? findOpenBlock(firstBlock) : null;
    targetBlock?.objects.push(model.objects[targetId]);
    if (targetBlock !== block) {
      addRow('join', edge, rowFields);
    }
    return targetBlock === block;
  }

  function listExitTasks(row) {
    const exits = graph.listExits(row.elementId);
    return exits.map((edge, index) => () => {
      if (exits.length > 1 || isBranch(model, edge)) {
        openBlock();
        addRow('branch', edge, { branchNumber: index + 1 });
        followExit(edge, { hasBranchRow: true });
      } else if (followExit(edge)) {
        addRow('next', edge);
        row.nextEdgeId = edge.id;
      }
    });
  }

  function addObject(object) {
    const { id } = object;
    const row = addRow('object', object);
    for (const edge of relationsByOwnerId.get(id) ?? []) {
      addRow('relation', edge, {
        depth: block.depth + 1,
        isIncoming: edge.sourceId !== id,
      });
    }
    block.tasks = [
      () => openBlock([...graph.listRoots(id), ...graph.listBoundaries(id)]),
      ...listExitTasks(row),
    ].reverse();
  }

  openBlock(graph.listRoots(null));
  while (block) {
    if (block.tasks.length > 0) {
      const runTask = block.tasks.pop();
      runTask();
    } else if (block.objects.length > 0) {
      addObject(block.objects.pop());
    } else {
      block.isClosed = true;
      block = block.parent;
    }
  }
  return rows;
}

/** Returns the ids of the visible objects in reading order. */
export function listReadingOrder(model) {
  return buildOutline(model)
    .filter(({ kind }) => kind === 'object')
    .map(({ elementId }) => elementId);
}
