// A step is { id, kind, label, who, recipient, branches, targetId }, and a branch is { id, label, steps }.
// `kind` is one of STEP_KINDS, or 'jump', which leads back to the step `targetId`.
// A `branchId` of null names the main sequence.
import { createId } from '../model/entities';
import { isSameText } from '../text/textPredicates';

export const STEP_KINDS = ['task', 'event', 'decision', 'end', 'parallel'];
export const MAX_STEP_COUNT = 500;
export const MAX_LABEL_LENGTH = 500;
export const MIN_BRANCH_COUNT = 2;

const isSplit = ({ kind }) => kind === 'decision' || kind === 'parallel';
export const isTerminal = ({ kind }) => kind === 'end' || kind === 'jump';
export const needsLabel = kind => ['task', 'event', 'decision'].includes(kind);

export function createStep(fields) {
  return {
    id: createId(),
    kind: 'task',
    label: '',
    who: '',
    recipient: '',
    branches: [],
    targetId: null,
    ...fields,
  };
}

export function createBranch(label, steps = []) {
  return { id: createId(), label, steps };
}

/** Returns `step` with one more branch. That of a decision is labeled Yes, No or "Option 3". */
export function appendBranch(step, words) {
  const { kind, branches } = step;
  const answer =
    branches.length < MIN_BRANCH_COUNT &&
    words.answers.findLast(
      (word, index) =>
        index <= branches.length &&
        !branches.some(({ label }) => isSameText(label, word)),
    );
  const label = answer || words.formatOption(branches.length + 1);
  return {
    ...step,
    branches: [...branches, createBranch(kind === 'decision' ? label : '')],
  };
}

/** Gives a split its minimum number of branches. */
export function completeBranches(step, words) {
  return isSplit(step) && step.branches.length < MIN_BRANCH_COUNT
    ? completeBranches(appendBranch(step, words), words)
    : step;
}

/** Returns `steps` and the steps of their branches, in reading order. */
export function flattenSteps(steps) {
  return steps.flatMap(step => [
    step,
    ...step.branches.flatMap(branch => flattenSteps(branch.steps)),
  ]);
}

export function findStep(steps, stepId) {
  return flattenSteps(steps).find(({ id }) => id === stepId) ?? null;
}

/** Returns the split that has the branch `branchId`, or null. */
export function findSplit(steps, branchId) {
  return (
    flattenSteps(steps).find(({ branches }) =>
      branches.some(({ id }) => id === branchId),
    ) ?? null
  );
}

export function findBranch(steps, branchId) {
  return (
    findSplit(steps, branchId)?.branches.find(({ id }) => id === branchId) ??
    null
  );
}

export function hasNestedSteps({ branches }) {
  return branches.some(({ steps }) => steps.length > 0);
}

/** True when some path leaves `step` towards whatever follows it. */
export function canContinueAfter(step) {
  return isSplit(step)
    ? step.branches.some(({ steps }) => isOpenSequence(steps))
    : !isTerminal(step);
}

export function isOpenSequence(steps) {
  return steps.length === 0 || canContinueAfter(steps.at(-1));
}
