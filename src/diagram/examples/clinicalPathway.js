import { createEdgeChain } from './createEdgeChain';

export const clinicalPathwayExample = {
  id: 'clinicalPathway',
  type: 'clinicalPathway',
  name: 'Day surgery',
  layoutDirection: 'down',
  objects: [
    { id: 'ward', objectType: 'clinicalLane', label: 'Day ward' },
    { id: 'theater', objectType: 'clinicalLane', label: 'Operating suite' },
    {
      id: 'arrival',
      objectType: 'clinicalState',
      label: 'Patient arrives for planned surgery',
      parentId: 'ward',
    },
    {
      id: 'admission',
      objectType: 'clinicalAssessment',
      label: 'Admission check',
      parentId: 'ward',
      description:
        'If anything is missing, call the surgeon before the patient changes.',
      builtIn: {
        responsibleRole: 'Ward nurse',
        timeFrame: 'Within 20 minutes',
        checklist: [
          'Identity confirmed',
          'Consent signed',
          'Escort home arranged',
        ],
      },
    },
    {
      id: 'anesthesia',
      objectType: 'clinicalConsultation',
      label: 'Anesthesia review',
      parentId: 'ward',
      builtIn: { responsibleRole: 'Anesthesiologist' },
    },
    {
      id: 'procedure',
      objectType: 'clinicalTreatment',
      label: 'Perform the procedure',
      parentId: 'theater',
      builtIn: {
        responsibleRole: 'Surgeon',
        checklist: ['Team time-out held'],
      },
    },
    {
      id: 'recovery',
      objectType: 'clinicalNursingCare',
      label: 'Monitor in the recovery room',
      parentId: 'theater',
      builtIn: { responsibleRole: 'Recovery nurse' },
    },
    {
      id: 'rest',
      objectType: 'clinicalWait',
      label: 'Rest on the ward',
      parentId: 'ward',
      builtIn: { timeFrame: 'As ordered' },
    },
    {
      id: 'ready',
      objectType: 'clinicalDecision',
      label: 'Ready to go home?',
      parentId: 'ward',
      description:
        'The physician on duty decides, using the ward’s discharge criteria.',
    },
    {
      id: 'medication',
      objectType: 'clinicalMedication',
      label: 'Explain the medication plan',
      parentId: 'ward',
      builtIn: { responsibleRole: 'Ward nurse' },
    },
    {
      id: 'letter',
      objectType: 'clinicalDocument',
      label: 'Hand over the discharge letter',
      parentId: 'ward',
    },
    {
      id: 'discharge',
      objectType: 'clinicalDischarge',
      label: 'Home with escort',
      parentId: 'ward',
    },
    {
      id: 'transfer',
      objectType: 'clinicalTransfer',
      label: 'Transfer to an inpatient ward',
      parentId: 'ward',
      builtIn: { timeFrame: 'By 6 p.m.' },
    },
    {
      id: 'call',
      objectType: 'clinicalNote',
      label: 'The ward calls the patient the next day',
      parentId: 'ward',
    },
  ],
  edges: [
    ...createEdgeChain('flow', [
      'arrival',
      'admission',
      'anesthesia',
      'procedure',
      'recovery',
      'rest',
      'ready',
    ]),
    ...createEdgeChain(
      'flow',
      ['ready', 'medication', 'letter', 'discharge'],
      'Yes',
    ),
    ...createEdgeChain('flow', ['ready', 'transfer'], 'No'),
    ...createEdgeChain('association', ['discharge', 'call']),
  ],
};
