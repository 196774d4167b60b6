import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { isOpenContainer } from '../../diagram/operations/adding/addNext';
import {
  canCollapse,
  setCollapsed,
} from '../../diagram/operations/hierarchy/collapse';
import { canAddNext } from '../../diagram/operations/adding/continuation';
import { validateDeletion } from '../../diagram/operations/deleteElement';
import { hasRole, isStepLike } from '../../diagram/operations/roles';
import { selectProjectDiagrams } from '../../features/library/librarySelectors';
import { useInspector } from '../Inspector/useInspector';

/**
 * Returns { inspectElement, listActions }. `listActions(elementId)` gives [{ icon, label, onPress }];
 * `isPrimary` marks Add next, and `isContextual` the actions that only some objects have.
 */
export function useElementActions(editor) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPresenting, isOutlineOpen } = useRoute().params;
  const { model, notation } = editor;
  const showInspector = useInspector(editor.diagramId);
  const store = useStore();

  // Not a subscription: the list changes with each keystroke in any diagram of the project.
  function canOpenLink(diagramId) {
    return selectProjectDiagrams(
      store.getState(),
      model.diagram.projectId,
    ).some(({ id }) => id === diagramId);
  }

  function openLink(diagramId) {
    // The audience returns to a picture without selection and action bar.
    if (isPresenting) {
      editor.selectElement(null);
    }
    navigation.push('Editor', { diagramId, isPresenting, isOutlineOpen });
  }

  async function inspectElement(elementId) {
    editor.selectElement(elementId);
    const followUp = await showInspector(editor.getState().selectedId);
    if (followUp?.type === 'select') {
      editor.selectElement(followUp.elementId);
    } else if (followUp?.type === 'openLink') {
      openLink(followUp.diagramId);
    } else if (followUp) {
      editor.startTargeting(followUp.type, followUp.elementId);
    }
  }

  function listContextualActions(object) {
    const { id, linkedDiagramId, builtIn } = object;
    return [
      isOpenContainer(model, object) &&
        isStepLike(model, object) && {
          icon: 'add',
          label: t('editor.actions.addAfter'),
          onPress: () => editor.addAfterContainer(id),
        },
      canCollapse(model, object) && {
        icon: builtIn.isCollapsed ? 'unfold-more' : 'unfold-less',
        label: builtIn.isCollapsed
          ? t('editor.actions.expand')
          : t('editor.actions.collapse'),
        onPress: () =>
          editor.runEdit(draft =>
            setCollapsed(draft, id, !builtIn.isCollapsed),
          ),
      },
      canOpenLink(linkedDiagramId) && {
        icon: 'open-in-new',
        label: t('editor.actions.open'),
        onPress: () => openLink(linkedDiagramId),
      },
    ].map(action => action && { ...action, isContextual: true });
  }

  function listActions(elementId) {
    const object = model.objects[elementId];
    return [
      canAddNext(model, elementId) && {
        icon: 'add-circle',
        label:
          object && isOpenContainer(model, object)
            ? t('editor.actions.addInside')
            : t('editor.actions.addNext'),
        isPrimary: true,
        onPress: () => editor.addNextObject(elementId),
      },
      object &&
        !notation.isTree &&
        !hasRole(model, object, 'lane') && {
          icon: 'arrow-right-alt',
          label: t('editor.actions.connect'),
          onPress: () => editor.startTargeting('connect', elementId),
        },
      {
        icon: 'edit',
        label: t('common.rename'),
        onPress: () => editor.startLabeling(elementId),
      },
      {
        icon: 'tune',
        label: t('editor.actions.details'),
        onPress: () => inspectElement(elementId),
      },
      ...(object ? listContextualActions(object) : []),
      !validateDeletion(model, elementId) && {
        icon: 'delete',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => editor.requestDeletion(elementId),
      },
    ].filter(Boolean);
  }

  return { inspectElement, listActions };
}
