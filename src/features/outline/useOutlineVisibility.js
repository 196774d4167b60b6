import { useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Returns { isOpen, toggleOutline }. Until the user toggles it, the outline is open while a screen reader is on. */
export function useOutlineVisibility() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { screenReader } = useServices();
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useLayoutEffect(
    () => screenReader.subscribe(setHasScreenReader),
    [screenReader],
  );
  const isOpen = params.isOutlineOpen ?? hasScreenReader;
  return {
    isOpen,
    toggleOutline: () => navigation.setParams({ isOutlineOpen: !isOpen }),
  };
}
