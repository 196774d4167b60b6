import { memo, useImperativeHandle, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { getClearArea } from '../../diagram/scene/camera';
import { fitScene, revealItem } from '../../diagram/scene/framing';
import {
  spotlightItem,
  toggleZoom,
} from '../../diagram/scene/presentationFraming';
import { centerWithRelated } from './readingFraming';
import { SceneViewport } from './SceneViewport';
import { ZOOM_PILL_INSET, ZoomPill } from './ZoomPill';

// On a lower canvas, as above a keyboard in landscape, the pill would cover the edited object.
const MIN_HEIGHT_FOR_PILL = 160;

function createCommands(setRequest) {
  const createElementCommand = (getCamera, options) => elementId => {
    if (elementId) {
      setRequest({ getCamera, elementId, ...options });
    }
  };
  return {
    fitToScreen: () => setRequest({ getCamera: fitScene }),
    revealElement: createElementCommand(revealItem),
    centerElement: (elementId, relatedIds = []) =>
      createElementCommand((view, camera, item) =>
        centerWithRelated(view, camera, item, relatedIds),
      )(elementId),
    spotlightElement: createElementCommand(spotlightItem, { isHeld: true }),
  };
}

/** The zoomable picture of `scene`, which may be null. docs/canvas.md lists the props and the ref's methods. */
export const DiagramCanvas = memo(function DiagramCanvas({
  ref,
  scene,
  contentInsets: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  isPresenting = false,
  hasSidebar = false,
  ...viewportProps
}) {
  const styles = useStyles();
  const [request, setRequest] = useState(null);
  const commands = useMemo(() => createCommands(setRequest), []);
  useImperativeHandle(ref, () => commands, [commands]);

  // The window's size stands in until the first layout event, which starts the viewport afresh.
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState(null);
  const { width, height } = measuredSize ?? windowSize;
  const size = useMemo(() => ({ width, height }), [width, height]);
  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A screen that another one covers may report no size.
    if (layout.width > 0 && layout.height > 0) {
      setMeasuredSize(layout);
    }
  };

  const handleDoubleTap = (elementId, point) =>
    setRequest({
      getCamera: (currentView, camera) =>
        toggleZoom(currentView, camera, elementId, point),
    });

  const hasPill = !isPresenting && height >= MIN_HEIGHT_FOR_PILL;
  const topInset = hasPill ? Math.max(top, ZOOM_PILL_INSET) : top;
  const focusId = viewportProps.selectedId ?? viewportProps.highlightedId;
  const view = useMemo(() => {
    const insets = { top: topInset, right, bottom, left };
    const clearArea = getClearArea(size, insets);
    return { scene, size, clearArea, focusId, isPresenting, hasSidebar };
  }, [
    scene,
    size,
    topInset,
    right,
    bottom,
    left,
    focusId,
    isPresenting,
    hasSidebar,
  ]);

  return (
    <View testID="canvas" style={styles.canvas} onLayout={handleLayout}>
      {scene && (
        <SceneViewport
          key={Boolean(measuredSize)}
          view={view}
          request={request}
          onDoubleTap={isPresenting ? handleDoubleTap : undefined}
          renderControls={scale =>
            hasPill && <ZoomPill scale={scale} onPress={commands.fitToScreen} />
          }
          {...viewportProps}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  canvas: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.pageBackground,
  },
}));
