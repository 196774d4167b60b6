// An elkjs call blocks the JS thread, so larger `layered` and `mrtree` inputs use the flow layout.
export const ELK_MAX_NODE_COUNT = 40;
export const ELK_MAX_EDGE_COUNT = 20;

let elk = null;

/** Resolves to `elkGraph` with coordinates. The first call loads elkjs, which start-up cannot afford. */
export function runElk(elkGraph) {
  if (!elk) {
    const Elk = require('elkjs/lib/elk.bundled.js');
    elk = new Elk({ algorithms: ['layered', 'mrtree'] });
  }
  return elk.layout(elkGraph);
}

export function formatPadding({ top = 0, right = 0, bottom = 0, left = 0 }) {
  return `[top=${top},right=${right},bottom=${bottom},left=${left}]`;
}
