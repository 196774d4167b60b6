import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { mapValues } from '../../diagram/collections';
import { findElement } from '../../diagram/model/queries';
import { addAfter, addNext } from '../../diagram/operations/adding/addNext';
import { getNextItem } from '../../diagram/operations/adding/continuation';
import { findRefusal } from '../../diagram/operations/refusal';
import { isDeepEqual } from '../../diagram/isDeepEqual';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns the actions that add an object and open the label bar for it. */
export function useAddition(editor, { addAndLabel }, leaveMode) {
  const { t } = useTranslation();
  const { getModel } = editor;
  const lastRequest = useRef(null);

  /** Returns `addObject` guarded against a quick second call with nothing typed in between. */
  function ignoreDoubleTap(addObject) {
    return argument => {
      const previous = lastRequest.current;
      const isDoubleTap =
        previous?.labelMode === editor.getState().labelMode &&
        isDeepEqual(previous.argument, argument) &&
        Date.now() - previous.timeMs < DOUBLE_TAP_INTERVAL_MS;
      if (!isDoubleTap) {
        addObject(argument);
        const { labelMode } = editor.getState();
        lastRequest.current = labelMode && {
          argument,
          labelMode,
          timeMs: Date.now(),
        };
      }
    };
  }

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

  const actions = {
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
  return mapValues(actions, ignoreDoubleTap);
}
