// `labelMode` is null, or:
// - elementId: the object or edge being labeled, and anchorId: the element that it was added after
// - field: what the input edits: 'label', 'branch' (the label of branchId) or 'lane' (a lane's name)
// - input: see labelInput.js, and suggestion: the branch label while the input is empty
// - mergeKey: joins adding and labeling into one undo step
// - isProvisional: Return added the object and its type and lane are unchanged, so it needs a label to stay
// - hasDefaultType: the object was just added, with a type that the user did not pick
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { createId } from '../../diagram/model/entities';
import { findElement } from '../../diagram/model/queries';
import {
  isBranch,
  suggestBranchLabel,
} from '../../diagram/operations/edges/branches';
import { listIncomingFlows } from '../../diagram/operations/roles';
import { setLabel } from '../../diagram/operations/setLabel';
import { discardEdit } from './editorThunks';
import { getElementName } from './getElementName';
import { createInput, replaceInputText } from './labelInput';

/** Returns the functions that open, change and close the label bar. `editor` is the result of useEditorState. */
export function useLabelMode(editor) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { getModel, getState, updateState, tryEdit } = editor;
  const [language] = editor.languageOrder;
  const branchAnswers = [
    t('editor.labelBar.yes', { lng: language }),
    t('editor.labelBar.no', { lng: language }),
  ];

  /** Has no fallback, which typing would otherwise copy into the active language. */
  function getEditableLabel(elementId) {
    const { label } = findElement(getModel(), elementId);
    return (label[language] ?? '').replace(/\s*\n\s*/g, ' ');
  }

  function updateLabelMode(changes) {
    updateState({ labelMode: { ...getState().labelMode, ...changes } });
  }

  function switchField(field, changes) {
    const { input, elementId } = { ...getState().labelMode, ...changes };
    const text = field === 'label' ? getEditableLabel(elementId) : '';
    updateLabelMode({
      ...changes,
      field,
      input: input ? replaceInputText(input, text) : createInput(text),
    });
  }

  /** `options` holds fields of `labelMode`, and `branch`: a new edge whose label is asked for first. */
  function startLabeling(
    elementId,
    { branch, mergeKey = createId(), ...options } = {},
  ) {
    const suggestion = branch
      ? suggestBranchLabel(getModel(), branch, branchAnswers, language)
      : '';
    if (suggestion) {
      tryEdit(draft => setLabel(draft, branch.id, language, suggestion), {
        mergeKey,
      });
    }
    updateState({ selectedId: elementId, targetMode: null });
    switchField(branch ? 'branch' : 'label', {
      elementId,
      anchorId: null,
      branchId: branch?.id ?? null,
      suggestion,
      mergeKey,
      isProvisional: false,
      hasDefaultType: false,
      ...options,
    });
  }

  /** Runs `addObject(draft)`, which returns an object or null, and labels that. Returns what tryEdit does. */
  function addAndLabel(addObject, options) {
    const previousEdges = getModel().edges;
    const mergeKey = createId();
    const outcome = tryEdit(addObject, { mergeKey });
    if (outcome.result) {
      const { id } = outcome.result;
      const branch = listIncomingFlows(getModel(), id).find(
        edge => !previousEdges[edge.id] && isBranch(getModel(), edge),
      );
      const name = getElementName(t, getModel(), id, editor.languageOrder);
      haptics.playFeedback('add');
      AccessibilityInfo.announceForAccessibility(
        t('editor.announcements.added', { name }),
      );
      startLabeling(id, {
        ...options,
        anchorId: branch?.sourceId ?? options.anchorId,
        branch,
        mergeKey,
      });
    }
    return outcome;
  }

  function isUntouched() {
    const { labelMode } = getState();
    return (
      Boolean(labelMode?.isProvisional) &&
      labelMode.input.text.trim() === '' &&
      getEditableLabel(labelMode.elementId) === ''
    );
  }

  function closeLabelBar() {
    const { anchorId, mergeKey } = getState().labelMode;
    if (isUntouched()) {
      dispatch(discardEdit(editor.diagramId, mergeKey));
      updateState({ selectedId: anchorId });
    }
    updateState({ labelMode: null });
  }

  return {
    branchAnswers,
    updateLabelMode,
    switchField,
    startLabeling,
    addAndLabel,
    isUntouched,
    closeLabelBar,
  };
}
