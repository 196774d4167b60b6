// Fills in the defaults of a notation definition. docs/notations.md describes each field.
import { mapValues } from '../collections';

const CONTAINER_ROLES = ['pool', 'lane', 'container'];
export const FLOW_NODE_ROLES = ['start', 'step', 'decision', 'parallel', 'end'];

function defineObjectType({
  shape,
  color = 'white',
  role = 'step',
  ...definition
}) {
  return {
    role,
    isContainer: CONTAINER_ROLES.includes(role),
    isCollapsible: false,
    fields: [],
    getNameKey: () => definition.nameKey,
    getShape: () => shape,
    getColor: () => color,
    ...definition,
  };
}

function defineEdgeType({ style = {}, ...definition }) {
  return {
    role: 'flow',
    isReversed: false,
    fields: [],
    getStyle: () => style,
    formatLabel: text => text,
    getEndLabels: () => ['', ''],
    ...definition,
  };
}

export function defineNotation({
  objectTypes,
  edgeTypes = {},
  palette,
  ...definition
}) {
  const notation = {
    isTree: ['tree', 'mindMap'].includes(definition.layoutKind),
    objectTypes: mapValues(objectTypes, defineObjectType),
    edgeTypes: mapValues(edgeTypes, defineEdgeType),
    templates: [],
    wizard: null,
    listPaletteItems: () => palette,
    listEdgeItems: () =>
      Object.keys(edgeTypes).map(edgeType => ({
        id: edgeType,
        nameKey: edgeTypes[edgeType].nameKey,
        fields: { edgeType },
      })),
    getFirstItem: model => notation.listPaletteItems(model)[0],
    getSuccessorItem: model => notation.listPaletteItems(model)[0],
    addInitialContent: () => {},
    getConnectorStyle: () => ({}),
    validateConnection: () => null,
    validateParent: () => null,
    validateDeletion: () => null,
    listWarnings: () => [],
    ...definition,
  };
  return notation;
}
