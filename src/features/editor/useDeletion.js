import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import {
  deleteElement,
  listDependentObjects,
} from '../../diagram/operations/deleteElement';
import {
  addBypassEdge,
  findBypassEdge,
} from '../../diagram/operations/edges/reconnect';
import { undoEdit } from './editorThunks';
import { getElementName } from './getElementName';

/** Returns `requestDeletion(elementId)`, which asks first when other objects would go too. */
export function useDeletion(editor) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showConfirmation, showToast } = useOverlays();

  function deleteWithToast(elementId, name) {
    const bypassEdge = findBypassEdge(editor.getModel(), elementId);
    if (editor.runEdit(draft => deleteElement(draft, elementId)).refusalKey) {
      return;
    }
    const undoAction = {
      label: t('common.undo'),
      onPress: () => dispatch(undoEdit(editor.diagramId)),
    };
    const reconnectAction = {
      label: t('editor.deletion.reconnect'),
      onPress: () => editor.runEdit(draft => addBypassEdge(draft, bypassEdge)),
    };
    showToast({
      message: t('editor.deletion.done', { name }),
      actions: bypassEdge ? [reconnectAction, undoAction] : [undoAction],
    });
  }

  return async function requestDeletion(elementId) {
    const { model, languageOrder } = editor;
    const object = model.objects[elementId];
    const name = getElementName(t, model, elementId, languageOrder);
    const count = object ? listDependentObjects(model, object).length : 0;
    const isConfirmed =
      count === 0 ||
      (await showConfirmation({
        title: t('editor.deletion.title', { name }),
        message: t('editor.deletion.message', { count }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      deleteWithToast(elementId, name);
    }
  };
}
