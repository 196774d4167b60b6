import { normalizeLayout, orientGraph } from './coordinates';
import { computeGridLayout } from './grid/computeGridLayout';
import { computeLayeredLayout } from './layered/computeLayeredLayout';
import { computeMindMapLayout } from './tree/computeMindMapLayout';
import { computeTreeLayout } from './tree/computeTreeLayout';

// Each works from left to right and resolves to { nodes, edges }, or ends early when it is aborted.
const LAYOUTS_BY_KIND = {
  layered: computeLayeredLayout,
  tree: computeTreeLayout,
  mindMap: computeMindMapLayout,
  grid: computeGridLayout,
};

/**
 * Lays out a graph of kind `layered`, `tree`, `mindMap` or `grid`; see docs/structure-layouts.md.
 * Edges end on bounding boxes. Resolves to null if `options.signal` aborts the layout.
 */
export async function computeStructureLayout(graph, options = {}) {
  if (graph.nodes.length === 0) {
    return { width: 0, height: 0, nodes: new Map(), edges: new Map() };
  }
  try {
    const layout = await LAYOUTS_BY_KIND[graph.kind](
      orientGraph(graph),
      options,
    );
    return options.signal?.aborted
      ? null
      : normalizeLayout(layout, graph.direction);
  } catch (error) {
    if (options.signal?.aborted) {
      return null;
    }
    throw error;
  }
}
