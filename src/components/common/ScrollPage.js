import { ScrollView, StyleSheet } from 'react-native';
import { FORM_COLUMN_STYLE } from '../../constants/dimensions';

/** Scrolling content with page margins, centered on wide windows. */
export function ScrollPage({ contentStyle, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...FORM_COLUMN_STYLE,
    paddingBottom: 24,
  },
});
