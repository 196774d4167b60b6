import { useRef } from 'react';
import { useOverlays } from '../../context/OverlayContext';

/**
 * Returns promptName(key, dialogProps, saveName). When `saveName` rejects, the next prompt with
 * that `key` starts from the typed name.
 */
export function useNamePrompt() {
  const { showNamePrompt } = useOverlays();
  const unsavedNames = useRef(new Map());
  return async function promptName(key, dialogProps, saveName) {
    const name = await showNamePrompt({
      ...dialogProps,
      initialName: unsavedNames.current.get(key) ?? dialogProps.initialName,
    });
    if (name) {
      unsavedNames.current.set(key, name);
      await saveName(name);
    }
    unsavedNames.current.delete(key);
  };
}
