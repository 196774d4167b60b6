import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listObjects } from '../../../diagram/model/queries';
import { OutlinePanel } from '../../../features/outline/OutlinePanel';
import { useToastOffset } from '../../../hooks/useToastOffset';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { useElementActions } from '../useElementActions';
import { CanvasArea } from './CanvasArea';
import { FloatingControls } from './FloatingControls';
import { LanguagePill } from './LanguagePill';

/** The canvas, the outline or, on a tablet, both. `footerHeight` is that of the bar below them. */
export function DiagramArea({
  editor,
  diagramActions,
  outline,
  presentation,
  walkThrough,
  footerHeight,
}) {
  const { isTablet } = useWindowClass();
  const elementActions = useElementActions(editor);
  const [controlsHeight, setControlsHeight] = useState(0);
  const { model, selectedId, labelMode } = editor;
  const { isPresenting } = presentation;
  const hasControls =
    !labelMode && (selectedId !== null || (isPresenting && !walkThrough.walk));
  const bottomInset = hasControls ? controlsHeight : 0;
  const hasOutline =
    outline.isOpen && !isPresenting && listObjects(model).length > 0;

  useToastOffset(footerHeight + bottomInset);

  const outlinePanel = (
    <OutlinePanel
      editor={editor}
      elementActions={elementActions}
      isSidebar={isTablet}
      bottomInset={bottomInset}
      trailing={!isTablet && <LanguagePill editor={editor} />}
      onClose={outline.toggleOutline}
    />
  );

  return (
    <View style={styles.row}>
      {hasOutline && isTablet && outlinePanel}
      <View style={styles.fill}>
        {hasOutline && !isTablet ? (
          outlinePanel
        ) : (
          <CanvasArea
            editor={editor}
            diagramActions={diagramActions}
            elementActions={elementActions}
            presentation={presentation}
            walk={walkThrough.walk}
            hasSidebar={hasOutline}
            bottomInset={bottomInset}
          />
        )}
        {hasControls && (
          <FloatingControls
            editor={editor}
            elementActions={elementActions}
            isPresenting={isPresenting}
            walkThrough={walkThrough}
            onHeightChange={setControlsHeight}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
});
