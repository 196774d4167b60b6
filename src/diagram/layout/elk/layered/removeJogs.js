import { indexById } from '../../../collections';
import { getBoundingBox, inflateRectangle } from '../../../geometry';
import { intersectsPolyline, intersectsRectangle } from './obstacles';

const MAX_JOG_LENGTH = 20;
// From other edges and from a node's corner; as wide as the widest marker.
const CLEARANCE = 16;

function isAreaFree(area, routes) {
  return routes.every(
    ({ points, label, sourceLabel, targetLabel }) =>
      !intersectsPolyline(area, points) &&
      ![label, sourceLabel, targetLabel].some(
        frame => frame && intersectsRectangle(area, frame),
      ),
  );
}

/** Slides the first point of `route` along `frame` when that makes its first three segments one. */
function removeFirstJog(route, labelKey, frame, layout) {
  const [start, corner, nextCorner] = route.points;
  const shift = nextCorner.y - corner.y;
  if (corner.x !== nextCorner.x || Math.abs(shift) > MAX_JOG_LENGTH) {
    return;
  }
  const { x, width } = getBoundingBox([start, corner]);
  const corridor = {
    x,
    y: nextCorner.y - CLEARANCE,
    width,
    height: 2 * CLEARANCE,
  };
  const endLabel = route[labelKey] && {
    ...route[labelKey],
    y: route[labelKey].y + shift,
  };
  const otherRoutes = [...layout.edges.values()].filter(
    other => other !== route,
  );
  const { label } = route;
  const canSlide =
    corridor.y >= frame.y &&
    corridor.y + corridor.height <= frame.y + frame.height &&
    !(label && label.x < x + width && x < label.x + label.width) &&
    isAreaFree(corridor, otherRoutes) &&
    (!endLabel ||
      (endLabel.y >= frame.y &&
        isAreaFree(inflateRectangle(endLabel, CLEARANCE), otherRoutes)));
  if (canSlide) {
    route.points.splice(0, 3, { x: start.x, y: nextCorner.y });
    route[labelKey] = endLabel;
  }
}

/** Straightens the short sideways steps that evenly spread ports leave next to rectangular nodes. */
export function removeJogs(graph, layout) {
  const nodesById = indexById(graph.nodes);
  for (const edge of graph.edges) {
    const route = layout.edges.get(edge.id);
    const ends = { sourceLabel: edge.sourceId, targetLabel: edge.targetId };
    for (const [labelKey, nodeId] of Object.entries(ends)) {
      const { outline, padding } = nodesById[nodeId];
      if (route.points.length > 3 && !outline && !padding) {
        removeFirstJog(route, labelKey, layout.nodes.get(nodeId), layout);
      }
      route.points.reverse();
    }
  }
}
