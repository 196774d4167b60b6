import { groupItems } from '../../collections';
import { listObjects } from '../../model/queries';
import {
  cylinderShape,
  diamondShape,
  documentShape,
  hexagonShape,
  parallelogramShape,
  roundedRectangleShape,
  stadiumShape,
} from '../../shapes/basicShapes';
import { createPalette } from '../createPalette';
import { listFlowWarnings } from '../flowWarnings';
import { defineFlowNotation, LANE_TYPE, NOTE_TYPE } from './defineFlowNotation';
import {
  delayShape,
  manualInputShape,
  manualOperationShape,
  pageConnectorShape,
  predefinedProcessShape,
} from './flowChartShapes';
import { drawFlowChartPicture } from './flowPictures';

const objectTypes = {
  flowStart: {
    nameKey: 'flows.flowChart.start',
    role: 'start',
    shape: stadiumShape,
    color: 'green',
  },
  flowStep: { nameKey: 'flows.flowChart.step', shape: roundedRectangleShape },
  flowDecision: {
    nameKey: 'flows.objects.decision',
    role: 'decision',
    shape: diamondShape,
    color: 'gold',
  },
  flowEnd: {
    nameKey: 'flows.flowChart.end',
    role: 'end',
    shape: stadiumShape,
    color: 'red',
  },
  flowDocument: {
    nameKey: 'flows.objects.document',
    shape: documentShape,
    color: 'blue',
  },
  flowData: {
    nameKey: 'flows.flowChart.data',
    shape: parallelogramShape,
    color: 'violet',
  },
  flowDatabase: {
    nameKey: 'flows.flowChart.database',
    shape: cylinderShape,
    color: 'violet',
  },
  flowManualInput: {
    nameKey: 'flows.flowChart.manualInput',
    shape: manualInputShape,
    color: 'orange',
  },
  flowManualOperation: {
    nameKey: 'flows.flowChart.manualOperation',
    shape: manualOperationShape,
    color: 'orange',
  },
  flowPredefinedProcess: {
    nameKey: 'flows.flowChart.predefinedProcess',
    shape: predefinedProcessShape,
    color: 'teal',
  },
  flowPreparation: {
    nameKey: 'flows.flowChart.preparation',
    shape: hexagonShape,
    color: 'teal',
  },
  flowDelay: {
    nameKey: 'flows.flowChart.delay',
    shape: delayShape,
    color: 'teal',
  },
  flowConnector: {
    nameKey: 'flows.flowChart.connector',
    shape: pageConnectorShape,
    color: 'teal',
  },
  flowNote: NOTE_TYPE,
  flowLane: LANE_TYPE,
};

const palette = createPalette(objectTypes, {
  commonIds: [
    'flowStep',
    'flowDecision',
    'flowEnd',
    'flowDocument',
    'flowData',
    'flowStart',
    'flowNote',
    'flowLane',
  ],
  groups: [
    {
      groupKey: 'flows.groups.flow',
      items: [
        'flowStep',
        'flowDecision',
        'flowEnd',
        'flowStart',
        'flowPredefinedProcess',
        'flowManualOperation',
        'flowPreparation',
        'flowDelay',
        'flowConnector',
      ],
    },
    {
      groupKey: 'flows.groups.data',
      items: ['flowDocument', 'flowData', 'flowDatabase', 'flowManualInput'],
    },
    { groupKey: 'flows.groups.lanesAndNotes', items: ['flowNote', 'flowLane'] },
  ],
});

/** The flow continues, without an edge, between connectors that share a label in any language. */
function getPairedConnectorIds(model) {
  const entries = listObjects(model)
    .filter(({ objectType }) => objectType === 'flowConnector')
    .flatMap(({ id, label }) =>
      Object.values(label).map(text => ({ id, text: text.toLowerCase() })),
    );
  return new Set(
    [...groupItems(entries, entry => entry.text).values()]
      .filter(group => group.some(({ id }) => id !== group[0].id))
      .flatMap(group => group.map(({ id }) => id)),
  );
}

function listWarnings(model) {
  const pairedConnectorIds = getPairedConnectorIds(model);
  const isPairedConnector = ({ id }) => pairedConnectorIds.has(id);
  return listFlowWarnings(flowChart, model, {
    isEntry: isPairedConnector,
    isExit: isPairedConnector,
    canMerge: () => false,
  });
}

export const flowChart = defineFlowNotation({
  type: 'flowChart',
  group: 'flowChart',
  icon: 'schema',
  nameKey: 'flows.flowChart.name',
  shortNameKey: 'flows.flowChart.name',
  purposeKey: 'flows.flowChart.purpose',
  drawPicture: drawFlowChartPicture,
  objectTypes,
  palette,
  firstItemId: 'flowStart',
  getSuccessorId: () => 'flowStep',
  listWarnings,
  wizard: {
    start: { objectType: 'flowStart' },
    task: { objectType: 'flowStep' },
    event: { objectType: 'flowDelay' },
    decision: { objectType: 'flowDecision' },
    parallel: null,
    end: { objectType: 'flowEnd' },
    lane: { objectType: 'flowLane' },
    pool: null,
    merge: null,
    edgeType: 'flow',
    isAlternating: false,
  },
});
