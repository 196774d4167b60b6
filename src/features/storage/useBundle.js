import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { loadBundle } from './storageThunks';

/** Loads a project's content, and again on each return to the screen. Returns { bundle, error, reloadBundle }. */
export function useBundle(projectId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { value, error, reloadValue } = useAsyncValue(
    useCallback(() => dispatch(loadBundle(projectId)), [dispatch, projectId]),
  );
  useEffect(() => {
    let hasLostFocus = false;
    const subscriptions = [
      navigation.addListener('blur', () => {
        hasLostFocus = true;
      }),
      navigation.addListener('focus', () => hasLostFocus && reloadValue()),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [navigation, reloadValue]);
  return { bundle: value, error, reloadBundle: reloadValue };
}
