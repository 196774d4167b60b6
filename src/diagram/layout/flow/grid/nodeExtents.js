/** Returns the distance from the left and right lines of `node` to its outline. */
export function getHalfWidth(node) {
  return node.isFrame ? 0 : node.width / 2;
}

/** Returns the distance from the top and bottom lines of `node` to its outline. */
export function getHalfHeight(node) {
  return node.isFrame ? 0 : node.height / 2;
}

function getHostDistance(node) {
  return node.host ? getHalfHeight(node.host) : 0;
}

/** Returns the offset from the line of a boundary node down to its center; 0 for other nodes. */
export function getHostOffset({ host, isOnTopBorder }) {
  return host ? (isOnTopBorder ? -1 : 1) * getHalfHeight(host) : 0;
}

/** Returns the distance from the grid point of `terminal` to the end of its edge. */
export function getTerminalDistance({ node, isHorizontal }) {
  return isHorizontal
    ? getHalfWidth(node)
    : getHostDistance(node) + getHalfHeight(node);
}
