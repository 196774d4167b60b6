import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OverlayContext } from '../../context/OverlayContext';
import { ConfirmDialog } from './ConfirmDialog';
import { Menu } from './Menu';
import { NameDialog } from './NameDialog';
import { Toast } from './Toast';

/** Appends `entry` to the list behind `setEntries`, and returns a function that removes it. */
function addEntry(setEntries, entry) {
  setEntries(entries => [...entries, entry]);
  return () => setEntries(entries => entries.filter(other => other !== entry));
}

function createOverlayFunctions({ setOverlays, setToast, setToastOffsets }) {
  let nextKey = 0;

  function showOverlay(renderOverlay) {
    Keyboard.dismiss();
    return new Promise(resolve => {
      const element = renderOverlay(result => {
        removeOverlay();
        resolve(result);
      });
      const removeOverlay = addEntry(setOverlays, { key: nextKey++, element });
      setToast(null);
    });
  }

  return {
    showOverlay,
    showConfirmation: props =>
      showOverlay(close => <ConfirmDialog {...props} onClose={close} />),
    showNamePrompt: props =>
      showOverlay(close => <NameDialog {...props} onClose={close} />),
    async showMenu(props) {
      const item = await showOverlay(close => (
        <Menu {...props} onClose={close} />
      ));
      item?.onPress?.();
      return item;
    },
    showToast: props => setToast({ key: nextKey++, props }),
    hideToast: () => setToast(null),
    addToastOffset: offset => addEntry(setToastOffsets, { offset }),
  };
}

/** Draws sheets, dialogs and the toast above `children`. Only the top layer is exposed to screen readers. */
export function OverlayProvider({ children }) {
  const [overlays, setOverlays] = useState([]);
  const [toast, setToast] = useState(null);
  const [toastOffsets, setToastOffsets] = useState([]);
  const overlayFunctions = useMemo(
    () => createOverlayFunctions({ setOverlays, setToast, setToastOffsets }),
    [],
  );
  const toastOffset = Math.max(0, ...toastOffsets.map(({ offset }) => offset));
  return (
    <OverlayContext value={overlayFunctions}>
      <View
        aria-hidden={overlays.length > 0}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {overlays.map(({ key, element }, index) => (
        <View
          key={key}
          aria-hidden={index < overlays.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {element}
        </View>
      ))}
      {toast && (
        <Toast
          key={toast.key}
          {...toast.props}
          offset={toastOffset}
          onClose={overlayFunctions.hideToast}
        />
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
