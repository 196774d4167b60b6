// A step tree as the flat list that the wizard shows.
import { canContinueAfter, isOpenSequence, isTerminal } from './steps';

function collectSequence(result, steps, branchIds) {
  const { rows, slots } = result;
  const branchId = branchIds.at(-1) ?? null;
  slots.push({ branchId, index: 0, rowIndex: rows.length });
  steps.forEach((step, index) => {
    const startsFlow = index > 0 && !canContinueAfter(steps[index - 1]);
    rows.push({ id: step.id, step, index, branchIds, startsFlow });
    step.branches.forEach((branch, branchIndex) => {
      const nestedIds = [...branchIds, branch.id];
      rows.push({
        id: branch.id,
        step,
        branch,
        index: branchIndex,
        branchIds: nestedIds,
      });
      collectSequence(result, branch.steps, nestedIds);
    });
    slots.push({ branchId, index: index + 1, rowIndex: rows.length });
  });
  return result;
}

const collectTree = steps =>
  collectSequence({ rows: [], slots: [] }, steps, []);

/**
 * Returns { id, step, index, branchIds, startsFlow } for each step, and { id, step, branch, index,
 * branchIds } for each branch. `branchIds` holds the branches that the row is in, outermost first.
 */
export function listRows(steps) {
  return collectTree(steps).rows;
}

/** Returns each position that a step can take: { branchId, index, rowIndex }, from top to bottom. */
export function listSlots(steps) {
  return collectTree(steps).slots;
}

/** Returns the number of rows up to the end of a branch. */
export function getBranchEndIndex(steps, branchId) {
  return listSlots(steps).findLast(slot => slot.branchId === branchId).rowIndex;
}

/** Returns the branches around `branchId`, outermost first, and then `branchId` unless it is null. */
export function listEnclosingBranchIds(steps, branchId) {
  return listRows(steps).find(({ id }) => id === branchId)?.branchIds ?? [];
}

/** Returns the branch that holds the split of `branchId`. */
export function getOuterBranchId(steps, branchId) {
  return listEnclosingBranchIds(steps, branchId).at(-2) ?? null;
}

/** Returns where capturing continues after `branchId`: its next open sibling, or else after its split. */
export function getNextBranchId(steps, branchId) {
  if (branchId === null) {
    return null;
  }
  const { step, index } = listRows(steps).find(({ id }) => id === branchId);
  const sibling = step.branches
    .slice(index + 1)
    .find(branch => isOpenSequence(branch.steps));
  if (sibling) {
    return sibling.id;
  }
  const outerId = getOuterBranchId(steps, branchId);
  return canContinueAfter(step) ? outerId : getNextBranchId(steps, outerId);
}

/** Returns the ids of the steps to which the end of a branch can go back. */
export function listJumpTargetIds(steps, branchId) {
  return listRows(steps)
    .slice(0, getBranchEndIndex(steps, branchId))
    .filter(({ step, branch }) => !branch && !isTerminal(step))
    .map(({ id }) => id);
}
