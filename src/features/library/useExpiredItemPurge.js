import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { purgeExpiredItems } from './deletionThunks';

function runPurge(dispatch) {
  dispatch(purgeExpiredItems()).catch(console.warn);
}

/** Purges at launch and on each return to the foreground, which also retries a failed purge. */
export function useExpiredItemPurge() {
  const dispatch = useDispatch();
  useEffect(() => runPurge(dispatch), [dispatch]);
  useAppStateChange(appState => {
    if (appState === 'active') {
      runPurge(dispatch);
    }
  });
}
