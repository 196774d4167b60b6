import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useOverlays } from '../../context/OverlayContext';
import { useBackHandler } from '../../hooks/useBackHandler';

/** Android's back button leaves a mode before the screen. Leaving the screen ends its mode and its toast. */
export function useModeExit({ labelMode, targetMode, leaveMode }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { hideToast } = useOverlays();
  const handleExit = useEffectEvent(() => {
    leaveMode();
    hideToast();
  });

  useBackHandler(leaveMode, isFocused && Boolean(labelMode || targetMode));

  useEffect(() => {
    const unsubscribeFunctions = ['blur', 'beforeRemove'].map(eventName =>
      navigation.addListener(eventName, () => handleExit()),
    );
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [navigation]);
}
