import { findPaletteItem } from '../createPalette';
import { defineNotation } from '../defineNotation';
import { palette } from './collaborationPalette';
import {
  isEventBasedGateway,
  validateConnection,
  validateParent,
} from './collaborationRules';
import { edgeTypes, objectTypes } from './collaborationTypes';
import { listCollaborationWarnings } from './collaborationWarnings';
import { isCompensationBoundary } from './eventDefinitions';
import { drawCollaborationPicture } from './pictures';

const taskItem = findPaletteItem(palette, 'bpmnTask');
const compensationTaskItem = {
  ...taskItem,
  fields: { objectType: 'bpmnTask', builtIn: { isForCompensation: true } },
};

function getSuccessorItem(model, object) {
  if (isEventBasedGateway(object)) {
    return findPaletteItem(palette, 'bpmnIntermediateEvent.message');
  }
  return isCompensationBoundary(object) ? compensationTaskItem : taskItem;
}

export const bpmnCollaboration = defineNotation({
  type: 'bpmnCollaboration',
  group: 'bpmn',
  icon: 'view-timeline',
  nameKey: 'bpmn.collaboration.name',
  shortNameKey: 'bpmn.collaboration.shortName',
  purposeKey: 'bpmn.collaboration.purpose',
  drawPicture: drawCollaborationPicture,
  layoutKind: 'flow',
  defaultDirection: 'right',
  objectTypes,
  edgeTypes,
  palette,
  getFirstItem: () => findPaletteItem(palette, 'bpmnStartEvent'),
  getSuccessorItem,
  validateConnection: (model, source, target, edgeType) =>
    validateConnection(bpmnCollaboration, model, source, target, edgeType),
  validateParent,
  listWarnings: model => listCollaborationWarnings(bpmnCollaboration, model),
  wizard: {
    start: { objectType: 'bpmnStartEvent' },
    task: { objectType: 'bpmnTask' },
    event: { objectType: 'bpmnIntermediateEvent' },
    decision: { objectType: 'bpmnGateway' },
    merge: { objectType: 'bpmnGateway' },
    parallel: {
      objectType: 'bpmnGateway',
      builtIn: { gatewayType: 'parallel' },
    },
    end: { objectType: 'bpmnEndEvent' },
    lane: { objectType: 'bpmnLane' },
    pool: { objectType: 'bpmnPool' },
    edgeType: 'sequence',
    isAlternating: false,
  },
});
