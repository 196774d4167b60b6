import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SymbolTile } from '../../components/canvas/ObjectSymbol';
import { IconTile } from '../../components/common/IconTile';
import { useOptionPicker } from '../../components/fields/useOptionPicker';
import { duplicateObject } from '../../diagram/operations/adding/duplicate';
import { reverseEdge } from '../../diagram/operations/edges/changeEdgeEnds';
import { canMoveAfter } from '../../diagram/operations/hierarchy/moveAfter';
import { moveToParent } from '../../diagram/operations/hierarchy/moveToParent';
import { findRefusal } from '../../diagram/operations/refusal';
import { removeLane } from '../../diagram/operations/hierarchy/removeLane';
import { hasRole } from '../../diagram/operations/roles';
import { getElementName } from '../../features/editor/getElementName';
import { useEdit } from '../../features/editor/useEdit';
import { useLanguageOrder } from '../../features/languages/useLanguageOrder';
import { listParentIds } from '../../diagram/operations/hierarchy/listParentIds';

/**
 * Returns the ListRow props of each structure action for `element`. An action that continues on the
 * canvas saves the form first, and then calls `onClose` with the editor's follow-up.
 */
export function useStructureActions(
  model,
  element,
  { runStructureEdit, leaveForm },
  onClose,
) {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const { runEdit } = useEdit(model.diagram.id);
  const languageOrder = useLanguageOrder(model.diagram.projectId);
  const elementId = element.id;
  const { parentIds, canDuplicate } = useMemo(
    () =>
      element.objectType
        ? {
            parentIds: listParentIds(model, element),
            canDuplicate: !findRefusal(model, draft =>
              duplicateObject(draft, element.id),
            ),
          }
        : {},
    [model, element],
  );

  const getName = objectId =>
    objectId
      ? getElementName(t, model, objectId, languageOrder)
      : t('inspector.structure.topLevel');
  const startTargeting = type => leaveForm(() => onClose({ type, elementId }));

  function createParentOption(parentId) {
    const parent = model.objects[parentId];
    return {
      value: parentId,
      label: getName(parentId),
      subtitle: parent?.parentId ? getName(parent.parentId) : undefined,
      leading: parent ? (
        <SymbolTile diagramType={model.diagram.type} fields={parent} />
      ) : (
        <IconTile icon="crop-free" />
      ),
    };
  }

  function pickParent() {
    pickOption({
      title: t('inspector.structure.moveTo'),
      options: parentIds.map(createParentOption),
      value: element.parentId,
      onChange: parentId =>
        runStructureEdit(draft => moveToParent(draft, elementId, parentId)),
    });
  }

  function duplicateAndSelect() {
    const { result: copy } = runEdit(draft =>
      duplicateObject(draft, elementId),
    );
    onClose({ type: 'select', elementId: copy?.id ?? elementId });
  }

  function removeLaneAndClose() {
    runEdit(draft => removeLane(draft, elementId));
    onClose({ type: 'select', elementId: null });
  }

  if (element.edgeType) {
    return [
      {
        icon: 'logout',
        title: t('inspector.structure.changeSource'),
        subtitle: getName(element.sourceId),
        hasChevron: true,
        onPress: () => startTargeting('changeSource'),
      },
      {
        icon: 'login',
        title: t('inspector.structure.changeTarget'),
        subtitle: getName(element.targetId),
        hasChevron: true,
        onPress: () => startTargeting('changeTarget'),
      },
      {
        icon: 'sync-alt',
        title: t('inspector.structure.reverse'),
        onPress: () => runStructureEdit(draft => reverseEdge(draft, elementId)),
      },
    ];
  }
  return [
    parentIds.some(parentId => parentId !== element.parentId) && {
      icon: 'move-down',
      title: t('inspector.structure.moveTo'),
      subtitle: t('inspector.structure.currentParent', {
        name: getName(element.parentId),
      }),
      hasChevron: true,
      onPress: pickParent,
    },
    canMoveAfter(model, elementId) && {
      icon: 'low-priority',
      title: t('inspector.structure.moveAfter'),
      hasChevron: true,
      onPress: () => startTargeting('moveAfter'),
    },
    canDuplicate && {
      icon: 'content-copy',
      title: t('inspector.structure.duplicate'),
      onPress: () => leaveForm(duplicateAndSelect),
    },
    hasRole(model, element, 'lane') && {
      icon: 'layers-clear',
      title: t('inspector.structure.removeLane'),
      isDestructive: true,
      onPress: () => leaveForm(removeLaneAndClose),
    },
  ].filter(Boolean);
}
