import { SPACING } from '../../spacing';
import { getHalfHeight, getTerminalDistance } from '../grid/nodeExtents';
import {
  DOWN,
  LEFT,
  RIGHT,
  UP,
  getBoundaryHeading,
  getSideKey,
} from '../routes/terminals';
import { visitInBatches } from '../../../runSteps';
import {
  createLabelBox,
  findCollision,
  getAnchor,
  reserveLabel,
  slideLabel,
} from './labelAnchors';

/** On screen, a node's label prefers below, above, right and left, in this order. */
const LABEL_HEADINGS = [DOWN, UP, RIGHT, LEFT];
const TRANSPOSED_LABEL_HEADINGS = [RIGHT, LEFT, DOWN, UP];

function selectNearest(candidates) {
  return candidates.reduce((best, label) =>
    label.shift < best.shift ? label : best,
  );
}

/** Reserves the better of the two flanks of `ray`; a tie goes to `flank`. */
function placeBesideRay(grid, ray, size, flank) {
  const label = slideLabel(ray, size, flank);
  return reserveLabel(
    grid,
    label.shift === 0
      ? label
      : selectNearest([label, slideLabel(ray, size, -flank)]),
  );
}

function createRay(grid, span, crossLine, isHorizontal, sign, distance) {
  const anchor = isHorizontal
    ? getAnchor(grid, crossLine, span.line)
    : getAnchor(grid, span.line, crossLine);
  return { anchor, isHorizontal, sign, offset: span.offset, distance };
}

function createEndRay(grid, { spans }, terminal) {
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
function findLabelRay(grid, edge) {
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

function placeEdgeLabel(grid, edge, isTransposed) {
  const ray = findLabelRay(grid, edge);
  // On screen, above a horizontal segment and right of a vertical one.
  const flank = ray.isHorizontal === isTransposed ? 1 : -1;
  const wouldWidenDiagram =
    !ray.isHorizontal &&
    ray.anchor.xLine.index ===
      grid.columnIndices[grid.columnIndices.length - 1];
  return placeBesideRay(grid, ray, edge.label, wouldWidenDiagram ? -1 : flank);
}

/** assignPorts leaves room before the first slot of a side, and after the others. */
function getSlotFlank(side, offset) {
  return side?.firstOffset === offset ? -1 : 1;
}

function placeEndLabel(grid, route, terminal, size) {
  const ray = createEndRay(grid, route, terminal);
  return placeBesideRay(
    grid,
    ray,
    size,
    getSlotFlank(terminal.side, ray.offset),
  );
}

function placeBoundaryLabel(grid, boundary) {
  const { x, y, offset, portSpread } = boundary;
  const side = grid.sides.get(
    getSideKey(grid, x, y, getBoundaryHeading(boundary)),
  );
  const flank = getSlotFlank(side, offset);
  const ray = {
    anchor: getAnchor(grid, grid.xLines[x], grid.yLines[y]),
    isHorizontal: false,
    sign: side.sign,
    offset: offset + flank * portSpread,
    distance:
      getTerminalDistance({ node: boundary, isHorizontal: false }) -
      SPACING.label / 2,
  };
  return reserveLabel(grid, slideLabel(ray, boundary.label, flank));
}

function centerLabelOnSide(anchor, { width, height, label }, heading) {
  const sign = heading === RIGHT || heading === DOWN ? 1 : -1;
  const isHorizontal = heading === RIGHT || heading === LEFT;
  const x = isHorizontal
    ? sign * ((width + label.width) / 2 + SPACING.label)
    : 0;
  const y = isHorizontal
    ? 0
    : sign * ((height + label.height) / 2 + SPACING.label);
  return createLabelBox(
    anchor,
    x - label.width / 2,
    y - label.height / 2,
    label,
    0,
  );
}

/** Centers the label on a side without edges, or else puts it at a corner. */
function placeNodeLabel(grid, node, isTransposed) {
  const anchor = getAnchor(grid, grid.xLines[node.left], grid.yLines[node.top]);
  const headings = isTransposed ? TRANSPOSED_LABEL_HEADINGS : LABEL_HEADINGS;
  for (let index = 0; index < headings.length && !node.isFrame; index++) {
    const label = centerLabelOnSide(anchor, node, headings[index]);
    if (!findCollision(label)) {
      return reserveLabel(grid, label);
    }
  }
  const distance = getHalfHeight(node) - SPACING.label / 2;
  const flanks = node.isFrame ? [1] : [-1, 1];
  const corners = [-1, 1].flatMap(sign =>
    flanks.map(flank =>
      slideLabel(
        { anchor, isHorizontal: false, sign, offset: 0, distance },
        node.label,
        flank,
      ),
    ),
  );
  return reserveLabel(grid, selectNearest(corners));
}

/** Gives every label an anchor and an offset. Those with the fewest options go first. */
export function* placeLabels({ nodes, edges, isTransposed }, grid) {
  grid.anchors = new Map();
  grid.labels = [];
  const labeledNodes = nodes.filter(node => node.label);
  labeledNodes.forEach(node => {
    if (node.host) {
      node.placedLabel = placeBoundaryLabel(grid, node);
    }
  });
  edges.forEach(edge => {
    const { route, sourceLabel, targetLabel } = edge;
    if (sourceLabel) {
      edge.placedSourceLabel = placeEndLabel(
        grid,
        route,
        route.source,
        sourceLabel,
      );
    }
    if (targetLabel) {
      edge.placedTargetLabel = placeEndLabel(
        grid,
        route,
        route.target,
        targetLabel,
      );
    }
  });
  yield* visitInBatches(labeledNodes, node => {
    node.placedLabel ??= placeNodeLabel(grid, node, isTransposed);
  });
  yield* visitInBatches(edges, edge => {
    if (edge.label) {
      edge.placedLabel = placeEdgeLabel(grid, edge, isTransposed);
    }
  });
}
