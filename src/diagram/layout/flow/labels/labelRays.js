// A ray is the part of an edge along which its label slides; see slideLabel.
import { SPACING } from '../../spacing';
import { getTerminalDistance } from '../grid/nodeExtents';
import { getAnchor } from './labelAnchors';

function createRay(grid, span, crossLine, isHorizontal, sign, distance) {
  const anchor = isHorizontal
    ? getAnchor(grid, crossLine, span.line)
    : getAnchor(grid, span.line, crossLine);
  return { anchor, isHorizontal, sign, offset: span.offset, distance };
}

export function createEndRay(grid, { spans }, terminal) {
  const { isHorizontal, sign, position } = terminal;
  const span = spans[terminal.isSource ? 0 : spans.length - 1];
  const crossLine = (isHorizontal ? grid.xLines : grid.yLines)[position];
  return createRay(
    grid,
    span,
    crossLine,
    isHorizontal,
    sign,
    getTerminalDistance(terminal),
  );
}

/** Creates the ray along segment `index` of `route`, from the bend where it begins. */
function createBendRay(grid, { source, spans, indices }, index) {
  const isHorizontal = source.isHorizontal === (index % 2 === 0);
  const sign = indices[index + 2] < indices[index] ? -1 : 1;
  const { line, offset } = spans[index - 1];
  return createRay(grid, spans[index], line, isHorizontal, sign, sign * offset);
}

/** Creates the ray on which a message leaves the pool of its source, if it does. */
function createPoolExitRay(grid, { source, route }) {
  const { pool } = source;
  const { spans, indices } = route;
  for (
    let index = route.source.isHorizontal ? 1 : 0;
    index < spans.length;
    index += 2
  ) {
    const sign = Math.sign(indices[index + 2] - indices[index]);
    const border = sign > 0 ? pool.bottom : pool.top;
    if (
      spans[index].edgeCount === 1 &&
      (border - indices[index]) * sign >= 0 &&
      (indices[index + 2] - border) * sign > 0
    ) {
      return createRay(
        grid,
        spans[index],
        grid.yLines[border],
        false,
        sign,
        SPACING.label,
      );
    }
  }
  return null;
}

function isPortShared({ port }) {
  return port !== null && port.isShared;
}

/** Finds the first part of the route that belongs to `edge` alone. */
export function findLabelRay(grid, edge) {
  const { route } = edge;
  const { source, target, spans } = route;
  const poolExitRay =
    edge.source.pool &&
    edge.source.pool !== edge.target.pool &&
    createPoolExitRay(grid, edge);
  if (poolExitRay) {
    return poolExitRay;
  }
  if (!isPortShared(source)) {
    return createEndRay(grid, route, source);
  }
  if (spans.length === 1) {
    return createEndRay(grid, route, target);
  }
  const index = spans.findIndex(
    (span, position) => position > 0 && span.edgeCount === 1,
  );
  return createBendRay(grid, route, index > 0 ? index : spans.length - 1);
}

/** Lists the rays that begin at each bend of `route`, and at its target. */
export function listLaterRays(grid, route) {
  const { spans, indices } = route;
  // The segment between two ports of one side has no room for a label.
  const segmentIndices = [...spans.keys()].filter(
    index => index > 0 && indices[index] !== indices[index + 2],
  );
  return [
    ...segmentIndices.map(index => createBendRay(grid, route, index)),
    createEndRay(grid, route, route.target),
  ];
}
