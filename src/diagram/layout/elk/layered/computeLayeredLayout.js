import { computeFlowLayout } from '../../flow/computeFlowLayout';
import { ELK_MAX_EDGE_COUNT, ELK_MAX_NODE_COUNT } from '../runElk';
import { computeNestedLayout } from './computeNestedLayout';
import { getTitleSize } from './obstacles';
import { straightenEdges } from './straightenEdges';

// Nodes and edges together, since straightenEdges compares each edge with all of them.
const MAX_STRAIGHTENED_ELEMENT_COUNT = 200;

/** The flow layout routes edges across a container's padding, but never through the corner of two paddings. */
function reserveTitleCorner(node) {
  if (!node.padding) {
    return node;
  }
  const { width, height } = getTitleSize(node);
  return { ...node, padding: { ...node.padding, top: height, left: width } };
}

/** Lays out a network in layers, with elkjs up to its size limit and with the flow layout above it. */
export function* computeLayeredLayout(graph) {
  const nodeCount = graph.nodes.length;
  const edgeCount = graph.edges.length;
  const layout =
    nodeCount > ELK_MAX_NODE_COUNT || edgeCount > ELK_MAX_EDGE_COUNT
      ? yield* computeFlowLayout({
          ...graph,
          direction: 'right',
          nodes: graph.nodes.map(reserveTitleCorner),
        })
      : yield* computeNestedLayout(graph);
  if (
    graph.options?.hasStraightEdges &&
    nodeCount + edgeCount <= MAX_STRAIGHTENED_ELEMENT_COUNT
  ) {
    straightenEdges(graph, layout);
  }
  return layout;
}
