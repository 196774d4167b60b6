import { groupItems } from '../collections';
import { listEdges, listObjects } from '../model/queries';
import { getRole, getScopeId, isFlowNode } from './flowRules';

export function createWarning(element, messageKey, values = {}) {
  return { elementId: element.id, messageKey, values };
}

/** Returns the flow nodes of `model`, with look-ups of the edges whose role is `flow`. */
export function buildFlowGraph(notation, model) {
  const flows = listEdges(model).filter(
    edge => notation.edgeTypes[edge.edgeType].role === 'flow',
  );
  const flowsBySourceId = groupItems(flows, edge => edge.sourceId);
  const flowsByTargetId = groupItems(flows, edge => edge.targetId);
  return {
    nodes: listObjects(model).filter(object => isFlowNode(notation, object)),
    listOutgoing: node => flowsBySourceId.get(node.id) ?? [],
    listIncoming: node => flowsByTargetId.get(node.id) ?? [],
    getTarget: edge => model.objects[edge.targetId],
    getRole: node => getRole(notation, node),
    getScopeId: node => getScopeId(notation, model, node),
  };
}

/** Returns the nodes whose pool, subprocess or top level contains a node that satisfies `predicate`. */
function listNodesInScopesWith(graph, predicate) {
  const scopeIds = new Set(graph.nodes.filter(predicate).map(graph.getScopeId));
  return graph.nodes.filter(node => scopeIds.has(graph.getScopeId(node)));
}

/** Reports only the first node of each unreachable fragment, since one new edge repairs it. */
function listUnreachableWarnings(graph, isStart, isEntry) {
  const boundariesByHostId = groupItems(
    graph.nodes,
    node => node.builtIn.hostId,
  );
  const visitedIds = new Set();
  const visitFrom = origin => {
    const stack = [origin];
    while (stack.length > 0) {
      const node = stack.pop();
      if (!visitedIds.has(node.id)) {
        visitedIds.add(node.id);
        stack.push(
          ...graph.listOutgoing(node).map(graph.getTarget),
          ...(boundariesByHostId.get(node.id) ?? []),
        );
      }
    }
  };
  graph.nodes.filter(node => isStart(node) || isEntry(node)).forEach(visitFrom);

  const candidates = listNodesInScopesWith(graph, isStart).filter(
    node => graph.getRole(node) !== 'boundary',
  );
  const sources = candidates.filter(
    node => graph.listIncoming(node).length === 0,
  );
  const warnings = [];
  // Candidates that are still unvisited after the sources lie on or after a cycle.
  for (const node of [...sources, ...candidates]) {
    if (!visitedIds.has(node.id)) {
      warnings.push(createWarning(node, 'flows.warnings.unreachable'));
      visitFrom(node);
    }
  }
  return warnings;
}

function hasTooFewBranches(graph, node, canMerge) {
  const isMerge = canMerge(node) && graph.listIncoming(node).length > 1;
  return (
    ['decision', 'parallel'].includes(graph.getRole(node)) &&
    graph.listOutgoing(node).length < 2 &&
    !isMerge
  );
}

function listDeadEnds(graph, isExit) {
  const isEnd = node => graph.getRole(node) === 'end';
  return listNodesInScopesWith(graph, isEnd).filter(
    node =>
      !isEnd(node) && graph.listOutgoing(node).length === 0 && !isExit(node),
  );
}

function listUnlabeledBranches(graph, needsBranchLabel) {
  return graph.nodes
    .filter(
      node =>
        graph.getRole(node) === 'decision' &&
        graph.listOutgoing(node).length > 1,
    )
    .flatMap(node =>
      graph
        .listOutgoing(node)
        .filter(
          edge =>
            Object.keys(edge.label).length === 0 &&
            needsBranchLabel(edge, node),
        ),
    );
}

/**
 * Lists unreachable nodes, dead ends, splits with too few branches and unlabeled branches.
 * A scope without a start has no unreachable node, and one without an end has no dead end.
 * - `isStart(object)`: for a notation without an object type of role `start`.
 * - `isEntry(object)`, `isExit(object)`: the flow may also begin or stop at `object`.
 * - `canMerge(object)`: with several incoming flows, this split needs no second branch.
 * - `needsBranchLabel(edge, decision)`: false exempts a branch, such as a default flow.
 */
export function listFlowWarnings(
  notation,
  model,
  {
    isStart = object => getRole(notation, object) === 'start',
    isEntry = () => false,
    isExit = () => false,
    canMerge = () => true,
    needsBranchLabel = () => true,
  } = {},
) {
  const graph = buildFlowGraph(notation, model);
  const lacksBranches = node => hasTooFewBranches(graph, node, canMerge);
  return [
    ...listUnreachableWarnings(graph, isStart, isEntry),
    ...graph.nodes
      .filter(lacksBranches)
      .map(node => createWarning(node, 'flows.warnings.tooFewBranches')),
    ...listDeadEnds(graph, isExit)
      .filter(node => !lacksBranches(node))
      .map(node => createWarning(node, 'flows.warnings.deadEnd')),
    ...listUnlabeledBranches(graph, needsBranchLabel).map(edge =>
      createWarning(edge, 'flows.warnings.unlabeledBranch'),
    ),
  ];
}
