/** Distances, in diagram units, that every layout engine shares. */
export const SPACING = {
  /** Between consecutive nodes along the direction. */
  layer: 36,
  /** Between neighboring nodes across the direction. */
  node: 28,
  /** Between parallel edge segments. */
  edge: 12,
  /** Between an edge segment and a node that it passes. */
  edgeToNode: 20,
  /** Between a label and the shape or segment that it names. */
  label: 5,
  /** Between a frame and its content. */
  containerMargin: 20,
  /** Between two pools. */
  pool: 40,
};
