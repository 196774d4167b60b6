import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { purgeExpiredItems } from './deletionThunks';

/** Purges at launch and on each return to the foreground, which also retries a failed purge. */
export function useExpiredItemPurge() {
  const dispatch = useDispatch();
  useEffect(() => {
    const runPurge = () => dispatch(purgeExpiredItems()).catch(console.warn);
    runPurge();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        runPurge();
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
