import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ObjectSymbol } from '../../../components/canvas/ObjectSymbol';
import { Text } from '../../../components/common/Text';
import { AttributeField } from '../../../components/fields/AttributeField';
import { getText, resolveText } from '../../../diagram/model/localizedText';
import { findEnclosing } from '../../../diagram/operations/roles';
import { getElementName } from '../../../features/editor/getElementName';
import { useWindowClass } from '../../../hooks/useWindowClass';

const SHORT_DATA_TYPES = ['number', 'boolean'];
const MIN_WIDTH_BESIDE_SHORT_FIELD = 360;

/** An object with the control for its value: beside it where there is room, otherwise below. */
export function FillInRow({
  model,
  object,
  definition,
  languageOrder,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { isWide, width, fontScale } = useWindowClass();
  const objectName = getElementName(t, model, object.id, languageOrder);
  const lane = findEnclosing(model, object, 'lane');
  const isShort =
    SHORT_DATA_TYPES.includes(definition.dataType) &&
    width / fontScale >= MIN_WIDTH_BESIDE_SHORT_FIELD;
  const isBeside = isWide || isShort;
  return (
    <View style={[styles.row, isBeside && styles.besideRow]}>
      <View style={[styles.object, isBeside && styles.besideObject]}>
        <ObjectSymbol
          diagramType={model.diagram.type}
          fields={object}
          width={26}
          height={22}
        />
        <View style={styles.fill}>
          <Text
            variant="bodyMedium"
            isItalic={resolveText(object.label, languageOrder).isFallback}
          >
            {objectName}
          </Text>
          {lane && lane !== object && (
            <Text variant="secondary" color="textMuted">
              {getElementName(t, model, lane.id, languageOrder)}
            </Text>
          )}
        </View>
      </View>
      <View style={isWide ? styles.fill : isShort && styles.shortField}>
        <AttributeField
          definition={definition}
          aria-label={t('attributes.fillIn.valueOf', {
            name: getText(definition.name, languageOrder),
            object: objectName,
          })}
          {...fieldProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: 14, paddingVertical: 10 },
  besideRow: { flexDirection: 'row', alignItems: 'flex-start' },
  object: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  besideObject: { flex: 1, minHeight: 46 },
  fill: { flex: 1 },
  shortField: { width: 132 },
});
