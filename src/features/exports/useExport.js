import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { resolveInterfaceLanguage } from '../../i18n';
import { buildExportFile } from './buildExportFile';
import { resolveUnlessAborted } from './resolveUnlessAborted';
import { useDelivery } from './useDelivery';
import { useImageCapture } from './useImageCapture';
import { withCacheFile } from './withCacheFile';

const CACHE_DIRECTORY = 'exports';
// The share of the progress bar that is filled once the file exists.
const BUILD_RATIO = 0.85;

/** Returns a function that gives the { t, locale } of a document: its content language's, if the app speaks that. */
function useDocumentLocalization() {
  const { i18n } = useTranslation();
  const interfaceLocale = useFormatLocale();
  return contentLanguage => {
    const language = resolveInterfaceLanguage(null, [
      contentLanguage,
      i18n.language,
    ]);
    return {
      t: i18n.getFixedT(language),
      locale: language === i18n.language ? interfaceLocale : language,
    };
  };
}

/**
 * Returns { startExport, cancelExport, progress, captureElement }. `startExport` takes the request of
 * useExportChoices. `progress` is { label, ratio }, or null when idle. Leaving the screen cancels.
 */
export function useExport() {
  const { t } = useTranslation();
  const { fileSystem, printer } = useServices();
  const { showToast, hideToast } = useOverlays();
  const { captureImage, captureElement } = useImageCapture();
  const getLocalization = useDocumentLocalization();
  const senders = useDelivery();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);

  const cancelExport = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelExport, [cancelExport]));

  function buildFile(request, signal) {
    const total = request.models.length;
    const onProgress = index => {
      if (total > 1 && !signal.aborted) {
        const number = index + 1;
        const label = t('exports.progress.drawing', { number, total });
        setProgress({ label, ratio: (BUILD_RATIO * number) / (total + 1) });
      }
    };
    const job = {
      ...request,
      ...getLocalization(request.languageOrder[0]),
      date: new Date(),
    };
    setProgress({
      label: t('exports.progress.creating'),
      ratio: BUILD_RATIO / (total + 1),
    });
    return buildExportFile(job, {
      fileSystem,
      printer,
      captureImage,
      onProgress,
      signal,
    });
  }

  function sendFile(file, { destination, title }, signal) {
    setProgress({ label: t('exports.progress.sending'), ratio: BUILD_RATIO });
    return withCacheFile(
      { fileSystem, directory: CACHE_DIRECTORY, file },
      cacheFile =>
        signal.aborted
          ? null
          : senders[destination](cacheFile, { title, signal }),
    );
  }

  const [startExport, isBusy] = useAsyncAction(async request => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    hideToast();
    const file = await resolveUnlessAborted(buildFile(request, signal), signal);
    const message = file && (await sendFile(file, request, signal));
    if (message) {
      showToast({ message });
    } else if (signal.aborted) {
      showToast({ message: t('exports.results.cancelled'), tone: 'info' });
    }
  });

  return {
    startExport,
    cancelExport,
    progress: isBusy ? progress : null,
    captureElement,
  };
}
