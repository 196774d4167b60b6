import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/**
 * Returns functions that show something above every screen. A dismissed overlay resolves undefined.
 * - showOverlay(close => element): resolves the argument of `close`
 * - showConfirmation(props of ConfirmDialog): resolves true when confirmed
 * - showNamePrompt(props of NameDialog): resolves the trimmed name
 * - showMenu(props of Menu): calls the chosen item's `onPress` and resolves the item
 * - showToast({ message, tone, actions })
 */
export function useOverlays() {
  return useContext(OverlayContext);
}
