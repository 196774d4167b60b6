import { SPACING } from '../../spacing';
import { getHalfHeight, getTerminalDistance } from '../grid/nodeExtents';
import {
  DOWN,
  LEFT,
  RIGHT,
  UP,
  getBoundaryHeading,
  getSideKey,
} from '../grid/headings';
import { visitInBatches } from '../../../runSteps';
import {
  createLabelBox,
  findCollision,
  getAnchor,
  reserveLabel,
  slideLabel,
} from './labelAnchors';
import { createEndRay, findLabelRay, listLaterRays } from './labelRays';

/** On screen, a node's label prefers below, above, right and left, in this order. */
const LABEL_HEADINGS = [DOWN, UP, RIGHT, LEFT];
const TRANSPOSED_LABEL_HEADINGS = [RIGHT, LEFT, DOWN, UP];
/** Beyond this `shift`, a label seems to belong to a neighboring edge. */
const MAX_EDGE_LABEL_SHIFT = 250;

function selectNearest(candidates) {
  return candidates.reduce((best, label) =>
    label.shift < best.shift ? label : best,
  );
}

/** Returns the position on the better of the two flanks of `ray`; a tie goes to `flank`. */
function selectFlank(ray, size, flank) {
  const label = slideLabel(ray, size, flank);
  return label.shift === 0
    ? label
    : selectNearest([label, slideLabel(ray, size, -flank)]);
}

function slideEdgeLabel(grid, ray, size, isTransposed) {
  // On screen, above a horizontal segment and right of a vertical one.
  const flank = ray.isHorizontal === isTransposed ? 1 : -1;
  const wouldWidenDiagram =
    !ray.isHorizontal &&
    ray.anchor.xLine.index ===
      grid.columnIndices[grid.columnIndices.length - 1];
  return selectFlank(ray, size, wouldWidenDiagram ? -1 : flank);
}

function placeEdgeLabel(grid, edge, isTransposed) {
  const label = slideEdgeLabel(
    grid,
    findLabelRay(grid, edge),
    edge.label,
    isTransposed,
  );
  if (label.shift <= MAX_EDGE_LABEL_SHIFT) {
    return reserveLabel(grid, label);
  }
  const laterLabels = listLaterRays(grid, edge.route).map(ray =>
    slideEdgeLabel(grid, ray, edge.label, isTransposed),
  );
  return reserveLabel(grid, selectNearest([label, ...laterLabels]));
}

/** assignPorts leaves room before the first slot of a side, and after the others. */
function getSlotFlank(side, offset) {
  return side?.firstOffset === offset ? -1 : 1;
}

function placeEndLabel(grid, route, terminal, size) {
  const ray = createEndRay(grid, route, terminal);
  const flank = getSlotFlank(terminal.side, ray.offset);
  return reserveLabel(grid, selectFlank(ray, size, flank));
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
  const { isHorizontal, sign } = heading;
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
  for (const edge of edges) {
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
  }
  yield* visitInBatches(labeledNodes, node => {
    node.placedLabel ??= placeNodeLabel(grid, node, isTransposed);
  });
  yield* visitInBatches(edges, edge => {
    if (edge.label) {
      edge.placedLabel = placeEdgeLabel(grid, edge, isTransposed);
    }
  });
}
