import { getPointKey } from './gridLines';

/** Whether `boundary` has handlers, and all of them lie above its host. */
function leadsUpward(boundary) {
  const { host } = boundary;
  const exits = host.edges.filter(
    edge => edge.source === boundary && edge.isOrdering,
  );
  return exits.length > 0 && exits.every(({ head }) => head.row < host.row);
}

/**
 * Puts the boundary nodes of `host` on its bottom border, in its last column. The top
 * border takes one that leads upward: a second would cover the host's icon,
 * and a container has its title there.
 */
export function addBoundaries(grid, host) {
  const x = grid.columnIndices[host.lastColumn];
  const topBoundary =
    host.role === 'step' && !host.isFrame && host.boundaries.find(leadsUpward);
  host.boundaries.forEach(boundary => {
    boundary.isOnTopBorder = boundary === topBoundary;
    const y = boundary.isOnTopBorder ? host.top : host.bottom;
    Object.assign(boundary, { x, y, left: x, right: x, top: y, bottom: y });
    grid.cells.set(getPointKey(grid, x, y), host);
  });
}
