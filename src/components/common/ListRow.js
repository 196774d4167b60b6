import { StyleSheet, View } from 'react-native';
import { useWindowClass } from '../../hooks/useWindowClass';
import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { memoizeButton } from './memoizeButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a card or menu: `icon` or `leading`, `title` above `subtitle`, then `value`, `accessory`,
 * `trailing` and a chevron. Large text moves `value` and `accessory` below the title. It is a button
 * when it has `onPress`.
 */
export const ListRow = memoizeButton(function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  accessory,
  trailing,
  hasChevron,
  isItalic,
  isDestructive,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const { isNarrowForText } = useWindowClass();
  const details = Boolean(value || accessory) && (
    <View style={isNarrowForText ? styles.detailsBelow : styles.detailsBeside}>
      {value ? (
        <Text
          variant="secondary"
          color="textMuted"
          align={isNarrowForText ? 'left' : 'right'}
          numberOfLines={2}
        >
          {value}
        </Text>
      ) : null}
      {accessory}
    </View>
  );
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
        <FittedText
          variant="bodyMedium"
          color={isDestructive ? 'errorForeground' : 'textDefault'}
          isItalic={isItalic}
          numberOfLines={3}
          align="left"
        >
          {title}
        </FittedText>
        {subtitle ? (
          <FittedText variant="secondary" color="textMuted">
            {subtitle}
          </FittedText>
        ) : null}
        {isNarrowForText && details}
      </View>
      {!isNarrowForText && details}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" color="textMuted" style={styles.chevron} />
      )}
    </Container>
  );
});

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
  detailsBeside: { maxWidth: '45%' },
  detailsBelow: { alignItems: 'flex-start', paddingTop: 4 },
  chevron: { marginHorizontal: -4 },
});
