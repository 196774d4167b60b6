import { listObjects } from '../../../src/diagram/model/queries';
import { createBranch, createStep } from '../../../src/diagram/wizard/steps';
import { createStepChain, createTestModel } from '../../helpers/bundles';
import { buildDiagram, createChild } from '../operations/operationTestKit';
import {
  applySteps,
  buildDecision,
  buildJump,
  buildStep,
  formatFlows,
} from './wizardTestKit';

const TWO_STEPS = createTestModel(createStepChain(['Receive', 'Ship']));
const START_TO_END = buildDiagram(
  'flowChart',
  { start: 'flowStart', end: 'flowEnd' },
  ['start > end'],
);

const captureFlows = (type, steps) =>
  formatFlows(applySteps(createTestModel({ type }), steps));

function findObject(model, text) {
  return listObjects(model).find(({ label }) => label.en === text);
}

function listParentLabels(model, labels) {
  return labels.map(
    text => model.objects[findObject(model, text).parentId].label.en,
  );
}

test('gives a new flow a start and an end', () => {
  expect(captureFlows('flowChart', [buildStep('Pack')])).toEqual([
    'Start > Pack',
    'Pack > End',
  ]);
});

test('uses a first event as the start', () => {
  const model = applySteps(createTestModel({ type: 'bpmnCollaboration' }), [
    buildStep('Order arrives', { kind: 'event' }),
  ]);
  expect(findObject(model, 'Order arrives').objectType).toBe('bpmnStartEvent');
});

test('reconnects the former successor', () => {
  expect(
    formatFlows(applySteps(TWO_STEPS, [buildStep('Pack')], 'Receive')),
  ).toEqual(['Receive > Pack', 'Pack > Ship']);
});

test('inserts before a selected end', () => {
  expect(
    formatFlows(applySteps(START_TO_END, [buildStep('Pack')], 'end')),
  ).toEqual(['flowStart > Pack', 'Pack > flowEnd']);
});

test('reuses the end that follows for a last, unlabeled End', () => {
  const steps = [buildStep('Pack'), createStep({ kind: 'end' })];
  expect(formatFlows(applySteps(START_TO_END, steps, 'start'))).toEqual([
    'flowStart > Pack',
    'Pack > flowEnd',
  ]);
});

test('adds the next answer to a selected decision', () => {
  const model = buildDiagram(
    'flowChart',
    { question: 'flowDecision', end: 'flowEnd' },
    ['question > end: Yes'],
  );
  expect(
    formatFlows(applySteps(model, [buildStep('Repair')], 'question')),
  ).toEqual([
    'flowDecision > flowEnd: Yes',
    'flowDecision > Repair: No',
    'Repair > End',
  ]);
});

test('turns an empty branch into a labeled edge to what follows', () => {
  const steps = [
    buildDecision('Fragile?', { Yes: [buildStep('Wrap')], No: [] }),
  ];
  expect(formatFlows(applySteps(TWO_STEPS, steps, 'Receive'))).toEqual([
    'Receive > Fragile?',
    'Fragile? > Wrap: Yes',
    'Wrap > Ship',
    'Fragile? > Ship: No',
  ]);
});

test('forks and joins steps that run at the same time', () => {
  const branches = ['Pack', 'Bill'].map(label =>
    createBranch('', [buildStep(label)]),
  );
  expect(
    captureFlows('umlActivity', [createStep({ kind: 'parallel', branches })]),
  ).toEqual([
    'Start > umlFork',
    'umlFork > Pack',
    'umlFork > Bill',
    'Pack > umlFork',
    'Bill > umlFork',
    'umlFork > End',
  ]);
});

describe('in an EPC', () => {
  test('puts an event after each function', () => {
    expect(captureFlows('epc', [buildStep('Pack'), buildStep('Ship')])).toEqual(
      [
        'Start > Pack',
        'Pack > Pack: done',
        'Pack: done > Ship',
        'Ship > Ship: done',
      ],
    );
  });

  test('turns branch labels into events, and loops through a connector', () => {
    const steps = [
      buildStep('Check'),
      buildDecision('Complete?', { Yes: [], No: [buildJump('Check')] }),
    ];
    expect(captureFlows('epc', steps)).toEqual([
      'Start > epcConnector',
      'epcConnector > Check',
      'Check > Complete?',
      'Complete? > Yes',
      'Complete? > No',
      'No > epcConnector',
    ]);
  });

  test('ends in an event after a join of events', () => {
    const branches = ['Paid', 'Packed'].map(label =>
      createBranch('', [buildStep(label, { kind: 'event' })]),
    );
    const flows = captureFlows('epc', [
      createStep({ kind: 'parallel', branches }),
    ]);
    expect(flows.slice(-2)).toEqual([
      'epcConnector > Continue',
      'Continue > End',
    ]);
  });

  test('makes a question after an event a function', () => {
    const steps = [buildDecision('Urgent?', { Yes: [], No: [] })];
    const model = applySteps(createTestModel({ type: 'epc' }), steps);
    expect(findObject(model, 'Urgent?').objectType).toBe('epcFunction');
  });

  test('shares one event between a branch label and the end after it', () => {
    const steps = [
      buildDecision('Valid?', {
        Yes: [],
        No: [buildStep('Rejected', { kind: 'end' })],
      }),
    ];
    expect(captureFlows('epc', steps)).toContain('epcConnector > No: Rejected');
  });
});

describe('Who', () => {
  const STEPS = [
    buildStep('Sell', { who: 'sales' }),
    buildStep('Bill', { who: 'Finance' }),
    buildStep('File'),
  ];

  test('creates lanes, and keeps a step without one in the previous lane', () => {
    const model = applySteps(
      createTestModel({ type: 'bpmnCollaboration' }),
      STEPS,
    );
    expect(listParentLabels(model, ['Start', 'Sell', 'Bill', 'File'])).toEqual([
      'sales',
      'sales',
      'Finance',
      'Finance',
    ]);
  });

  test('reuses a lane whose name differs only in case', () => {
    const model = buildDiagram('flowChart', {
      lane: { objectType: 'flowLane', label: 'Sales' },
    });
    expect(findObject(applySteps(model, STEPS), 'Sell').parentId).toBe('lane');
  });

  test('is ignored inside a subprocess', () => {
    const model = buildDiagram('bpmnCollaboration', {
      subprocess: 'bpmnSubprocess',
      task: createChild('subprocess', 'bpmnTask'),
    });
    expect(findObject(applySteps(model, STEPS, 'task'), 'Bill').parentId).toBe(
      'subprocess',
    );
  });

  test('names the participants of a choreography task', () => {
    const model = applySteps(createTestModel({ type: 'bpmnChoreography' }), [
      buildStep('Order', { who: 'Buyer', recipient: 'Shop' }),
    ]);
    expect(findObject(model, 'Order').builtIn).toEqual({
      initiator: 'Buyer',
      recipient: 'Shop',
    });
  });
});
