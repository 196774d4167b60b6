import { StyleSheet } from 'react-native';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from './Sheet';

/** `items` is [{ label, icon, leading, subtitle, isSelected, isDestructive, disabled }]. Calls `onClose(item)`. */
export function MenuSheet({ title, items, onClose }) {
  return (
    <Sheet title={title} onClose={onClose} contentStyle={styles.content}>
      {items.map((item, index) => (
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
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 6 } });
