import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { Icon } from '../common/Icon';

const ACTION_OFFSETS = { moveUp: -1, moveDown: 1 };

/** Starts dragging its row of a ReorderableList. A screen reader's actions call `onMove` with -1 or 1. */
export function DragHandle({ label, isFirst, isLast, onMove }) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const actions = [
    !isFirst && { name: 'moveUp', label: t('attributes.reorder.moveUp') },
    !isLast && { name: 'moveDown', label: t('attributes.reorder.moveDown') },
  ].filter(Boolean);
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={actions}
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
    // A touch that starts on the handle never scrolls.
    touchAction: 'none',
  },
});
