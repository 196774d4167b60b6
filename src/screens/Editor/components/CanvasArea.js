import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiagramCanvas } from '../../../components/canvas/DiagramCanvas';
import { useScene } from '../../../components/canvas/useScene';
import { ErrorState } from '../../../components/common/ErrorState';
import { Pill } from '../../../components/common/Pill';
import { listObjects } from '../../../diagram/model/queries';
import { canAddNext } from '../../../diagram/operations/continuation';
import { getElementName } from '../../../features/editor/getElementName';
import { useToastOffset } from '../../../hooks/useToastOffset';
import { ActionBar } from './ActionBar';
import { EmptyDiagram } from './EmptyDiagram';
import { LanguagePill } from './LanguagePill';
import { LayoutSpinner } from './LayoutSpinner';
import { TargetPrompt } from './TargetPrompt';

const MAX_OBJECT_COUNT_WITHOUT_SPINNER = 500;
const MARGIN = 12;

function SelectionControls({ editor, listActions }) {
  const { t } = useTranslation();
  const { model, selectedId, targetMode, languageOrder } = editor;
  const name = getElementName(t, model, selectedId, languageOrder);
  return targetMode ? (
    <TargetPrompt
      type={targetMode.type}
      name={name}
      onCancel={editor.leaveMode}
    />
  ) : (
    <ActionBar name={name} actions={listActions(selectedId)} />
  );
}

function StatusPills({ editor, onCheck }) {
  const { t } = useTranslation();
  const count = editor.warnings.length;
  return (
    <View style={styles.pills}>
      <LanguagePill
        projectId={editor.model.diagram.projectId}
        activeLanguage={editor.languageOrder[0]}
      />
      {count > 0 && (
        <Pill
          aria-label={t('editor.check.title', { count })}
          icon="warning-amber"
          label={String(count)}
          isWarning
          onPress={onCheck}
        />
      )}
    </View>
  );
}

/** The canvas and the controls that float above it. `footerHeight` is that of the bar below it. */
export function CanvasArea({
  editor,
  diagramActions,
  elementActions,
  footerHeight,
}) {
  const { model, selectedId, highlight, labelMode, targetIds, warnings } =
    editor;
  const { scene, isComputing, error, reloadScene } = useScene(
    model,
    editor.languageOrder,
  );
  const canvasRef = useRef(null);
  const [controlsHeight, setControlsHeight] = useState(0);
  const objectCount = listObjects(model).length;
  const hasControls = selectedId !== null && !labelMode;
  const bottomInset = hasControls ? controlsHeight : 0;
  const warningIds = useMemo(
    () => new Set(warnings.map(({ elementId }) => elementId)),
    [warnings],
  );
  const activeIds = useMemo(
    () => targetIds && new Set([...targetIds, selectedId]),
    [targetIds, selectedId],
  );

  useToastOffset(footerHeight + bottomInset);

  useEffect(() => {
    canvasRef.current?.centerElement(highlight?.elementId);
  }, [highlight]);

  if (error) {
    return <ErrorState onRetry={reloadScene} />;
  }
  return (
    <>
      <DiagramCanvas
        ref={canvasRef}
        scene={scene}
        direction={model.diagram.layoutDirection}
        selectedId={selectedId}
        highlightedId={highlight?.elementId}
        activeIds={activeIds}
        warningIds={warningIds}
        hasAddHandle={
          hasControls && !targetIds && canAddNext(model, selectedId)
        }
        contentInsets={{ bottom: bottomInset }}
        onTap={editor.tapElement}
        onLongPress={elementId =>
          elementId && elementActions.inspectElement(elementId)
        }
        onAddHandlePress={() => editor.addNextObject(selectedId)}
      />
      {objectCount === 0 && (
        <EmptyDiagram
          editor={editor}
          captureAction={diagramActions.captureAction}
        />
      )}
      {!labelMode && !targetIds && (
        <StatusPills editor={editor} onCheck={diagramActions.showCheck} />
      )}
      {isComputing && objectCount > MAX_OBJECT_COUNT_WITHOUT_SPINNER && (
        <LayoutSpinner />
      )}
      {hasControls && (
        <View
          onLayout={event => setControlsHeight(event.nativeEvent.layout.height)}
          style={styles.controls}
        >
          <SelectionControls
            editor={editor}
            listActions={elementActions.listActions}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pills: {
    position: 'absolute',
    top: MARGIN,
    left: MARGIN,
    flexDirection: 'row',
    gap: 8,
  },
  controls: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    bottom: 0,
    paddingBottom: MARGIN,
    pointerEvents: 'box-none',
  },
});
