import { normalizeLayout, orientGraph } from './coordinates';
import { computeGridLayout } from './grid/computeGridLayout';
import { computeLayeredLayout } from './layered/computeLayeredLayout';
import { computeMindMapLayout } from './tree/computeMindMapLayout';
import { computeTreeLayout } from './tree/computeTreeLayout';

// Each works from left to right and returns { nodes, edges }.
const LAYOUTS_BY_KIND = {
  layered: computeLayeredLayout,
  tree: computeTreeLayout,
  mindMap: computeMindMapLayout,
  grid: computeGridLayout,
};

/**
 * Lays out a graph of kind `layered`, `tree`, `mindMap` or `grid`; see docs/structure-layouts.md.
 * Edges end on bounding boxes.
 */
export function* computeStructureLayout(graph) {
  if (graph.nodes.length === 0) {
    return { width: 0, height: 0, nodes: new Map(), edges: new Map() };
  }
  const orientedGraph = yield* orientGraph(graph);
  const layout = yield* LAYOUTS_BY_KIND[graph.kind](orientedGraph);
  return yield* normalizeLayout(layout, graph.direction);
}
