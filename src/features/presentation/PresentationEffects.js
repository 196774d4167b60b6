import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { useServices } from '../../context/ServicesContext';

/**
 * Hides the status bar and keeps the screen awake while the top screen presents. Only the first
 * editor of the stack does so, or closing a linked diagram would release the lock for all.
 */
export function PresentationEffects() {
  const { display } = useServices();
  const route = useRoute();
  const isActive = useNavigationState(
    ({ routes, index }) =>
      Boolean(routes[index].params?.isPresenting) &&
      routes.find(({ name }) => name === route.name)?.key === route.key,
  );

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    display.setKeepAwake(true);
    return () => display.setKeepAwake(false);
  }, [display, isActive]);

  return isActive && <StatusBar hidden animated />;
}
