import { computeLayout } from '../../../../src/diagram/layout/computeLayout';
import { listLayoutDefects } from '../../../helpers/listLayoutDefects';
import { createGraph } from '../createGraph';

/** Lays out the graph that createGraph builds from `fields`. Returns frames and routes as records by id. */
export async function layOutGraph({ options = null, ...fields }) {
  const graph = { ...createGraph(fields), options };
  const layout = await computeLayout(graph);
  return {
    frames: Object.fromEntries(layout.nodes),
    routes: Object.fromEntries(layout.edges),
    listDefects: () => listLayoutDefects(graph, layout),
  };
}

export function createIds(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix}${index}`);
}

export const getRight = frame => frame.x + frame.width;
export const getBottom = frame => frame.y + frame.height;
export const getCenterX = frame => frame.x + frame.width / 2;
