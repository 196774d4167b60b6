import { clinicalPathway } from '../../../../src/diagram/notations/flow/clinicalPathway';
import { createFlowTestKit, drawObject } from './flowTestKit';

const { buildFlow, getRefusal, getSuccessorId, listWarnings } =
  createFlowTestKit(clinicalPathway, 'flow');

const createAssessment = builtIn => ({
  objectType: 'clinicalAssessment',
  label: 'Triage',
  builtIn,
});
const drawAssessment = builtIn =>
  drawObject(buildFlow({ triage: createAssessment(builtIn) }), 'triage');
const objects = {
  state: 'clinicalState',
  care: 'clinicalNursingCare',
  discharge: 'clinicalDischarge',
};

test('a step shows its responsible role, time frame and checklist', () => {
  const { lines } = drawAssessment({
    responsibleRole: 'Nurse',
    timeFrame: '10 minutes',
    checklist: ['Identity', 'Allergies'],
  });
  expect(lines).toEqual([
    'Triage',
    'Nurse',
    '10 minutes',
    'Identity',
    'Allergies',
  ]);
});

test('blank fields take no space', () => {
  expect(
    drawAssessment({ timeFrame: ' ', checklist: [''] }).metrics.height,
  ).toBe(48);
});

test('a step grows to enclose a long checklist', () => {
  const { metrics, primitives } = drawAssessment({
    checklist: Array(12).fill('Ask the patient about known allergies'),
  });
  const baselines = primitives
    .filter(({ kind }) => kind === 'text')
    .map(({ y }) => y);
  expect(Math.max(...baselines)).toBeLessThan(metrics.height);
});

test('suggests each responsible role that the diagram uses, once', () => {
  const model = buildFlow({
    first: createAssessment({ responsibleRole: 'Nurse' }),
    second: createAssessment({ responsibleRole: 'Surgeon' }),
    third: createAssessment({ responsibleRole: 'Nurse' }),
    fourth: createAssessment({}),
  });
  const field = clinicalPathway.objectTypes.clinicalTreatment.fields.find(
    ({ key }) => key === 'responsibleRole',
  );
  expect(field.listSuggestions(model)).toEqual(['Nurse', 'Surgeon']);
});

test('an assessment follows a patient state', () => {
  expect(getSuccessorId(buildFlow(objects), 'state')).toBe(
    'clinicalAssessment',
  );
});

test('a patient state may occur midway', () => {
  expect(getRefusal(buildFlow(objects), 'care', 'state')).toBeNull();
});

test('no flow leaves a discharge', () => {
  expect(getRefusal(buildFlow(objects), 'discharge', 'care')).toBe(
    'flows.refusals.leavesEnd',
  );
});

test('a transfer may end the pathway', () => {
  expect(
    listWarnings({ ...objects, transfer: 'clinicalTransfer' }, [
      'state > care > discharge',
      'care > transfer',
    ]),
  ).toEqual([]);
});

test('reports a step that no patient state leads to', () => {
  expect(
    listWarnings(objects, ['state > discharge', 'care > discharge']),
  ).toEqual([['care', 'flows.warnings.unreachable']]);
});
