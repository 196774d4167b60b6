import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSetting } from '../settings/useSetting';

// Holds a display service from an offer until it disconnects, which outlasts any one editor.
const offeredDisplays = new WeakSet();

function recordOffer(display) {
  offeredDisplays.add(display);
  const unsubscribe = display.subscribe(isExternal => {
    if (!isExternal) {
      offeredDisplays.delete(display);
      unsubscribe();
    }
  });
}

/**
 * With the `presentationMode` setting, presents while a display is connected. Without it, offers
 * to, once per connection. Returns { isOffered, dismissOffer }.
 */
export function useExternalDisplay({
  isPresenting,
  hasPreviousDiagram,
  hasNextDiagram,
  startPresenting,
  stopPresenting,
}) {
  const { display } = useServices();
  const isFocused = useIsFocused();
  const [isAutomatic] = useSetting('presentationMode');
  const [isOffered, setIsOffered] = useState(false);
  const wasExternal = useRef(null);

  function handleConnection() {
    if (isAutomatic) {
      startPresenting();
    } else if (!offeredDisplays.has(display)) {
      recordOffer(display);
      setIsOffered(true);
    }
  }

  const handleDisplayState = useEffectEvent(isExternal => {
    // A linked diagram keeps the mode of the diagram that opened it.
    const previousValue =
      wasExternal.current ?? (hasPreviousDiagram && isExternal);
    wasExternal.current = isExternal;
    // Only the topmost diagram answers a connection.
    if (isExternal && !previousValue && !hasNextDiagram) {
      handleConnection();
    } else if (!isExternal && previousValue) {
      setIsOffered(false);
      if (isAutomatic) {
        stopPresenting();
      }
    }
  });

  const isObserving = isFocused || hasNextDiagram;
  useEffect(
    () =>
      isObserving
        ? display.subscribe(isExternal => handleDisplayState(isExternal))
        : undefined,
    [display, isObserving],
  );

  if (isOffered && isPresenting) {
    setIsOffered(false);
  }
  return { isOffered, dismissOffer: () => setIsOffered(false) };
}
