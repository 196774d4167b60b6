import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SymbolTile } from '../../../components/canvas/ObjectSymbol';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet, SHEET_PADDING } from '../../../components/modals/Sheet';
import { getElementName } from '../../../features/editor/getElementName';

// Up to this many rows the sheet is as tall as its content; a longer list is virtualized.
const MAX_PLAIN_ROW_COUNT = 12;

function WarningRow({ model, warning, languageOrder, onPress }) {
  const { t } = useTranslation();
  const object = model.objects[warning.elementId];
  const edge = model.edges[warning.elementId];
  const getName = id => getElementName(t, model, id, languageOrder);
  const title = object
    ? getName(object.id)
    : t('editor.check.edge', {
        source: getName(edge.sourceId),
        target: getName(edge.targetId),
      });
  const message = t(warning.messageKey, warning.values);
  return (
    <ListRow
      aria-label={`${title}: ${message}`}
      leading={
        object ? (
          <SymbolTile diagramType={model.diagram.type} fields={object} />
        ) : (
          <IconTile icon="arrow-right-alt" />
        )
      }
      title={title}
      subtitle={message}
      hasChevron
      onPress={onPress}
      style={styles.row}
    />
  );
}

/** Lists `warnings` in plain words. Calls `onClose(elementId)` for the tapped one. */
export function CheckSheet({ model, warnings, languageOrder, onClose }) {
  const { t } = useTranslation();
  const isLong = warnings.length > MAX_PLAIN_ROW_COUNT;
  const renderRow = (warning, key) => (
    <WarningRow
      key={key}
      model={model}
      warning={warning}
      languageOrder={languageOrder}
      onPress={() => onClose(warning.elementId)}
    />
  );
  return (
    <Sheet
      title={t('editor.check.title', { count: warnings.length })}
      prefersSide
      hasOwnList={isLong}
      contentStyle={styles.content}
      onClose={onClose}
    >
      {isLong ? (
        <FlashList data={warnings} renderItem={({ item }) => renderRow(item)} />
      ) : (
        warnings.map(renderRow)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  row: { paddingHorizontal: SHEET_PADDING },
});
