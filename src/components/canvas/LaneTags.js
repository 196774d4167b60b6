import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '../../context/ThemeContext';
import { addOrigin, convertToScene } from '../../diagram/scene/camera';
import { getHeaderFrame } from '../../diagram/scene/itemGeometry';
import { listItemsInArea } from '../../diagram/scene/itemQueries';
import { Text } from '../common/Text';

const SWIMLANE_ROLES = ['pool', 'lane'];
const TAG_MARGIN = 3;
const MAX_TAG_WIDTH = 200;
// A lane that has less of itself on screen, in either dimension, has no room for a tag.
const MIN_VISIBLE_LENGTH = 36;

/** Returns the innermost named lanes and pools in `area` whose header lies outside it. */
function listTaggedLanes(scene, area) {
  const lanes = listItemsInArea(scene, area).filter(({ measurement }) =>
    SWIMLANE_ROLES.includes(measurement.objectType?.role),
  );
  const namedLanes = lanes.filter(
    ({ measurement }) => measurement.content.text,
  );
  const parentIds = new Set(
    namedLanes.map(({ measurement }) => measurement.object.parentId),
  );
  return namedLanes.filter(lane => {
    const { x, y, width, height } = getHeaderFrame(lane);
    const isHeaderHidden = x + width < area.x || y + height < area.y;
    return isHeaderHidden && !parentIds.has(lane.id);
  });
}

function LaneTag({ lane, origin, clearArea, liveCamera, scale }) {
  const styles = useStyles();
  const { text, isFallback } = lane.measurement.content;
  const { width, height } = lane.frame;
  const laneX = origin.x + lane.frame.x;
  const laneY = origin.y + lane.frame.y;
  const maxWidth = Math.min(MAX_TAG_WIDTH, width * scale - 2 * TAG_MARGIN);

  const positionStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const left = camera.x + laneX * camera.scale;
    const top = camera.y + laneY * camera.scale;
    const x = Math.max(left, clearArea.x);
    const y = Math.max(top, clearArea.y);
    const visibleLength = Math.min(
      left + width * camera.scale - x,
      top + height * camera.scale - y,
    );
    return {
      opacity: visibleLength >= MIN_VISIBLE_LENGTH ? 1 : 0,
      transform: [
        { translateX: x + TAG_MARGIN },
        { translateY: y + TAG_MARGIN },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID="lane-tag"
      style={[styles.tag, { maxWidth }, positionStyle]}
    >
      <Text
        variant="caption"
        color="controlFill"
        isItalic={isFallback}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {text}
      </Text>
    </Animated.View>
  );
}

/** Keeps the name of each lane at the edge of the canvas while its header is scrolled out of view. */
export function LaneTags({ view, origin, liveCamera, drawnCamera }) {
  const { scene, clearArea } = view;
  const area = convertToScene(clearArea, addOrigin(drawnCamera, origin));
  return listTaggedLanes(scene, area).map(lane => (
    <LaneTag
      key={lane.id}
      lane={lane}
      origin={origin}
      clearArea={clearArea}
      liveCamera={liveCamera}
      scale={drawnCamera.scale}
    />
  ));
}

const useStyles = createThemedStyles(colors => ({
  tag: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: 6,
    borderRadius: 4,
    backgroundColor: colors.controlTint,
    pointerEvents: 'none',
  },
}));
