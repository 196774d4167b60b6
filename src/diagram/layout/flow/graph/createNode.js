const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const NO_NODES = Object.freeze([]);

export function transposeSize(size) {
  return size ? { width: size.height, height: size.width } : null;
}

function transposePadding({ top, right, bottom, left }) {
  return { top: left, right: bottom, bottom: right, left: top };
}

/**
 * Creates the working copy of an input node, with sizes for direction `right`.
 * Every field is declared here, so that all nodes share one hidden class.
 * Literal values come first, because Hermes copies them in one step.
 */
export function createNode(input, index, isTransposed) {
  const padding = input.padding ?? NO_PADDING;
  return {
    // Set by buildFlowGraph. A frame is drawn around other nodes; a band is a
    // pool or lane; `scope` is the nearest enclosing container, or the root.
    isFrame: false,
    isBand: false,
    isBar: false,
    isConnected: false,
    parent: null,
    scope: null,
    depth: 0,
    pool: null,
    bandIndex: 0,
    host: null,
    overlay: null,
    members: null,

    // Set by assignOwners.
    owner: null,
    marginColumnCount: 0,

    // Set by assignColumns.
    entry: null,
    exit: null,
    nextIsolated: null,
    forwardEntryCount: 0,
    forwardExitCount: 0,
    column: 0,
    lastColumn: 0,

    // Set by assignRows. `row` is relative to `parent` until buildGrid.
    endRank: 0,
    bandBias: 0,
    isBeforeJoin: false,
    isClaimed: false,
    isPlaced: false,
    occupancy: null,
    row: 0,
    rowsAbove: 0,
    rowsBelow: 0,

    // Set by buildGrid: grid indices of the reference point and the borders.
    x: 0,
    y: 0,
    left: 0,
    right: 0,
    top: 0,
    bottom: 0,
    inset: 0,
    isOnTopBorder: false,

    // Set by assignPorts and placeLabels.
    offset: 0,
    portSpread: 0,
    placedLabel: null,

    // Set by buildFlowGraph, assignOwners and assignRows.
    children: NO_NODES,
    boundaries: NO_NODES,
    edges: [],
    attachments: NO_NODES,
    loopColumn: Infinity,

    // Read from the input.
    index,
    id: input.id,
    role: input.role,
    width: isTransposed ? input.height : input.width,
    height: isTransposed ? input.width : input.height,
    label: isTransposed ? transposeSize(input.label) : input.label,
    padding:
      isTransposed && input.padding ? transposePadding(padding) : padding,
    hasOutline: Boolean(input.outline),
    isGateway: input.role === 'decision' || input.role === 'parallel',
  };
}
