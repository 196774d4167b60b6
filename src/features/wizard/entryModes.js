// The wizard's one input takes a new step, edits the step or branch `editedId`, or takes the name
// for `nameField` ('who' or 'recipient'). Each mode suspends the entry that it interrupts.
// Every function maps the form's values to new values.
import { isQuestion, isSameText } from '../../diagram/text/textPredicates';
import { renameBranch, replaceStep } from '../../diagram/wizard/editSteps';
import { listEnclosingBranchIds } from '../../diagram/wizard/stepRows';
import {
  completeBranches,
  findBranch,
  findStep,
  needsLabel,
} from '../../diagram/wizard/steps';
import { replaceInputText } from '../editor/labelInput';

export function setInputText(values, text) {
  return { ...values, input: replaceInputText(values.input, text) };
}

/** If `steps` lack the current branch, capturing continues in the nearest one around it. */
export function setSteps(values, steps) {
  const branchId = listEnclosingBranchIds(
    values.steps,
    values.branchId,
  ).findLast(id => findBranch(steps, id));
  return { ...values, steps, branchId: branchId ?? null };
}

/** A `kind` of null means that the user has not chosen one, so the label decides. */
export function resolveKind({ kind, input }) {
  return kind ?? (isQuestion(input.text) ? 'decision' : 'task');
}

export function swapNames(values) {
  return { ...values, who: values.recipient, recipient: values.who };
}

export function openNameField(values, nameField) {
  const suspendedText = values.input.text;
  return setInputText({ ...values, nameField, suspendedText }, '');
}

/** Returns to the suspended text. A blank `name` changes nothing, and that of the other party swaps both. */
export function closeNameField(values, name) {
  const { nameField, suspendedText } = values;
  if (!nameField) {
    return values;
  }
  const resumed = setInputText({ ...values, nameField: null }, suspendedText);
  if (!name) {
    return resumed;
  }
  const otherName = nameField === 'who' ? values.recipient : values.who;
  return isSameText(name, otherName)
    ? swapNames(resumed)
    : { ...resumed, [nameField]: name };
}

/** `text` is what the input starts with. */
export function openEdit(values, editedId, text) {
  const { kind, who, recipient, input } = values;
  const step = findStep(values.steps, editedId);
  return {
    ...setInputText(values, text),
    ...(step && { kind: step.kind, who: step.who, recipient: step.recipient }),
    editedId,
    suspendedEntry: { kind, who, recipient, text: input.text },
  };
}

/** A blank input keeps a label that is required. */
function applyEntry({ steps, editedId, input, kind, who, recipient }, words) {
  const text = input.text.trim();
  const step = findStep(steps, editedId);
  if (!step) {
    return text ? renameBranch(steps, editedId, text) : steps;
  }
  const changedStep = {
    ...step,
    kind,
    who,
    recipient,
    label: text || (needsLabel(kind) ? step.label : ''),
    branches: kind === step.kind ? step.branches : [],
  };
  return replaceStep(steps, completeBranches(changedStep, words));
}

/** Applies the edit, if there is one, and returns to the suspended entry. */
export function closeEdit(values, words) {
  if (!values.editedId) {
    return values;
  }
  const { text, ...entry } = values.suspendedEntry;
  return {
    ...setInputText(setSteps(values, applyEntry(values, words)), text),
    ...entry,
    editedId: null,
    suspendedEntry: null,
  };
}

export function isEditingBranch({ steps, editedId }) {
  return editedId !== null && findBranch(steps, editedId) !== null;
}
