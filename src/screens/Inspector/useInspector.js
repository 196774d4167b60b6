import { useNavigation } from '@react-navigation/native';
import { useOverlays } from '../../context/OverlayContext';
import { InspectorSheet } from './InspectorSheet';

/**
 * Returns showInspector(elementId) for an open diagram. It resolves undefined, or a follow-up for the editor:
 * { type: 'select' | 'moveAfter' | 'changeSource' | 'changeTarget', elementId } or { type: 'openLink', diagramId }.
 */
export function useInspector(diagramId) {
  const navigation = useNavigation();
  const { showOverlay } = useOverlays();
  return async function showInspector(elementId) {
    const followUp = await showOverlay(close => (
      <InspectorSheet
        diagramId={diagramId}
        elementId={elementId}
        onClose={close}
      />
    ));
    if (followUp?.type === 'openScreen') {
      navigation.navigate(followUp.name, followUp.params);
      return undefined;
    }
    return followUp;
  };
}
