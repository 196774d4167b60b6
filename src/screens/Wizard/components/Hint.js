import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../../components/common/Text';

/** An empty state that fits above the keyboard, and leaves it open. `children` is its picture. */
export function Hint({ title, message, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    >
      {children}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  message: { maxWidth: 320 },
});
