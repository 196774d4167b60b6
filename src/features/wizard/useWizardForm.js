import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { listObjects } from '../../diagram/model/queries';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useEdit } from '../editor/useEdit';
import { useLanguageOrder } from '../languages/useLanguageOrder';
import { selectDraft, useDraft } from './useDraft';

/**
 * The form of a wizard on an open diagram: it resumes a stored draft, and asks before it is left with
 * content. `model` stays as it was on opening, so that the screen does not change while it closes.
 */
export function useWizardForm(
  { diagramId, afterId },
  { schema, createValues, hasContent },
) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const confirmDiscard = useDiscardConfirmation();
  const { getModel, tryEdit, showRefusal } = useEdit(diagramId);
  const [model] = useState(getModel);
  const [draft] = useState(() => selectDraft(store.getState(), diagramId));
  const languageOrder = useLanguageOrder(model.diagram.projectId);
  const selectedId = afterId ?? draft?.selectedId ?? null;
  const [defaultValues] = useState(() => ({
    ...createValues({ model, selectedId, languageOrder }),
    ...draft,
    selectedId,
  }));
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const clearDraft = useDraft(diagramId, form, hasContent);
  const isFinished = useRef(false);

  useEffect(() => {
    if (draft) {
      showToast({ message: t('wizard.restored'), tone: 'info' });
    }
  }, [draft, showToast, t]);

  usePreventRemove(
    useWatch({ control: form.control, compute: hasContent }),
    async ({ data }) => {
      if (isFinished.current || (await confirmDiscard())) {
        clearDraft();
        navigation.dispatch(data.action);
      }
    },
  );

  /** Runs `insertContent(draft)`, which returns the new ids, once, and shows its result in the editor. */
  function finishWizard(insertContent, refusalActions) {
    if (isFinished.current) {
      return;
    }
    const { result: newIds, refusalKey } = tryEdit(insertContent);
    if (refusalKey) {
      showRefusal(refusalKey, refusalActions);
    } else {
      isFinished.current = true;
      clearDraft();
      // The canvas frames the first content of a diagram by itself.
      const wasEmpty = listObjects(model).length === 0;
      const [focusObjectId, ...relatedIds] = wasEmpty ? [] : newIds;
      navigation.popTo(
        'Editor',
        { diagramId, focusObjectId, relatedIds },
        { merge: true },
      );
    }
  }

  return { form, model, selectedId, languageOrder, finishWizard };
}
