// Each function returns a changed copy of a step tree.
import { findStep, flattenSteps, isTerminal } from './steps';
import { listRows, listSlots } from './stepRows';

/** Applies `mapSequence(sequence, branchId)` to the main sequence and to that of every branch. */
function mapSequences(steps, mapSequence, branchId = null) {
  const mappedSteps = steps.map(step => ({
    ...step,
    branches: step.branches.map(branch => ({
      ...branch,
      steps: mapSequences(branch.steps, mapSequence, branch.id),
    })),
  }));
  return mapSequence(mappedSteps, branchId);
}

function mapSteps(steps, mapStep) {
  return mapSequences(steps, sequence => sequence.map(mapStep));
}

function filterSteps(steps, predicate) {
  return mapSequences(steps, sequence => sequence.filter(predicate));
}

function insertAt(steps, branchId, getIndex, newSteps) {
  return mapSequences(steps, (sequence, id) => {
    if (id !== branchId) {
      return sequence;
    }
    const index = getIndex(sequence);
    return [...sequence.slice(0, index), ...newSteps, ...sequence.slice(index)];
  });
}

/** Adds `newSteps` to a branch, before the end or jump that closes it. */
export function appendSteps(steps, branchId, newSteps) {
  const getIndex = sequence =>
    sequence.length - sequence.slice(-1).filter(isTerminal).length;
  return insertAt(steps, branchId, getIndex, newSteps);
}

export function replaceStep(steps, newStep) {
  return mapSteps(steps, step => (step.id === newStep.id ? newStep : step));
}

export function renameBranch(steps, branchId, label) {
  return mapSteps(steps, step => ({
    ...step,
    branches: step.branches.map(branch =>
      branch.id === branchId ? { ...branch, label } : branch,
    ),
  }));
}

/** Removes the step or branch `rowId` with its content, and the jumps that led there. */
export function removeRow(steps, rowId) {
  const isKept = ({ id }) => id !== rowId;
  const keptSteps = mapSteps(filterSteps(steps, isKept), step => ({
    ...step,
    branches: step.branches.filter(isKept),
  }));
  const keptIds = new Set(flattenSteps(keptSteps).map(({ id }) => id));
  return filterSteps(
    keptSteps,
    ({ targetId }) => !targetId || keptIds.has(targetId),
  );
}

/** `chooseSlot(slots, originIndex, otherSteps)` picks among the slots of the tree without the step. */
function moveStep(steps, stepId, chooseSlot) {
  const { branchIds, index } = listRows(steps).find(({ id }) => id === stepId);
  const otherSteps = filterSteps(steps, ({ id }) => id !== stepId);
  const slots = listSlots(otherSteps);
  const originIndex = slots.findIndex(
    slot =>
      slot.branchId === (branchIds.at(-1) ?? null) && slot.index === index,
  );
  const slot = chooseSlot(slots, originIndex, otherSteps) ?? slots[originIndex];
  return insertAt(otherSteps, slot.branchId, () => slot.index, [
    findStep(steps, stepId),
  ]);
}

/** Moves a step one position up (-1) or down (1), into and out of branches too. */
export function moveStepBy(steps, stepId, offset) {
  return moveStep(
    steps,
    stepId,
    (slots, originIndex) => slots[originIndex + offset],
  );
}

/** Moves a step to just below the rows `precedingIds`. Where branches end there, it prefers its own. */
export function dropStep(steps, stepId, precedingIds) {
  return moveStep(steps, stepId, (slots, originIndex, otherSteps) => {
    const rowIndex = listRows(otherSteps).filter(({ id }) =>
      precedingIds.includes(id),
    ).length;
    return (
      slots.find(
        slot =>
          slot.rowIndex === rowIndex &&
          slot.branchId === slots[originIndex].branchId,
      ) ?? slots.find(slot => slot.rowIndex >= rowIndex)
    );
  });
}
