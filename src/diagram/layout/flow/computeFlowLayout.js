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
import { assignPorts } from './ports/assignPorts';
import { routeEdges } from './routes/routeEdges';
import { assignRows } from './rows/assignRows';
import { assignTracks } from './tracks/assignTracks';

/** Lays out `graph` as docs/layout.md explains. Edges end on bounding boxes. */
export function* computeFlowLayout(graph) {
  const flowGraph = yield* buildFlowGraph(graph);
  yield* assignColumns(flowGraph);
  yield* assignRows(flowGraph);
  const grid = yield* buildGrid(flowGraph);
  const intrudedOverlays = listIntrudedOverlays(flowGraph);
  if (intrudedOverlays.length > 0) {
    return yield* computeFlowLayout(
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
