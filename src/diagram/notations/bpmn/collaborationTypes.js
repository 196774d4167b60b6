import { listChildren, listObjectsOfType } from '../../model/queries';
import { getLaneShape } from '../../shapes/laneShape';
import { listSelfAndAncestors } from './collaborationRules';
import {
  canBeNonInterrupting,
  canCatchAndThrow,
  getEventDefinition,
  isThrowingEvent,
  startsEventSubprocess,
} from './eventDefinitions';
import {
  createBooleanField,
  createChoiceField,
  createTextField,
  eventDefinitionField,
  loopTypeField,
  multiInstanceField,
} from './fields';
import { findLinkTarget } from './findLinkTarget';
import { isActivity, isGroup, isProcessParameter } from './predicates';
import {
  activityShape,
  expandedSubprocessShape,
} from './shapes/activityShapes';
import { groupShape } from './shapes/artifactShapes';
import { getPoolShape } from './shapes/poolShapes';
import {
  boundaryEventShape,
  dataObjectShape,
  dataStoreShape,
} from './shapes/symbolShapes';
import {
  annotationType,
  associationType,
  DOTTED_LINE,
  endEventType,
  gatewayType,
  intermediateEventType,
  sequenceFlowType,
  startEventType,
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

const activityFields = [
  loopTypeField,
  createBooleanField('isForCompensation', 'bpmn.fields.isForCompensation'),
];
const stateField = createTextField('state', 'bpmn.fields.state');

const interruptingField = createBooleanField(
  'isInterrupting',
  'bpmn.fields.isInterrupting',
  {
    defaultValue: true,
    isVisible: (event, model) =>
      canBeNonInterrupting(event) &&
      (event.objectType === 'bpmnBoundaryEvent' ||
        startsEventSubprocess(event, model) ||
        event.builtIn.isInterrupting === false),
  },
);

const hostField = {
  key: 'hostId',
  nameKey: 'bpmn.fields.host',
  type: 'object',
  defaultValue: null,
  listCandidates: (event, model) =>
    listChildren(model, event.parentId).filter(isActivity),
};

const groupField = {
  key: 'groupId',
  nameKey: 'bpmn.fields.group',
  type: 'object',
  defaultValue: null,
  listCandidates(object, model) {
    const parentIds = listSelfAndAncestors(model, object).map(
      ({ parentId }) => parentId,
    );
    return parentIds.flatMap(parentId =>
      listChildren(model, parentId).filter(isGroup),
    );
  },
  isVisible: (object, model) =>
    listObjectsOfType(model, 'bpmnGroup').length > 0,
};

const dataKindField = {
  ...createChoiceField('dataKind', 'bpmn.fields.dataKind', {
    object: 'bpmn.types.dataObject',
    ...DATA_NAME_KEYS,
  }),
  isVisible: (object, model) =>
    isProcessParameter(object) ||
    model.objects[object.parentId]?.objectType !== 'bpmnSubprocess',
};

/** Returns the `nameKey` and `getNameKey` of a type whose variants `builtIn[key]` selects. */
function createNames(nameKey, key, variantNameKeys) {
  return {
    nameKey,
    getNameKey: ({ builtIn }) => variantNameKeys[builtIn[key]] ?? nameKey,
  };
}

export const objectTypes = {
  bpmnTask: {
    ...createNames('bpmn.types.task', 'taskType', TASK_NAME_KEYS),
    shape: activityShape,
    fields: [
      createChoiceField('taskType', 'bpmn.fields.taskType', {
        none: 'bpmn.types.task',
        ...TASK_NAME_KEYS,
      }),
      ...activityFields,
      groupField,
    ],
  },
  bpmnSubprocess: {
    ...createNames(
      'bpmn.types.subprocess',
      'subprocessType',
      SUBPROCESS_NAME_KEYS,
    ),
    isContainer: true,
    isCollapsible: true,
    getShape: ({ builtIn }) =>
      builtIn.isCollapsed ? activityShape : expandedSubprocessShape,
    fields: [
      createChoiceField('subprocessType', 'bpmn.fields.subprocessType', {
        embedded: 'bpmn.types.subprocess',
        ...SUBPROCESS_NAME_KEYS,
      }),
      ...activityFields,
      groupField,
    ],
  },
  bpmnCallActivity: {
    nameKey: 'bpmn.types.callActivity',
    shape: activityShape,
    fields: [...activityFields, groupField],
  },
  bpmnGateway: { ...gatewayType, fields: [...gatewayType.fields, groupField] },
  bpmnStartEvent: {
    ...startEventType,
    ...createNames(
      startEventType.nameKey,
      'eventDefinition',
      START_EVENT_NAME_KEYS,
    ),
    fields: [eventDefinitionField, interruptingField, groupField],
  },
  bpmnIntermediateEvent: {
    ...intermediateEventType,
    findContinuation: findLinkTarget,
    getNameKey(event) {
      const nameKeys = isThrowingEvent(event)
        ? THROW_EVENT_NAME_KEYS
        : CATCH_EVENT_NAME_KEYS;
      return (
        nameKeys[getEventDefinition(event)] ?? intermediateEventType.nameKey
      );
    },
    fields: [
      eventDefinitionField,
      createBooleanField('isThrowing', 'bpmn.fields.isThrowing', {
        isVisible: canCatchAndThrow,
      }),
      groupField,
    ],
  },
  bpmnBoundaryEvent: {
    ...intermediateEventType,
    ...createNames(
      'bpmn.types.boundaryEvent',
      'eventDefinition',
      BOUNDARY_EVENT_NAME_KEYS,
    ),
    role: 'boundary',
    shape: boundaryEventShape,
    fields: [eventDefinitionField, interruptingField, hostField],
  },
  bpmnEndEvent: {
    ...endEventType,
    ...createNames(
      endEventType.nameKey,
      'eventDefinition',
      END_EVENT_NAME_KEYS,
    ),
    fields: [eventDefinitionField, groupField],
  },
  bpmnDataObject: {
    ...createNames('bpmn.types.dataObject', 'dataKind', DATA_NAME_KEYS),
    role: 'attachment',
    shape: dataObjectShape,
    fields: [
      dataKindField,
      createBooleanField('isCollection', 'bpmn.fields.isCollection'),
      stateField,
      groupField,
    ],
  },
  bpmnDataStore: {
    nameKey: 'bpmn.types.dataStore',
    role: 'attachment',
    shape: dataStoreShape,
    fields: [stateField, groupField],
  },
  bpmnPool: {
    nameKey: 'bpmn.types.pool',
    role: 'pool',
    getShape: getPoolShape,
    color: 'teal',
    fields: [
      createBooleanField('isBlackBox', 'bpmn.fields.isBlackBox', {
        isVisible: (pool, model) => listChildren(model, pool.id).length === 0,
      }),
      multiInstanceField,
    ],
  },
  bpmnLane: {
    nameKey: 'bpmn.types.lane',
    role: 'lane',
    getShape: getLaneShape,
    color: 'teal',
  },
  bpmnAnnotation: { ...annotationType, fields: [groupField] },
  bpmnGroup: {
    nameKey: 'bpmn.types.group',
    role: 'overlay',
    shape: groupShape,
  },
};

export const edgeTypes = {
  sequence: sequenceFlowType,
  message: {
    nameKey: 'bpmn.edges.message',
    role: 'message',
    style: { dash: [6, 6], sourceMarker: 'circle', targetMarker: 'hollow' },
  },
  dataAssociation: {
    nameKey: 'bpmn.edges.dataAssociation',
    role: 'attachment',
    style: { dash: DOTTED_LINE, targetMarker: 'open' },
  },
  association: associationType,
};
