import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptionPicker } from '../../components/fields/useOptionPicker';
import { PaletteSheet } from '../../components/modals/PaletteSheet';
import { useOverlays } from '../../context/OverlayContext';
import {
  changeObjectType,
  isSameFamily,
  listReplacementItems,
} from '../../diagram/operations/changeType';
import {
  findMatchingItem,
  listVariantKeys,
  STYLE_KEYS,
} from '../../diagram/operations/paletteItems';
import { getModelNotation } from '../../diagram/operations/roles';
import { EdgeSymbol } from '../../components/canvas/EdgeSymbol';
import { getBuiltInName } from './bindings';
import {
  changeEdgeType,
  findEdgeItem,
  listEdgeReplacements,
} from '../../diagram/operations/edges/changeEdgeType';

/** Cheaper than listReplacementItems, which tries every item on a copy of the model. */
function hasOtherType(model, element) {
  if (element.edgeType) {
    const items = listEdgeReplacements(model, element);
    return items.length > (findEdgeItem(items, element) ? 1 : 0);
  }
  const items = getModelNotation(model)
    .listPaletteItems(model)
    .filter(({ fields }) => isSameFamily(model, element, fields));
  return items.length > 1;
}

/** Returns the names of the inputs that choosing `fields` among `items` decides. */
function listDecidedNames(items, fields) {
  return [
    ...[...STYLE_KEYS, 'arrowHead'].filter(key => fields[key]),
    ...listVariantKeys(items).map(getBuiltInName),
  ];
}

/** Returns a function that asks for a new type and applies it, or null when the element can have no other. */
export function useTypeChange(
  model,
  element,
  { editedElement, runStructureEdit },
) {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const pickOption = useOptionPicker();
  const canChangeType = useMemo(
    () => hasOtherType(model, element),
    [model, element],
  );
  const title = t('inspector.changeType');

  async function pickObjectType() {
    const items = listReplacementItems(model, element.id);
    const selectedItem = findMatchingItem(model, editedElement, items);
    const item = await showOverlay(close => (
      <PaletteSheet
        title={title}
        diagramType={model.diagram.type}
        items={items}
        selectedId={selectedItem?.id}
        onClose={close}
      />
    ));
    if (item && item !== selectedItem) {
      runStructureEdit(
        draft => changeObjectType(draft, element.id, item.fields),
        listDecidedNames(items, item.fields),
      );
    }
  }

  function pickEdgeType() {
    const { sourceId, targetId } = element;
    const items = listEdgeReplacements(model, element);
    pickOption({
      title,
      value: findEdgeItem(items, editedElement)?.id,
      options: items.map(({ id, nameKey, fields }) => ({
        value: id,
        label: t(nameKey),
        leading: (
          <EdgeSymbol
            model={model}
            fields={{ ...fields, sourceId, targetId }}
          />
        ),
      })),
      onChange(itemId) {
        const { fields } = items.find(({ id }) => id === itemId);
        runStructureEdit(
          draft => changeEdgeType(draft, element.id, fields),
          listDecidedNames(items, fields),
        );
      },
    });
  }

  if (!canChangeType) {
    return null;
  }
  return element.edgeType ? pickEdgeType : pickObjectType;
}
