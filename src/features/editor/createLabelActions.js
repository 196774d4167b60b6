import { findQuestionFields } from '../../diagram/operations/edges/branches';
import {
  changeNewObjectType,
  changeObjectType,
} from '../../diagram/operations/changeType';
import { addContinuation } from '../../diagram/operations/adding/continuation';
import { moveToParent } from '../../diagram/operations/hierarchy/moveToParent';
import { setLabel } from '../../diagram/operations/setLabel';
import { findOrCreateLane } from '../../diagram/operations/hierarchy/swimlanes';
import {
  indentNode,
  outdentNode,
} from '../../diagram/operations/hierarchy/treeLevels';
import { receiveInputText } from './labelInput';

/** Returns the actions of the label bar's controls. `labeling` is the result of useLabelMode. */
export function createLabelActions(editor, labeling) {
  const { getModel } = editor;
  const { updateLabelMode, switchField, closeLabelBar } = labeling;
  const [language] = editor.languageOrder;
  const getMode = () => editor.getState().labelMode;
  const runMergedEdit = operation =>
    editor.runEdit(operation, { mergeKey: getMode().mergeKey });

  function saveLabel(elementId, text) {
    runMergedEdit(draft => setLabel(draft, elementId, language, text));
  }

  function changeText(nativeText) {
    // A keystroke can follow the Return that closed the bar.
    if (!getMode()) {
      return;
    }
    const { field, elementId, branchId, suggestion } = getMode();
    const input = receiveInputText(getMode().input, nativeText);
    updateLabelMode({ input });
    if (field === 'label') {
      saveLabel(elementId, input.text);
    } else if (field === 'branch') {
      saveLabel(branchId, input.text.trim() || suggestion);
    }
  }

  function chooseType({ fields }) {
    const { elementId, anchorId } = getMode();
    const { refusalKey } = runMergedEdit(draft =>
      changeNewObjectType(draft, elementId, anchorId, fields),
    );
    if (!refusalKey) {
      updateLabelMode({ isProvisional: false, hasDefaultType: false });
    }
  }

  function leaveBranchField({ isTouched }) {
    const { elementId, branchId, isProvisional } = getMode();
    if (elementId === branchId) {
      closeLabelBar();
    } else {
      switchField('label', { isProvisional: isProvisional && !isTouched });
    }
  }

  function chooseBranchLabel(text) {
    const { branchId, suggestion } = getMode();
    saveLabel(branchId, text);
    leaveBranchField({ isTouched: text !== suggestion });
  }

  function moveToLane(getLaneId) {
    const { elementId } = getMode();
    runMergedEdit(draft => moveToParent(draft, elementId, getLaneId(draft)));
    switchField('label', { isProvisional: false });
  }

  function leaveLaneField() {
    const { elementId: anchorId, input } = getMode();
    const name = input.text.trim();
    if (name) {
      moveToLane(
        draft => findOrCreateLane(draft, { name, language, anchorId }).id,
      );
    } else {
      switchField('label');
    }
  }

  function convertQuestionToDecision() {
    const { elementId, hasDefaultType, input, mergeKey } = getMode();
    const fields =
      hasDefaultType &&
      findQuestionFields(getModel(), getModel().objects[elementId], input.text);
    if (fields) {
      editor.tryEdit(draft => changeObjectType(draft, elementId, fields), {
        mergeKey,
      });
    }
  }

  function continueWithNextObject() {
    const { elementId } = getMode();
    convertQuestionToDecision();
    const hasContinued =
      getModel().objects[elementId] &&
      !labeling.isUntouched() &&
      labeling.addAndLabel(draft => addContinuation(draft, elementId), {
        anchorId: elementId,
        isProvisional: true,
        hasDefaultType: true,
      }).result;
    if (!hasContinued) {
      closeLabelBar();
    }
  }

  function submitText() {
    const { field, input } = getMode() ?? {};
    if (field === 'label') {
      continueWithNextObject();
    } else if (field === 'branch') {
      leaveBranchField({ isTouched: input.text.trim() !== '' });
    } else if (field === 'lane') {
      leaveLaneField();
    }
  }

  /** Closes the bar, if it is open, and keeps whatever was typed. */
  function finishLabeling() {
    const { field } = getMode() ?? {};
    if (field === 'lane') {
      leaveLaneField();
    } else if (field === 'label') {
      convertQuestionToDecision();
    }
    if (field) {
      closeLabelBar();
    }
  }

  return {
    branchAnswers: labeling.branchAnswers,
    changeText,
    submitText,
    finishLabeling,
    chooseType,
    chooseBranchLabel,
    chooseLane: laneId => moveToLane(() => laneId),
    indentNode: () =>
      runMergedEdit(draft => indentNode(draft, getMode().elementId)),
    outdentNode: () =>
      runMergedEdit(draft => outdentNode(draft, getMode().elementId)),
    toggleLaneField: () =>
      getMode().field === 'lane' ? leaveLaneField() : switchField('lane'),
  };
}
