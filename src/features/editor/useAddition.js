import { useTranslation } from 'react-i18next';
import { findElement } from '../../diagram/model/queries';
import { addAfter, addNext } from '../../diagram/operations/addNext';
import { getNextItem } from '../../diagram/operations/continuation';
import { findRefusal } from '../../diagram/operations/refusal';

/** Returns the actions that add an object and open the label bar for it. */
export function useAddition(editor, { addAndLabel }, leaveMode) {
  const { t } = useTranslation();
  const { getModel } = editor;

  /** After a refusal, offers to add the object alone if that is allowed. */
  function addFields(anchorId, fields, { hasDefaultType = false } = {}) {
    const { refusalKey } = addAndLabel(
      draft => addNext(draft, anchorId, fields),
      { anchorId, hasDefaultType },
    );
    if (refusalKey) {
      const action = {
        label: t('editor.palette.addUnconnected'),
        onPress: () => addFields(null, fields),
      };
      const canStandAlone = !findRefusal(getModel(), draft =>
        addNext(draft, null, fields),
      );
      editor.showRefusal(refusalKey, canStandAlone ? [action] : []);
    }
  }

  return {
    /** Adds a palette item at the selection. */
    addItem({ fields }) {
      leaveMode();
      const selection = findElement(getModel(), editor.getState().selectedId);
      addFields(selection?.id ?? null, fields);
    },

    /** An `elementId` of null adds the notation's first item. */
    addNextObject(elementId) {
      const { fields } = getNextItem(getModel(), elementId);
      addFields(elementId, fields, { hasDefaultType: true });
    },

    addAfterContainer(anchorId) {
      const { fields } = getNextItem(getModel(), anchorId);
      const { refusalKey } = addAndLabel(
        draft => addAfter(draft, draft.objects[anchorId], fields),
        { anchorId, hasDefaultType: true },
      );
      if (refusalKey) {
        editor.showRefusal(refusalKey);
      }
    },
  };
}
