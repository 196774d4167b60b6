import { listObjects } from '../../model/queries';
import { createPalette, findPaletteItem } from '../createPalette';
import { defineNotation } from '../defineNotation';
import { validateFlowConnection } from '../flowRules';
import {
  isChoreographyActivity,
  listChoreographyWarnings,
  listParticipants,
} from './choreographyWarnings';
import { createTextField, loopTypeField } from './fields';
import { drawChoreographyPicture } from './pictures';
import { choreographyActivityShape } from './shapes/choreographyShapes';
import {
  annotationType,
  associationType,
  createDockItem,
  endEventType,
  gatewayType,
  intermediateEventType,
  listGatewayItems,
  listVariantItems,
  sequenceFlowType,
  startEventType,
} from './sharedTypes';
import {
  CATCH_EVENT_NAME_KEYS,
  END_EVENT_NAME_KEYS,
  START_EVENT_NAME_KEYS,
} from './variantNames';

function listSuggestions(model) {
  const names = listObjects(model)
    .filter(isChoreographyActivity)
    .flatMap(listParticipants);
  return [...new Set(names.filter(Boolean))];
}

const participantFields = [
  createTextField('initiator', 'bpmn.fields.initiator', { listSuggestions }),
  createTextField('recipient', 'bpmn.fields.recipient', { listSuggestions }),
];

const objectTypes = {
  choreographyTask: {
    nameKey: 'bpmn.types.choreographyTask',
    shape: choreographyActivityShape,
    fields: [
      ...participantFields,
      createTextField('initiatingMessage', 'bpmn.fields.initiatingMessage'),
      createTextField('replyMessage', 'bpmn.fields.replyMessage'),
      loopTypeField,
    ],
  },
  subChoreography: {
    nameKey: 'bpmn.types.subChoreography',
    shape: choreographyActivityShape,
    isContainer: true,
    isCollapsible: true,
    fields: [...participantFields, loopTypeField],
  },
  choreographyGateway: gatewayType,
  choreographyStartEvent: startEventType,
  choreographyIntermediateEvent: intermediateEventType,
  choreographyEndEvent: endEventType,
  choreographyAnnotation: annotationType,
};

function listTriggerItems(objectType, { timer, conditional, signal }) {
  return listVariantItems(objectType, 'eventDefinition', {
    timer,
    conditional,
    signal,
  });
}

const palette = createPalette(objectTypes, {
  commonIds: [
    'choreographyTask',
    'choreographyGateway',
    'choreographyStartEvent',
    'choreographyIntermediateEvent',
    'choreographyEndEvent',
  ],
  groups: [
    {
      groupKey: 'bpmn.groups.activities',
      items: [
        createDockItem('choreographyTask', 'bpmn.types.task'),
        {
          id: 'subChoreography',
          nameKey: 'bpmn.types.subChoreography',
          fields: {
            objectType: 'subChoreography',
            builtIn: { isCollapsed: true },
          },
        },
      ],
    },
    {
      groupKey: 'bpmn.groups.gateways',
      items: listGatewayItems('choreographyGateway'),
    },
    {
      groupKey: 'bpmn.groups.events',
      items: [
        createDockItem('choreographyStartEvent', 'bpmn.dock.start'),
        createDockItem('choreographyIntermediateEvent', 'bpmn.dock.event'),
        createDockItem('choreographyEndEvent', 'bpmn.dock.end'),
        ...listTriggerItems('choreographyStartEvent', START_EVENT_NAME_KEYS),
        ...listTriggerItems(
          'choreographyIntermediateEvent',
          CATCH_EVENT_NAME_KEYS,
        ),
        ...listVariantItems('choreographyEndEvent', 'eventDefinition', {
          terminate: END_EVENT_NAME_KEYS.terminate,
        }),
      ],
    },
    { groupKey: 'bpmn.groups.artifacts', items: ['choreographyAnnotation'] },
  ],
});

/** The next task is usually the answer, so it starts with the two participants exchanged. */
function getSuccessorItem(model, object) {
  const item = findPaletteItem(palette, 'choreographyTask');
  if (!isChoreographyActivity(object)) {
    return item;
  }
  const [recipient, initiator] = listParticipants(object);
  return {
    ...item,
    fields: { ...item.fields, builtIn: { initiator, recipient } },
  };
}

export const bpmnChoreography = defineNotation({
  type: 'bpmnChoreography',
  group: 'bpmn',
  icon: 'sync-alt',
  nameKey: 'bpmn.choreography.name',
  shortNameKey: 'bpmn.choreography.shortName',
  purposeKey: 'bpmn.choreography.purpose',
  drawPicture: drawChoreographyPicture,
  layoutKind: 'flow',
  defaultDirection: 'right',
  objectTypes,
  edgeTypes: { sequence: sequenceFlowType, association: associationType },
  palette,
  getFirstItem: () => findPaletteItem(palette, 'choreographyStartEvent'),
  getSuccessorItem,
  validateConnection: (model, source, target, edgeType) =>
    validateFlowConnection(bpmnChoreography, model, source, target, edgeType),
  validateParent: (model, object, parent) =>
    parent && parent.objectType !== 'subChoreography'
      ? 'bpmn.refusals.notSubChoreography'
      : null,
  listWarnings: model => listChoreographyWarnings(bpmnChoreography, model),
  wizard: {
    start: { objectType: 'choreographyStartEvent' },
    task: { objectType: 'choreographyTask' },
    event: { objectType: 'choreographyIntermediateEvent' },
    decision: { objectType: 'choreographyGateway' },
    merge: { objectType: 'choreographyGateway' },
    parallel: {
      objectType: 'choreographyGateway',
      builtIn: { gatewayType: 'parallel' },
    },
    end: { objectType: 'choreographyEndEvent' },
    lane: null,
    pool: null,
    participantKeys: ['initiator', 'recipient'],
    edgeType: 'sequence',
    isAlternating: false,
  },
});
