import { assignColumns } from './columns/assignColumns';
import { buildResult } from './geometry/buildResult';
import { computeGeometry } from './geometry/computeGeometry';
import { buildFlowGraph } from './graph/buildFlowGraph';
import { buildGrid } from './grid/buildGrid';
import {
  convertOverlaysToContainers,
  listIntrudedOverlays,
} from './grid/overlays';
import { placeLabels } from './labels/placeLabels';
import { layOutForest } from './layOutForest';
import { assignPorts } from './ports/assignPorts';
import { routeEdges } from './routes/routeEdges';
import { assignRows } from './rows/assignRows';
import { runStepsAtOnce, runStepsInSlices } from '../../runSteps';
import { assignTracks } from './tracks/assignTracks';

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
