// Builders of SVG path data.

export function roundCoordinate(value) {
  return Math.round(value * 100) / 100;
}

export function formatPoint(x, y) {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

export function buildPolylinePath(points) {
  return `M${points.map(({ x, y }) => formatPoint(x, y)).join('L')}`;
}

export function buildPolygonPath(points) {
  return `${buildPolylinePath(points)}Z`;
}

export function buildRectanglePath(
  { x = 0, y = 0, width, height },
  cornerRadius = 0,
) {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  if (radius === 0) {
    return `M${formatPoint(x, y)}h${width}v${height}h${-width}Z`;
  }
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${formatPoint(x + radius, y)}h${innerWidth}${arc} ${radius} ${radius}` +
    `v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}` +
    `v${-innerHeight}${arc} ${radius} ${-radius}Z`
  );
}

export function buildEllipsePath({ x = 0, y = 0, width, height }) {
  const arc = `a${width / 2} ${height / 2} 0 1 0`;
  return `M${formatPoint(x, y + height / 2)}${arc} ${width} 0${arc} ${-width} 0Z`;
}
