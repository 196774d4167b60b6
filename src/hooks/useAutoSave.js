import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../context/OverlayContext';
import { useLeaveConfirmation } from './useLeaveConfirmation';

/**
 * State of a list of inputs that save on each change, through `saveValue(row, value)`. A row has a `key`.
 * A value whose write failed stays on screen, and leaving asks first. If the write fails after
 * the screen was left, a toast offers Retry.
 */
export function useAutoSave(saveValue) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const [valuesByKey, setValuesByKey] = useState({});
  const [hasFailed, setHasFailed] = useState(false);
  // A ref, since the toast's Retry needs it after the screen has unmounted.
  const latestEntries = useRef(new Map());
  const listFailedEntries = () =>
    [...latestEntries.current.values()].filter(entry => entry.hasFailed);
  useLeaveConfirmation(hasFailed);

  async function changeValue(row, value) {
    const entry = { row, value, hasFailed: false };
    latestEntries.current.set(row.key, entry);
    setValuesByKey(current => ({ ...current, [row.key]: value }));
    try {
      await saveValue(row, value);
    } catch {
      entry.hasFailed = true;
      if (!navigation.isFocused()) {
        showToast({
          message: t('common.notSaved'),
          tone: 'error',
          actions: [{ label: t('common.retry'), onPress: retryFailed }],
        });
      }
    }
    setHasFailed(listFailedEntries().length > 0);
  }

  function retryFailed() {
    listFailedEntries().forEach(({ row, value }) => changeValue(row, value));
  }

  return {
    getValue: (row, storedValue) =>
      row.key in valuesByKey ? valuesByKey[row.key] : storedValue,
    changeValue,
    hasFailed,
    retryFailed,
  };
}
