import { isSameText } from '../../diagram/text/textPredicates';
import {
  appendSteps,
  dropStep,
  moveStepBy,
  removeRow,
} from '../../diagram/wizard/editSteps';
import { getOuterBranchId } from '../../diagram/wizard/stepRows';
import { createStep } from '../../diagram/wizard/steps';
import { receiveInputText } from '../editor/labelInput';
import {
  addBranch,
  addStep,
  addTypedStep,
  moveToNextBranch,
} from './captureSteps';
import {
  closeEdit,
  closeNameField,
  openEdit,
  openNameField,
  setInputText,
  setSteps,
  swapNames,
} from './entryModes';
import { listNames } from './listNames';
import { captureSchema } from './schemas';

/**
 * Returns the actions of the wizard's controls. They validate and write synchronously, unlike
 * handleSubmit, because the next keystroke can arrive in the same task as Return.
 */
export function createCaptureActions(form, { words, diagramNames, onAction }) {
  /** Stores `getValues(values)`, or shows why that is invalid. Returns true when stored. */
  function updateValues(getValues) {
    const newValues = getValues(form.getValues());
    const [issue] = captureSchema.safeParse(newValues).error?.issues ?? [];
    if (issue) {
      form.setError('input', { message: issue.message });
      return false;
    }
    form.clearErrors();
    form.setValues(newValues);
    onAction();
    return true;
  }

  function acceptTypedName(values) {
    const text = values.input.text.trim();
    const knownName =
      values.nameField &&
      listNames(diagramNames, values).find(name => isSameText(name, text));
    return closeNameField(values, knownName ?? text);
  }

  /** Like updateValues, after accepting an open name or edit. */
  function leaveModes(getValues = values => values) {
    return updateValues(values =>
      getValues({
        ...closeEdit(acceptTypedName(values), words),
        isPickingTarget: false,
      }),
    );
  }

  function acceptInput() {
    const { nameField, editedId } = form.getValues();
    if (nameField) {
      return updateValues(acceptTypedName);
    }
    return leaveModes(values =>
      editedId ? values : addTypedStep(values, words),
    );
  }

  /** Return on an empty input leaves the branch. */
  function submitText() {
    const { input, kind, nameField, editedId, branchId } = form.getValues();
    const isEmpty = !(input.text.trim() || kind || nameField || editedId);
    return isEmpty && branchId ? leaveModes(moveToNextBranch) : acceptInput();
  }

  function changeText(nativeText) {
    const input = receiveInputText(form.getValues('input'), nativeText);
    form.setValue('input', input);
    form.clearErrors();
  }

  /** The first tap continues in `branch`, and the second edits its label. */
  function tapBranch({ id, label }) {
    const text = words.answers.includes(label) ? '' : label;
    leaveModes(values =>
      values.branchId === id
        ? openEdit(values, id, text)
        : { ...values, branchId: id },
    );
  }

  const addPendingStep = values =>
    values.input.text.trim() ? addTypedStep(values, words) : values;
  const setFields = fields =>
    updateValues(values => ({ ...values, ...fields }));
  const changeSteps = getSteps =>
    leaveModes(values => setSteps(values, getSteps(values)));

  return {
    changeText,
    submitText,
    acceptInput,
    tapBranch,
    setFields,
    clearText: () => updateValues(values => setInputText(values, '')),
    leaveModes: () => leaveModes(),
    acceptPendingText: () => leaveModes(addPendingStep),
    openNameField: nameField =>
      updateValues(values => openNameField(acceptTypedName(values), nameField)),
    chooseName: name => updateValues(values => closeNameField(values, name)),
    swapNames: () => updateValues(swapNames),
    editStep: ({ id, label }) =>
      form.getValues('editedId') === id
        ? leaveModes()
        : leaveModes(values => openEdit(values, id, label)),
    deleteRow: rowId => changeSteps(({ steps }) => removeRow(steps, rowId)),
    restoreSteps: steps => changeSteps(() => steps),
    addBranch: () => leaveModes(values => addBranch(values, words)),
    joinBranches: () =>
      leaveModes(values => ({
        ...values,
        branchId: getOuterBranchId(values.steps, values.branchId),
      })),
    startPickingTarget: () =>
      leaveModes(values => ({ ...values, isPickingTarget: true })),
    pickTarget: targetId =>
      leaveModes(values =>
        addStep(values, createStep({ kind: 'jump', targetId })),
      ),
    moveStepBy: (stepId, offset) =>
      changeSteps(({ steps }) => moveStepBy(steps, stepId, offset)),
    dropStep: (stepId, precedingIds) =>
      changeSteps(({ steps }) => dropStep(steps, stepId, precedingIds)),
    appendSteps: newSteps =>
      changeSteps(({ steps, branchId }) =>
        appendSteps(steps, branchId, newSteps),
      ),
  };
}
