import { useDispatch } from 'react-redux';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { retrySave } from '../editor/editorThunks';

/** Retries unsaved edits before the app can be killed, and when the user returns from freeing storage. */
export function useSaveRetry() {
  const dispatch = useDispatch();
  useAppStateChange(() => dispatch(retrySave()));
}
