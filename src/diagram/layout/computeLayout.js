import { clipEdgeEnds } from './clipEdgeEnds';
import { computeStructureLayout } from './elk/computeStructureLayout';
import { computeFlowLayout } from './flow/computeFlowLayout';

/**
 * Turns a sized graph into coordinates, as docs/layout-contract.md describes.
 * Resolves to null if `signal` aborts the layout.
 */
export async function computeLayout(graph, { signal } = {}) {
  const computeEngineLayout =
    graph.kind === 'flow' ? computeFlowLayout : computeStructureLayout;
  const layout = await computeEngineLayout(graph, { signal });
  if (layout) {
    clipEdgeEnds(graph, layout);
  }
  return layout;
}
