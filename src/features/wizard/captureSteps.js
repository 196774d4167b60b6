// Adds to the steps in the form's values. New steps go to the end of the branch `branchId`.
import { appendSteps, replaceStep } from '../../diagram/wizard/editSteps';
import { getNextBranchId } from '../../diagram/wizard/stepRows';
import {
  appendBranch,
  completeBranches,
  createStep,
  findSplit,
  isTerminal,
} from '../../diagram/wizard/steps';
import { createInput } from '../editor/labelInput';
import { openEdit, resolveKind, setInputText } from './entryModes';

export const EMPTY_CAPTURE = {
  steps: [],
  branchId: null,
  input: createInput(''),
  kind: null,
  who: '',
  recipient: '',
  isPickingTarget: false,
  editedId: null,
  suspendedEntry: null,
  nameField: null,
  suspendedText: '',
};

export function hasTypedContent({ steps, input, nameField, suspendedText }) {
  const text = nameField ? suspendedText : input.text;
  return steps.length > 0 || text.trim() !== '';
}

export function moveToNextBranch(values) {
  return {
    ...values,
    branchId: getNextBranchId(values.steps, values.branchId),
  };
}

/** A split continues in its first branch, and an end or a jump in the next open one. */
export function addStep(values, step) {
  const steps = appendSteps(values.steps, values.branchId, [step]);
  return isTerminal(step)
    ? moveToNextBranch({ ...values, steps })
    : { ...values, steps, branchId: step.branches[0]?.id ?? values.branchId };
}

export function addTypedStep(values, words) {
  const { who, recipient, input } = values;
  const kind = resolveKind(values);
  const step = createStep({ kind, label: input.text.trim(), who, recipient });
  return addStep(
    setInputText({ ...values, kind: null }, ''),
    completeBranches(step, words),
  );
}

/** Adds a sibling of the current branch and, for a decision, asks for its label. */
export function addBranch(values, words) {
  const split = appendBranch(findSplit(values.steps, values.branchId), words);
  const { id, label } = split.branches.at(-1);
  const steps = replaceStep(values.steps, split);
  const changedValues = { ...values, steps, branchId: id };
  return label ? openEdit(changedValues, id, '') : changedValues;
}
