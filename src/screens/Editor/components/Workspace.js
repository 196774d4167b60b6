import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useEditor } from '../../../features/editor/useEditor';
import { useOutlineVisibility } from '../../../features/outline/useOutlineVisibility';
import { DisplayOffer } from '../../../features/presentation/DisplayOffer';
import { useExternalDisplay } from '../../../features/presentation/useExternalDisplay';
import { usePresentation } from '../../../features/presentation/usePresentation';
import { useWalkThrough } from '../../../features/presentation/useWalkThrough';
import { WalkPanel } from '../../../features/presentation/WalkPanel';
import { UnsavedEditsBanner } from '../../../features/storage/UnsavedEditsBanner';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useStableValue } from '../../../hooks/useStableValue';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { useDiagramActions } from '../useDiagramActions';
import { useModeExit } from '../useModeExit';
import { DiagramArea } from './DiagramArea';
import { Dock } from './Dock';
import { EditorHeader } from './EditorHeader';
import { Footer } from './Footer';
import { LabelBar } from './LabelBar';

/** Arranges the header, diagram, dock and footer of an open diagram. */
export function Workspace({ diagramId, focusObjectId, relatedIds }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape, isTablet } = useWindowClass();
  const editor = useEditor(diagramId);
  const diagramActions = useDiagramActions(editor);
  const outline = useOutlineVisibility();
  const presentation = usePresentation(editor);
  const { isPresenting, startPresenting } = presentation;
  const walkThrough = useWalkThrough(editor, isPresenting);
  const { isOffered, dismissOffer } = useExternalDisplay(presentation);
  const [footerHeight, setFooterHeight] = useState(0);

  useModeExit(editor, presentation, walkThrough);

  const focusElement = useEffectEvent(editor.focusElement);
  useEffect(() => {
    if (focusObjectId) {
      focusElement(focusObjectId, relatedIds);
    }
  }, [focusObjectId, relatedIds]);

  const isLabeling = editor.labelMode !== null;
  // The keyboard leaves a phone in landscape room for one row and the edited object.
  const isCompact = isLabeling && isLandscape && !isTablet;
  const hasToolbars = !isPresenting && !isCompact;
  const hasSideDock = hasToolbars && isLandscape;
  const { model, notation } = editor;
  const paletteItems = useStableValue(
    useMemo(() => notation.listPaletteItems(model), [model, notation]),
  );
  const addItem = useStableCallback(editor.addItem);
  const showPalette = useStableCallback(diagramActions.showPalette);
  const dock = (
    <Dock
      diagramType={notation.type}
      items={paletteItems}
      isVertical={isLandscape}
      onAdd={addItem}
      onShowAll={showPalette}
    />
  );
  const footerContent =
    (isLabeling && <LabelBar editor={editor} isCompact={isCompact} />) ||
    (walkThrough.walk && (
      <WalkPanel editor={editor} walkThrough={walkThrough} />
    )) ||
    (hasToolbars && !isLandscape && dock);

  return (
    <View style={styles.page}>
      {hasToolbars ? (
        <EditorHeader
          editor={editor}
          diagramActions={diagramActions}
          outline={outline}
          onPresent={startPresenting}
        />
      ) : (
        <View
          style={[!isPresenting && styles.statusBar, { height: insets.top }]}
        />
      )}
      <View style={styles.body}>
        {hasSideDock && dock}
        <View
          style={[
            styles.fill,
            { paddingRight: insets.right },
            !hasSideDock && { paddingLeft: insets.left },
            !footerContent && { paddingBottom: insets.bottom },
          ]}
        >
          <UnsavedEditsBanner />
          {isOffered && hasToolbars && (
            <DisplayOffer onAccept={startPresenting} onDismiss={dismissOffer} />
          )}
          <DiagramArea
            editor={editor}
            diagramActions={diagramActions}
            outline={outline}
            presentation={presentation}
            walkThrough={walkThrough}
            footerHeight={footerContent ? footerHeight : 0}
          />
        </View>
      </View>
      {footerContent && (
        <Footer
          isOnKeyboard={isLabeling}
          isDark={isPresenting && !isLabeling}
          onHeightChange={setFooterHeight}
        >
          {footerContent}
        </Footer>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.pageBackground },
  statusBar: { backgroundColor: colors.headerBackground },
  body: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
}));
