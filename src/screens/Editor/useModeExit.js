import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useOverlays } from '../../context/OverlayContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useBackHandler } from '../../hooks/useBackHandler';

/**
 * Android's back button leaves the innermost mode before the screen; in a linked diagram it goes
 * back and keeps presenting. Leaving the screen ends its editing mode and its toast.
 */
export function useModeExit(
  { labelMode, targetMode, leaveMode },
  { isPresenting, hasPreviousDiagram, stopPresenting },
  { walk, stopWalk },
) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { hideToast } = useOverlays();
  const handleExit = useEffectEvent(() => {
    leaveMode();
    hideToast();
  });

  const leaveInnermostMode =
    ((labelMode || targetMode) && leaveMode) ||
    (walk && stopWalk) ||
    (isPresenting && !hasPreviousDiagram && stopPresenting);
  useBackHandler(leaveInnermostMode, isFocused && Boolean(leaveInnermostMode));

  // Before the app can be killed, this discards an untouched object and stores a typed lane name.
  useAppStateChange(appState => {
    if (appState !== 'active' && labelMode) {
      leaveMode();
    }
  });

  useEffect(() => {
    const unsubscribeFunctions = ['blur', 'beforeRemove'].map(eventName =>
      navigation.addListener(eventName, () => handleExit()),
    );
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [navigation]);
}
