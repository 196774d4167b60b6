import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { catchRefusal } from '../../diagram/operations/refusal';
import { selectModel } from './editorSelectors';
import { applyEdit } from './editorThunks';

/**
 * Returns functions for an open diagram:
 * - runEdit(operation, options): applyEdit that shows a refusal; returns { result, refusalKey }
 * - showRefusal(refusalKey, toastActions)
 * - getModel(): the current model, also between an edit and the next render
 */
export function useEdit(diagramId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const { haptics } = useServices();
  const { showToast } = useOverlays();

  function showRefusal(refusalKey, actions) {
    haptics.playFeedback('refusal');
    showToast({ message: t(refusalKey), tone: 'info', actions });
  }

  function runEdit(operation, options) {
    const outcome = catchRefusal(() =>
      dispatch(applyEdit(diagramId, operation, options)),
    );
    if (outcome.refusalKey) {
      showRefusal(outcome.refusalKey);
    }
    return outcome;
  }

  return {
    runEdit,
    showRefusal,
    getModel: () => selectModel(store.getState(), diagramId),
  };
}
