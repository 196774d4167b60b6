function isBetween(value, a, b) {
  return value > Math.min(a, b) && value < Math.max(a, b);
}

/** Counts the pairs of a horizontal and a vertical segment that cross in `layout`. */
export function countCrossings(layout) {
  const segments = [...layout.edges.values()].flatMap(({ points }) =>
    points.slice(1).map((end, index) => ({ start: points[index], end })),
  );
  return segments.flatMap(horizontal =>
    segments.filter(
      vertical =>
        isBetween(vertical.start.x, horizontal.start.x, horizontal.end.x) &&
        isBetween(horizontal.start.y, vertical.start.y, vertical.end.y),
    ),
  ).length;
}
