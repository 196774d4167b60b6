import { listObjects } from '../../model/queries';
import { diamondShape } from '../../shapes/basicShapes';
import { createPalette } from '../createPalette';
import { listFlowWarnings } from '../flowWarnings';
import { createClinicalCardShape } from './clinicalCardShape';
import { defineFlowNotation, LANE_TYPE, NOTE_TYPE } from './defineFlowNotation';
import { drawClinicalPathwayPicture } from './flowPictures';

// As in clinical algorithms, an action is a box and a patient's state has round ends.
const ACTION_RADIUS = 6;
const STATE_RADIUS = 24;

function listResponsibleRoles(model) {
  const roles = listObjects(model).map(
    ({ builtIn }) => builtIn.responsibleRole,
  );
  return [...new Set(roles.filter(Boolean))];
}

const CARD_FIELDS = [
  {
    key: 'responsibleRole',
    nameKey: 'flows.clinicalPathway.responsibleRole',
    type: 'text',
    defaultValue: '',
    listSuggestions: listResponsibleRoles,
  },
  {
    key: 'timeFrame',
    nameKey: 'flows.clinicalPathway.timeFrame',
    type: 'text',
    defaultValue: '',
  },
  {
    key: 'checklist',
    nameKey: 'flows.clinicalPathway.checklist',
    type: 'lines',
    defaultValue: [],
  },
];

function createCardType({
  iconId,
  cornerRadius = ACTION_RADIUS,
  ...definition
}) {
  return {
    shape: createClinicalCardShape(iconId, cornerRadius),
    fields: CARD_FIELDS,
    ...definition,
  };
}

const objectTypes = {
  clinicalState: createCardType({
    nameKey: 'flows.clinicalPathway.state',
    iconId: 'accountInjury',
    color: 'teal',
    cornerRadius: STATE_RADIUS,
  }),
  clinicalAssessment: createCardType({
    nameKey: 'flows.clinicalPathway.assessment',
    iconId: 'stethoscope',
    color: 'blue',
  }),
  clinicalTest: createCardType({
    nameKey: 'flows.clinicalPathway.test',
    iconId: 'microscope',
    color: 'blue',
  }),
  clinicalDecision: {
    nameKey: 'flows.objects.decision',
    role: 'decision',
    shape: diamondShape,
    color: 'gold',
  },
  clinicalTreatment: createCardType({
    nameKey: 'flows.clinicalPathway.treatment',
    iconId: 'medicalBag',
    color: 'green',
  }),
  clinicalMedication: createCardType({
    nameKey: 'flows.clinicalPathway.medication',
    iconId: 'pill',
    color: 'green',
  }),
  clinicalNursingCare: createCardType({
    nameKey: 'flows.clinicalPathway.nursingCare',
    iconId: 'handHeart',
    color: 'violet',
  }),
  clinicalConsultation: createCardType({
    nameKey: 'flows.clinicalPathway.consultation',
    iconId: 'doctor',
    color: 'blue',
  }),
  clinicalWait: createCardType({
    nameKey: 'flows.clinicalPathway.wait',
    iconId: 'timerSand',
  }),
  clinicalDocument: createCardType({
    nameKey: 'flows.objects.document',
    iconId: 'fileDocument',
  }),
  clinicalTransfer: createCardType({
    nameKey: 'flows.clinicalPathway.transfer',
    iconId: 'ambulance',
    color: 'orange',
  }),
  clinicalDischarge: createCardType({
    nameKey: 'flows.clinicalPathway.discharge',
    role: 'end',
    iconId: 'home',
    color: 'red',
    cornerRadius: STATE_RADIUS,
  }),
  clinicalNote: NOTE_TYPE,
  clinicalLane: LANE_TYPE,
};

const palette = createPalette(objectTypes, {
  commonIds: [
    'clinicalAssessment',
    'clinicalDecision',
    'clinicalTreatment',
    'clinicalMedication',
    'clinicalDischarge',
    'clinicalTest',
    'clinicalNursingCare',
    'clinicalLane',
  ],
  groups: [
    {
      groupKey: 'flows.clinicalPathway.diagnosis',
      items: [
        'clinicalAssessment',
        'clinicalDecision',
        'clinicalTest',
        'clinicalState',
        'clinicalConsultation',
      ],
    },
    {
      groupKey: 'flows.clinicalPathway.care',
      items: ['clinicalTreatment', 'clinicalMedication', 'clinicalNursingCare'],
    },
    {
      groupKey: 'flows.clinicalPathway.organization',
      items: [
        'clinicalDischarge',
        'clinicalTransfer',
        'clinicalWait',
        'clinicalDocument',
      ],
    },
    {
      groupKey: 'flows.groups.lanesAndNotes',
      items: ['clinicalLane', 'clinicalNote'],
    },
  ],
});

// A patient state and a transfer may also occur midway, so neither has the role `start` or `end`.
const WARNING_OPTIONS = {
  isStart: ({ objectType }) => objectType === 'clinicalState',
  isExit: ({ objectType }) => objectType === 'clinicalTransfer',
};

export const clinicalPathway = defineFlowNotation({
  type: 'clinicalPathway',
  group: 'clinicalPathway',
  icon: 'medical-services',
  nameKey: 'flows.clinicalPathway.name',
  shortNameKey: 'flows.clinicalPathway.name',
  purposeKey: 'flows.clinicalPathway.purpose',
  drawPicture: drawClinicalPathwayPicture,
  objectTypes,
  palette,
  firstItemId: 'clinicalState',
  getSuccessorId: (model, { objectType }) =>
    ['clinicalState', 'clinicalWait', 'clinicalTransfer'].includes(objectType)
      ? 'clinicalAssessment'
      : 'clinicalTreatment',
  listWarnings: model =>
    listFlowWarnings(clinicalPathway, model, WARNING_OPTIONS),
  wizard: {
    start: { objectType: 'clinicalState' },
    task: { objectType: 'clinicalTreatment' },
    event: { objectType: 'clinicalState' },
    decision: { objectType: 'clinicalDecision' },
    parallel: null,
    end: { objectType: 'clinicalDischarge' },
    lane: { objectType: 'clinicalLane' },
    pool: null,
    merge: null,
    edgeType: 'flow',
    isAlternating: false,
  },
});
