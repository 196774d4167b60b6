import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { flattenSteps } from '../../diagram/wizard/steps';
import { convertToSteps } from '../../formats/outline/convertToSteps';
import { tryReadOutline } from '../../formats/outline/readOutline';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Returns `pasteList`, which reads the clipboard, and a `changeText` that takes several lines as a list. */
export function useListPaste(form, actions, words) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showToast } = useOverlays();

  function appendItems(items) {
    const { steps, who, recipient } = form.getValues();
    const newSteps = convertToSteps(items, words, { who, recipient });
    if (actions.appendSteps(newSteps)) {
      const count = flattenSteps(newSteps).length;
      const onPress = () => actions.restoreSteps(steps);
      showToast({
        message: t('wizard.paste.added', { count }),
        actions: [{ label: t('common.undo'), onPress }],
      });
    }
  }

  /** `emptyInput()` runs only for a readable `text`, and returns true on success. */
  function pasteText(text, emptyInput) {
    const { items, error } = tryReadOutline(text);
    if (error) {
      showToast({ message: t(error.messageKey, error.values), tone: 'error' });
    } else if (items.length === 0) {
      showToast({ message: t('wizard.paste.empty'), tone: 'info' });
    } else if (emptyInput()) {
      appendItems(items);
    }
  }

  const [pasteList] = useAsyncAction(async () =>
    pasteText(await clipboard.readText(), actions.acceptPendingText),
  );

  function changeText(nativeText) {
    actions.changeText(nativeText);
    if (nativeText.trim().includes('\n')) {
      pasteText(nativeText, actions.clearText);
    }
  }

  return { pasteList, changeText };
}
