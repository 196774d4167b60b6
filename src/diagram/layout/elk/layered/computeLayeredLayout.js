import { computeFlowLayout } from '../../flow/computeFlowLayout';
import { ELK_MAX_EDGE_COUNT, ELK_MAX_NODE_COUNT, runElk } from '../runElk';
import { buildElkGraph } from './buildElkGraph';
import { getTitleFrame, intersectsPolyline } from './obstacles';
import { readElkLayout } from './readElkLayout';
import { straightenEdges } from './straightenEdges';

// Nodes and edges together, since straightenEdges compares each edge with all of them.
const MAX_STRAIGHTENED_ELEMENT_COUNT = 200;

function hasCrossedTitle(node, layout) {
  const title = getTitleFrame(node, layout.nodes.get(node.id));
  return [...layout.edges.values()].some(({ points }) =>
    intersectsPolyline(title, points),
  );
}

/** elkjs routes edges through a container's header, so a container whose title is hit gets indented. */
async function computeElkLayout(graph, { signal }) {
  const indentedIds = new Set();
  const containers = graph.nodes.filter(node => node.padding);
  while (!signal?.aborted) {
    const layout = readElkLayout(
      graph,
      await runElk(buildElkGraph(graph, indentedIds)),
    );
    const crossedContainers = containers.filter(
      node => !indentedIds.has(node.id) && hasCrossedTitle(node, layout),
    );
    if (crossedContainers.length === 0) {
      return layout;
    }
    crossedContainers.forEach(node => indentedIds.add(node.id));
  }
  return null;
}

/** Lays out a network in layers, with elkjs up to its size limit and with the flow layout above it. */
export async function computeLayeredLayout(graph, options) {
  const nodeCount = graph.nodes.length;
  const edgeCount = graph.edges.length;
  const layout =
    nodeCount > ELK_MAX_NODE_COUNT || edgeCount > ELK_MAX_EDGE_COUNT
      ? await computeFlowLayout({ ...graph, direction: 'right' }, options)
      : await computeElkLayout(graph, options);
  if (
    layout &&
    graph.options?.hasStraightEdges &&
    nodeCount + edgeCount <= MAX_STRAIGHTENED_ELEMENT_COUNT
  ) {
    straightenEdges(graph, layout);
  }
  return layout;
}
