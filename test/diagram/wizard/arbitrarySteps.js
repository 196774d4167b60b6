import fc from 'fast-check';
import { listJumpTargetIds } from '../../../src/diagram/wizard/stepRows';
import {
  createBranch,
  createStep,
  findBranch,
  findSplit,
  isOpenSequence,
  needsLabel,
  STEP_KINDS,
} from '../../../src/diagram/wizard/steps';
import {
  addStep,
  moveToNextBranch,
} from '../../../src/features/wizard/captureSteps';
import { buildJump } from './wizardTestKit';

export const FLOW_TYPES = [
  'bpmnCollaboration',
  'bpmnChoreography',
  'epc',
  'flowChart',
  'umlActivity',
  'clinicalPathway',
];

/** A parallel split gets one step, since one without any is the user's own fault. */
function buildBranches({ kind, number }, index) {
  const length = ['decision', 'parallel'].includes(kind) ? 2 + (number % 2) : 0;
  return Array.from({ length }, (_, branchIndex) =>
    kind === 'decision'
      ? createBranch(`<answer ${index}.${branchIndex}>`)
      : createBranch(
          '',
          branchIndex === 1 ? [createStep({ label: `<path ${index}>` })] : [],
        ),
  );
}

/** Applies one action of a user to { steps, branchId }. */
function applyCommand(capture, command, index) {
  const { steps, branchId } = capture;
  const { kind, who, number } = command;
  if (STEP_KINDS.includes(kind)) {
    const label = needsLabel(kind) || number % 3 === 0 ? `<step ${index}>` : '';
    const branches = buildBranches(command, index);
    return addStep(capture, createStep({ kind, label, who, branches }));
  }
  const canJump =
    kind === 'jump' &&
    findSplit(steps, branchId)?.kind === 'decision' &&
    isOpenSequence(findBranch(steps, branchId).steps);
  const targetIds = listJumpTargetIds(steps, branchId);
  return canJump
    ? addStep(capture, buildJump(targetIds[number % targetIds.length]))
    : moveToNextBranch(capture);
}

export function createArbitrarySteps({ wizard }) {
  const command = fc.record({
    kind: fc.constantFrom(
      ...STEP_KINDS.filter(kind => wizard[kind]),
      'jump',
      'next',
    ),
    who: fc.constantFrom('', ...(wizard.lane ? ['Sales', 'Finance'] : [])),
    number: fc.nat(100),
  });
  return fc
    .array(command, { minLength: 1, maxLength: 24, size: 'max' })
    .map(
      commands =>
        commands.reduce(applyCommand, { steps: [], branchId: null }).steps,
    )
    .filter(steps => steps.length > 0);
}
