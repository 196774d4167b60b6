import { addConstraint } from './buildConstraints';

export function isForwardEdge({ edge, isBack }) {
  return edge !== null && !isBack;
}

/** Whether `constraint` leads to a single step that only returns to an earlier node. */
function isReworkBranch(decision, { to, edge, isBack }) {
  const exits = to.outgoing.filter(constraint => constraint.edge);
  return (
    edge !== null &&
    !isBack &&
    to.node.role === 'step' &&
    to.node.boundaries.length === 0 &&
    to.flowCount === 1 &&
    exits.length === 1 &&
    exits[0].isBack &&
    exits[0].to !== decision
  );
}

/** Lets a rework step share the column of its decision, which saves two bends. */
function shortenReworkBranch(vertex) {
  if (vertex.node.role === 'decision' && vertex.outgoing.length > 1) {
    const branch = vertex.outgoing.find(constraint =>
      isReworkBranch(vertex, constraint),
    );
    if (branch) {
      branch.length = 0;
    }
  }
}

/** Follows a path from `first` to the vertex where it merges, splits, ends or leaves `scope`. */
function findBranchEnd(first, scope) {
  let vertex = first;
  while (
    vertex.flowCount === 1 &&
    !vertex.node.isFrame &&
    vertex.node.scope === scope
  ) {
    const exits = vertex.outgoing.filter(isForwardEdge);
    if (exits.length !== 1) {
      return { vertex, isOpen: exits.length === 0 };
    }
    vertex = exits[0].to;
  }
  return { vertex, isOpen: false };
}

/**
 * Puts the join of two branches after the open branches between them, so that
 * these can grow without a crossing and keep their order.
 */
function encloseOpenBranches(split) {
  const ends = split.outgoing
    .filter(isForwardEdge)
    .map(({ to }) => findBranchEnd(to, split.node.scope));
  const lastIndices = new Map();
  ends.forEach(({ vertex: join }, index) => {
    ends
      .slice(lastIndices.get(join) ?? index, index)
      .filter(
        ({ vertex, isOpen }) =>
          isOpen && vertex.node.parent === join.node.parent,
      )
      .forEach(({ vertex }) => addConstraint(vertex, join, 1, null));
    lastIndices.set(join, index);
  });
}

/**
 * Puts the gateway where the path of `host` joins after the open handlers of
 * `host`, which would otherwise block the way to the gateway's corner.
 */
function encloseOpenHandlers(host) {
  const { scope, parent } = host.node;
  const exits = host.outgoing.filter(isForwardEdge);
  const mainExit = exits.find(({ edge }) => !edge.source.host);
  const join = mainExit && findBranchEnd(mainExit.to, scope).vertex;
  if (
    join?.flowCount > 1 &&
    join.node.isGateway &&
    join.node.parent === parent
  ) {
    exits
      .filter(({ edge }) => edge.source.host)
      .map(({ to }) => findBranchEnd(to, scope))
      .filter(({ vertex, isOpen }) => isOpen && vertex.node.parent === parent)
      .forEach(({ vertex }) => addConstraint(vertex, join, 1, null));
  }
}

/** If a path leaves a container and enters it again, a new constraint inside could close a cycle. */
function isInReenteredContainer({ node: { scope } }) {
  return (
    scope.entry !== null && scope.entry.outgoing.some(({ isBack }) => isBack)
  );
}

/** Adjusts the column constraints of the branches that leave `vertex`. */
export function adjustBranches(vertex) {
  shortenReworkBranch(vertex);
  if (vertex.outgoing.length > 2 && !isInReenteredContainer(vertex)) {
    encloseOpenBranches(vertex);
  }
  if (vertex.node.boundaries.length > 0 && !isInReenteredContainer(vertex)) {
    encloseOpenHandlers(vertex);
  }
}
