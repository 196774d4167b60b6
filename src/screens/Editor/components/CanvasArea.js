import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiagramCanvas } from '../../../components/canvas/DiagramCanvas';
import { useScene } from '../../../components/canvas/useScene';
import { ZOOM_PILL_INSET } from '../../../components/canvas/ZoomPill';
import { ErrorState } from '../../../components/common/ErrorState';
import { Pill } from '../../../components/common/Pill';
import { listObjects } from '../../../diagram/model/queries';
import { canAddNext } from '../../../diagram/operations/adding/continuation';
import { PresentationControls } from '../../../features/presentation/PresentationControls';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { EmptyDiagram } from './EmptyDiagram';
import { LanguagePill } from './LanguagePill';
import { LayoutSpinner } from './LayoutSpinner';

const MAX_OBJECT_COUNT_WITHOUT_SPINNER = 500;

function StatusPills({ editor, onCheck }) {
  const { t } = useTranslation();
  const count = editor.warnings.length;
  return (
    <View style={styles.pills}>
      <LanguagePill editor={editor} />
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

/** Returns the Set outside which the canvas is dimmed, or null. Typing lifts a walk-through's dimming. */
function useActiveIds({ targetIds, selectedId, labelMode }, walk) {
  const emphasizedIds = targetIds ?? (labelMode ? null : walk?.emphasizedIds);
  return useMemo(
    () => (emphasizedIds ? new Set([...emphasizedIds, selectedId]) : null),
    [emphasizedIds, selectedId],
  );
}

/** The canvas and the controls at its top. Other controls cover its lowest `bottomInset` points. */
export function CanvasArea({
  editor,
  diagramActions,
  elementActions,
  presentation,
  walk,
  hasSidebar,
  bottomInset,
}) {
  const { model, selectedId, highlight, labelMode, targetIds, warnings } =
    editor;
  const { isPresenting } = presentation;
  const { isTablet } = useWindowClass();
  const { scene, isComputing, error, reloadScene } = useScene(
    model,
    editor.languageOrder,
  );
  const canvasRef = useRef(null);
  const objectCount = listObjects(model).length;
  const isInMode = Boolean(labelMode || targetIds);
  const walkedId = walk?.objectId;
  const walkPhase = walk?.phase;
  // On a phone the keyboard leaves no room for them.
  const hasPresentationControls = isPresenting && (isTablet || !labelMode);
  const activeIds = useActiveIds(editor, walk);
  const warningIds = useMemo(
    () => new Set(warnings.map(({ elementId }) => elementId)),
    [warnings],
  );
  const topInset = hasPresentationControls ? ZOOM_PILL_INSET : 0;
  const contentInsets = useMemo(
    () => ({ top: topInset, bottom: bottomInset }),
    [topInset, bottomInset],
  );
  const handleTap = useStableCallback(editor.tapElement);
  const handleLongPress = useStableCallback(
    elementId => elementId && elementActions.inspectElement(elementId),
  );
  const handleAddHandlePress = useStableCallback(() =>
    editor.addNextObject(selectedId),
  );

  useEffect(() => {
    if (walkedId) {
      canvasRef.current?.spotlightElement(walkedId);
    } else if (isPresenting) {
      canvasRef.current?.fitToScreen();
    }
  }, [isPresenting, walkPhase, walkedId]);

  useEffect(() => {
    canvasRef.current?.centerElement(
      highlight?.elementId,
      highlight?.relatedIds,
    );
  }, [highlight]);

  return (
    <>
      {error ? (
        <ErrorState onRetry={reloadScene} />
      ) : (
        <DiagramCanvas
          ref={canvasRef}
          scene={scene}
          direction={model.diagram.layoutDirection}
          isPresenting={isPresenting}
          hasSidebar={hasSidebar}
          selectedId={selectedId}
          highlightedId={walkedId ?? highlight?.elementId}
          activeIds={activeIds}
          warningIds={isPresenting ? null : warningIds}
          hasAddHandle={
            selectedId !== null && !isInMode && canAddNext(model, selectedId)
          }
          contentInsets={contentInsets}
          onTap={handleTap}
          onLongPress={handleLongPress}
          onAddHandlePress={handleAddHandlePress}
        />
      )}
      {objectCount === 0 && (
        <EmptyDiagram
          editor={editor}
          captureAction={diagramActions.captureAction}
        />
      )}
      {hasPresentationControls && (
        <PresentationControls
          editor={editor}
          presentation={presentation}
          onShowPalette={diagramActions.showPalette}
          onFit={() => canvasRef.current?.fitToScreen()}
        />
      )}
      {!isPresenting && !isInMode && (
        <StatusPills editor={editor} onCheck={diagramActions.showCheck} />
      )}
      {isComputing && objectCount > MAX_OBJECT_COUNT_WITHOUT_SPINNER && (
        <LayoutSpinner />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pills: {
    position: 'absolute',
    top: 12,
    left: 12,
    flexDirection: 'row',
    gap: 8,
  },
});
