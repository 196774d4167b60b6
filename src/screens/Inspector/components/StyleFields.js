import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ObjectSymbol } from '../../../components/canvas/ObjectSymbol';
import { ColorField } from '../../../components/fields/ColorField';
import { FormField } from '../../../components/fields/FormField';
import { IconField } from '../../../components/fields/IconField';
import { TileField } from '../../../components/fields/TileField';
import { EdgeSymbol } from '../../../components/canvas/EdgeSymbol';
import { getElementType } from '../../../diagram/notations/registry';

const ARROW_HEADS = [
  { value: 'none', nameKey: 'inspector.arrowHeads.none' },
  { value: 'open', nameKey: 'inspector.arrowHeads.open' },
  { value: 'filled', nameKey: 'inspector.arrowHeads.filled' },
  { value: 'diamond', nameKey: 'inspector.arrowHeads.diamond' },
];

/** Color and, where the type of `element` offers them, shape, icon and arrow head. */
export const StyleFields = memo(function StyleFields({ model, element }) {
  const { t } = useTranslation();
  const { getColor, shapeOptions, hasIcon, hasArrowHead } = getElementType(
    model,
    element,
  );

  function listTiles(options, drawPicture) {
    return options.map(({ value, nameKey }) => ({
      value,
      label: t(nameKey),
      picture: drawPicture(value),
    }));
  }

  function drawShape(shape) {
    return (
      <ObjectSymbol
        diagramType={model.diagram.type}
        fields={{ ...element, shape, iconId: null }}
        width={36}
        height={28}
      />
    );
  }

  function drawArrowHead(arrowHead) {
    return <EdgeSymbol model={model} fields={{ ...element, arrowHead }} />;
  }

  return (
    <>
      <FormField
        name="color"
        component={ColorField}
        label={t('inspector.color')}
        defaultSwatchName={getColor?.({ ...element, color: null }, model)}
        isLine={Boolean(element.edgeType)}
      />
      {shapeOptions && (
        <FormField
          name="shape"
          component={TileField}
          label={t('inspector.shape')}
          options={listTiles(shapeOptions, drawShape)}
        />
      )}
      {hasIcon && (
        <FormField
          name="iconId"
          component={IconField}
          label={t('inspector.icon.label')}
        />
      )}
      {hasArrowHead && (
        <FormField
          name="arrowHead"
          component={TileField}
          label={t('inspector.arrowHead')}
          options={listTiles(ARROW_HEADS, drawArrowHead)}
        />
      )}
    </>
  );
});
