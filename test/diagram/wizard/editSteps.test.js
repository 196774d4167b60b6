import {
  appendSteps,
  dropStep,
  moveStepBy,
  removeRow,
} from '../../../src/diagram/wizard/editSteps';
import { getNextBranchId } from '../../../src/diagram/wizard/stepRows';
import {
  buildDecision,
  buildJump,
  buildStep,
  formatSteps,
} from './wizardTestKit';

const buildEnd = label => buildStep(label, { kind: 'end' });
const STEPS = [
  buildStep('Check'),
  buildDecision('Valid?', { Yes: [buildStep('Pay')], No: [] }),
  buildStep('File'),
];

test('appends before the end that closes a branch', () => {
  const steps = appendSteps([buildEnd('Done')], null, [buildStep('Pack')]);
  expect(formatSteps(steps)).toEqual(['Pack', 'Done']);
});

test('removes the jumps to a removed step', () => {
  const steps = appendSteps(STEPS, 'No', [buildJump('Check')]);
  expect(formatSteps(removeRow(steps, 'Check'))).toEqual([
    'Valid?',
    ' [Yes]',
    ' Pay',
    ' [No]',
    'File',
  ]);
});

test('moves a step up into the branch above it', () => {
  expect(formatSteps(moveStepBy(STEPS, 'File', -1)).slice(-2)).toEqual([
    ' [No]',
    ' File',
  ]);
});

test('leaves the first step in place when it moves up', () => {
  expect(moveStepBy(STEPS, 'Check', -1)).toEqual(STEPS);
});

test('drops a step into the branch whose label is above it', () => {
  const steps = dropStep(STEPS, 'Check', ['Valid?', 'Yes']);
  expect(formatSteps(steps).slice(0, 4)).toEqual([
    'Valid?',
    ' [Yes]',
    ' Check',
    ' Pay',
  ]);
});

test('takes the branches along with a dropped decision', () => {
  expect(formatSteps(dropStep(STEPS, 'Valid?', []))).toEqual([
    'Valid?',
    ' [Yes]',
    ' Pay',
    ' [No]',
    'Check',
    'File',
  ]);
});

test('leaves a decision in place that is dropped into its own branch', () => {
  expect(dropStep(STEPS, 'Valid?', ['Check', 'Yes', 'Pay'])).toEqual(STEPS);
});

test('continues in an outer branch once every inner one has ended', () => {
  const inner = buildDecision('Size?', {
    Small: [buildEnd('Posted')],
    Large: [buildEnd('Shipped')],
  });
  const steps = [buildDecision('Valid?', { Yes: [inner], No: [] })];
  expect(getNextBranchId(steps, 'Large')).toBe('No');
});
