import { createPalette } from '../createPalette';
import { validateFlowConnection } from '../flowRules';
import { listFlowWarnings } from '../flowWarnings';
import { defineFlowNotation, LANE_TYPE, NOTE_TYPE } from './defineFlowNotation';
import { drawUmlActivityPicture } from './flowPictures';
import {
  acceptSignalShape,
  actionShape,
  activityFinalShape,
  BAR_SHAPES,
  callActionShape,
  decisionNodeShape,
  flowFinalShape,
  formatBracketed,
  initialNodeShape,
  objectNodeShape,
  sendSignalShape,
  timeEventShape,
} from './umlActivityShapes';

function createBooleanField(key, nameKey) {
  return { key, nameKey, type: 'boolean', defaultValue: false };
}

const objectTypes = {
  umlInitialNode: {
    nameKey: 'flows.umlActivity.initialNode',
    role: 'start',
    shape: initialNodeShape,
  },
  umlAction: {
    nameKey: 'flows.umlActivity.action',
    color: 'teal',
    getShape: ({ builtIn }) => (builtIn.isCall ? callActionShape : actionShape),
    fields: [createBooleanField('isCall', 'flows.umlActivity.isCall')],
  },
  umlDecision: {
    nameKey: 'flows.umlActivity.decisionOrMerge',
    role: 'decision',
    shape: decisionNodeShape,
    color: 'gold',
  },
  umlFork: {
    nameKey: 'flows.umlActivity.forkOrJoin',
    role: 'parallel',
    getShape: (object, model) => BAR_SHAPES[model.diagram.layoutDirection],
  },
  umlActivityFinal: {
    nameKey: 'flows.umlActivity.activityFinal',
    role: 'end',
    shape: activityFinalShape,
  },
  umlFlowFinal: {
    nameKey: 'flows.umlActivity.flowFinal',
    role: 'end',
    shape: flowFinalShape,
  },
  umlObjectNode: {
    nameKey: 'flows.umlActivity.objectNode',
    shape: objectNodeShape,
    fields: [
      {
        key: 'state',
        nameKey: 'flows.umlActivity.state',
        type: 'text',
        defaultValue: '',
      },
      createBooleanField('isDataStore', 'flows.umlActivity.isDataStore'),
    ],
  },
  umlSendSignal: {
    nameKey: 'flows.umlActivity.sendSignal',
    shape: sendSignalShape,
    color: 'blue',
  },
  umlAcceptSignal: {
    nameKey: 'flows.umlActivity.acceptSignal',
    getNameKey: ({ builtIn }) =>
      builtIn.isTimeEvent
        ? 'flows.umlActivity.timeEvent'
        : 'flows.umlActivity.acceptSignal',
    color: 'blue',
    getShape: ({ builtIn }) =>
      builtIn.isTimeEvent ? timeEventShape : acceptSignalShape,
    fields: [createBooleanField('isTimeEvent', 'flows.umlActivity.timeEvent')],
  },
  umlPartition: { ...LANE_TYPE, nameKey: 'flows.umlActivity.partition' },
  umlActivityNote: NOTE_TYPE,
};

const palette = createPalette(objectTypes, {
  commonIds: [
    'umlAction',
    'umlDecision',
    'umlFork',
    'umlActivityFinal',
    'umlObjectNode',
    'umlInitialNode',
    'umlPartition',
  ],
  groups: [
    {
      groupKey: 'flows.umlActivity.actionsAndObjects',
      items: [
        'umlAction',
        'umlObjectNode',
        'umlSendSignal',
        'umlAcceptSignal',
        {
          id: 'umlTimeEvent',
          nameKey: 'flows.umlActivity.timeEvent',
          fields: {
            objectType: 'umlAcceptSignal',
            builtIn: { isTimeEvent: true },
          },
        },
      ],
    },
    {
      groupKey: 'flows.umlActivity.controlNodes',
      items: [
        {
          id: 'umlDecision',
          nameKey: 'flows.objects.decision',
          fields: { objectType: 'umlDecision' },
        },
        'umlFork',
        'umlActivityFinal',
        'umlInitialNode',
        'umlFlowFinal',
      ],
    },
    {
      groupKey: 'flows.umlActivity.partitionsAndNotes',
      items: ['umlPartition', 'umlActivityNote'],
    },
  ],
});

const ACTIVITY_EDGE = {
  style: { targetMarker: 'open' },
  formatLabel: formatBracketed,
};

function validateFlowKind(source, target, edgeType) {
  const hasObjectNode = [source, target].some(
    ({ objectType }) => objectType === 'umlObjectNode',
  );
  if (edgeType === 'controlFlow' && hasObjectNode) {
    return 'flows.umlActivity.refusals.controlFlow';
  }
  if (edgeType === 'objectFlow' && !hasObjectNode) {
    return 'flows.umlActivity.refusals.objectFlow';
  }
  return null;
}

// An accept action without an incoming flow is always enabled. An object may be an input or a result.
const WARNING_OPTIONS = {
  isEntry: ({ objectType }) =>
    ['umlAcceptSignal', 'umlObjectNode'].includes(objectType),
  isExit: ({ objectType }) => objectType === 'umlObjectNode',
};

export const umlActivity = defineFlowNotation({
  type: 'umlActivity',
  group: 'uml',
  icon: 'alt-route',
  nameKey: 'flows.umlActivity.name',
  shortNameKey: 'flows.umlActivity.shortName',
  purposeKey: 'flows.umlActivity.purpose',
  drawPicture: drawUmlActivityPicture,
  objectTypes,
  edgeTypes: {
    controlFlow: { ...ACTIVITY_EDGE, nameKey: 'flows.edges.controlFlow' },
    objectFlow: { ...ACTIVITY_EDGE, nameKey: 'flows.umlActivity.objectFlow' },
    association: {
      nameKey: 'flows.umlActivity.noteLink',
      role: 'attachment',
      style: { dash: [5, 5] },
    },
  },
  palette,
  firstItemId: 'umlInitialNode',
  getSuccessorId: () => 'umlAction',
  validateConnection: (model, source, target, edgeType) =>
    validateFlowConnection(umlActivity, model, source, target, edgeType) ??
    validateFlowKind(source, target, edgeType),
  listWarnings: model => listFlowWarnings(umlActivity, model, WARNING_OPTIONS),
  wizard: {
    start: { objectType: 'umlInitialNode' },
    task: { objectType: 'umlAction' },
    event: { objectType: 'umlAcceptSignal' },
    decision: { objectType: 'umlDecision' },
    parallel: { objectType: 'umlFork' },
    end: { objectType: 'umlActivityFinal' },
    lane: { objectType: 'umlPartition' },
    pool: null,
    merge: { objectType: 'umlDecision' },
    edgeType: 'controlFlow',
    isAlternating: false,
  },
});
