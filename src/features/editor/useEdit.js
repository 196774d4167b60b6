import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { catchRefusal } from '../../diagram/operations/refusal';
import { selectModel } from './editorSelectors';
import { applyEdit } from './editorThunks';

/**
 * Returns functions for an open diagram:
 * - tryEdit(operation, options): dispatches applyEdit and returns { result, refusalKey }
 * - runEdit(operation, options): the same, and shows a refusal
 * - showRefusal(refusalKey, toastActions)
 * - getModel(): the current model, also between an edit and the next render
 */
export function useEdit(diagramId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const { haptics } = useServices();
  const { showToast, hideToast } = useOverlays();

  function showRefusal(refusalKey, actions) {
    haptics.playFeedback('refusal');
    showToast({ message: t(refusalKey), tone: 'info', actions });
  }

  function tryEdit(operation, options) {
    // The actions of a toast, such as Undo, apply to the model as it was when the toast appeared.
    hideToast();
    return catchRefusal(() =>
      dispatch(applyEdit(diagramId, operation, options)),
    );
  }

  function runEdit(operation, options) {
    const outcome = tryEdit(operation, options);
    if (outcome.refusalKey) {
      showRefusal(outcome.refusalKey);
    }
    return outcome;
  }

  return {
    tryEdit,
    runEdit,
    showRefusal,
    getModel: () => selectModel(store.getState(), diagramId),
  };
}
