import { listObjects } from '../../model/queries';
import { noteShape } from '../../shapes/basicShapes';
import { getLaneShape } from '../../shapes/laneShape';
import { findPaletteItem } from '../createPalette';
import { defineNotation } from '../defineNotation';
import {
  isFlowNode,
  validateFlowConnection,
  validateLaneParent,
} from '../flowRules';
import { listFlowWarnings } from '../flowWarnings';

export const LANE_TYPE = {
  nameKey: 'flows.objects.lane',
  role: 'lane',
  color: 'teal',
  getShape: getLaneShape,
};

export const NOTE_TYPE = {
  nameKey: 'flows.objects.note',
  role: 'attachment',
  color: 'gold',
  shape: noteShape,
};

const DEFAULT_EDGE_TYPES = {
  flow: { nameKey: 'flows.edges.flow', style: { targetMarker: 'filled' } },
  association: {
    nameKey: 'flows.edges.association',
    role: 'attachment',
    style: { dash: [1, 5] },
  },
};

/**
 * Calls defineNotation with the edge types, rules and warnings of a plain flow as defaults.
 * `firstItemId` and the result of `getSuccessorId(model, object)` are ids of palette items.
 */
export function defineFlowNotation({
  firstItemId,
  getSuccessorId,
  ...definition
}) {
  const { palette } = definition;
  const hasFlowNode = model =>
    listObjects(model).some(object => isFlowNode(notation, object));
  const notation = defineNotation({
    layoutKind: 'flow',
    defaultDirection: 'down',
    edgeTypes: DEFAULT_EDGE_TYPES,
    getFirstItem: () => findPaletteItem(palette, firstItemId),
    getSuccessorItem: (model, object) =>
      findPaletteItem(
        palette,
        hasFlowNode(model) ? getSuccessorId(model, object) : firstItemId,
      ),
    validateConnection: (model, source, target, edgeType) =>
      validateFlowConnection(notation, model, source, target, edgeType),
    validateParent: (model, object, parent) =>
      validateLaneParent(notation, object, parent),
    listWarnings: model => listFlowWarnings(notation, model),
    ...definition,
  });
  return notation;
}
