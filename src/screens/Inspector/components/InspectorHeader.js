import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SymbolTile } from '../../../components/canvas/ObjectSymbol';
import { Chip } from '../../../components/common/Chip';
import { FittedText } from '../../../components/common/FittedText';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { Text } from '../../../components/common/Text';
import { MAX_FONT_SCALE } from '../../../constants/fonts';
import { getText } from '../../../diagram/model/localizedText';
import { EdgeSymbol } from '../../../components/canvas/EdgeSymbol';
import { getTypeNameKey } from '../../../diagram/notations/registry';
import { getElementName } from '../../../features/editor/getElementName';
import { useWindowClass } from '../../../hooks/useWindowClass';

const MIN_WIDTH_WITH_CHIP = 360;

/** Shows the type of `element` and, with `onChangeType`, the button that changes it. */
export function InspectorHeader({
  model,
  element,
  languageOrder,
  onChangeType,
}) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowClass();
  const TypeButton =
    width / fontScale >= MIN_WIDTH_WITH_CHIP ? Chip : IconButton;
  const getName = objectId => getElementName(t, model, objectId, languageOrder);
  const subtitle = element.edgeType
    ? t('inspector.edgeEnds', {
        source: getName(element.sourceId),
        target: getName(element.targetId),
      })
    : getText(model.diagram.name, languageOrder);
  return (
    <View style={styles.header}>
      {element.objectType ? (
        <SymbolTile diagramType={model.diagram.type} fields={element} />
      ) : (
        <IconTile>
          <View style={styles.edge}>
            <EdgeSymbol model={model} fields={element} />
          </View>
        </IconTile>
      )}
      <View style={styles.titles}>
        <FittedText
          role="heading"
          variant="title"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        >
          {t(getTypeNameKey(model, element))}
        </FittedText>
        <Text
          variant="secondary"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        >
          {subtitle}
        </Text>
      </View>
      {onChangeType && (
        <TypeButton
          icon="swap-horiz"
          label={t('inspector.changeType')}
          onPress={onChangeType}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingBottom: 8,
  },
  titles: { flex: 1 },
  edge: { transform: [{ rotate: '-45deg' }, { scale: 0.75 }] },
});
