import { ScrollView, StyleSheet } from 'react-native';
import { MAX_FORM_WIDTH, PAGE_MARGIN } from '../../constants/dimensions';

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
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: 24,
  },
});
