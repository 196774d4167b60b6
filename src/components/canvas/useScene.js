import { useCallback, useEffect, useState } from 'react';
import { createSceneUpdater } from '../../diagram/scene/createSceneUpdater';

/**
 * Returns { scene, isComputing, error, reloadScene } for `model`, which may be null while it loads.
 * `scene` is null until the first layout ends; after that it stays until the next one is ready.
 */
export function useScene(model, languageOrder) {
  const [updater] = useState(createSceneUpdater);
  const [result, setResult] = useState({ scene: null, error: null });
  // Compared by value, so that a caller may pass a new array on each render.
  const languageKey = languageOrder.join(' ');
  const isComputing =
    Boolean(model) &&
    (result.model !== model || result.languageKey !== languageKey);

  useEffect(() => {
    if (!isComputing) {
      return undefined;
    }
    let isCurrent = true;
    const finishUpdate = outcome =>
      isCurrent &&
      setResult(previous => ({ ...previous, model, languageKey, ...outcome }));
    updater.updateScene(model, languageKey.split(' ')).then(
      scene => finishUpdate({ scene, error: null }),
      error => finishUpdate({ error }),
    );
    return () => {
      isCurrent = false;
      updater.abortUpdate();
    };
  }, [updater, model, languageKey, isComputing]);

  const reloadScene = useCallback(
    () => setResult(({ scene }) => ({ scene, error: null })),
    [],
  );
  return { scene: result.scene, isComputing, error: result.error, reloadScene };
}
