import { listRows } from '../../diagram/wizard/stepRows';
import { findStep } from '../../diagram/wizard/steps';

export const KIND_NAME_KEYS = {
  task: 'wizard.kinds.task',
  event: 'wizard.kinds.event',
  decision: 'wizard.kinds.decision',
  end: 'wizard.kinds.end',
  parallel: 'wizard.kinds.parallel',
};

export function getStepName(t, steps, { kind, label, targetId }) {
  return targetId
    ? t('wizard.branches.goBackTo', {
        name: getStepName(t, steps, findStep(steps, targetId)),
      })
    : label || t(KIND_NAME_KEYS[kind]);
}

export function getBranchName(t, { branch, index }) {
  return branch.label || t('wizard.branches.path', { number: index + 1 });
}

/** Returns the text that the list shows for the step or branch `rowId`. */
export function getRowName(t, steps, rowId) {
  const row = listRows(steps).find(({ id }) => id === rowId);
  return row.branch ? getBranchName(t, row) : getStepName(t, steps, row.step);
}
