import { useOverlays } from '../context/OverlayContext';
import { BusyDialog } from '../components/modals/BusyDialog';
import { waitForTimeout } from '../diagram/waitForTimeout';

// Lets the dialog appear before a task that blocks the JS thread.
const PAINT_DELAY_MS = 30;
// Prevents a flicker, and absorbs the second tap of a double tap.
const MIN_DURATION_MS = 350;

/** Returns runWhileBusy(message, task), which covers the app until `task` settles and resolves its result. */
export function useBusyDialog() {
  const { showOverlay } = useOverlays();
  return async function runWhileBusy(message, task) {
    let closeDialog;
    showOverlay(close => {
      closeDialog = close;
      return <BusyDialog message={message} />;
    });
    try {
      const [result] = await Promise.all([
        waitForTimeout(PAINT_DELAY_MS).then(task),
        waitForTimeout(MIN_DURATION_MS),
      ]);
      return result;
    } finally {
      closeDialog();
    }
  };
}
