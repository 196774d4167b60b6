import { getBorderPoint, getEndLabelFrame } from './ports';

/** Returns every node, port, edge and edge label of `elkGraph` by id. */
function indexElements({ children, edges }) {
  const elements = [
    ...children,
    ...children.flatMap(node => node.ports),
    ...edges,
    ...edges.flatMap(edge => edge.labels),
  ];
  return new Map(elements.map(element => [element.id, element]));
}

function readRoute(edge, index, elements, frames) {
  const { sections, sources, targets } = elements.get(`e${index}`);
  const sourcePort = elements.get(`s${index}`);
  const isBackward = targets[0] === sourcePort.id;
  const targetPort = elements.get(isBackward ? sources[0] : targets[0]);
  const [{ startPoint, bendPoints = [], endPoint }] = sections;
  const points = [startPoint, ...bendPoints, endPoint];
  if (isBackward) {
    points.reverse();
  }
  return {
    points: [
      getBorderPoint(points[0], sourcePort, frames.get(edge.sourceId)),
      ...points.slice(1, -1),
      getBorderPoint(
        points[points.length - 1],
        targetPort,
        frames.get(edge.targetId),
      ),
    ],
    label: elements.get(`e${index}.label`),
    sourceLabel: getEndLabelFrame(sourcePort, edge.sourceLabel),
    targetLabel: getEndLabelFrame(targetPort, edge.targetLabel),
  };
}

/** Returns { nodes, edges } from the elkjs result for the input that buildElkGraph made of `graph`. */
export function readElkLayout(graph, elkGraph) {
  const elements = indexElements(elkGraph);
  const nodes = new Map(
    graph.nodes.map((node, index) => {
      const { x, y, width, height, labels } = elements.get(`n${index}`);
      return [node.id, { x, y, width, height, label: labels[0] }];
    }),
  );
  const edges = new Map(
    graph.edges.map((edge, index) => [
      edge.id,
      readRoute(edge, index, elements, nodes),
    ]),
  );
  return { nodes, edges };
}
