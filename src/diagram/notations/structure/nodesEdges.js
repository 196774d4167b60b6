import { listEdges, listObjects } from '../../model/queries';
import { getSwatchName } from '../../shapes/paints';
import { findPaletteItem } from '../createPalette';
import { defineNotation } from '../defineNotation';
import { NODE_TEMPLATES } from './nodeTemplates';
import { getShapeOption, NODE_SHAPE_OPTIONS } from './shapes/nodeShapes';
import { drawNodesEdgesPicture } from './structurePictures';

const DEFAULT_COLOR = 'white';
const EDGE_NAME_KEYS = {
  none: 'structures.edges.none',
  open: 'structures.edges.open',
  filled: 'structures.edges.filled',
  diamond: 'structures.edges.diamond',
};

function getTemplate({ diagram }) {
  return (
    NODE_TEMPLATES.find(({ id }) => id === diagram.builtIn.templateId) ??
    NODE_TEMPLATES[0]
  );
}

function getNodeStyleId({ shape, color, iconId }) {
  return [
    getShapeOption(shape).value,
    color ? getSwatchName(color) : DEFAULT_COLOR,
    iconId,
  ].join(':');
}

function getEdgeStyleId({ arrowHead, color, builtIn }) {
  return [
    arrowHead,
    color && getSwatchName(color),
    Boolean(builtIn.isDashed),
  ].join(':');
}

/** Returns `items`, followed by `createItem(element)` for each further style among `elements`. */
function appendStyles(items, elements, getStyleId, createItem) {
  const itemsByStyleId = new Map(
    items.map(item => [getStyleId(item.fields), item]),
  );
  for (const element of elements) {
    const id = getStyleId(element);
    if (!itemsByStyleId.has(id)) {
      itemsByStyleId.set(id, { id, ...createItem(element) });
    }
  }
  return [...itemsByStyleId.values()];
}

function appendNodeStyles(items, nodes, placement) {
  return appendStyles(
    items,
    nodes,
    getNodeStyleId,
    ({ shape, color = null, iconId = null }) => ({
      nameKey: getShapeOption(shape).nameKey,
      fields: { objectType: 'node', shape, color, iconId },
      ...placement,
    }),
  );
}

function listPaletteItems(model) {
  const { nameKey, nodeItems } = getTemplate(model);
  const commonItems = appendNodeStyles(
    nodeItems.map(item => ({ ...item, groupKey: nameKey, isCommon: true })),
    listObjects(model),
    { groupKey: 'structures.nodesEdges.usedStyles', isCommon: true },
  );
  return appendNodeStyles(
    commonItems,
    NODE_SHAPE_OPTIONS.map(({ value }) => ({ shape: value })),
    { groupKey: 'structures.nodesEdges.shapes', isCommon: false },
  );
}

function listEdgeItems(model) {
  return appendStyles(
    getTemplate(model).edgeItems,
    listEdges(model),
    getEdgeStyleId,
    ({ edgeType, arrowHead, color, builtIn }) => ({
      nameKey: EDGE_NAME_KEYS[arrowHead],
      fields: { edgeType, arrowHead, color, builtIn },
    }),
  );
}

function getSuccessorItem(model, node) {
  const palette = listPaletteItems(model);
  const styleId = getNodeStyleId(node);
  const item = palette.find(({ fields }) => getNodeStyleId(fields) === styleId);
  return findPaletteItem(palette, item.successorId ?? item.id);
}

export const nodesEdges = defineNotation({
  type: 'nodesEdges',
  group: 'nodesEdges',
  icon: 'polyline',
  nameKey: 'structures.nodesEdges.name',
  shortNameKey: 'structures.nodesEdges.name',
  purposeKey: 'structures.nodesEdges.purpose',
  drawPicture: drawNodesEdgesPicture,
  layoutKind: 'layered',
  defaultDirection: 'down',
  objectTypes: {
    node: {
      nameKey: 'structures.nodesEdges.node',
      getShape: node => getShapeOption(node.shape).shape,
      color: DEFAULT_COLOR,
      shapeOptions: NODE_SHAPE_OPTIONS,
      hasIcon: true,
    },
  },
  edgeTypes: {
    edge: {
      nameKey: 'structures.nodesEdges.edge',
      hasArrowHead: true,
      getStyle: ({ arrowHead, builtIn }) => ({
        targetMarker: arrowHead,
        dash: builtIn.isDashed ? [6, 5] : null,
      }),
      fields: [
        {
          key: 'isDashed',
          nameKey: 'structures.nodesEdges.isDashed',
          type: 'boolean',
          defaultValue: false,
        },
      ],
    },
  },
  templates: NODE_TEMPLATES,
  listPaletteItems,
  listEdgeItems,
  getSuccessorItem,
});
