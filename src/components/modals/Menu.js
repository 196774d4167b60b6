import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWindowClass } from '../../hooks/useWindowClass';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Popover } from './Popover';
import { Sheet } from './Sheet';

/**
 * A bottom sheet or, on a tablet, a popover at the view in `anchorRef` while there is one. `items` is
 * [{ label, icon, leading, subtitle, isSelected, isDestructive, disabled }]. Calls `onClose(item)`.
 */
export function Menu({ title, items, anchorRef, onClose }) {
  const { isTablet } = useWindowClass();
  const [hasAnchor, setHasAnchor] = useState(Boolean(anchorRef));
  const isPopover = isTablet && hasAnchor;
  const rows = items.map((item, index) => (
    <ListRow
      key={index}
      aria-label={item.label}
      aria-selected={item.isSelected}
      accessibilityHint={item.subtitle}
      title={item.label}
      subtitle={item.subtitle}
      icon={item.icon}
      leading={item.leading}
      trailing={item.isSelected && <Icon name="check" />}
      isDestructive={item.isDestructive}
      disabled={item.disabled}
      onPress={() => onClose(item)}
      style={isPopover && styles.popoverRow}
    />
  ));
  return isPopover ? (
    <Popover
      anchorRef={anchorRef}
      label={title}
      onAnchorUnmount={() => setHasAnchor(false)}
      onClose={onClose}
    >
      {rows}
    </Popover>
  ) : (
    <Sheet title={title} onClose={onClose} contentStyle={styles.sheetContent}>
      {rows}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheetContent: { paddingHorizontal: 6 },
  popoverRow: { minHeight: 48, paddingHorizontal: 16, paddingVertical: 6 },
});
