import { useRef } from 'react';
import { useOverlays } from '../../context/OverlayContext';
import { useSetting } from './useSetting';

/** Lets the user choose the setting `name` from `options`, which are menu items with a `value`. `anchorRef` belongs on the button. */
export function useSettingMenu(name, title, options) {
  const { showMenu } = useOverlays();
  const anchorRef = useRef(null);
  const [value, saveValue] = useSetting(name);
  const items = options.map(option => ({
    ...option,
    isSelected: option.value === value,
    onPress: () => saveValue(option.value),
  }));
  return {
    anchorRef,
    selectedLabel: items.find(({ isSelected }) => isSelected)?.label,
    showOptions: () => showMenu({ title, items, anchorRef }),
  };
}
