import { runSteps, runStepsInSlices } from '../runSteps';
import { clipEdgeEnds } from './clipEdgeEnds';
import { computeStructureLayout } from './elk/computeStructureLayout';
import { computeFlowLayout } from './flow/computeFlowLayout';

/** Nodes and edges together. Routing makes an element of a network or grid several times as slow. */
const MAX_UNINTERRUPTED_ELEMENT_COUNTS = {
  flow: 500,
  tree: 500,
  mindMap: 500,
  layered: 150,
  grid: 150,
};

function* computeLayoutInSteps(graph) {
  const computeEngineLayout =
    graph.kind === 'flow' ? computeFlowLayout : computeStructureLayout;
  const layout = yield* computeEngineLayout(graph);
  yield* clipEdgeEnds(graph, layout);
  return layout;
}

/**
 * Turns a sized graph into coordinates, as docs/layout-contract.md describes.
 * A large graph yields to the event loop. Resolves to null if `signal` aborts the layout.
 */
export function computeLayout(graph, { signal } = {}) {
  const elementCount = graph.nodes.length + graph.edges.length;
  const steps = computeLayoutInSteps(graph);
  return elementCount > MAX_UNINTERRUPTED_ELEMENT_COUNTS[graph.kind]
    ? runStepsInSlices(steps, signal)
    : runSteps(steps, signal);
}
