import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useFileImport } from './useFileImport';

/** Imports each file that another app opens with Laneway, one at a time. */
export function useIncomingFiles() {
  const { incomingFiles } = useServices();
  const { importLocalFile, reportFailure } = useFileImport();
  const handleFile = useEffectEvent(importLocalFile);
  const handleError = useEffectEvent(reportFailure);
  useEffect(() => {
    let queue = Promise.resolve();
    return incomingFiles.subscribe(
      file => {
        queue = queue.then(() => handleFile(file));
      },
      error => handleError(error),
    );
  }, [incomingFiles]);
}
