import { StyleSheet, View } from 'react-native';
import { ObjectSymbol } from '../../components/canvas/ObjectSymbol';
import { Badge } from '../../components/common/Badge';
import { FittedText } from '../../components/common/FittedText';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';

const EDGE_ICONS = {
  next: 'south',
  join: 'subdirectory-arrow-right',
  loop: 'replay',
  relation: 'east',
};

function RowTitle({ kind, title, isFallback }) {
  if (kind === 'branch') {
    return <Badge label={title} style={styles.badge} />;
  }
  return kind === 'object' ? (
    <FittedText variant="bodyBold" isItalic={isFallback} numberOfLines={3}>
      {title}
    </FittedText>
  ) : (
    <FittedText variant="label" color="iconForeground" numberOfLines={3}>
      {title}
    </FittedText>
  );
}

/** The symbol and texts of an outline row. `texts` is the result of describeRow. */
export function RowContent({ diagramType, object, row, texts }) {
  const { kind, isIncoming } = row;
  const { title, isFallback, detail, warningText } = texts;
  return (
    <>
      {kind === 'object' && (
        <ObjectSymbol
          diagramType={diagramType}
          fields={object}
          width={32}
          height={26}
        />
      )}
      {kind in EDGE_ICONS && (
        <Icon name={isIncoming ? 'west' : EDGE_ICONS[kind]} size={18} />
      )}
      <View style={styles.texts}>
        <RowTitle kind={kind} title={title} isFallback={isFallback} />
        {detail ? (
          <FittedText
            variant="secondary"
            color="textMuted"
            isItalic={isFallback && kind !== 'object'}
            numberOfLines={2}
          >
            {detail}
          </FittedText>
        ) : null}
        {warningText ? (
          <View style={styles.warning}>
            <Icon name="warning-amber" size={16} color="accentText" />
            <Text variant="caption" color="accentText" style={styles.texts}>
              {warningText}
            </Text>
          </View>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  badge: { alignSelf: 'flex-start', maxWidth: '100%' },
  warning: { flexDirection: 'row', gap: 4, paddingTop: 2 },
});
