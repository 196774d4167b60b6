import { useTranslation } from 'react-i18next';
import { hasRole } from '../../diagram/operations/roles';
import { useStableCallback } from '../../hooks/useStableCallback';
import { describeRow } from './describeRow';
import { RowView } from './RowView';

function getHintKey({ targetIds, selectedId }, elementId) {
  if (targetIds) {
    return targetIds.has(elementId)
      ? 'outline.targetHint'
      : 'outline.notTarget';
  }
  return elementId === selectedId ? 'outline.renameHint' : 'outline.selectHint';
}

/** A row of buildOutline. It takes the touches of its element on the canvas, and offers its actions to a screen reader. */
export function OutlineRow({
  editor,
  elementActions,
  readingGraph,
  row,
  warnings = [],
}) {
  const { t } = useTranslation();
  const { model, languageOrder, selectedId, targetIds, labelMode } = editor;
  const { kind, elementId, nextEdgeId } = row;
  const object = model.objects[elementId];
  const isSelected = elementId === selectedId;
  const isInMode = Boolean(targetIds || labelMode);
  const tapElement = useStableCallback(() => editor.tapElement(elementId));
  const inspectElement = useStableCallback(() =>
    elementActions.inspectElement(elementId),
  );
  const selectLine = useStableCallback(() => editor.selectElement(nextEdgeId));
  const lineAction = nextEdgeId && {
    label: t('outline.selectLine'),
    onPress: selectLine,
  };
  const actions = isInMode
    ? []
    : [...elementActions.listActions(elementId), lineAction].filter(Boolean);
  const runAction = useStableCallback(actionLabel =>
    actions.find(({ label }) => label === actionLabel)?.onPress(),
  );
  return (
    <RowView
      row={row}
      diagramType={model.diagram.type}
      object={object}
      texts={describeRow(
        t,
        { model, languageOrder, readingGraph },
        row,
        warnings,
      )}
      hintKey={getHintKey(editor, elementId)}
      actionLabels={actions.map(({ label }) => label)}
      isSwimlane={kind === 'object' && hasRole(model, object, 'pool', 'lane')}
      isSelected={isSelected}
      isDimmed={Boolean(targetIds) && !isSelected && !targetIds.has(elementId)}
      isInMode={isInMode}
      onPress={tapElement}
      onLongPress={inspectElement}
      onAction={runAction}
      onSelectLine={selectLine}
    />
  );
}
