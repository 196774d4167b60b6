import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../context/OverlayContext';
import { getFailureKey } from '../features/storage/getFailureKey';

/**
 * Returns [runAction, isBusy]. `runAction` ignores calls while `action` is running, so that a
 * double tap acts once, and reports a rejection in a toast.
 */
export function useAsyncAction(action) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(...parameters) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...parameters);
    } catch (error) {
      const message = t(getFailureKey(error));
      showToast({ message, tone: 'error' });
      console.warn(error);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return [runAction, isBusy];
}
