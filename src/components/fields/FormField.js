import { useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWindowClass } from '../../hooks/useWindowClass';
import { FormScrollContext } from './FormSheet';

const MIN_COMPACT_WIDTH = 160;
// A longer label would wrap, and push its control out of line with the neighboring one.
const MAX_COMPACT_LABEL_LENGTH = 25;

/** Lays out FormFields, each in its own row unless it is compact. */
export function FieldGrid({ style, children }) {
  return <View style={[styles.grid, style]}>{children}</View>;
}

/**
 * Binds `component`, which takes `value`, `onChange` and `error`, to `name` in the enclosing FormSheet.
 * A field that `isCompact` shares its row with other compact ones.
 */
export function FormField({ name, component: Control, isCompact, ...props }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowClass();
  const { field, fieldState } = useController({ name });
  const { scrollToView, setFocusedView } = useContext(FormScrollContext);
  const viewRef = useRef(null);
  // After a failed submit, react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(field.ref, () => ({
    focus: () => scrollToView(viewRef.current),
  }));
  const sharesRow = isCompact && props.label.length <= MAX_COMPACT_LABEL_LENGTH;
  return (
    <View
      ref={viewRef}
      collapsable={false}
      onFocus={() => setFocusedView(viewRef.current)}
      onBlur={() => setFocusedView(null)}
      style={[
        styles.cell,
        sharesRow && { width: MIN_COMPACT_WIDTH * Math.max(1, fontScale) },
      ]}
    >
      <Control
        value={field.value}
        onChange={field.onChange}
        error={
          fieldState.error && t(fieldState.error.message, { name: props.label })
        }
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 14 },
  // Yoga caches a resolved `flexBasis`, so a percentage there would not follow a rotation.
  cell: { width: '100%', flexGrow: 1, flexShrink: 1 },
});
