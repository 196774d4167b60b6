import { useOverlays } from '../../context/OverlayContext';
import { InspectorSheet } from './InspectorSheet';

/**
 * Returns showInspector(elementId) for an open diagram. It resolves undefined, or a follow-up for the editor:
 * { type: 'select' | 'moveAfter' | 'changeSource' | 'changeTarget', elementId } or { type: 'openLink', diagramId }.
 */
export function useInspector(diagramId) {
  const { showOverlay } = useOverlays();
  return elementId =>
    showOverlay(close => (
      <InspectorSheet
        diagramId={diagramId}
        elementId={elementId}
        onClose={close}
      />
    ));
}
