import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a card or menu: `icon` or `leading`, `title` above `subtitle`, then `value`, `trailing`
 * and a chevron. It is a button when it has `onPress`.
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  hasChevron,
  isItalic,
  isDestructive,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && (
        <Icon
          name={icon}
          color={isDestructive ? 'errorForeground' : 'iconForeground'}
        />
      )}
      {leading}
      <View style={styles.texts}>
        <Text
          variant="bodyMedium"
          color={isDestructive ? 'errorForeground' : 'textDefault'}
          isItalic={isItalic}
          numberOfLines={3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          variant="secondary"
          color="textMuted"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" color="textMuted" style={styles.chevron} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
  chevron: { marginHorizontal: -4 },
});
