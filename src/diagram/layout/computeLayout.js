import { clipEdgeEnds } from './clipEdgeEnds';
import { computeFlowLayout } from './flow/computeFlowLayout';

/**
 * Turns a sized graph into coordinates, as docs/layout-contract.md describes.
 * Resolves to null if `signal` aborts the layout.
 */
export async function computeLayout(graph, { signal } = {}) {
  const layout = await computeFlowLayout(graph, { signal });
  if (layout) {
    clipEdgeEnds(graph, layout);
  }
  return layout;
}
