import { hasLabel } from '../model/localizedText';
import { listEdges, listObjects } from '../model/queries';
import { getRole, getScopeId, isFlowNode } from './flowRules';

export function createWarning(element, messageKey, values = {}) {
  return { elementId: element.id, messageKey, values };
}

/**
 * Returns a vertex for each flow node of `model`, joined by the edges whose role is `flow`:
 * { object, role, scopeId, incomingCount, outgoingEdges, successors, boundaries }.
 * `successors` and `boundaries` hold vertices.
 */
export function listFlowVertices(notation, model) {
  const verticesById = new Map();
  const vertices = listObjects(model).map(object => ({
    object,
    role: getRole(notation, object),
    scopeId: getScopeId(notation, model, object),
    incomingCount: 0,
    outgoingEdges: [],
    successors: [],
    boundaries: [],
  }));
  for (const vertex of vertices) {
    verticesById.set(vertex.object.id, vertex);
  }
  for (const vertex of vertices) {
    if (vertex.role === 'boundary') {
      verticesById.get(vertex.object.builtIn.hostId)?.boundaries.push(vertex);
    }
  }
  for (const edge of listEdges(model)) {
    if (notation.edgeTypes[edge.edgeType].role === 'flow') {
      const source = verticesById.get(edge.sourceId);
      const target = verticesById.get(edge.targetId);
      source.outgoingEdges.push(edge);
      source.successors.push(target);
      target.incomingCount++;
    }
  }
  return vertices.filter(({ object }) => isFlowNode(notation, object));
}

/** Returns the ids of the pools and subprocesses that contain `vertices`; null stands for the top level. */
function getScopeIds(vertices) {
  return new Set(vertices.map(({ scopeId }) => scopeId));
}

/** Returns only the first vertex of each unreachable fragment, since one new edge repairs it. */
function listUnreachableVertices(vertices, isStart, isEntry) {
  const visitedVertices = new Set();
  const visitFrom = origin => {
    const stack = [origin];
    while (stack.length > 0) {
      const vertex = stack.pop();
      if (!visitedVertices.has(vertex)) {
        visitedVertices.add(vertex);
        for (const successor of vertex.successors) {
          stack.push(successor);
        }
        for (const boundary of vertex.boundaries) {
          stack.push(boundary);
        }
      }
    }
  };
  const isUnvisited = vertex => !visitedVertices.has(vertex);
  const starts = vertices.filter(({ object }) => isStart(object));
  starts.forEach(visitFrom);
  const remainingVertices = vertices.filter(isUnvisited);
  remainingVertices.filter(({ object }) => isEntry(object)).forEach(visitFrom);

  const scopeIds = getScopeIds(starts);
  const candidates = remainingVertices.filter(
    ({ role, scopeId }) => role !== 'boundary' && scopeIds.has(scopeId),
  );
  const sources = candidates.filter(({ incomingCount }) => incomingCount === 0);
  const unreachableVertices = [];
  // Candidates that are still unvisited after the sources lie on or after a cycle.
  for (const vertex of sources.concat(candidates)) {
    if (isUnvisited(vertex)) {
      unreachableVertices.push(vertex);
      visitFrom(vertex);
    }
  }
  return unreachableVertices;
}

function hasTooFewBranches(vertex, canMerge) {
  const { object, role, incomingCount, outgoingEdges } = vertex;
  return (
    (role === 'decision' || role === 'parallel') &&
    outgoingEdges.length < 2 &&
    !(incomingCount > 1 && canMerge(object))
  );
}

function listDeadEnds(vertices, isExit) {
  const scopeIds = getScopeIds(vertices.filter(({ role }) => role === 'end'));
  return vertices.filter(
    ({ object, role, scopeId, outgoingEdges }) =>
      outgoingEdges.length === 0 &&
      role !== 'end' &&
      scopeIds.has(scopeId) &&
      !isExit(object),
  );
}

function listUnlabeledBranches(vertices, needsBranchLabel) {
  return vertices
    .filter(
      ({ role, outgoingEdges }) =>
        role === 'decision' && outgoingEdges.length > 1,
    )
    .flatMap(({ object, outgoingEdges }) =>
      outgoingEdges.filter(
        edge => !hasLabel(edge) && needsBranchLabel(edge, object),
      ),
    );
}

/**
 * Lists unreachable nodes, dead ends, splits with too few branches and unlabeled branches.
 * A scope without a start has no unreachable node, and one without an end has no dead end.
 * - `vertices`: the result of listFlowVertices, if the caller has it.
 * - `isStart(object)`: for a notation without an object type of role `start`.
 * - `isEntry(object)`, `isExit(object)`: the flow may also begin or stop at `object`.
 * - `canMerge(object)`: with several incoming flows, this split needs no second branch.
 * - `needsBranchLabel(edge, decision)`: false exempts a branch, such as a default flow.
 */
export function listFlowWarnings(
  notation,
  model,
  {
    vertices = listFlowVertices(notation, model),
    isStart = object => getRole(notation, object) === 'start',
    isEntry = () => false,
    isExit = () => false,
    canMerge = () => true,
    needsBranchLabel = () => true,
  } = {},
) {
  const lacksBranches = vertex => hasTooFewBranches(vertex, canMerge);
  const warnWith = messageKey => vertex =>
    createWarning(vertex.object, messageKey);
  return [
    ...listUnreachableVertices(vertices, isStart, isEntry).map(
      warnWith('flows.warnings.unreachable'),
    ),
    ...vertices
      .filter(lacksBranches)
      .map(warnWith('flows.warnings.tooFewBranches')),
    ...listDeadEnds(vertices, isExit)
      .filter(vertex => !lacksBranches(vertex))
      .map(warnWith('flows.warnings.deadEnd')),
    ...listUnlabeledBranches(vertices, needsBranchLabel).map(edge =>
      createWarning(edge, 'flows.warnings.unlabeledBranch'),
    ),
  ];
}
