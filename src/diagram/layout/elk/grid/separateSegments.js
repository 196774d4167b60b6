import { groupItems } from '../../../collections';
import { clampValue } from '../coordinates';

// Between the outermost claim and the side of its grid line; it leaves room for an arrow head.
const LINE_MARGIN = 14;

/** Splits the segments of one line into runs that overlap one another. */
function listClusters(segments) {
  const clusters = [];
  let cluster = null;
  for (const segment of segments.sort((a, b) => a.low - b.low)) {
    if (!cluster || segment.low > cluster.high) {
      cluster = { segments: [], low: segment.low, high: segment.high };
      clusters.push(cluster);
    }
    cluster.segments.push(segment);
    cluster.high = Math.max(cluster.high, segment.high);
  }
  return clusters;
}

const getSide = segment => segment.lowTurn + segment.highTurn;

function getRank(segment) {
  const side = getSide(segment);
  return side === 0
    ? segment.lowTurn * (segment.low + segment.high)
    : side * (segment.low - segment.high);
}

/** To avoid crossings, a segment lies on the side that it turns to, and the shorter one further out. */
function compareSegments(a, b) {
  return getSide(a) - getSide(b) || getRank(a) - getRank(b);
}

/** Sets each segment's `offset` past the claims of those that it overlaps, and the cluster's `thickness`. */
function stackSegments(cluster) {
  const claims = new Array(cluster.high - cluster.low + 1).fill(0);
  cluster.thickness = 0;
  for (const segment of cluster.segments.sort(compareSegments)) {
    const start = segment.low - cluster.low;
    const end = segment.high - cluster.low + 1;
    segment.offset = Math.max(...claims.slice(start, end)) + segment.before;
    claims.fill(segment.offset + segment.after, start, end);
    cluster.thickness = Math.max(cluster.thickness, claims[start]);
  }
}

/** Centers the segments in their line, as far as the space for their labels allows. */
function centerCluster({ segments, thickness }, lineSize) {
  const offsets = segments.map(segment => segment.offset);
  const shift = clampValue(
    (lineSize - Math.min(...offsets) - Math.max(...offsets)) / 2,
    LINE_MARGIN,
    lineSize - LINE_MARGIN - thickness,
  );
  for (const segment of segments) {
    segment.offset += shift;
  }
}

/** Sets each segment's `offset` in its grid line, and enlarges those of `lineSizes` that need room. */
export function separateSegments(segments, lineSizes) {
  groupItems(segments, segment => segment.index).forEach(
    (lineSegments, index) => {
      const clusters = listClusters(lineSegments);
      for (const cluster of clusters) {
        stackSegments(cluster);
        lineSizes[index] = Math.max(
          lineSizes[index],
          cluster.thickness + 2 * LINE_MARGIN,
        );
      }
      clusters.forEach(cluster => centerCluster(cluster, lineSizes[index]));
    },
  );
}
