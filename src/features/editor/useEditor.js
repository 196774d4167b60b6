import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { findElement } from '../../diagram/model/queries';
import { expandAncestors } from '../../diagram/operations/hierarchy/collapse';
import { createLabelActions } from './createLabelActions';
import { selectCanRedo, selectCanUndo } from './editorSelectors';
import { redoEdit, undoEdit } from './editorThunks';
import { useAddition } from './useAddition';
import { useDeletion } from './useDeletion';
import { useEditorState } from './useEditorState';
import { useLabelMode } from './useLabelMode';
import { useTargetMode } from './useTargetMode';
import { useWarnings } from './useWarnings';

/** Returns the state and actions for editing an open diagram. Nothing in it depends on the canvas. */
export function useEditor(diagramId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { hideToast } = useOverlays();
  const editor = useEditorState(diagramId);
  const labeling = useLabelMode(editor);
  const labelActions = createLabelActions(editor, labeling);
  const targeting = useTargetMode(editor, labeling);
  const { updateState } = editor;

  function leaveMode() {
    labelActions.finishLabeling();
    updateState({ targetMode: null });
  }

  function selectElement(elementId) {
    leaveMode();
    // Leaving the label bar discards an untouched object, which may be the tapped one.
    if (elementId === null || findElement(editor.getModel(), elementId)) {
      updateState({ selectedId: elementId });
    }
  }

  /** An `elementId` of null is a tap on the background. */
  function tapElement(elementId) {
    const { selectedId, labelMode, targetMode } = editor;
    if (targetMode) {
      if (elementId) {
        targeting.chooseTarget(elementId);
      }
    } else if (elementId !== selectedId) {
      selectElement(elementId);
    } else if (elementId && !labelMode) {
      labeling.startLabeling(elementId);
    }
  }

  /** Selects and highlights an element, expanding whatever hides it. The canvas also shows `relatedIds`. */
  function focusElement(elementId, relatedIds) {
    leaveMode();
    if (findElement(editor.getModel(), elementId)) {
      editor.runEdit(draft => expandAncestors(draft, elementId));
      updateState({
        selectedId: elementId,
        highlight: { elementId, relatedIds },
      });
    }
  }

  /** An untouched object is the last step that the user sees, and leaving the label bar reverts it. */
  function undoStep() {
    const isUntouched = labeling.isUntouched();
    hideToast();
    leaveMode();
    if (!isUntouched) {
      dispatch(undoEdit(diagramId));
    }
    AccessibilityInfo.announceForAccessibility(
      t('editor.announcements.undone'),
    );
  }

  function redoStep() {
    hideToast();
    leaveMode();
    dispatch(redoEdit(diagramId));
    AccessibilityInfo.announceForAccessibility(
      t('editor.announcements.redone'),
    );
  }

  return {
    ...editor,
    ...targeting,
    ...useAddition(editor, labeling, leaveMode),
    ...useWarnings(editor),
    labelActions,
    canUndo: useSelector(state => selectCanUndo(state, diagramId)),
    canRedo: useSelector(state => selectCanRedo(state, diagramId)),
    requestDeletion: useDeletion(editor),
    startLabeling: labeling.startLabeling,
    leaveMode,
    selectElement,
    tapElement,
    focusElement,
    undoStep,
    redoStep,
  };
}
