import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { NotSavedBanner } from '../../../components/common/NotSavedBanner';
import { createThemedStyles } from '../../../context/ThemeContext';
import { selectSaveStatus } from '../../../features/editor/editorSelectors';
import { retrySave } from '../../../features/editor/editorThunks';
import { useEditor } from '../../../features/editor/useEditor';
import { useContentInsets } from '../../../hooks/useContentInsets';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { useDiagramActions } from '../useDiagramActions';
import { useElementActions } from '../useElementActions';
import { useModeExit } from '../useModeExit';
import { CanvasArea } from './CanvasArea';
import { Dock } from './Dock';
import { EditorHeader } from './EditorHeader';
import { LabelBar } from './LabelBar';

/** Arranges the header, canvas, dock and label bar of an open diagram. */
export function Workspace({ diagramId, focusObjectId }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const keyboardInset = useContentInsets().bottom;
  const { isLandscape, isTablet } = useWindowClass();
  const isSaved = useSelector(state => selectSaveStatus(state) !== 'failed');
  const editor = useEditor(diagramId);
  const diagramActions = useDiagramActions(editor);
  const elementActions = useElementActions(editor);
  const [footerHeight, setFooterHeight] = useState(0);

  useModeExit(editor);

  const focusElement = useEffectEvent(editor.focusElement);
  useEffect(() => {
    if (focusObjectId) {
      focusElement(focusObjectId);
    }
  }, [focusObjectId]);

  const isLabeling = editor.labelMode !== null;
  // The keyboard leaves a phone in landscape room for one row and the edited object.
  const isCompact = isLabeling && isLandscape && !isTablet;
  const hasSideDock = isLandscape && !isCompact;
  const hasFooter = isLabeling || !isLandscape;
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };
  const dock = (
    <Dock
      editor={editor}
      isVertical={isLandscape}
      onShowAll={diagramActions.showPalette}
    />
  );

  return (
    <View style={styles.page}>
      {isCompact ? (
        <View style={[styles.statusBar, { height: insets.top }]} />
      ) : (
        <EditorHeader
          editor={editor}
          diagramActions={diagramActions}
          isSaved={isSaved}
        />
      )}
      <View style={styles.body}>
        {hasSideDock && dock}
        <View
          style={[
            styles.fill,
            sidePadding,
            hasSideDock && styles.besideDock,
            !hasFooter && { paddingBottom: insets.bottom },
          ]}
        >
          {!isSaved && <NotSavedBanner onRetry={() => dispatch(retrySave())} />}
          <View style={styles.fill}>
            <CanvasArea
              editor={editor}
              diagramActions={diagramActions}
              elementActions={elementActions}
              footerHeight={hasFooter ? footerHeight : 0}
            />
          </View>
        </View>
      </View>
      {hasFooter && (
        <View
          style={[
            styles.footer,
            sidePadding,
            { paddingBottom: isLabeling ? keyboardInset : insets.bottom },
          ]}
        >
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {isLabeling ? (
              <LabelBar editor={editor} isCompact={isCompact} />
            ) : (
              dock
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.pageBackground },
  statusBar: { backgroundColor: colors.headerBackground },
  body: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  besideDock: { paddingLeft: 0 },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.dividerStroke,
    backgroundColor: colors.surfaceBackground,
  },
}));
