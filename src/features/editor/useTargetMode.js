// `targetMode` is null or { type, elementId }. `type` is 'connect' or 'moveAfter' for an object,
// and 'changeSource' or 'changeTarget' for an edge.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { createId } from '../../diagram/model/entities';
import { isBranch } from '../../diagram/operations/edges/branches';
import { changeEdgeEnds } from '../../diagram/operations/edges/changeEdgeEnds';
import {
  connectObjects,
  listFittingEdgeItems,
} from '../../diagram/operations/edges/connect';
import { moveAfter } from '../../diagram/operations/hierarchy/moveAfter';
import { EdgeSymbol } from '../../components/canvas/EdgeSymbol';
import { getElementName } from './getElementName';
import {
  getRequestedEnds,
  isUnintendedLoop,
  listTargetIds,
} from './listTargetIds';

/** The mode in which the next tap names a target. `targetIds` is a Set of the valid ones, or null outside it. */
export function useTargetMode(editor, { startLabeling }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showMenu } = useOverlays();
  const { model, targetMode, updateState, runEdit, showRefusal } = editor;
  const targetIds = useMemo(
    () => targetMode && new Set(listTargetIds(model, targetMode)),
    [model, targetMode],
  );

  function startTargeting(type, elementId) {
    const mode = { type, elementId };
    if (listTargetIds(editor.getModel(), mode).length === 0) {
      showRefusal('editor.target.none');
    } else {
      updateState({ selectedId: elementId, targetMode: mode });
    }
  }

  function describeConnection({ sourceId, targetId }) {
    const getName = id => getElementName(t, model, id, editor.languageOrder);
    return t('editor.announcements.connected', {
      source: getName(sourceId),
      target: getName(targetId),
    });
  }

  /** Stays in the mode after a refusal, so that the user can tap another target. */
  function completeTargeting(operation, announcement, options) {
    const { result, refusalKey } = runEdit(operation, options);
    if (!refusalKey) {
      haptics.playFeedback('connect');
      AccessibilityInfo.announceForAccessibility(announcement);
      updateState({ targetMode: null });
    }
    return result;
  }

  function addEdge({ sourceId, targetId }, fields) {
    const mergeKey = createId();
    const edge = completeTargeting(
      draft => connectObjects(draft, sourceId, targetId, fields),
      describeConnection({ sourceId, targetId }),
      { mergeKey },
    );
    if (edge && isBranch(editor.getModel(), edge)) {
      startLabeling(edge.id, { branch: edge, mergeKey });
    } else if (edge) {
      updateState({ selectedId: edge.id });
    }
  }

  function chooseEdgeItem(ends) {
    const { items, refusalKey } = listFittingEdgeItems(
      model,
      ends.sourceId,
      ends.targetId,
    );
    if (refusalKey) {
      showRefusal(refusalKey);
    } else if (items.length === 1) {
      addEdge(ends, items[0].fields);
    } else {
      showMenu({
        title: t('editor.target.edgeTypeTitle'),
        items: items.map(({ nameKey, fields }) => ({
          label: t(nameKey),
          leading: <EdgeSymbol model={model} fields={{ ...fields, ...ends }} />,
          onPress: () => addEdge(ends, fields),
        })),
      });
    }
  }

  function chooseTarget(tappedId) {
    const { type, elementId } = targetMode;
    if (type === 'moveAfter') {
      completeTargeting(
        draft => moveAfter(draft, elementId, tappedId),
        t('editor.announcements.moved'),
      );
      return;
    }
    const ends = getRequestedEnds(model, targetMode, tappedId);
    if (!model.objects[tappedId]) {
      showRefusal('editor.refusals.edgeAsTarget');
    } else if (isUnintendedLoop(model, ends.sourceId, ends.targetId)) {
      showRefusal('flows.refusals.selfConnection');
    } else if (type === 'connect') {
      chooseEdgeItem(ends);
    } else {
      completeTargeting(
        draft => changeEdgeEnds(draft, elementId, ends),
        describeConnection(ends),
      );
    }
  }

  return { targetIds, startTargeting, chooseTarget };
}
