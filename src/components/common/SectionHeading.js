import { StyleSheet } from 'react-native';
import { Text } from './Text';

export function SectionHeading({ title, style }) {
  return (
    <Text
      role="heading"
      variant="captionBold"
      color="textMuted"
      numberOfLines={2}
      style={[styles.heading, style]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: 20,
    paddingBottom: 8,
    paddingHorizontal: 2,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
