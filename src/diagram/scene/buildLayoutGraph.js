// An edit keeps most measurements, and isDeepEqual does not traverse the elements that two graphs share.
const elementCache = new WeakMap();

function getBlockSize(block) {
  return block && block.lines.length > 0
    ? { width: block.width, height: block.height }
    : null;
}

function buildNode({ object, objectType, metrics }, isTree) {
  const { builtIn } = object;
  const isExpandedStep =
    objectType.role === 'step' &&
    objectType.isContainer &&
    !builtIn.isCollapsed;
  return {
    id: object.id,
    parentId: isTree ? null : object.parentId,
    role: isExpandedStep ? 'container' : objectType.role,
    width: metrics.width,
    height: metrics.height,
    outline: metrics.outline ?? null,
    label: getBlockSize(metrics.label),
    padding: metrics.padding ?? null,
    hostId: builtIn.hostId ?? null,
    overlayId: builtIn.groupId ?? null,
  };
}

function buildEdge(edge) {
  return {
    id: edge.id,
    sourceId: edge.sourceId,
    targetId: edge.targetId,
    role: edge.role,
    isReversed: edge.isReversed,
    label: getBlockSize(edge.label),
    sourceLabel: getBlockSize(edge.sourceLabel),
    targetLabel: getBlockSize(edge.targetLabel),
  };
}

function listElements(measurements, buildElement) {
  return measurements.map(measurement => {
    let element = elementCache.get(measurement);
    if (!element) {
      element = buildElement(measurement);
      elementCache.set(measurement, element);
    }
    return element;
  });
}

/** Reduces the result of measureModel to the input of computeLayout. See docs/layout-contract.md. */
export function buildLayoutGraph({ notation, direction, objects, edges }) {
  return {
    kind: notation.layoutKind,
    direction,
    options: notation.layoutOptions ?? null,
    nodes: listElements(objects, measurement =>
      buildNode(measurement, notation.isTree),
    ),
    edges: listElements(edges, buildEdge),
  };
}
