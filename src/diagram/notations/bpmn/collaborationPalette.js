import { createPalette } from '../createPalette';
import { objectTypes } from './collaborationTypes';
import {
  createDockItem,
  listGatewayItems,
  listVariantItems,
} from './sharedTypes';
import {
  BOUNDARY_EVENT_NAME_KEYS,
  CATCH_EVENT_NAME_KEYS,
  DATA_NAME_KEYS,
  END_EVENT_NAME_KEYS,
  START_EVENT_NAME_KEYS,
  SUBPROCESS_NAME_KEYS,
  TASK_NAME_KEYS,
  THROW_EVENT_NAME_KEYS,
} from './variantNames';

const EVENT_SYNONYMS_KEYS = {
  timer: 'bpmn.synonyms.timer',
  message: 'bpmn.synonyms.message',
  error: 'bpmn.synonyms.error',
};

const listEventItems = (objectType, nameKeys) =>
  listVariantItems(objectType, 'eventDefinition', nameKeys).map(item => ({
    ...item,
    synonymsKey: EVENT_SYNONYMS_KEYS[item.fields.builtIn.eventDefinition],
  }));

const throwEventItems = listEventItems(
  'bpmnIntermediateEvent',
  THROW_EVENT_NAME_KEYS,
).map(({ id, fields, ...item }) => ({
  ...item,
  id: `${id}.throw`,
  fields: { ...fields, builtIn: { ...fields.builtIn, isThrowing: true } },
}));

export const palette = createPalette(objectTypes, {
  commonIds: [
    'bpmnTask',
    'bpmnGateway',
    'bpmnStartEvent',
    'bpmnIntermediateEvent',
    'bpmnEndEvent',
    'bpmnSubprocess',
    'bpmnDataObject',
    'bpmnLane',
    'bpmnPool',
  ],
  groups: [
    {
      groupKey: 'bpmn.groups.activities',
      items: [
        'bpmnTask',
        ...listVariantItems('bpmnTask', 'taskType', TASK_NAME_KEYS),
        'bpmnSubprocess',
        {
          id: 'bpmnSubprocess.collapsed',
          nameKey: 'bpmn.types.collapsedSubprocess',
          fields: {
            objectType: 'bpmnSubprocess',
            builtIn: { isCollapsed: true },
          },
        },
        ...listVariantItems(
          'bpmnSubprocess',
          'subprocessType',
          SUBPROCESS_NAME_KEYS,
        ),
        'bpmnCallActivity',
      ],
    },
    {
      groupKey: 'bpmn.groups.gateways',
      items: listGatewayItems('bpmnGateway'),
    },
    {
      groupKey: 'bpmn.groups.startEvents',
      items: [
        createDockItem('bpmnStartEvent', 'bpmn.dock.start'),
        ...listEventItems('bpmnStartEvent', START_EVENT_NAME_KEYS),
      ],
    },
    {
      groupKey: 'bpmn.groups.intermediateEvents',
      items: [
        createDockItem('bpmnIntermediateEvent', 'bpmn.dock.event'),
        ...listEventItems('bpmnIntermediateEvent', CATCH_EVENT_NAME_KEYS),
        ...throwEventItems,
      ],
    },
    {
      groupKey: 'bpmn.groups.boundaryEvents',
      items: listEventItems('bpmnBoundaryEvent', BOUNDARY_EVENT_NAME_KEYS),
    },
    {
      groupKey: 'bpmn.groups.endEvents',
      items: [
        createDockItem('bpmnEndEvent', 'bpmn.dock.end'),
        ...listEventItems('bpmnEndEvent', END_EVENT_NAME_KEYS),
      ],
    },
    {
      groupKey: 'bpmn.groups.data',
      items: [
        createDockItem('bpmnDataObject', 'bpmn.dock.data'),
        ...listVariantItems('bpmnDataObject', 'dataKind', DATA_NAME_KEYS),
        'bpmnDataStore',
      ],
    },
    {
      groupKey: 'bpmn.groups.swimlanes',
      items: [
        'bpmnLane',
        'bpmnPool',
        {
          id: 'bpmnPool.blackBox',
          nameKey: 'bpmn.types.blackBoxPool',
          fields: { objectType: 'bpmnPool', builtIn: { isBlackBox: true } },
        },
      ],
    },
    {
      groupKey: 'bpmn.groups.artifacts',
      items: ['bpmnAnnotation', 'bpmnGroup'],
    },
  ],
});
