import {
  diamondShape,
  documentShape,
  noteShape,
  parallelogramShape,
  roundedRectangleShape,
  stadiumShape,
} from '../../shapes/basicShapes';
import { defineNotation } from '../defineNotation';

const objectTypes = {
  flowStep: { nameKey: 'flows.flowChart.step', shape: roundedRectangleShape },
  flowDecision: {
    nameKey: 'flows.flowChart.decision',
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
    nameKey: 'flows.flowChart.document',
    shape: documentShape,
    color: 'blue',
  },
  flowData: {
    nameKey: 'flows.flowChart.data',
    shape: parallelogramShape,
    color: 'violet',
  },
  flowStart: {
    nameKey: 'flows.flowChart.start',
    role: 'start',
    shape: stadiumShape,
    color: 'green',
  },
  flowNote: {
    nameKey: 'flows.flowChart.note',
    role: 'attachment',
    shape: noteShape,
    color: 'gold',
  },
};

const palette = Object.entries(objectTypes).map(
  ([objectType, { nameKey }]) => ({
    id: objectType,
    nameKey,
    groupKey: 'flows.flowChart.name',
    isCommon: true,
    fields: { objectType },
  }),
);

function validateConnection(model, source, target, edgeType) {
  const hasNote = [source, target].some(
    ({ objectType }) => objectType === 'flowNote',
  );
  if (hasNote !== (edgeType === 'association')) {
    return 'flows.refusals.noteNeedsAssociation';
  }
  return null;
}

export const flowChart = defineNotation({
  type: 'flowChart',
  group: 'flowChart',
  icon: 'schema',
  nameKey: 'flows.flowChart.name',
  shortNameKey: 'flows.flowChart.name',
  purposeKey: 'flows.flowChart.purpose',
  layoutKind: 'flow',
  defaultDirection: 'down',
  objectTypes,
  edgeTypes: {
    flow: { nameKey: 'flows.edges.flow', style: { targetMarker: 'filled' } },
    association: {
      nameKey: 'flows.edges.association',
      role: 'attachment',
      style: { dash: [1, 5] },
    },
  },
  palette,
  getFirstItem: () => palette.find(item => item.id === 'flowStart'),
  validateConnection,
});
