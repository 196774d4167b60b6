import { assignColumns } from './assignColumns';
import { assignPorts } from './assignPorts';
import { assignRows } from './assignRows';
import { assignTracks } from './assignTracks';
import { buildFlowGraph } from './buildFlowGraph';
import { buildGrid } from './buildGrid';
import { buildResult } from './buildResult';
import { computeGeometry } from './computeGeometry';
import { layOutForest } from './layOutForest';
import { convertOverlaysToContainers, listIntrudedOverlays } from './overlays';
import { placeLabels } from './placeLabels';
import { routeEdges } from './routeEdges';
import { runStepsAtOnce, runStepsInSlices } from './runSteps';

/** Networks take several times as long per node as processes do. */
const MAX_UNINTERRUPTED_NODE_COUNTS = { flow: 200, tree: 200, layered: 60 };

function* layOutFlow(graph) {
  const flowGraph = yield* buildFlowGraph(graph);
  yield* assignColumns(flowGraph);
  yield* assignRows(flowGraph);
  const grid = buildGrid(flowGraph);
  const intrudedOverlays = listIntrudedOverlays(flowGraph);
  if (intrudedOverlays.length > 0) {
    return yield* layOutFlow(
      convertOverlaysToContainers(graph, intrudedOverlays),
    );
  }
  yield* routeEdges(flowGraph, grid);
  grid.finalXLines = assignTracks(grid.xLines, grid.yLines.length);
  grid.finalYLines = assignTracks(grid.yLines, grid.xLines.length);
  yield;
  assignPorts(flowGraph, grid);
  yield* placeLabels(flowGraph, grid);
  const size = yield* computeGeometry(flowGraph, grid);
  return yield* buildResult(flowGraph, grid, size);
}

/**
 * Lays out `graph` as docs/layout.md explains. Edges end on bounding boxes. A
 * large graph yields to the event loop, and resolves to null if `signal` aborts.
 */
export async function computeFlowLayout(graph, { signal } = {}) {
  const steps = graph.kind === 'tree' ? layOutForest(graph) : layOutFlow(graph);
  return graph.nodes.length > MAX_UNINTERRUPTED_NODE_COUNTS[graph.kind]
    ? runStepsInSlices(steps, signal)
    : runStepsAtOnce(steps);
}
