import { groupItems } from '../../../collections';
import { addConstraint } from './buildConstraints';

/** Lists the constraints that follow the direction as { from, to, edge }. */
function listLinks(vertices) {
  return vertices.flatMap(from =>
    from.outgoing
      .filter(({ isBack }) => !isBack)
      .map(({ to, edge }) => ({ from, to, edge })),
  );
}

function reverseLink({ from, to, edge }) {
  return { from: to, to: from, edge };
}

/** Returns the Set of vertices that have an edge to one of `members`, and that none of `members` leads to. */
function findOuterPredecessors(members, links) {
  const linksByVertex = groupItems(links, link => link.from);
  const reached = new Set(members);
  reached.forEach(vertex =>
    linksByVertex.get(vertex)?.forEach(({ to }) => reached.add(to)),
  );
  return new Set(
    links
      .filter(
        ({ from, to, edge }) =>
          edge && !reached.has(from) && members.includes(to),
      )
      .map(link => link.from),
  );
}

/**
 * Puts the nodes that lead into `overlay` before all its members, and those that
 * follow it after all of them, if the members lie in several lanes or containers.
 */
export function separateOverlay(overlay, vertices) {
  const members = overlay.members.filter(node => !node.owner);
  if (members.every(node => node.parent === members[0].parent)) {
    return;
  }
  const entries = members.map(node => node.entry);
  findOuterPredecessors(entries, listLinks(vertices)).forEach(predecessor =>
    entries.forEach(entry => addConstraint(predecessor, entry, 1, null)),
  );
  const exits = members.map(node => node.exit);
  findOuterPredecessors(exits, listLinks(vertices).map(reverseLink)).forEach(
    successor => exits.forEach(exit => addConstraint(exit, successor, 1, null)),
  );
}
