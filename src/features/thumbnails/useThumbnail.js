import { useFocusEffect } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { createThumbnailLoader } from './createThumbnailLoader';

// All cards of a store share one loader, and so one queue.
const getLoader = weakMapMemoize(createThumbnailLoader);

/** Returns the drawing of `diagram`, or null until it is ready and for an empty diagram. */
export function useThumbnail(diagram) {
  const loader = getLoader(useStore(), useServices().fileSystem);
  const [loaded, setLoaded] = useState(null);

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      loader.loadThumbnail(diagram, controller.signal).then(thumbnail => {
        if (!controller.signal.aborted) {
          setLoaded({ ...thumbnail, diagramId: diagram.id });
        }
      }, console.warn);
      return () => controller.abort();
    }, [loader, diagram]),
  );

  // A recycled list cell still holds the state of its previous diagram.
  const thumbnail =
    loaded?.diagramId === diagram.id
      ? loaded
      : loader.getRetainedThumbnail(diagram.id);
  return thumbnail?.drawing ?? null;
}
