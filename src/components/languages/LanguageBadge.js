import { StyleSheet } from 'react-native';
import { Badge } from '../common/Badge';

export function LanguageBadge({ language }) {
  return <Badge label={language.toUpperCase()} style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { minWidth: 36, alignItems: 'center', paddingVertical: 5 },
});
