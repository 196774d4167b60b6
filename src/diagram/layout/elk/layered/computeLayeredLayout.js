import { computeFlowLayout } from '../../flow/computeFlowLayout';
import { ELK_MAX_EDGE_COUNT, ELK_MAX_NODE_COUNT } from '../runElk';
import { computeNestedLayout } from './computeNestedLayout';
import { straightenEdges } from './straightenEdges';

// Nodes and edges together, since straightenEdges compares each edge with all of them.
const MAX_STRAIGHTENED_ELEMENT_COUNT = 200;

/** Lays out a network in layers, with elkjs up to its size limit and with the flow layout above it. */
export async function computeLayeredLayout(graph, options) {
  const nodeCount = graph.nodes.length;
  const edgeCount = graph.edges.length;
  const layout =
    nodeCount > ELK_MAX_NODE_COUNT || edgeCount > ELK_MAX_EDGE_COUNT
      ? await computeFlowLayout({ ...graph, direction: 'right' }, options)
      : await computeNestedLayout(graph);
  if (
    layout &&
    graph.options?.hasStraightEdges &&
    nodeCount + edgeCount <= MAX_STRAIGHTENED_ELEMENT_COUNT
  ) {
    straightenEdges(graph, layout);
  }
  return layout;
}
