import { resolveUnlessAborted } from '../exports/resolveUnlessAborted';

const UPLOAD_TIMEOUT_MS = 15000;
const UNAVAILABLE_ERROR_CODES = ['network', 'auth'];

/**
 * Resolves 'sent', 'cancelled', or 'unavailable' when the service is unreachable, refuses or times out.
 * Neither the timeout nor `signal` applies once the user is in a system sheet.
 */
export async function uploadFile(
  cloudFileService,
  { path, name, mimeType },
  signal,
) {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  const timer = setTimeout(abortUpload, UPLOAD_TIMEOUT_MS);
  signal.addEventListener('abort', abortUpload);

  function disableAbort() {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortUpload);
  }

  try {
    const upload = cloudFileService.upload(path, name, {
      mimeType,
      signal: controller.signal,
      onSheetOpen: disableAbort,
    });
    if (await resolveUnlessAborted(upload, controller.signal)) {
      return 'sent';
    }
    const isTimedOut = controller.signal.aborted && !signal.aborted;
    return isTimedOut ? 'unavailable' : 'cancelled';
  } catch (error) {
    if (UNAVAILABLE_ERROR_CODES.includes(error.code)) {
      return 'unavailable';
    }
    throw error;
  } finally {
    disableAbort();
  }
}
