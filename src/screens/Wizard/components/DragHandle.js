import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../../components/common/Icon';
import { TOUCH_TARGET_SIZE } from '../../../constants/dimensions';

const ACTION_OFFSETS = { moveUp: -1, moveDown: 1 };

/** Starts dragging its row. A screen reader's actions call `onMove` with -1 or 1. */
export function DragHandle({ label, onMove }) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[
        { name: 'moveUp', label: t('attributes.reorder.moveUp') },
        { name: 'moveDown', label: t('attributes.reorder.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(ACTION_OFFSETS[nativeEvent.actionName])
      }
      onPressIn={startDrag}
      style={styles.handle}
    >
      <Icon name="drag-indicator" color="textMuted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
