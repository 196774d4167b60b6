import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { updateSettings } from '../settings/settingsThunks';
import { getDraftSettingName } from '../storage/getDraftSettingName';

const SAVE_INTERVAL_MS = 300;

export const selectDraft = (state, diagramId) =>
  state.settings[getDraftSettingName(diagramId)] ?? null;

/** Stores the values of `form` while `hasContent(values)`, so that they outlive the process. Returns `clearDraft`. */
export function useDraft(diagramId, form, hasContent) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useOverlays();
  const timer = useRef(null);
  const isCleared = useRef(false);
  const hasFailed = useRef(false);

  async function saveDraft() {
    clearTimeout(timer.current);
    timer.current = null;
    const values = form.getValues();
    const draft = !isCleared.current && hasContent(values) ? values : null;
    try {
      await dispatch(
        updateSettings({ [getDraftSettingName(diagramId)]: draft }),
      );
      hasFailed.current = false;
    } catch {
      if (draft && !hasFailed.current) {
        showToast({ message: t('wizard.draftNotSaved'), tone: 'error' });
      }
      hasFailed.current = true;
    }
  }

  function savePendingDraft() {
    if (timer.current !== null || hasFailed.current) {
      saveDraft();
    }
  }

  const flushDraft = useEffectEvent(savePendingDraft);

  useAppStateChange(savePendingDraft);
  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => {
        timer.current ??= setTimeout(() => flushDraft(), SAVE_INTERVAL_MS);
      },
    });
    return () => {
      unsubscribe();
      flushDraft();
    };
  }, [form]);

  return function clearDraft() {
    isCleared.current = true;
    saveDraft();
  };
}
